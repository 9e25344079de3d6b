import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { PassageEntry } from '@streamside/domain/scripture/passageEntries';
import { createExcerpt } from '@streamside/domain/search/excerpt';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { formatShortDate } from '@/i18n/dateText';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

/** One of the user's entries on the selected verses. It opens that entry. */
export function PassageEntryRow({ entry }: { entry: PassageEntry }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNote = entry.kind === 'sermonNote';
  const date = formatShortDate(parseLocalDate(entry.localDate));
  const preview = createExcerpt(entry.preview, null);

  function openEntry(): void {
    if (!isNote) return navigation.navigate('PostDetail', { postId: entry.id });
    // With two editors on one note, the older one would later save over the newer one's text.
    const { routes } = navigation.getState();
    const editorIndex = routes.findIndex(
      ({ params }) => params && 'noteId' in params && params.noteId === entry.id,
    );
    if (editorIndex === -1) navigation.navigate('NoteEditor', { noteId: entry.id });
    else navigation.pop(routes.length - 1 - editorIndex);
  }

  return (
    <Touchable
      aria-label={`${t(`reader.entryKinds.${entry.kind}`)}, ${date}, ${preview}`}
      onPress={openEntry}
      style={styles.row}
    >
      <IconTile
        icon={isNote ? 'document-text' : 'book'}
        tint={isNote ? tints.grace : tints.meditation}
        size={32}
      />
      <AppText variant="secondary" numberOfLines={2} style={styles.text}>
        <Text style={styles.date}>{`${date}  `}</Text>
        {preview}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  date: { color: colors.textSecondary },
}));
