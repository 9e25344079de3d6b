import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import type { AppDependencies } from '@/platform/appDependencies';
import type { Observer, Unsubscribe } from '@/services/firebase/listeners';
import type { ServiceContext } from '@/services/firebase/serviceContext';

import type { LiveQueries, LiveQuery } from './liveQueries';
import type { StandingStore } from '../moderation/standingStore';
import type { ReleaseStore } from '../releaseStore';

/** What every store of a signed-in session is built from. */
export interface StoreContext extends ServiceContext {
  dependencies: AppDependencies;
  deviceId: string;
  queryClient: QueryClient;
  release: ReleaseStore;
  standing: StandingStore;
  getLiveQuery: LiveQueries['getLiveQuery'];
  /** Removes the data of every query under `queryKey` from memory and from storage. */
  evictQueries(queryKey: QueryKey): void;
  /** Removes every stored query that holds the record with `recordId`, opened in this run or not. */
  evictStoredQueries(recordId: string): void;
  /** True once the session has ended; a late response must then change nothing. */
  isDisposed(): boolean;
  /** Registers a function to run when the session ends. */
  onDispose(cleanup: () => void): void;
}

/** A live query that runs for the whole session, and that the app needs to start offline. */
export function getSessionQuery<Data>(
  context: ServiceContext & Pick<StoreContext, 'getLiveQuery'>,
  name: string,
  cacheSchema: z.ZodType<Data>,
  listenToData: (context: ServiceContext, observer: Observer<Data>) => Unsubscribe,
): LiveQuery<Data> {
  const listen = (observer: Observer<Data>): Unsubscribe => listenToData(context, observer);
  return context.getLiveQuery({ queryKey: [name], cacheSchema, isSessionData: true, listen });
}
