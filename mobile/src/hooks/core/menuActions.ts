import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/i18n/i18n';
import { confirmDestructiveAction, showToast, type MenuAction } from '@/stores/overlayStore';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showToast(i18n.t(isCopied ? 'common.copied' : 'errors.unknown'));
}

export function createCopyAction(text: string): MenuAction {
  return { label: i18n.t('common.copy'), icon: 'copy-outline', onPress: () => copyText(text) };
}

/** Calls `performDeletion` once the user has confirmed `title` and `message`. */
export function createDeleteAction(
  title: string,
  message: string,
  performDeletion: () => void,
): MenuAction {
  const label = i18n.t('common.delete');
  async function onPress(): Promise<void> {
    if (await confirmDestructiveAction(title, message, label)) performDeletion();
  }
  return { label, icon: 'trash-outline', isDestructive: true, onPress };
}
