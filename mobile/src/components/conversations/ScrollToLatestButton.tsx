import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ScrollToLatestButtonProps {
  newMessageCount: number;
  onPress(): void;
}

export function ScrollToLatestButton({
  newMessageCount,
  onPress,
}: ScrollToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasNewMessages = newMessageCount > 0;
  const label = hasNewMessages
    ? t('conversations.thread.newMessageCount', { count: newMessageCount })
    : t('conversations.thread.scrollToLatest');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {hasNewMessages && (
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
