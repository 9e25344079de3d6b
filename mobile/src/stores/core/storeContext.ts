import type { QueryClient } from '@tanstack/react-query';

import type { AppDependencies } from '@/platform/appDependencies';
import type { ServiceContext } from '@/services/firebase/serviceContext';
import type { QueryPersister } from '@/services/storage/queryPersister';

/** What every store of a signed-in session is built from. */
export interface StoreContext extends ServiceContext {
  dependencies: AppDependencies;
  deviceId: string;
  queryClient: QueryClient;
  evictQueries: QueryPersister['evictQueries'];
  /** True once the session has ended; a late response must then change nothing. */
  isDisposed(): boolean;
  /** Registers a function to run when the session ends. */
  onDispose(cleanup: () => void): void;
}
