import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { listPassageChapters, toPassageRef } from '@streamside/domain/scripture/passage';
import type { PassageEntry } from '@streamside/domain/scripture/passageEntries';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import type { Reader } from '@/hooks/scripture/useReader';

import { MeditateButton } from './MeditateButton';
import { SelectionPanel } from './SelectionPanel';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

interface ReaderFooterProps {
  reader: Reader;
  entries: PassageEntry[];
  /** Undefined until the imported translations are known. */
  translationName: string | undefined;
  onOpenTranslations(): void;
}

/** The actions on the selected verses; with none selected, the buttons that turn chapters. */
export function ReaderFooter({
  reader,
  entries,
  translationName,
  onOpenTranslations,
}: ReaderFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selection = useStore(reader.selection);
  const { position, passage, previousChapter, nextChapter, openChapter } = reader;

  if (selection) {
    return (
      <SelectionPanel
        selection={selection}
        entries={entries}
        onClose={() => reader.selection.setState(null, true)}
      />
    );
  }

  const isOnPassage =
    passage?.bookId === position.bookId && listPassageChapters(passage).includes(position.chapter);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label={t('reader.previousChapter')}
        isDisabled={!previousChapter}
        onPress={() => previousChapter && openChapter(previousChapter)}
        style={styles.turnButton}
      />
      {isOnPassage ? (
        <MeditateButton
          passageRef={toPassageRef(passage)}
          passageLocale={reader.locale}
          style={styles.meditateButton}
        />
      ) : (
        <Chip
          label={translationName ?? t('reader.translations.title')}
          trailingIcon="chevron-down"
          onPress={onOpenTranslations}
        />
      )}
      <IconButton
        icon="arrow-forward"
        label={t('reader.nextChapter')}
        isDisabled={!nextChapter}
        onPress={() => nextChapter && openChapter(nextChapter)}
        style={styles.turnButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  turnButton: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  meditateButton: { flexShrink: 1 },
}));
