import type { StoreApi } from 'zustand/vanilla';

import {
  getVerseKey,
  highlightFieldsSchema,
  indexHighlights,
  type Highlight,
  type HighlightColor,
  type HighlightFields,
  type HighlightRecord,
  type VerseAddress,
} from '@streamside/domain/scripture/highlight';

import { i18n } from '@/i18n/i18n';
import { createRandomId } from '@/platform/randomId';
import { HIGHLIGHT_SOURCE } from '@/services/scripture/highlightDocuments';

import { createDerivedStore } from '../core/derivedStore';
import type { StoreContext } from '../core/storeContext';
import { createSyncedCollection, type SyncedCollection } from '../core/syncedCollection';
import { showToast } from '../overlayStore';

type HighlightCollection = SyncedCollection<HighlightRecord, HighlightFields>;

export interface HighlightStore extends HighlightCollection {
  /** By `getVerseKey`, newest first. */
  highlightsByVerse: StoreApi<Map<string, Highlight>>;
  /** A null `color` removes the verses' highlights. Resolves once the device has stored the change. */
  setHighlights(verses: VerseAddress[], color: HighlightColor | null): Promise<unknown>;
}

export async function createHighlightStore(context: StoreContext): Promise<HighlightStore> {
  const collection: HighlightCollection = await createSyncedCollection(context, {
    ...HIGHLIGHT_SOURCE,
    fieldsSchema: highlightFieldsSchema,
    applyFields: (fields, base) => ({
      ...fields,
      ...base,
      ownerId: context.userId,
      status: 'active',
    }),
    // A record is only created and deleted, so a conflict loses no data and shows no notice.
    createConflictCopy: (fields) => fields,
    isEditableCopy: () => false,
    handleConflict() {},
    handleRefusal({ documentId }) {
      collection.queue.removeWrite(documentId);
      showToast(i18n.t('reader.highlights.notSaved'));
    },
  });
  const { recordsById, saveRecord } = collection;
  const listHighlights = (): Highlight[] =>
    Object.values(recordsById.getState()).filter((highlight) => highlight !== null);

  return {
    ...collection,
    highlightsByVerse: createDerivedStore([recordsById], () => indexHighlights(listHighlights())),
    setHighlights(verses, color) {
      const verseKeys = new Set(verses.map(getVerseKey));
      const createdAt = Date.now();
      const deletions = listHighlights()
        .filter((highlight) => verseKeys.has(getVerseKey(highlight)))
        .map((highlight) => saveRecord(highlight, null));
      const creations = color
        ? verses.map((verse) =>
            saveRecord({ id: createRandomId(), revision: 0 }, { ...verse, color, createdAt }),
          )
        : [];
      return Promise.all([...deletions, ...creations]);
    },
  };
}
