import type { StoreApi } from 'zustand/vanilla';

/** Resolves to the first defined result of `select`, or to undefined after `timeoutMs`. */
export function waitForState<State, Result>(
  store: StoreApi<State>,
  select: (state: State) => Result | undefined,
  timeoutMs: number,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => stopWaiting(undefined), timeoutMs);
    const unsubscribe = store.subscribe(checkState);

    function stopWaiting(result: Result | undefined): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }

    function checkState(state: State): void {
      const result = select(state);
      if (result !== undefined) stopWaiting(result);
    }

    checkState(store.getState());
  });
}
