import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  listBookIds,
  listPendingBookIds,
  sumByteCounts,
  type TranslationManifest,
} from '@streamside/domain/scripture/translationManifest';

import { confirmDestructiveAction } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';
import { useIsOnline } from '../core/useIsOnline';

interface Download {
  status: 'absent' | 'downloading' | 'stopped' | 'complete';
  storedByteCount: number;
  totalByteCount: number;
  error: Error | null;
  startDownload(): void;
  resumeDownload(): void;
  /** Asks first, unless the download is unfinished. */
  removeDownload(): Promise<void>;
}

/** True once every book is on the device, even while a newer import replaces them. */
export function useIsDownloaded(manifest: TranslationManifest | undefined): boolean {
  return useStore(useSession().scripture.downloads.state, (downloads) => {
    const downloaded = manifest && downloads[manifest.translation.locale];
    return (
      downloaded !== undefined &&
      manifest !== undefined &&
      listBookIds(manifest).every((bookId) => bookId in downloaded.booksById)
    );
  });
}

export function useDownload(manifest: TranslationManifest): Download {
  const { t } = useTranslation();
  const { downloads } = useSession().scripture;
  const { locale, name } = manifest.translation;
  const isOnline = useIsOnline();
  const downloaded = useStore(downloads.state, (state) => state[locale]);
  const error = useStore(downloads.syncError);
  const startAction = useAction(() => downloads.startDownload(manifest));
  const removeAction = useAction(() => downloads.removeDownload(locale), { worksOffline: true });

  const pendingBookIds = downloaded
    ? listPendingBookIds(manifest, downloaded)
    : listBookIds(manifest);
  const totalByteCount = sumByteCounts(manifest);

  function getStatus(): Download['status'] {
    if (!downloaded) return 'absent';
    if (pendingBookIds.length === 0) return 'complete';
    return isOnline && !error ? 'downloading' : 'stopped';
  }

  return {
    status: getStatus(),
    storedByteCount: totalByteCount - sumByteCounts(manifest, pendingBookIds),
    totalByteCount,
    error,
    startDownload: () => void startAction.run(),
    resumeDownload: () => void downloads.syncDownloads(),
    async removeDownload() {
      const isConfirmed =
        pendingBookIds.length > 0 ||
        (await confirmDestructiveAction(
          t('reader.download.removeTitle', { name }),
          t('reader.download.removeMessage'),
          t('reader.download.remove'),
        ));
      if (isConfirmed) await removeAction.run();
    },
  };
}
