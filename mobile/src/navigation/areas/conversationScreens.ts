import { NewMessageScreen } from '@/screens/conversations/NewMessageScreen';
import { ThreadScreen } from '@/screens/conversations/ThreadScreen';

import type { ScreenMap } from '../screenMap';

export const CONVERSATION_SCREENS: ScreenMap = {
  NewMessage: NewMessageScreen,
  Thread: ThreadScreen,
};
