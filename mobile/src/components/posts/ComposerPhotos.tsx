import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { LIMITS } from '@streamside/domain/limits';
import type { Photo } from '@streamside/domain/photos/photo';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import type { ComposerPhotosState } from '@/hooks/posts/useComposerPhotos';

import { PhotoEditor } from '../photos/PhotoEditor';
import { PhotoImage } from '../photos/PhotoImage';
import { PhotoTag } from '../photos/PhotoTag';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PhotoTileProps {
  photo: Photo;
  /** The photo's position, from 1. */
  number: number;
  onEdit(): void;
  onRemove(): void;
}

function PhotoTile({ photo, number, onEdit, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable aria-label={t('photos.edit', { number })} onPress={onEdit}>
        <PhotoImage photo={photo} style={styles.tile} />
        <PhotoTag icon="crop" label={t('photos.editShort')} style={styles.editTag} />
      </Touchable>
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} tintColor={PHOTO_COLORS.foreground} />
        </View>
      </Touchable>
    </View>
  );
}

export function ComposerPhotos({ state }: { state: ComposerPhotosState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { photos, pendingCount, addPhotos, removePhoto, getOrigin, applyEdit } = state;
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);

  function handleEdit(photo: Photo): void {
    Keyboard.dismiss();
    setOpenPhoto(photo);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Caption role="heading" weight="semibold">
          {t('photos.title')}
        </Caption>
        <Caption>
          {t('photos.countOfTotal', { number: photos.length, total: LIMITS.photosPerPost })}
        </Caption>
      </View>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            number={index + 1}
            onEdit={() => handleEdit(photo)}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        {Array.from({ length: pendingCount ?? 0 }, (_, index) => (
          <View key={index} style={styles.cell}>
            <View style={styles.tile}>
              <ActivityIndicator
                accessibilityLabel={t('photos.preparing')}
                color={colors.textSecondary}
              />
            </View>
          </View>
        ))}
        <View style={styles.cell}>
          <Touchable
            aria-label={t('photos.addPhotos')}
            disabled={pendingCount !== undefined}
            onPress={addPhotos}
            style={styles.tile}
          >
            <Icon name="images-outline" size={24} color="textSecondary" />
            <Caption weight="semibold">{t('photos.add')}</Caption>
          </Touchable>
        </View>
      </View>
      {openPhoto && (
        <PhotoEditor
          photo={getOrigin(openPhoto).source}
          initialEdit={getOrigin(openPhoto).edit}
          onApply={(edit) => applyEdit(openPhoto, edit)}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.md },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  editTag: { left: 6, bottom: 6 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: PHOTO_COLORS.scrim },
}));
