import { PolicyScreen } from '@/screens/accounts/PolicyScreen';
import { DayDetailScreen } from '@/screens/activity/DayDetailScreen';
import { MeditationComposerScreen } from '@/screens/composer/MeditationComposerScreen';
import { PostDetailScreen } from '@/screens/posts/PostDetailScreen';

import { ACCOUNT_SCREENS } from './areas/accountScreens';
import { CONVERSATION_SCREENS } from './areas/conversationScreens';
import { GROUP_SCREENS } from './areas/groupScreens';
import { JOURNAL_SCREENS } from './areas/journalScreens';
import { LIFE_POST_SCREENS } from './areas/lifePostScreens';
import { MODERATION_SCREENS } from './areas/moderationScreens';
import { NOTIFICATION_SCREENS } from './areas/notificationScreens';
import { SCRIPTURE_SCREENS } from './areas/scriptureScreens';
import type { ScreenMap } from './screenMap';
import { TabNavigator } from './TabNavigator';

export const MEMBER_SCREENS: ScreenMap = {
  Tabs: TabNavigator,
  PostDetail: PostDetailScreen,
  MeditationComposer: MeditationComposerScreen,
  DayDetail: DayDetailScreen,
  Policy: PolicyScreen,
  ...ACCOUNT_SCREENS,
  ...CONVERSATION_SCREENS,
  ...GROUP_SCREENS,
  ...JOURNAL_SCREENS,
  ...LIFE_POST_SCREENS,
  ...MODERATION_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...SCRIPTURE_SCREENS,
};
