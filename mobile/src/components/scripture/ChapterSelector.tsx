import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getBookTitle, type BookId } from '@streamside/domain/scripture/books';
import {
  createChapterPassage,
  formatPassageRef,
  toPassageRef,
} from '@streamside/domain/scripture/passage';
import { getChapterCount } from '@streamside/domain/scripture/versification';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import { usePassageSelection } from '@/hooks/scripture/usePassageSelection';
import type { Reader } from '@/hooks/scripture/useReader';

import { ReferenceField } from './ReferenceField';
import { SelectorSteps } from './SelectorSteps';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { UnderlineTabs } from '../ui/UnderlineTabs';

interface ChapterSelectorProps {
  reader: Reader;
  onClose(): void;
}

function SelectorContent({ reader, onClose }: ChapterSelectorProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const selection = usePassageSelection(null);
  const { error, typedBookId } = selection;
  const { position } = reader;
  const bookId = selection.bookId ?? position.bookId;
  const typedPassage = error ? undefined : selection.passage;
  const currentPassage =
    bookId === position.bookId ? createChapterPassage(bookId, position.chapter, locale) : undefined;
  const step = selection.step === 'book' ? 'book' : 'chapter';

  function selectChapter(selectedBookId: BookId, chapter: number): void {
    Keyboard.dismiss();
    reader.openChapter({ bookId: selectedBookId, chapter });
    onClose();
  }

  function selectBook(selectedBookId: BookId): void {
    if (getChapterCount(selectedBookId) === 1) selectChapter(selectedBookId, 1);
    else selection.selectBook(selectedBookId);
  }

  function submitTypedText(): void {
    if (typedPassage) {
      Keyboard.dismiss();
      reader.openPassage(typedPassage);
      onClose();
    } else if (typedBookId) {
      selectBook(typedBookId);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <ReferenceField
          selection={selection}
          returnKeyType="go"
          onSubmitEditing={submitTypedText}
        />
        {typedPassage && (
          <Button
            label={t('scripture.readPassage', {
              reference: formatPassageRef(toPassageRef(typedPassage), locale),
            })}
            onPress={submitTypedText}
            style={styles.readButton}
          />
        )}
      </View>
      <UnderlineTabs
        tabs={[
          { key: 'book', label: getBookTitle(bookId, locale) },
          { key: 'chapter', label: t('scripture.chapter') },
        ]}
        selectedKey={step}
        onSelect={selection.selectStep}
      />
      <SelectorSteps
        selection={{
          ...selection,
          step,
          bookId,
          passage: selection.passage ?? currentPassage,
          selectBook,
          selectChapter,
        }}
      />
    </>
  );
}

/** Moves the reader to a book and chapter, or to a typed reference. */
export function ChapterSelector({
  isOpen,
  ...contentProps
}: ChapterSelectorProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isTall isOpen={isOpen} title={t('reader.chooseChapter')} onClose={contentProps.onClose}>
      <SelectorContent {...contentProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  readButton: { marginTop: SPACING.sm },
});
