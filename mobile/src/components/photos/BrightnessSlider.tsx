import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BRIGHTNESS } from '@streamside/domain/photos/photoEdit';

import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface BrightnessSliderProps {
  brightness: number;
  onChange(brightness: number): void;
}

export function BrightnessSlider({ brightness, onChange }: BrightnessSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name="sunny-outline" />
      <Slider
        accessibilityLabel={t('photos.editor.brightness')}
        // The slider treats a value of 0 as unset, so its range starts at 0 and not below it.
        maximumValue={MAX_BRIGHTNESS * 2}
        step={2}
        value={brightness + MAX_BRIGHTNESS}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.text}
        onValueChange={(value) => onChange(Math.round(value) - MAX_BRIGHTNESS)}
        style={styles.slider}
      />
      <AppText aria-hidden variant="secondary" weight="semibold" style={styles.value}>
        {brightness > 0 ? `+${brightness}` : brightness}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: SIZE.touchTarget },
  value: { minWidth: SIZE.touchTarget, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
