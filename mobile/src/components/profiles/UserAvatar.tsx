import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '@streamside/domain/profiles/initials';
import type { Profile } from '@streamside/domain/profiles/profile';

import { RADIUS, SIZE } from '@/constants/layout';
import { getTintForId } from '@/constants/theme';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { useProfile } from '@/hooks/profiles/useProfile';

import { PhotoLayer } from '../photos/PhotoImage';
import { getTextProps } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface UserAvatarProps {
  userId: string;
  size?: number;
  /** Replaces the stored name in the initials, while the user is typing a new one. */
  displayName?: string;
}

/** Decorative: the name beside it, or the control around it, carries the label. */
export function UserAvatar(props: UserAvatarProps): ReactElement {
  return <Avatar {...props} profile={useProfile(props.userId)} />;
}

/** For a caller that already has the `profile`. */
export function Avatar({
  userId,
  profile,
  size = SIZE.avatar,
  displayName,
}: UserAvatarProps & { profile: Profile | null | undefined }): ReactElement {
  const theme = useTheme();
  const { foreground: color, background: backgroundColor } =
    userId === useSession().userId
      ? { foreground: theme.colors.accent, background: theme.colors.accentSurface }
      : getTintForId(theme, userId);
  const initials = [...getInitials(displayName ?? profile?.displayName ?? '')]
    .slice(0, size < 30 ? 1 : 2)
    .join('');
  const fontSize = Math.max(11, size * 0.36);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          {...getTextProps(theme, {
            weight: 'semibold',
            style: { color, fontSize, lineHeight: fontSize * 1.3 },
          })}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.5} tintColor={color} />
      )}
      {profile?.avatar && <PhotoLayer photo={profile.avatar} variant="thumbnail" />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
