import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { PHOTO_COLORS } from '@/constants/photoColors';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface PhotoTagProps {
  icon: IconName;
  label: string;
  /** Its offsets from the photo's edges. */
  style: StyleProp<ViewStyle>;
}

/** A small label that stays legible on any photo. */
export function PhotoTag({ icon, label, style }: PhotoTagProps): ReactElement {
  return (
    <View style={[styles.tag, style]}>
      <Icon name={icon} size={13} tintColor={PHOTO_COLORS.foreground} />
      <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  label: { color: PHOTO_COLORS.foreground },
});
