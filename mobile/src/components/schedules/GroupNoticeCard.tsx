import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupNotice } from '@streamside/domain/schedules/groupNotice';

import { RADIUS, SPACING } from '@/constants/layout';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useGroup } from '@/hooks/groups/useMyGroups';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { LinkedText } from '../ui/LinkedText';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface GroupNoticeCardProps {
  groupId: string | null;
  /** One line and no byline, for the top of the chat. */
  isCompact?: boolean;
}

function Byline({ notice }: { notice: GroupNotice }): ReactElement {
  const name = useDisplayName(notice.authorId);
  return <Caption>{`${name} · ${useRelativeTime(notice.postedAt)}`}</Caption>;
}

/** The beginning of the group's notice, which opens the whole. Renders nothing without one. */
export function GroupNoticeCard({
  groupId,
  isCompact = false,
}: GroupNoticeCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const { userId } = useSession();
  const navigation = useAppNavigation();
  const group = useGroup(groupId);

  const [isOpen, setIsOpen] = useState(false);
  if (!group?.notice) return null;
  const { notice } = group;

  return (
    <>
      <Touchable
        aria-label={`${t('schedules.notice.title')}: ${notice.body}`}
        onPress={() => setIsOpen(true)}
        style={[styles.card, isCompact && styles.compact]}
      >
        <Icon name="megaphone" size={18} tintColor={tints.thanks.foreground} />
        <View style={styles.texts}>
          <AppText variant="secondary" weight="semibold" numberOfLines={isCompact ? 1 : 3}>
            {notice.body.replace(/\s+/g, ' ')}
          </AppText>
          {!isCompact && <Byline notice={notice} />}
        </View>
      </Touchable>
      <Sheet isOpen={isOpen} title={t('schedules.notice.title')} onClose={() => setIsOpen(false)}>
        <View style={styles.sheet}>
          <LinkedText text={notice.body} selectable />
          <Byline notice={notice} />
          {group.leaderIds.includes(userId) && (
            <Button
              label={t('schedules.notice.edit')}
              variant="outline"
              onPress={() => navigation.navigate('GroupNotice', { groupId: group.id })}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: tints.thanks.background,
  },
  compact: { alignItems: 'center', marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  sheet: { gap: SPACING.md },
}));
