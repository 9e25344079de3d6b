import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { ReactionType } from '@streamside/domain/comments/reaction';

import { CHIP_HIT_SLOP, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { REACTION_EMOJI } from '@/constants/reactions';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ReactionButtonProps {
  type: ReactionType;
  count: number;
  isSelected: boolean;
  /** It still takes presses, so that `onPress` can say why. */
  isDisabled: boolean;
  /** `large` also shows the reaction's name. */
  size: 'small' | 'large';
  onPress(): void;
}

export function ReactionButton({
  type,
  count,
  isSelected,
  isDisabled,
  size,
  onPress,
}: ReactionButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useSharedValue(1);
  const emojiStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const name = t(`reactions.types.${type}`);
  const label = count > 0 ? `${name} ${count}` : name;

  function handlePress(): void {
    if (!isSelected && !isDisabled) {
      scale.set(
        withSequence(withTiming(1.45, { duration: 110 }), withTiming(1, { duration: 190 })),
      );
    }
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      aria-disabled={isDisabled}
      hitSlop={size === 'small' ? CHIP_HIT_SLOP : undefined}
      onPress={handlePress}
      style={[
        styles.button,
        size === 'large' && styles.large,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View style={emojiStyle}>
        <AppText variant="secondary">{REACTION_EMOJI[type]}</AppText>
      </Animated.View>
      {(size === 'large' || count > 0) && (
        <AppText
          variant="secondary"
          weight="semibold"
          color={isSelected ? 'accent' : 'textSecondary'}
        >
          {size === 'large' ? label : count}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.chip,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  large: { flexGrow: 1, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  disabled: { opacity: 0.55 },
}));
