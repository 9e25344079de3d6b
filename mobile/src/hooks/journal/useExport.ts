import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormat, Omission } from '@streamside/domain/journal/journalExport';
import type { Period } from '@streamside/domain/journal/period';

import { requestConfirmation } from '@/stores/overlayStore';
import { createExportFile, type PhotoProgress } from '@/tasks/exportFile';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';

interface Export extends Action<[ExportFormat, Period]> {
  /** Null except while photos are being added. */
  photoProgress: PhotoProgress | null;
}

/** Builds the file and opens the share sheet. An incomplete file is shared only with consent. */
export function useExport(): Export {
  const { t } = useTranslation();
  const session = useSession();
  const [photoProgress, setPhotoProgress] = useState<PhotoProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function confirmOmissions(omissions: Omission[]): Promise<boolean> {
    return requestConfirmation({
      title: t('journal.export.partial.title'),
      message: omissions.map((omission) => t(`journal.export.omissions.${omission}`)).join('\n'),
      confirmLabel: t('journal.export.partial.action'),
    });
  }

  async function shareExport(format: ExportFormat, period: Period): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { uri, mimeType, omissions } = await createExportFile(session, format, {
      period,
      signal,
      onProgress: setPhotoProgress,
    }).finally(() => setPhotoProgress(null));
    if (signal.aborted) return;
    if (omissions.length > 0 && !(await confirmOmissions(omissions))) return;
    await session.dependencies.shareSheet.shareFile(uri, mimeType);
  }

  const action = useAction(shareExport, { errorDisplay: 'inline', worksOffline: true });
  return { ...action, photoProgress };
}
