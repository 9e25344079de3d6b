import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useLocale } from '@/hooks/core/useLocale';
import type { NoteEditor } from '@/stores/journal/noteEditorStore';

import { PassageText } from '../scripture/PassageText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconCaption } from '../ui/IconCaption';
import { Sheet } from '../ui/Sheet';

/** Above the keyboard it keeps the passage one tap away, however far the note has scrolled. */
export function NoteFooter({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const passageRef = useStore(editor.content, (content) => content.passageRef);
  const passageLocale = useStore(editor.content, (content) => content.passageLocale) ?? locale;
  const [isPassageOpen, setIsPassageOpen] = useState(false);
  const passageLabel = passageRef && formatPassageRef(passageRef, locale);

  return (
    <View style={[styles.bar, isKeyboardVisible && styles.keyboardBar]}>
      {isKeyboardVisible && passageLabel ? (
        <Chip label={passageLabel} icon="book-outline" onPress={() => setIsPassageOpen(true)} />
      ) : (
        <IconCaption icon="lock-closed" text={t('notes.editor.privacy')} />
      )}
      {isKeyboardVisible && (
        <Button
          label={t('common.done')}
          variant="text"
          size="small"
          onPress={() => void KeyboardController.dismiss()}
        />
      )}
      {passageRef && passageLabel && (
        <Sheet isOpen={isPassageOpen} title={passageLabel} onClose={() => setIsPassageOpen(false)}>
          <PassageText passageRef={passageRef} passageLocale={passageLocale} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: SIZE.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_GUTTER,
  },
  keyboardBar: { paddingRight: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border },
}));
