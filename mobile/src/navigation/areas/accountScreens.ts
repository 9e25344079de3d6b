import { DeleteAccountScreen } from '@/screens/accounts/DeleteAccountScreen';
import { LinkEmailCodeScreen } from '@/screens/auth/LinkEmailCodeScreen';
import { LinkEmailScreen } from '@/screens/auth/LinkEmailScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { ScreenMap } from '../screenMap';

export const ACCOUNT_SCREENS: ScreenMap = {
  Settings: SettingsScreen,
  LinkEmail: LinkEmailScreen,
  LinkEmailCode: LinkEmailCodeScreen,
  DeleteAccount: DeleteAccountScreen,
};
