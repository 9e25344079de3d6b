import '@tanstack/react-query';

import type { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A query that has one is persisted, and parsed with it when restored. */
      cacheSchema?: z.ZodType;
      /** The app needs it to start offline, so it is never evicted to free space. */
      isSessionData?: boolean;
      /** When it returns true, the stored copy is shown, and read again whatever its age. */
      isStaleOnRestore?(queryClient: QueryClient, fetchTimeMs: number): boolean;
    };
  }
}
