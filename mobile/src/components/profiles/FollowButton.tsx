import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollow } from '@/hooks/profiles/useFollow';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { Button, type ButtonProps } from '../ui/Button';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  userId: string;
}

export function FollowButton({ userId, ...buttonProps }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(userId);
  const { isFollowing, toggleFollow } = useFollow(userId);
  const action = isFollowing ? 'unfollow' : 'follow';
  return (
    <Button
      label={t(`profiles.${action}`)}
      accessibilityLabel={t(`profiles.${action}Label`, { name })}
      variant={isFollowing ? 'outline' : 'accent'}
      onPress={toggleFollow}
      {...buttonProps}
    />
  );
}
