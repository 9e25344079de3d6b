import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createPhotoEdit } from '@streamside/domain/photos/photoEdit';

import { RADIUS, SPACING } from '@/constants/layout';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAvatarPicker } from '@/hooks/photos/useAvatarPicker';

import { PhotoEditor } from './PhotoEditor';
import { UserAvatar } from '../profiles/UserAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 36;

/** Shows, changes and removes the user's avatar. It saves at once, apart from the form around it. */
export function AvatarPicker({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { userId } = useSession();
  const { hasAvatar, isBusy, pickedPhoto, openMenu, closeEditor, saveEdit } = useAvatarPicker();
  const label = t(hasAvatar ? 'photos.avatar.change' : 'photos.avatar.add');

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        onPress={isBusy ? undefined : openMenu}
        style={styles.picker}
      >
        <View>
          <UserAvatar userId={userId} size={AVATAR_SIZE} displayName={displayName} />
          <View style={styles.badge}>
            {isBusy ? (
              <ActivityIndicator size="small" color={colors.onInverse} />
            ) : (
              <Icon name="camera" size={16} color="onInverse" />
            )}
          </View>
        </View>
        <AppText variant="secondary" weight="semibold" color="accent">
          {label}
        </AppText>
      </Touchable>
      {pickedPhoto && (
        <PhotoEditor
          photo={pickedPhoto}
          initialEdit={createPhotoEdit(pickedPhoto, '1:1')}
          isAvatar
          onApply={(edit) => saveEdit(pickedPhoto, edit)}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.inverse,
  },
}));
