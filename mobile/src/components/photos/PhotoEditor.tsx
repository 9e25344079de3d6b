import { replaceEqualDeep } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo } from '@streamside/domain/photos/photo';
import {
  changeCropShape,
  createPhotoEdit,
  CROP_SHAPES,
  rotatePhotoEdit,
  type PhotoEdit,
} from '@streamside/domain/photos/photoEdit';

import { NEUTRAL_COLORS } from '@/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/core/useAction';

import { BrightnessSlider } from './BrightnessSlider';
import { CropCanvas } from './CropCanvas';
import { DarkModal } from './DarkModal';
import { DiscardEditPrompt } from './DiscardEditPrompt';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FieldMessage } from '../ui/FieldMessage';

interface PhotoEditorProps {
  photo: Photo;
  initialEdit: PhotoEdit;
  /** Keeps the crop square. */
  isAvatar?: boolean;
  /** The editor closes once this resolves, and shows the error if it rejects. */
  onApply(edit: PhotoEdit): Promise<void>;
  onClose(): void;
}

/** Open while it is mounted. */
export function PhotoEditor({
  photo,
  initialEdit,
  isAvatar = false,
  onApply,
  onClose,
}: PhotoEditorProps): ReactElement {
  const { t } = useTranslation();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const [edit, setEdit] = useState(initialEdit);
  const [isConfirming, setIsConfirming] = useState(false);
  const applyEdit = useAction(() => onApply(edit).then(onClose), {
    errorDisplay: 'inline',
    worksOffline: true,
  });

  // A second Back dismisses the question.
  function handleBack(): void {
    if (applyEdit.isPending) return;
    if (replaceEqualDeep(initialEdit, edit) === initialEdit) onClose();
    else setIsConfirming(!isConfirming);
  }

  function handleReset(): void {
    setEdit({ ...createPhotoEdit(photo, isAvatar ? '1:1' : 'free'), brightness: 0 });
  }

  return (
    <DarkModal onClose={handleBack}>
      <View aria-hidden={isConfirming} style={[styles.screen, { paddingTop, paddingBottom }]}>
        <View style={styles.header}>
          <Button
            label={t('common.cancel')}
            variant="text"
            size="small"
            isDisabled={applyEdit.isPending}
            onPress={onClose}
          />
          <AppText role="heading" variant="subheading" isCentered style={styles.flexible}>
            {t('photos.editor.title')}
          </AppText>
          <Button
            label={t('common.done')}
            variant="accent"
            size="small"
            isBusy={applyEdit.isPending}
            onPress={applyEdit.run}
          />
        </View>
        <CropCanvas
          photo={photo}
          edit={edit}
          isRound={isAvatar}
          onCropChange={(crop) => setEdit((current) => ({ ...current, crop }))}
        />
        <View style={styles.controls}>
          <FieldMessage errorMessage={applyEdit.errorMessage} />
          {!isAvatar && (
            <View role="radiogroup" style={styles.row}>
              {CROP_SHAPES.map((shape) => (
                <Chip
                  key={shape}
                  role="radio"
                  label={shape === 'free' ? t('photos.editor.free') : shape}
                  isSelected={shape === edit.shape}
                  onPress={() => setEdit(changeCropShape(edit, photo, shape))}
                />
              ))}
            </View>
          )}
          <BrightnessSlider
            brightness={edit.brightness}
            onChange={(brightness) => setEdit((current) => ({ ...current, brightness }))}
          />
          <View style={styles.row}>
            <Button
              label={t('photos.editor.rotate')}
              icon="refresh"
              variant="outline"
              onPress={() => setEdit(rotatePhotoEdit(edit, photo))}
              style={styles.action}
            />
            <Button
              label={t('photos.editor.reset')}
              icon="arrow-undo-outline"
              variant="outline"
              onPress={handleReset}
              style={styles.action}
            />
          </View>
        </View>
      </View>
      {isConfirming && (
        <DiscardEditPrompt onDiscard={onClose} onKeep={() => setIsConfirming(false)} />
      )}
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: NEUTRAL_COLORS.dark.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  flexible: { flex: 1 },
  controls: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  action: { flexGrow: 1, flexBasis: 120 },
});
