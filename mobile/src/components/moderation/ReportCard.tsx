import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';
import { HIDING_REPORT_COUNT } from '@streamside/domain/moderation/hiddenItems';
import type { Report } from '@streamside/domain/moderation/report';

import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useReportActions, useReportedContent } from '@/hooks/moderation/useGroupReports';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { ReportedContentPanel } from './ReportedContentPanel';
import { ProfileLink } from '../profiles/ProfileLink';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText, Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

export function ReportCard({ group, report }: { group: Group; report: Report }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { type, userId } = report.target;
  const authorName = useDisplayName(userId);
  const relativeTime = useRelativeTime(report.reportedAt);
  const content = useReportedContent(report);
  const { dismissal, removal, openContent } = useReportActions(group, report);
  const reasonTint = { foreground: colors.danger, background: colors.dangerSurface };

  return (
    <Card style={styles.card}>
      <ProfileLink userId={userId} style={styles.author}>
        <UserAvatar userId={userId} />
        <View style={styles.authorTexts}>
          <AppText variant="label">{authorName}</AppText>
          <Caption>{`${t(`moderation.reports.authorRoles.${type}`)} · ${relativeTime}`}</Caption>
        </View>
      </ProfileLink>
      <View style={styles.wrappingRow}>
        {report.reasons.map((reason) => (
          <View key={reason} style={styles.reason}>
            <Badge label={t(`moderation.reasons.${reason}`)} tint={reasonTint} />
          </View>
        ))}
      </View>
      <ReportedContentPanel
        reportedContent={report.content}
        content={content}
        onOpen={openContent}
      />
      {report.reporterCount >= HIDING_REPORT_COUNT && content.data !== null && (
        <Notice icon="eye-off-outline" tone="warning" message={t('restrictions.hiddenFromGroup')} />
      )}
      <View style={styles.wrappingRow}>
        <Button
          label={t('moderation.reports.dismiss')}
          variant="outline"
          size="small"
          isBusy={dismissal.isPending}
          onPress={dismissal.run}
          style={styles.button}
        />
        {content.data !== null && (
          <Button
            label={t('moderation.remove')}
            variant="danger"
            size="small"
            isBusy={removal.isPending}
            onPress={removal.run}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  author: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  authorTexts: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reason: { maxWidth: '100%' },
  button: { flexGrow: 1, minWidth: '45%' },
});
