import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { UserAvatar } from './UserAvatar';

const MAX_AVATAR_COUNT = 3;

/** The first few of `userIds`, overlapping. */
export function AvatarStack({ userIds }: { userIds: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map((userId, index) => (
        <View key={userId} style={[styles.ring, index > 0 && styles.overlap]}>
          <UserAvatar userId={userId} size={24} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flexDirection: 'row' },
  ring: { borderWidth: 1.5, borderColor: colors.background, borderRadius: RADIUS.pill },
  overlap: { marginLeft: -6 },
}));
