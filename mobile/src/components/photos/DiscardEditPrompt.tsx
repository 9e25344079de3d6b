import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface DiscardEditPromptProps {
  onDiscard(): void;
  onKeep(): void;
}

/** The photo editor's own confirmation, since its modal covers the app's sheets. */
export function DiscardEditPrompt({ onDiscard, onKeep }: DiscardEditPromptProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View aria-live="polite" style={[styles.panel, { paddingBottom: bottom + SPACING.md }]}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('photos.editor.discardChanges')}
        </AppText>
        <Button label={t('common.discard')} variant="danger" onPress={onDiscard} />
        <Button label={t('photos.editor.keepEditing')} variant="outline" onPress={onKeep} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { justifyContent: 'flex-end', backgroundColor: PHOTO_COLORS.scrim },
  panel: {
    gap: SPACING.sm,
    padding: SCREEN_GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  title: { paddingBottom: SPACING.sm },
}));
