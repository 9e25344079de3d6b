import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getVariantKey, type PhotoVariant } from '@streamside/domain/photos/photoKeys';

import { resolvePhotoUri } from '@/services/photos/stagedPhotos';

import { useSession } from '../core/appContexts';

interface PhotoUri {
  /** Undefined while loading and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  /** Looks the file up again: it may have been uploaded and moved, or purged from the cache. */
  handleImageError(): void;
  retry(): void;
}

export function usePhotoUri(photoKey: string, variant: PhotoVariant): PhotoUri {
  const session = useSession();
  const key = getVariantKey(photoKey, variant);
  const [errorCounts, setErrorCounts] = useState<Record<string, number>>({});
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['photoUri', key],
    queryFn: () => resolvePhotoUri(session, key),
    staleTime: Infinity,
    // A file that is already cached resolves offline.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const errorCount = errorCounts[key] ?? 0;
  const hasFailed = !isFetching && (isError || errorCount > 1);

  function refetchUri(nextErrorCount: number): void {
    setErrorCounts({ [key]: nextErrorCount });
    void refetch();
  }

  return {
    uri: isFetching || hasFailed ? undefined : data,
    hasFailed,
    handleImageError: () => refetchUri(errorCount + 1),
    retry: () => refetchUri(0),
  };
}
