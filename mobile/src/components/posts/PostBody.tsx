import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDITATION_PARTS, type Post } from '@streamside/domain/posts/post';

import { SPACING } from '@/constants/layout';

import { PostHeader } from './PostHeader';
import { PrayerAnswer } from './PrayerAnswer';
import { PostPhotoGallery } from '../photos/PostPhotoGallery';
import { PassagePanel } from '../scripture/PassagePanel';
import { AppText } from '../ui/AppText';
import { LinkedText } from '../ui/LinkedText';

/** The whole post, as Post Detail shows it above the reactions and comments. */
export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.body}>
      <PostHeader post={post} />
      {post.passageRef && (
        <PassagePanel passageRef={post.passageRef} passageLocale={post.passageLocale ?? 'en'} />
      )}
      {MEDITATION_PARTS.filter((part) => post[part] !== '').map((part) => (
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
