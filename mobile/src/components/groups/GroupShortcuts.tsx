import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { labelKey: 'groups.create', icon: 'add', route: 'GroupForm' },
  { labelKey: 'groups.joinByCode', icon: 'key-outline', route: 'JoinGroup' },
  { labelKey: 'groups.search.action', icon: 'search', route: 'GroupSearch' },
] as const;

/** The three ways into a group, and the personal space. */
export function GroupShortcuts(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const solidTint = { background: colors.accent, foreground: colors.onAccent };

  return (
    <>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ labelKey, icon, route }) => (
          <Touchable
            key={route}
            aria-label={t(labelKey)}
            onPress={() => navigation.navigate(route)}
            style={styles.shortcut}
          >
            <Icon name={icon} size={24} color="accent" />
            <AppText variant="secondary" weight="semibold" isCentered>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Card style={styles.personalSpace}>
        <ListRow
          title={t('common.personalSpace')}
          subtitle={t('groups.onlyYou')}
          leading={<IconTile icon="lock-closed" tint={solidTint} />}
          hasChevron
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Journal', params: { filter: 'private' } })
          }
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shortcuts: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  personalSpace: {
    marginTop: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.accentSurface,
  },
}));
