import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listReactorIds, REACTION_TYPES } from '@streamside/domain/comments/reaction';
import type { Post } from '@streamside/domain/posts/post';

import { SIZE, SPACING } from '@/constants/layout';
import { useReactionSummary, useReactionUserIds } from '@/hooks/comments/useReactions';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { ReactionList } from './ReactionList';
import { AvatarStack } from '../profiles/AvatarStack';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

/** One line that names who reacted, and opens the whole list. */
export function ReactionSummary({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reactionUserIds = useReactionUserIds(post);
  const reactorIds = listReactorIds(reactionUserIds, useSession().userId);
  const summary = useReactionSummary(reactorIds);
  const [isListOpen, setIsListOpen] = useState(false);
  if (reactorIds.length === 0) return null;

  function openProfile(userId: string): void {
    setIsListOpen(false);
    navigation.navigate('Profile', { userId });
  }

  return (
    <>
      <Touchable
        aria-label={`${t('reactions.title')}: ${summary}`}
        onPress={() => setIsListOpen(true)}
        style={styles.summary}
      >
        <AvatarStack userIds={reactorIds} />
        <Caption numberOfLines={2} style={styles.text}>
          {summary}
        </Caption>
        <Icon name="chevron-forward" size={14} color="textSecondary" />
      </Touchable>
      <Sheet isOpen={isListOpen} title={t('reactions.title')} onClose={() => setIsListOpen(false)}>
        {REACTION_TYPES.filter((type) => reactionUserIds[type].length > 0).map((type) => (
          <ReactionList
            key={type}
            type={type}
            userIds={reactionUserIds[type]}
            onSelectUser={openProfile}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
