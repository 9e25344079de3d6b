import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasWrittenContent } from '@streamside/domain/posts/postContent';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';

import { ListRow } from '../ui/ListRow';

/** Opens the list of drafts. It renders on its own, so that an autosave does not render the list. */
export function DraftsRow(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useOwnPosts(({ drafts }) => drafts.filter(hasWrittenContent).length);
  if (count === 0) return null;
  return (
    <View style={styles.row}>
      <ListRow
        icon="document-text-outline"
        title={t('entry.drafts.count', { count })}
        hasChevron
        onPress={() => navigation.navigate('Drafts')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: SCREEN_GUTTER,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
