import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REACTION_TYPES } from '@streamside/domain/comments/reaction';
import type { Post } from '@streamside/domain/posts/post';

import { SPACING } from '@/constants/layout';
import { useReactionUserIds, useToggleReaction } from '@/hooks/comments/useReactions';
import { useSession } from '@/hooks/core/appContexts';
import { useIsOnline } from '@/hooks/core/useIsOnline';

import { ReactionButton } from './ReactionButton';

interface ReactionBarProps {
  post: Post;
  size: 'small' | 'large';
}

export function ReactionBar({ post, size }: ReactionBarProps): ReactElement {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const reactionUserIds = useReactionUserIds(post);
  const toggleReaction = useToggleReaction(post);
  return (
    <View style={styles.bar}>
      {REACTION_TYPES.map((type) => (
        <ReactionButton
          key={type}
          type={type}
          size={size}
          count={reactionUserIds[type].length}
          isSelected={reactionUserIds[type].includes(userId)}
          isDisabled={!isOnline}
          onPress={() => toggleReaction(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
