import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { MAX_BRIGHTNESS } from '@streamside/domain/photos/photoEdit';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

// About half a thumb, so that the fill ends under the thumb on each platform.
const TRACK_INSET = 14;

interface BrightnessSliderProps {
  brightness: number;
  onChange(brightness: number): void;
}

export function BrightnessSlider({ brightness, onChange }: BrightnessSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // The native track fills from its left end, so this one is drawn under it, from the center.
  const offsetPercent = (brightness / MAX_BRIGHTNESS) * 50;
  const fillBounds: ViewStyle = {
    left: `${50 + Math.min(offsetPercent, 0)}%`,
    width: `${Math.abs(offsetPercent)}%`,
  };
  return (
    <View style={styles.row}>
      <Icon name="sunny-outline" />
      <View style={styles.slider}>
        <View style={styles.track}>
          <View style={[styles.fill, fillBounds]} />
        </View>
        <Slider
          accessibilityLabel={t('photos.editor.brightness')}
          // The slider treats a value of 0 as unset, so its range starts at 0 and not below it.
          maximumValue={MAX_BRIGHTNESS * 2}
          step={2}
          value={brightness + MAX_BRIGHTNESS}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
          onValueChange={(value) => onChange(Math.round(value) - MAX_BRIGHTNESS)}
          style={styles.input}
        />
      </View>
      <AppText aria-hidden variant="secondary" weight="semibold" style={styles.value}>
        {brightness > 0 ? `+${brightness}` : brightness}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, justifyContent: 'center' },
  input: { height: SIZE.touchTarget },
  track: {
    position: 'absolute',
    left: TRACK_INSET,
    right: TRACK_INSET,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
  value: { minWidth: SIZE.touchTarget, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
