import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useLocale } from '@/hooks/core/useLocale';
import type { Composer } from '@/stores/posts/composerStore';

import { PassageRow } from './PassageRow';
import { QuotableText } from './QuotableText';
import { ReadingQuestion } from './ReadingQuestion';

/** The open text takes this share of the height above the keyboard. The field keeps the rest. */
const TEXT_HEIGHT_SHARE = 0.4;

/** The passage above the keyboard. It opens in place, so the field keeps its focus and cursor. */
export function PassageDock({ composer }: { composer: Composer }): ReactElement | null {
  const styles = useStyles();
  const locale = useLocale();
  const passageRef = useStore(composer.state, ({ content }) => content.passageRef);
  const passageLocale = useStore(composer.state, ({ content }) => content.passageLocale ?? locale);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * TEXT_HEIGHT_SHARE;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!passageRef) return null;

  return (
    <View testID="passage-dock" style={styles.dock}>
      <PassageRow
        passageRef={passageRef}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={{ maxHeight }}
          contentContainerStyle={styles.text}
        >
          <QuotableText
            composer={composer}
            passageRef={passageRef}
            passageLocale={passageLocale}
            isCollapsible={false}
          />
          <ReadingQuestion passageRef={passageRef} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
