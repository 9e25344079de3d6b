import { setStringAsync } from 'expo-clipboard';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';

import { createRecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';
import { requestConfirmation, showToast } from '../overlayStore';

/** What the user wrote for chats that they have lost access to. It stays until they copy or discard it. */
export interface UnsendableTexts {
  addText(text: string): void;
  /** Offers what an earlier launch left unanswered. */
  offerTexts(): void;
}

export async function createUnsendableTexts(context: StoreContext): Promise<UnsendableTexts> {
  const texts = await createRecordStore(context, 'data', 'unsendable-texts', z.string());
  const offeredIds = new Set<string>();

  async function offerText(recordId: string, text: string): Promise<void> {
    offeredIds.add(recordId);
    const shouldCopy = await requestConfirmation({
      title: i18n.t('conversations.message.lostAccessTitle'),
      message: text,
      confirmLabel: i18n.t('common.copy'),
      cancelLabel: i18n.t('common.discard'),
      onCancel: () => texts.removeRecord(recordId),
    });
    if (!shouldCopy) return;
    const isCopied = await setStringAsync(text);
    showToast(i18n.t(isCopied ? 'common.copied' : 'errors.unknown'));
    if (isCopied) texts.removeRecord(recordId);
  }

  function offerTexts(): void {
    for (const [recordId, text] of Object.entries(texts.state.getState())) {
      if (offeredIds.has(recordId)) continue;
      offerText(recordId, text).catch(context.dependencies.errorReporter.reportError);
    }
  }

  return {
    offerTexts,
    addText(text) {
      void texts.putRecords({ [createRandomId()]: text });
      offerTexts();
    },
  };
}
