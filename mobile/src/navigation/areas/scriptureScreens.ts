import { PassageReaderScreen } from '@/screens/scripture/PassageReaderScreen';

import type { ScreenMap } from '../screenMap';

export const SCRIPTURE_SCREENS: ScreenMap = {
  PassageReader: PassageReaderScreen,
};
