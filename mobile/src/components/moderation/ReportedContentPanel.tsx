import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ReportedContent } from '@streamside/domain/moderation/report';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { describeError } from '@/hooks/core/describeError';

import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ReportedContentPanelProps {
  /** The item as it was reported. */
  reportedContent: ReportedContent | null;
  /** The item as it is now. */
  content: UseQueryResult<ReportedContent | null>;
  onOpen(): void;
}

export function ReportedContentPanel({
  reportedContent,
  content,
  onOpen,
}: ReportedContentPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { data: currentContent, error, isLoading, refetch } = content;
  const shownContent = reportedContent ?? currentContent;

  if (shownContent) {
    const isEdited = !!currentContent && currentContent.text !== shownContent.text;
    // Only an unchanged item can be opened to read the rest of it.
    const lineCount = isEdited || currentContent === null ? undefined : 8;
    return (
      <>
        <Touchable onPress={onOpen} disabled={currentContent === null} style={styles.panel}>
          <View style={styles.texts}>
            {shownContent.text !== '' && (
              <AppText numberOfLines={lineCount}>{shownContent.text}</AppText>
            )}
            {shownContent.photoCount > 0 && (
              <AppText variant="secondary" color="textSecondary">
                {t('photos.count', { count: shownContent.photoCount })}
              </AppText>
            )}
          </View>
          {currentContent !== null && (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </Touchable>
        {isEdited && <Caption>{t('restrictions.editedSinceReport')}</Caption>}
        {currentContent === null && <Caption>{t('moderation.reports.contentUnavailable')}</Caption>}
      </>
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
        {currentContent === null
          ? t('moderation.reports.contentUnavailable')
          : describeError(error)}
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
