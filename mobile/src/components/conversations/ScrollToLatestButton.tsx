import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ScrollToLatestButtonProps {
  missedCount: number;
  onPress(): void;
}

export function ScrollToLatestButton({
  missedCount,
  onPress,
}: ScrollToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasMissed = missedCount > 0;
  const label = hasMissed
    ? t('conversations.thread.newMessageCount', { count: missedCount })
    : t('conversations.thread.scrollToLatest');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {hasMissed && (
        <AppText variant="secondary" weight="semibold" color="onInverse" style={styles.label}>
          {label}
        </AppText>
      )}
      <Icon name="arrow-down" size={20} color="onInverse" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverse,
  },
  label: { paddingLeft: SPACING.xs },
}));
