import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useLocale } from '@/hooks/core/useLocale';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';

import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';

/** How much of the user's writing is on this device. */
export function WritingCounts(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const counts = {
    posts: useOwnPosts(({ publishedPosts }) => publishedPosts.length),
    notes: useStore(useSession().notes.ownNotes, (notes) => notes.length),
    drafts: useOwnPosts(({ drafts }) => drafts.length),
  };
  return (
    <Card style={styles.card}>
      {(['posts', 'notes', 'drafts'] as const).map((section) => (
        <View key={section} accessible style={styles.count}>
          <AppText variant="heading">{counts[section].toLocaleString(locale)}</AppText>
          <Caption isCentered>{t(`journal.export.sections.${section}`)}</Caption>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm },
  count: { flex: 1, alignItems: 'center' },
});
