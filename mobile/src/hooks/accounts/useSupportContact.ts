import { openURL } from 'expo-linking';

import { useAppStore } from '../core/appContexts';
import { copyText } from '../core/menuActions';

export function useSupportContact(): { supportEmail: string; writeToSupport(): void } {
  const { supportEmail } = useAppStore().dependencies.operatorConfig;
  return {
    supportEmail,
    writeToSupport() {
      // A device with no mail app rejects the link.
      openURL(`mailto:${supportEmail}`).catch(() => copyText(supportEmail));
    },
  };
}
