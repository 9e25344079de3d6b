import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '@streamside/domain/photos/photo';
import type { PhotoVariant } from '@streamside/domain/photos/photoKeys';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

import { BrightnessOverlay } from './BrightnessOverlay';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const FADE_DURATION_MS = 150;

interface PhotoLayerProps {
  photo: Photo;
  variant: PhotoVariant;
  /** Shown until the photo is downloaded. */
  renderFallback?(hasFailed: boolean): ReactNode;
}

/** One variant of a photo, covering its parent. */
export function PhotoLayer({ photo, variant, renderFallback }: PhotoLayerProps): ReactNode {
  const { uri, hasFailed, handleImageError } = usePhotoUri(photo.key, variant);
  if (!uri) return renderFallback?.(hasFailed);
  return (
    <>
      <Image
        testID={`photo-${variant}`}
        source={{ uri }}
        recyclingKey={photo.key}
        // A second copy on disk would outlast sign-out.
        cachePolicy="memory"
        // Zooming needs the pixels beyond the view's size.
        allowDownscaling={variant === 'thumbnail'}
        transition={FADE_DURATION_MS}
        accessibilityIgnoresInvertColors
        alt=""
        onError={handleImageError}
        style={StyleSheet.absoluteFill}
      />
      <BrightnessOverlay brightness={photo.brightness} />
    </>
  );
}

function PhotoPlaceholder({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!hasFailed) {
    return (
      <View role="progressbar" aria-label={t('photos.loading')} style={styles.loading}>
        <Icon name="image-outline" size={32} color="textSecondary" />
      </View>
    );
  }
  return (
    <View style={styles.failure}>
      <Icon name="cloud-offline-outline" size={24} color="textSecondary" />
      <Caption isCentered numberOfLines={2}>
        {t('photos.loadFailed')}
      </Caption>
    </View>
  );
}

interface PhotoImageProps {
  photo: Photo;
  /** `full` shows the thumbnail until the full-size file is downloaded. */
  variant?: PhotoVariant;
  /** Sets the size, which stays the same while the photo loads. The photo covers it. */
  style: StyleProp<ViewStyle>;
}

/** The control or the view around it carries the label. */
export function PhotoImage({ photo, variant = 'thumbnail', style }: PhotoImageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <PhotoLayer
        photo={photo}
        variant="thumbnail"
        renderFallback={(hasFailed) => <PhotoPlaceholder hasFailed={hasFailed} />}
      />
      {variant === 'full' && <PhotoLayer photo={photo} variant="full" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  loading: { opacity: 0.35 },
  failure: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
}));
