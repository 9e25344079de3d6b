import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ShortcutRow } from '../ui/ShortcutRow';

const SHORTCUTS = [
  { labelKey: 'groups.create', icon: 'add', route: 'GroupForm' },
  { labelKey: 'groups.joinByCode', icon: 'key-outline', route: 'JoinGroup' },
  { labelKey: 'groups.search.action', icon: 'search', route: 'GroupSearch' },
] as const;

/** Links to create, join or search for a group, and to the personal space. */
export function GroupShortcuts(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const solidTint = { background: colors.accent, foreground: colors.onAccent };

  return (
    <>
      <ShortcutRow
        shortcuts={SHORTCUTS.map(({ labelKey, icon, route }) => ({
          icon,
          label: t(labelKey),
          onPress: () => navigation.navigate(route),
        }))}
      />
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
  personalSpace: {
    marginTop: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.accentSurface,
  },
}));
