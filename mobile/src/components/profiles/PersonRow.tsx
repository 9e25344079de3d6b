import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { ProfileLink } from './ProfileLink';
import { UserAvatar } from './UserAvatar';
import { AppText, Caption } from '../ui/AppText';

interface PersonRowProps {
  userId: string;
  subtitle?: string;
  /** Badges and controls. They move under the name when the row is too narrow. */
  children: ReactNode;
}

/** An avatar and a name that open the user's profile. */
export function PersonRow({ userId, subtitle, children }: PersonRowProps): ReactElement {
  const name = useDisplayName(userId);
  return (
    <View style={styles.row}>
      <ProfileLink userId={userId} aria-valuetext={subtitle} style={styles.person}>
        <UserAvatar userId={userId} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          {subtitle ? <Caption numberOfLines={2}>{subtitle}</Caption> : null}
        </View>
      </ProfileLink>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  person: {
    flexGrow: 1,
    flexBasis: 148,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
