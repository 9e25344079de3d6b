import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useRestriction } from '@/hooks/moderation/useRestriction';
import { useSuspensionNotice } from '@/hooks/moderation/useSuspensionNotice';
import { formatDate } from '@/i18n/dateText';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says why the server takes no new writing from this account. */
export function RestrictionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { limitEndsAt, suspensionReason } = useRestriction();
  const showSuspensionNotice = useSuspensionNotice();

  if (suspensionReason !== null) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        message={t('restrictions.suspension.banner')}
        action={
          <Button
            label={t('restrictions.suspension.details')}
            variant="text"
            size="small"
            onPress={() => showSuspensionNotice(suspensionReason)}
          />
        }
        style={styles.banner}
      />
    );
  }
  if (limitEndsAt === null) return null;
  return (
    <Notice
      icon="time-outline"
      tone="warning"
      title={t('restrictions.dailyLimit.title')}
      message={t('restrictions.dailyLimit.message', { time: formatDate(limitEndsAt, 'time') })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.md },
});
