import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPreviewAspectRatio } from '@streamside/domain/photos/photo';
import type { Post } from '@streamside/domain/posts/post';

import { RADIUS, SPACING } from '@/constants/layout';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from '../ui/Touchable';

/** Every photo of a post. Up to two fill the width; with more, the rest form a row of squares. */
export function PostPhotoGallery({ post: { photos } }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <View style={styles.gallery}>
      {photos.map((photo, index) => {
        const isWide = index === 0 || photos.length === 2;
        const aspectRatio = isWide ? getPreviewAspectRatio(photo) : 1;
        return (
          <Touchable
            key={photo.key}
            aria-label={t('photos.open', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={isWide ? styles.wideCell : styles.squareCell}
          >
            <PhotoImage
              photo={photo}
              variant={isWide ? 'full' : 'thumbnail'}
              style={[styles.image, { aspectRatio }]}
            />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideCell: { width: '100%' },
  squareCell: { flexGrow: 1, flexBasis: '20%' },
  image: { borderRadius: RADIUS.button },
});
