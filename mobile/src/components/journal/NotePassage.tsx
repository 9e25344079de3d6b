import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { SIZE, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import type { NoteEditor } from '@/stores/journal/noteEditorStore';

import { PassageSelector } from '../scripture/PassageSelector';
import { PassageText } from '../scripture/PassageText';
import { ReadToggle } from '../scripture/ReadToggle';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The sermon's passage: its reference opens the selector, and "Read" unfolds its text. */
export function NotePassage({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const passageRef = useStore(editor.content, (content) => content.passageRef);
  const passageLocale = useStore(editor.content, (content) => content.passageLocale) ?? locale;
  const [isSelectorOpen, setIsSelectorOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <View style={styles.row}>
        <Touchable onPress={() => setIsSelectorOpen(true)} style={[styles.row, styles.reference]}>
          <Icon name="book-outline" size={20} color="textSecondary" />
          <AppText color={passageRef ? 'text' : 'textSecondary'} style={styles.reference}>
            {passageRef ? formatPassageRef(passageRef, locale) : t('scripture.choosePassage')}
          </AppText>
        </Touchable>
        {passageRef && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.row}
          >
            <ReadToggle isExpanded={isExpanded} />
          </Touchable>
        )}
      </View>
      {passageRef && isExpanded && (
        <View style={styles.text}>
          <PassageText passageRef={passageRef} passageLocale={passageLocale} />
        </View>
      )}
      <PassageSelector
        isOpen={isSelectorOpen}
        passageRef={passageRef}
        onSelect={(nextRef) => editor.updateContent({ passageRef: nextRef, passageLocale: locale })}
        onClose={() => setIsSelectorOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.button, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  reference: { flex: 1 },
  text: { paddingBottom: SPACING.lg },
});
