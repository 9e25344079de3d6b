import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InactiveMember } from '@streamside/domain/schedules/sharingMarks';

import { SPACING } from '@/constants/layout';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenDirectConversation';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { UserAvatar } from '../profiles/UserAvatar';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

export function InactiveMemberCard({ userId, dayCount }: InactiveMember): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(userId);
  const openConversation = useOpenDirectConversation();
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <UserAvatar userId={userId} size={36} />
        <View style={styles.texts}>
          <AppText variant="label">{name}</AppText>
          <Caption>{t('schedules.marks.inactive', { count: dayCount })}</Caption>
        </View>
      </View>
      <Button
        label={t('schedules.marks.checkIn')}
        accessibilityLabel={t('schedules.marks.checkInLabel', { name })}
        variant="outline"
        size="small"
        isBusy={openConversation.isPending}
        onPress={() => openConversation.run(userId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  person: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
