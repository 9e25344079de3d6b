import { replaceEqualDeep } from '@tanstack/react-query';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Observer, Unsubscribe } from '@/services/firebase/listeners';

import { createRecordStore } from './recordStore';
import type { StoreContext } from './storeContext';

export interface LiveValueState<Value> {
  /** Undefined until the cache or the server provides data. */
  value: Value | undefined;
  error: Error | null;
}

/** Server data that one listener keeps current for the whole session, persisted locally. */
export interface LiveValue<Value> {
  state: StoreApi<LiveValueState<Value>>;
  /** Starts the listener, or restarts it after an error. */
  startListener(): void;
  /** Holds a value that the server has confirmed, until the next snapshot. */
  setValue(value: Value): void;
}

export async function createLiveValue<Value>(
  context: StoreContext,
  name: string,
  schema: z.ZodType<Value>,
  listen: (observer: Observer<Value>) => Unsubscribe,
): Promise<LiveValue<Value>> {
  const cache = createRecordStore(context, 'cache', name, schema);
  await cache.loadPromise;
  const state = createStore<LiveValueState<Value>>(() => ({
    value: cache.getRecord('value'),
    error: null,
  }));
  let unsubscribe: Unsubscribe | undefined;

  function setValue(nextValue: Value): void {
    const previousValue = state.getState().value;
    const value = replaceEqualDeep(previousValue, nextValue);
    state.setState({ value, error: null });
    if (value !== previousValue) void cache.putRecords({ value });
  }

  context.onDispose(() => unsubscribe?.());
  return {
    state,
    setValue,
    startListener() {
      if (context.isDisposed()) return;
      unsubscribe?.();
      state.setState({ error: null });
      unsubscribe = listen({ onData: setValue, onError: (error) => state.setState({ error }) });
    },
  };
}
