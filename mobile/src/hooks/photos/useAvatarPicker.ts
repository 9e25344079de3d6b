import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Photo } from '@streamside/domain/photos/photo';
import type { PhotoEdit } from '@streamside/domain/photos/photoEdit';
import { getUserPath } from '@streamside/domain/photos/photoKeys';

import { writeAvatar } from '@/services/photos/avatar';
import { discardStagedPhotos, stageEditedPhoto } from '@/services/photos/stagedPhotos';
import { getProfileQuery } from '@/services/profiles/profileDocument';
import { showToast, type MenuAction } from '@/stores/overlayStore';
import { stagePickedImages } from '@/stores/photos/pickedImages';

import { useImagePicker } from './useImagePicker';
import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';
import { useDebouncedValue } from '../core/useDebouncedValue';
import { useIsOnline } from '../core/useIsOnline';
import { useProfile } from '../profiles/useProfile';

// On iOS the picker resolves while it is still dismissing and reports no end of that animation.
// UIKit refuses to present the editor's modal until then.
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 700 : 0;

interface AvatarPickerState {
  hasAvatar: boolean;
  isBusy: boolean;
  /** The picked photo, while it is in the editor. */
  pickedPhoto: Photo | undefined;
  openMenu(): void;
  closeEditor(): void;
  saveEdit(source: Photo, edit: PhotoEdit): Promise<void>;
}

export function useAvatarPicker(): AvatarPickerState {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const hasAvatar = Boolean(useProfile(session.userId)?.avatar);
  const parentPath = getUserPath(session.userId);
  const [pickedPhoto, setPickedPhoto] = useState<Photo>();
  const isPickerDismissed = useDebouncedValue(pickedPhoto, PICKER_DISMISSAL_MS) === pickedPhoto;
  const isEditorPending = pickedPhoto !== undefined && !isPickerDismissed;
  const [isStaging, setIsStaging] = useState(false);
  const openPicker = useImagePicker({
    maxCount: 1,
    async onLaunch(selection) {
      const uris = await selection;
      setIsStaging(true);
      const photos = await stagePickedImages(session, uris, parentPath).finally(() =>
        setIsStaging(false),
      );
      if (navigation.isFocused()) setPickedPhoto(photos[0]);
      else await discardStagedPhotos(session, photos);
    },
  });

  useEffect(() => {
    if (pickedPhoto) return () => void discardStagedPhotos(session, [pickedPhoto]);
  }, [pickedPhoto, session]);

  async function saveAvatar(avatar: Photo | null): Promise<void> {
    await writeAvatar(session, avatar);
    const { queryKey } = getProfileQuery(session, session.userId);
    // A read from before the change may be in flight.
    await session.queryClient.cancelQueries({ queryKey });
    const profile = session.queryClient.getQueryData(queryKey);
    // Read only if missing: while a listener runs, Firestore answers with its last snapshot.
    if (profile) session.queryClient.setQueryData(queryKey, { ...profile, avatar });
    else void session.queryClient.invalidateQueries({ queryKey });
    showToast(t(avatar ? 'photos.avatar.saved' : 'photos.avatar.removed'));
  }

  const removeAvatar = useAction(() => saveAvatar(null));
  const removeAction: MenuAction = {
    label: t('photos.avatar.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: removeAvatar.run,
  };

  return {
    hasAvatar,
    pickedPhoto: isEditorPending ? undefined : pickedPhoto,
    isBusy: isStaging || isEditorPending || removeAvatar.isPending,
    closeEditor: () => setPickedPhoto(undefined),

    openMenu() {
      if (isOnline) openPicker(hasAvatar ? [removeAction] : []);
      else showToast(t('common.needsConnection'));
    },

    async saveEdit(source, edit) {
      const avatar = await stageEditedPhoto(session, source, edit, parentPath);
      await saveAvatar(avatar).finally(() => discardStagedPhotos(session, [avatar]));
    },
  };
}
