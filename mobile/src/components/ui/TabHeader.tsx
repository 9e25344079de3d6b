import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { OfflineBanner } from './OfflineBanner';
import { RestrictionBanner } from '../moderation/RestrictionBanner';

interface TabHeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a tab, with the Offline and restriction banners under it. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
      <OfflineBanner />
      <RestrictionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SPACING.md + 2,
  },
  title: { flex: 1 },
});
