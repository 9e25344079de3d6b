import { z } from 'zod';

import { localeSchema, type Locale } from '@streamside/domain/fields';

import { createDownloadStore, type DownloadStore } from './downloadStore';
import { createHighlightStore, type HighlightStore } from './highlightStore';
import { createRecordStore, type RecordStore } from '../core/recordStore';
import type { StoreContext } from '../core/storeContext';

export interface ScriptureStore {
  highlights: HighlightStore;
  downloads: DownloadStore;
  /** Under `value`, the `passageRef` of the first verse that was last on screen in the reader. */
  lastPosition: RecordStore<string>;
  /** Under `value`, the translation that the user chose. Until then the reader follows the app's language. */
  chosenLocale: RecordStore<Locale>;
}

export async function createScriptureStore(context: StoreContext): Promise<ScriptureStore> {
  const [highlights, downloads, lastPosition, chosenLocale] = await Promise.all([
    createHighlightStore(context),
    createDownloadStore(context),
    createRecordStore(context, 'data', 'reader-position', z.string()),
    createRecordStore(context, 'data', 'reader-locale', localeSchema),
  ]);
  return { highlights, downloads, lastPosition, chosenLocale };
}
