import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { describeError } from '@/hooks/core/describeError';
import type { ReportedContent } from '@/services/moderation/groupReports';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ReportedContentPanelProps {
  content: UseQueryResult<ReportedContent | null>;
  onOpen(): void;
}

export function ReportedContentPanel({ content, onOpen }: ReportedContentPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { data, error, isLoading, refetch } = content;

  if (data) {
    return (
      <Touchable onPress={onOpen} style={styles.panel}>
        <View style={styles.texts}>
          {data.text !== '' && <AppText numberOfLines={8}>{data.text}</AppText>}
          {data.photoCount > 0 && (
            <AppText variant="secondary" color="textSecondary">
              {t('photos.count', { count: data.photoCount })}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    );
  }
  if (isLoading) {
    return (
      <View style={styles.panel}>
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.textSecondary} />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <AppText variant="secondary" color="textSecondary" style={styles.texts}>
        {data === null ? t('moderation.reports.contentUnavailable') : describeError(error)}
      </AppText>
      {error && <Button label={t('common.retry')} variant="text" size="small" onPress={refetch} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
