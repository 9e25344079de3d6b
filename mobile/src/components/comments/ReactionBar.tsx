import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createCompositeId } from '@streamside/domain/collections';
import { REACTION_TYPES, type ReactionType } from '@streamside/domain/comments/reaction';
import type { Post } from '@streamside/domain/posts/post';

import { CHIP_HIT_SLOP, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { REACTION_EMOJI } from '@/constants/reactions';
import { useReactionUserIds, useToggleReaction } from '@/hooks/comments/useReactions';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useRowTranslation } from '@/hooks/core/useLocale';

import { getTextProps } from '../ui/AppText';
import { addPressedStyle } from '../ui/Touchable';

interface ReactionBarProps {
  post: Post;
  /** `large` also shows each reaction's name. */
  size: 'small' | 'large';
  /** All of them by default. */
  types?: readonly ReactionType[];
  /** Follows the reactions in their row. */
  children?: ReactNode;
}

/** Scales its children up and back once, when it mounts. */
function PopAnimation({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSequence(withTiming(1.45, { duration: 110 }), withTiming(1, { duration: 190 })));
  }, [scale]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

export function ReactionBar({
  post,
  size,
  types = REACTION_TYPES,
  children,
}: ReactionBarProps): ReactElement {
  const t = useRowTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const reactionUserIds = useReactionUserIds(post);
  const toggleReaction = useToggleReaction(post);
  // A list reuses this component for other posts, so the id names the post too.
  const [pressedId, setPressedId] = useState<string>();
  const isLarge = size === 'large';

  function renderButton(type: ReactionType): ReactElement {
    const id = createCompositeId(post.id, type);
    const count = reactionUserIds[type].length;
    const isSelected = reactionUserIds[type].includes(userId);
    const name = t(`reactions.types.${type}`);
    const label = count > 0 ? `${name} ${count}` : name;
    const emoji = (
      <Text {...getTextProps(theme, { variant: 'secondary' })}>{REACTION_EMOJI[type]}</Text>
    );
    const color = isSelected ? 'accent' : 'textSecondary';
    // Offline it still takes presses, so that `toggleReaction` can say why.
    return (
      <Pressable
        key={type}
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        aria-disabled={!isOnline}
        hitSlop={isLarge ? undefined : CHIP_HIT_SLOP}
        onPress={() => {
          setPressedId(id);
          toggleReaction(type);
        }}
        style={addPressedStyle([
          styles.button,
          isLarge && styles.large,
          isSelected && styles.selected,
          !isOnline && styles.disabled,
        ])}
      >
        {isSelected && id === pressedId ? <PopAnimation>{emoji}</PopAnimation> : emoji}
        {(isLarge || count > 0) && (
          <Text {...getTextProps(theme, { variant: 'secondary', weight: 'semibold', color })}>
            {isLarge ? label : count}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={styles.bar}>
      {types.map(renderButton)}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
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
