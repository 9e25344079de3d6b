import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPreviewAspectRatio } from '@streamside/domain/photos/photo';
import type { Post } from '@streamside/domain/posts/post';

import { RADIUS, SPACING } from '@/constants/layout';

import { PhotoImage } from './PhotoImage';
import { PhotoTag } from './PhotoTag';

/** The first photo's thumbnail in a feed row, with the count when there are more. */
export function PostPhotoPreview({ post: { photos } }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const [photo] = photos;
  if (!photo) return null;

  return (
    <View
      collapsable={false}
      role="img"
      aria-label={t('photos.count', { count: photos.length })}
      style={styles.preview}
    >
      <PhotoImage
        photo={photo}
        style={[styles.image, { aspectRatio: getPreviewAspectRatio(photo) }]}
      />
      {photos.length > 1 && (
        <PhotoTag icon="images" label={String(photos.length)} style={styles.count} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: SPACING.xs },
  image: { borderRadius: RADIUS.button },
  count: { top: SPACING.md, right: SPACING.md },
});
