import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { UserAvatar } from './UserAvatar';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** Wraps an avatar or a name, and opens that user's profile. */
export function ProfileLink({
  userId,
  ...touchableProps
}: TouchableProps & { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useDisplayName(userId);
  return (
    <Touchable
      aria-label={t('common.openProfile', { name })}
      onPress={() => navigation.navigate('Profile', { userId })}
      {...touchableProps}
    />
  );
}

/** The user's own avatar, in a tab's header. */
export function MyProfileButton(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    <ProfileLink userId={userId} aria-label={t('common.myProfile')} style={styles.headerButton}>
      <UserAvatar userId={userId} size={34} />
    </ProfileLink>
  );
}

const styles = StyleSheet.create({
  headerButton: {
    width: SIZE.touchTarget + 2,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
