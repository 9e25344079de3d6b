import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GroupShortcuts } from '@/components/groups/GroupShortcuts';
import { MyGroupList } from '@/components/groups/MyGroupList';
import { SentRequestList } from '@/components/groups/SentRequestList';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useMyJoinRequests } from '@/hooks/groups/useJoinRequests';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = useMyJoinRequests();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Groups')} />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View style={styles.section}>
          <GroupShortcuts />
        </View>
        <MyGroupList hasEmptyState={requests.length === 0} />
        <View style={styles.section}>
          <SentRequestList requests={requests} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxl },
  section: { paddingHorizontal: SCREEN_GUTTER },
});
