import { QueryObserver } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LOCALES, type Locale } from '@streamside/domain/fields';
import {
  listPendingBookIds,
  type TranslationManifest,
} from '@streamside/domain/scripture/translationManifest';

import {
  deleteDownloadFiles,
  readManifestFile,
  writeBookFile,
  writeManifestFile,
} from '@/services/scripture/scriptureFiles';
import {
  fetchBookJson,
  getManifestsQuery,
  SCRIPTURE_TEXT_QUERY_KEY,
} from '@/services/scripture/translationQueries';

import type { StoreContext } from '../core/storeContext';
import { createSyncTask } from '../core/syncTask';

/** For each translation that the user has asked for, the manifest of the books stored so far. */
type Downloads = Partial<Record<Locale, TranslationManifest>>;

export interface DownloadStore {
  state: StoreApi<Downloads>;
  /** Why the download has stopped. It continues by itself, with backoff and on reconnect. */
  syncError: StoreApi<Error | null>;
  startDownload(manifest: TranslationManifest): Promise<void>;
  removeDownload(locale: Locale): Promise<void>;
  /** Fetches the books that a download lacks, and those that a new import has changed. */
  syncDownloads(): Promise<void>;
}

export async function createDownloadStore(context: StoreContext): Promise<DownloadStore> {
  const {
    queryClient,
    dependencies: { fileStore },
  } = context;
  const manifestsQuery = getManifestsQuery(context);
  const storedEntries = await Promise.all(
    LOCALES.map(async (locale) => [locale, await readManifestFile(fileStore, locale)]),
  );
  const state = createStore<Downloads>(() => Object.fromEntries(storedEntries));
  const syncError = createStore<Error | null>(() => null);

  function reloadTexts(): void {
    void queryClient.invalidateQueries({ queryKey: SCRIPTURE_TEXT_QUERY_KEY });
  }

  function storeManifest(manifest: TranslationManifest): Promise<void> {
    state.setState({ [manifest.translation.locale]: manifest });
    return writeManifestFile(fileStore, manifest);
  }

  /** Progress is stored after each book. The user can remove the download at any `await`. */
  async function downloadBooks(manifest: TranslationManifest): Promise<void> {
    const { translation } = manifest;
    const { locale } = translation;
    const getDownloaded = () => (context.isDisposed() ? undefined : state.getState()[locale]);
    const initial = getDownloaded();
    const bookIds = initial ? listPendingBookIds(manifest, initial) : [];
    if (bookIds.length === 0) return;
    try {
      for (const bookId of bookIds) {
        const chaptersJson = await fetchBookJson(context, locale, bookId);
        if (getDownloaded()) await writeBookFile(fileStore, locale, bookId, chaptersJson);
        const downloaded = getDownloaded();
        const entry = manifest.booksById[bookId];
        if (!downloaded || !entry) return;
        await storeManifest({
          translation,
          booksById: { ...downloaded.booksById, [bookId]: entry },
        });
      }
    } finally {
      reloadTexts();
    }
  }

  async function downloadPendingBooks(): Promise<void> {
    syncError.setState(null, true);
    if (!LOCALES.some((locale) => state.getState()[locale])) return;
    for (const manifest of await queryClient.fetchQuery(manifestsQuery))
      await downloadBooks(manifest);
  }
  const syncDownloads = createSyncTask(context, downloadPendingBooks, (error) =>
    syncError.setState(error, true),
  );

  const observer = new QueryObserver(queryClient, {
    ...manifestsQuery,
    enabled: false,
    notifyOnChangeProps: ['data'],
  });
  context.onDispose(
    observer.subscribe(() => {
      reloadTexts();
      void syncDownloads();
    }),
  );

  return {
    state,
    syncError,
    syncDownloads,
    async startDownload({ translation }) {
      await storeManifest({ translation, booksById: {} });
      void syncDownloads();
    },
    async removeDownload(locale) {
      state.setState({ [locale]: undefined });
      await deleteDownloadFiles(fileStore, locale);
      reloadTexts();
    },
  };
}
