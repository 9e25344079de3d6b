import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDITATION_PARTS, type Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { SPACING } from '@/constants/layout';

import { PostHeader } from './PostHeader';
import { PrayerAnswer } from './PrayerAnswer';
import { EntryHeader } from '../journal/EntryHeader';
import { RhemaQuote } from '../journal/RhemaQuote';
import { PostPhotoGallery } from '../photos/PostPhotoGallery';
import { PassagePanel } from '../scripture/PassagePanel';
import { AppText } from '../ui/AppText';
import { LinkedText } from '../ui/LinkedText';

/** The whole post, as Post Detail shows it above the reactions and comments. */
export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const isPrivate = isPrivatePost(post);
  const parts = MEDITATION_PARTS.filter(
    (part) => post[part] !== '' && !(isPrivate && part === 'rhema'),
  );
  return (
    <View style={styles.body}>
      {isPrivate ? (
        <EntryHeader post={post} />
      ) : (
        <PostHeader post={post} hasBadge={post.kind === 'life'} />
      )}
      {post.passageRef && (
        <PassagePanel passageRef={post.passageRef} passageLocale={post.passageLocale ?? 'en'} />
      )}
      {isPrivate && post.rhema !== '' && <RhemaQuote rhema={post.rhema} />}
      {parts.map((part) => (
        <View key={part} style={styles.part}>
          <AppText role="heading" variant="caption" weight="semibold" color="accent">
            {t(`posts.parts.${part}`)}
          </AppText>
          {part === 'rhema' ? (
            <AppText variant="scripture" selectable>
              {post.rhema}
            </AppText>
          ) : (
            <LinkedText text={post[part]} selectable />
          )}
        </View>
      ))}
      {post.body !== '' && <LinkedText text={post.body} selectable />}
      <PostPhotoGallery post={post} />
      <PrayerAnswer post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  part: { gap: 2 },
});
