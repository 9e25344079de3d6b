import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { MessagesScreen } from '@/screens/conversations/MessagesScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { FeedScreen } from '@/screens/posts/FeedScreen';
import type { TabParamList } from '@/types/routes';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Groups" component={GroupsScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
    </Tabs.Navigator>
  );
}
