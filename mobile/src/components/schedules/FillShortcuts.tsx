import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { screenName: 'SchedulePaste', icon: 'clipboard-outline', labelKey: 'schedules.paste.action' },
  { screenName: 'ScheduleBook', icon: 'book-outline', labelKey: 'schedules.book.action' },
  { screenName: 'ScheduleCopy', icon: 'copy-outline', labelKey: 'schedules.copy.action' },
] as const;

/** Links to the screens that fill many days of a schedule at once. */
export function FillShortcuts({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const fittedStyle = useFittedTextStyle('secondary', 0.046);
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ screenName, icon, labelKey }) => (
        <Touchable
          key={screenName}
          onPress={() => navigation.navigate(screenName, { groupId })}
          style={styles.shortcut}
        >
          <Icon name={icon} color="accent" />
          <AppText variant="secondary" weight="semibold" isCentered style={fittedStyle}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
