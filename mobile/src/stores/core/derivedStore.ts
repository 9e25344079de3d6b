import { createStore, type StoreApi } from 'zustand/vanilla';

interface Subscribable {
  subscribe(listener: () => void): () => void;
}

/** A store whose state is `computeState()`, computed again whenever one of `sources` changes. */
export function createDerivedStore<State>(
  sources: Subscribable[],
  computeState: (previousState?: State) => State,
): StoreApi<State> {
  const store = createStore<State>(() => computeState());
  for (const source of sources) source.subscribe(() => store.setState(computeState, true));
  return store;
}
