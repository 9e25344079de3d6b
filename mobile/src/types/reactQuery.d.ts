import '@tanstack/react-query';

import type { z } from 'zod';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query with a `cacheSchema` is persisted, and parsed with it when restored. */
    queryMeta: { cacheSchema?: z.ZodType };
  }
}
