import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** For queries whose inputs changed. Invalidation alone would let a first fetch in flight finish. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
