import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useToday } from '@/hooks/core/useClock';
import { useLocale } from '@/hooks/core/useLocale';
import { formatDayLabel } from '@/i18n/conversationText';

import { AppText, Caption } from '../ui/AppText';

export function DayLabel({ localDate }: { localDate: string }): ReactElement {
  const styles = useStyles();
  // Renders again when the language changes.
  useLocale();
  return (
    <Caption role="heading" isCentered style={styles.day}>
      {formatDayLabel(localDate, useToday())}
    </Caption>
  );
}

export function UnreadDivider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <AppText role="heading" variant="caption" weight="semibold" color="accent">
        {t('conversations.thread.newMessages')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { paddingTop: SPACING.lg },
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
