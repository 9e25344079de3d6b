import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { fitRect } from '@streamside/domain/photos/cropGeometry';
import type { Photo } from '@streamside/domain/photos/photo';

import { RADIUS, SPACING } from '@/constants/layout';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { useScreenBlur } from '@/hooks/core/useScreenBlur';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

import { DarkModal } from './DarkModal';
import { PhotoImage } from './PhotoImage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;

function ViewerPage({ photo }: { photo: Photo }): ReactElement {
  const { width, height } = fitRect(useWindowDimensions(), photo.width / photo.height);
  return <PhotoImage photo={photo} variant="full" style={{ width, height }} />;
}

/** Outside the gallery, whose gesture layer covers its pages. */
function DownloadStatus({ photo }: { photo: Photo }): ReactElement | null {
  const { t } = useTranslation();
  const { uri, hasFailed, retry } = usePhotoUri(photo.key, 'full');
  if (uri) return null;
  if (!hasFailed) return <ActivityIndicator color={PHOTO_COLORS.foreground} />;
  return (
    <View style={[styles.pill, styles.failure]}>
      <AppText role="alert" variant="secondary" style={styles.failureText}>
        {t('photos.viewer.fullSizeFailed')}
      </AppText>
      <Button label={t('common.retry')} variant="text" size="small" onPress={retry} />
    </View>
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex?: number;
  onClose(): void;
}

/** Open while it is mounted. Swipe sideways for the next photo, pinch to zoom, pull to close. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const pullDistance = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(0.7, pullDistance.get() / (CLOSE_DISTANCE * 3)),
  }));
  const currentPhoto = photos[index];
  useScreenBlur(onClose);

  function handleVerticalPull({ translateY, velocityY, released }: VerticalPullOptions): void {
    'worklet';
    pullDistance.set(Math.abs(translateY));
    const isClosing = Math.abs(translateY) > CLOSE_DISTANCE || Math.abs(velocityY) > CLOSE_VELOCITY;
    if (released && isClosing) scheduleOnRN(onClose);
  }

  function showPhoto(nextIndex: number): void {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  return (
    <DarkModal onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        gap={SPACING.lg}
        tapOnEdgeToItem={false}
        keyExtractor={(photo) => photo.key}
        renderItem={(photo) => <ViewerPage photo={photo} />}
        onIndexChange={setIndex}
        onVerticalPull={handleVerticalPull}
      />
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={onClose}
        style={[styles.pill, styles.close, { top: top + SPACING.sm }]}
      />
      <View style={[styles.footer, { bottom: bottom + SPACING.lg }]}>
        {currentPhoto && <DownloadStatus photo={currentPhoto} />}
        {photos.length > 1 && (
          <View style={styles.pill}>
            <IconButton
              icon="chevron-back"
              label={t('photos.viewer.previous')}
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <AppText accessibilityLiveRegion="polite" variant="label">
              {t('photos.countOfTotal', { number: index + 1, total: photos.length })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('photos.viewer.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        )}
      </View>
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: PHOTO_COLORS.darken },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  close: { position: 'absolute', left: SPACING.sm },
  footer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  failure: { paddingLeft: SPACING.lg, paddingVertical: SPACING.xs },
  failureText: { flexShrink: 1 },
});
