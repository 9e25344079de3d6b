import { AnswerPrayerScreen } from '@/screens/lifePosts/AnswerPrayerScreen';
import { LifeComposerScreen } from '@/screens/lifePosts/LifeComposerScreen';

import type { ScreenMap } from '../screenMap';

export const LIFE_POST_SCREENS: ScreenMap = {
  LifeComposer: LifeComposerScreen,
  AnswerPrayer: AnswerPrayerScreen,
};
