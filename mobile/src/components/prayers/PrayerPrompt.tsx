import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TOPIC_ICONS } from '@/constants/icons';
import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { useCurrentRequests } from '@/hooks/prayers/useRequests';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The Feed's slim row. It shows only while requests remain to be prayed for today. */
export function PrayerPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().tints.prayer.foreground;
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const count = useCurrentRequests().remainingRequests.length;
  if (count === 0) return null;

  const label = t('prayers.remainingCount', { count });
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('PrayNow')} style={styles.row}>
      <Icon name={TOPIC_ICONS.prayer} size={18} tintColor={color} />
      <AppText variant="secondary" weight="semibold" style={styles.label}>
        {label}
      </AppText>
      {!isCompact && (
        <AppText variant="secondary" weight="semibold" style={{ color }}>
          {t('prayers.pray')}
        </AppText>
      )}
      <Icon name="chevron-forward" size={14} tintColor={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SCREEN_GUTTER,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: tints.prayer.background,
  },
  label: { flex: 1, marginLeft: SPACING.xs },
}));
