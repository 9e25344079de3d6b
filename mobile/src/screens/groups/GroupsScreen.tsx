import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useSharedGroups } from '@/hooks/groups/useMyGroups';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = useSharedGroups();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Groups')} />
      <ScrollView contentContainerStyle={styles.content}>
        <Button label={t('groups.create')} onPress={() => navigation.navigate('GroupForm')} />
        <Button label={t('groups.joinByCode')} onPress={() => navigation.navigate('JoinGroup')} />
        <ListRow
          title={t('common.personalSpace')}
          subtitle={t('groups.onlyYou')}
          leading={<IconTile icon="lock-closed" />}
          hasChevron
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Journal', params: { section: 'personalSpace' } })
          }
        />
        {groups?.map((group) => (
          <ListRow
            key={group.id}
            title={group.name}
            subtitle={t('groups.memberCount', { count: group.memberIds.length })}
            leading={<IconTile icon="people" />}
            hasChevron
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
