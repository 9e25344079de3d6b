import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isPermissionDenied, RequestTimeoutError } from '../firebase/errors';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Kept for the session, so that updateCachedPost reaches every list that was opened.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && !isPermissionDenied(error) && !(error instanceof RequestTimeoutError),
      },
    },
  });
}

/** For queries whose inputs changed. Invalidation alone would let a first fetch in flight finish. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
