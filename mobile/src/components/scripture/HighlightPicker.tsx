import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  getVerseKey,
  HIGHLIGHT_COLORS,
  type HighlightColor,
} from '@streamside/domain/scripture/highlight';
import {
  listVerseAddresses,
  type VerseSelection,
} from '@streamside/domain/scripture/verseSelection';

import { HIGHLIGHT_TINT_NAMES } from '@/constants/highlights';
import { RADIUS, SIZE } from '@/constants/layout';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { playLightHaptic } from '@/platform/haptics';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const SWATCH_SIZE = 32;

/** The four colors. A tap on the color that the whole selection has removes it. */
export function HighlightPicker({
  selection,
  onDone,
}: {
  selection: VerseSelection;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { highlightsByVerse, setHighlights } = useSession().scripture.highlights;
  const addresses = listVerseAddresses(selection.passage.bookId, selection);
  const currentColor = useStore(highlightsByVerse, (highlights) =>
    HIGHLIGHT_COLORS.find((color) =>
      addresses.every((address) => highlights.get(getVerseKey(address))?.color === color),
    ),
  );

  function applyColor(color: HighlightColor): void {
    playLightHaptic();
    void setHighlights(addresses, color === currentColor ? null : color);
    onDone();
  }

  return (
    <View style={styles.row}>
      {HIGHLIGHT_COLORS.map((color) => {
        const { foreground, background } = tints[HIGHLIGHT_TINT_NAMES[color]];
        const isCurrent = color === currentColor;
        return (
          <Touchable
            key={color}
            aria-label={
              isCurrent ? t('reader.highlights.remove') : t(`reader.highlights.colors.${color}`)
            }
            onPress={() => applyColor(color)}
            style={styles.button}
          >
            <View style={[styles.swatch, { borderColor: foreground, backgroundColor: background }]}>
              {isCurrent && <Icon name="close" size={18} tintColor={foreground} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: (SWATCH_SIZE - SIZE.touchTarget) / 2 },
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
