import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@streamside/domain/posts/post';

import { SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { usePostRestriction } from '@/hooks/posts/usePostRestriction';
import { confirmDestructiveAction } from '@/stores/overlayStore';

import { AnsweredPanel } from './AnsweredPanel';
import { Button } from '../ui/Button';

/** The answer of a prayer request in Post Detail, and for its author the controls to change it. */
export function PrayerAnswer({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { userId, posts } = useSession();
  const navigation = useAppNavigation();
  const isRestricted = usePostRestriction(post) !== null;

  const openForm = (): void => navigation.navigate('AnswerPrayer', { postId: post.id });

  async function handleUnmark(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(
      t('lifePosts.unmark.title'),
      t('lifePosts.unmark.message'),
      t('lifePosts.unmark.confirm'),
    );
    if (isConfirmed) posts.editPost(post, { answeredAt: null, answerNote: '', isArchived: false });
  }

  if (post.category !== 'prayer' || post.authorId !== userId || isRestricted) {
    return <AnsweredPanel post={post} isExpanded />;
  }
  if (post.answeredAt === null) {
    return (
      <View style={styles.answer}>
        <Button
          label={t('lifePosts.markAnswered')}
          icon="checkmark-circle-outline"
          variant="outline"
          onPress={openForm}
        />
        <Button
          label={t(post.isArchived ? 'prayers.news.restore' : 'prayers.news.archive')}
          variant="text"
          size="small"
          onPress={() => posts.editPost(post, { isArchived: !post.isArchived })}
        />
      </View>
    );
  }
  return (
    <View style={styles.answer}>
      <AnsweredPanel post={post} isExpanded />
      <View style={styles.actions}>
        <Button
          label={t(post.answerNote === '' ? 'lifePosts.addNote' : 'lifePosts.editNote')}
          variant="text"
          size="small"
          onPress={openForm}
        />
        <Button
          label={t('lifePosts.unmark.action')}
          variant="text"
          size="small"
          onPress={handleUnmark}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
