import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/overlayStore';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showToast(i18n.t(isCopied ? 'common.copied' : 'errors.unknown'));
}
