import { openSettings } from 'expo-linking';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { DisplaySettings } from '@streamside/domain/accounts/userSettings';

export interface SystemUi {
  /** Makes the keyboard, system dialogs and the window background follow the app's theme. */
  applyTheme(themeMode: DisplaySettings['themeMode'], backgroundColor: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const nativeSystemUi: SystemUi = {
  applyTheme(themeMode, backgroundColor) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    return setBackgroundColorAsync(backgroundColor);
  },
  openAppSettings: openSettings,
};
