import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { ScreenMap } from '../screenMap';

export const ACCOUNT_SCREENS: ScreenMap = { Settings: SettingsScreen };
