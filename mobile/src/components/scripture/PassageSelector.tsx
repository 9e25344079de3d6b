import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBookTitle } from '@streamside/domain/scripture/books';
import { formatPassageRef, toPassageRef } from '@streamside/domain/scripture/passage';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useLocale } from '@/hooks/core/useLocale';
import { usePassageSelection, type PassageSelection } from '@/hooks/scripture/usePassageSelection';
import { usePassageText } from '@/hooks/scripture/usePassageText';
import { formatChapter } from '@/i18n/referenceText';

import { ReferenceField } from './ReferenceField';
import { SelectorSteps } from './SelectorSteps';
import { VerseText } from './VerseText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { UnderlineTabs } from '../ui/UnderlineTabs';

interface PassageSelectorProps {
  isOpen: boolean;
  /** The passage to start from. */
  passageRef: string | null;
  /** Receives a reference that is valid in the current language; `onClose` follows. */
  onSelect(passageRef: string): void;
  onClose(): void;
}

function StepTabs({ selection }: { selection: PassageSelection }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { bookId, passage } = selection;
  const chapterLabel = passage && formatChapter(passage.bookId, passage.start.chapter);
  return (
    <UnderlineTabs
      tabs={[
        { key: 'book', label: bookId ? getBookTitle(bookId, locale) : t('scripture.book') },
        { key: 'chapter', label: chapterLabel ?? t('scripture.chapter'), isDisabled: !bookId },
        { key: 'verses', label: t('scripture.verses'), isDisabled: !passage },
      ]}
      selectedKey={selection.step}
      onSelect={selection.selectStep}
    />
  );
}

/** The beginning of the selection. Without text it shows nothing: choosing does not need it. */
function Preview({ passageRef }: { passageRef: string }): ReactElement | null {
  const { text } = usePassageText(passageRef, useLocale());
  if (!text) return null;
  return <VerseText verses={text.verses.slice(0, 2)} color="textSecondary" numberOfLines={2} />;
}

function SelectorContent(props: Omit<PassageSelectorProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const selection = usePassageSelection(props.passageRef);
  const { passage, error, typedBookId } = selection;
  // Beside the error for separate ranges, the button offers the one range that encloses them.
  const enclosingPassage = error?.reason === 'multipleRanges' ? error.enclosingPassage : undefined;
  const offeredPassage = error ? enclosingPassage : passage;
  const selectedRef = offeredPassage ? toPassageRef(offeredPassage) : null;

  function submitSelection(): void {
    if (selectedRef) {
      Keyboard.dismiss();
      props.onSelect(selectedRef);
      props.onClose();
    } else if (typedBookId) {
      selection.selectBook(typedBookId);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <ReferenceField
          selection={selection}
          returnKeyType="done"
          onSubmitEditing={enclosingPassage ? undefined : submitSelection}
        />
      </View>
      <StepTabs selection={selection} />
      <SelectorSteps selection={selection} />
      {selectedRef && (
        <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
          {/* Hidden while typing, which would read a chapter for each digit. */}
          {!isKeyboardVisible && <Preview passageRef={selectedRef} />}
          <Button
            label={t('scripture.usePassage', { reference: formatPassageRef(selectedRef, locale) })}
            onPress={submitSelection}
          />
        </KeyboardStickyView>
      )}
    </>
  );
}

/** The sheet unmounts its content on closing, so each opening starts from `passageRef`. */
export function PassageSelector({ isOpen, ...contentProps }: PassageSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isTall
      isOpen={isOpen}
      title={t('scripture.choosePassage')}
      onClose={contentProps.onClose}
    >
      <SelectorContent {...contentProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
