import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReactionType } from '@streamside/domain/comments/reaction';

import { SIZE, SPACING } from '@/constants/layout';
import { REACTION_EMOJI } from '@/constants/reactions';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

// Each row reads a profile, and a group can have hundreds of members.
const PAGE_SIZE = 12;

interface ReactionListProps {
  type: ReactionType;
  userIds: string[];
  onSelectUser(userId: string): void;
}

function ReactorRow({ userId, onPress }: { userId: string; onPress(): void }): ReactElement {
  const name = useDisplayName(userId);
  return (
    <ProfileLink userId={userId} onPress={onPress} style={styles.row}>
      <UserAvatar userId={userId} size={36} />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </ProfileLink>
  );
}

/** Who reacted with one type. */
export function ReactionList({ type, userIds, onSelectUser }: ReactionListProps): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondary" weight="semibold" color="textSecondary">
        {`${REACTION_EMOJI[type]} ${t(`reactions.types.${type}`)} · ${userIds.length}`}
      </AppText>
      {userIds.slice(0, shownCount).map((userId) => (
        <ReactorRow key={userId} userId={userId} onPress={() => onSelectUser(userId)} />
      ))}
      {userIds.length > shownCount && (
        <Button
          label={t('reactions.showMore')}
          variant="outline"
          size="small"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
