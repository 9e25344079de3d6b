import { createStore, type StoreApi } from 'zustand/vanilla';

export const AUTOSAVE_IDLE_DELAY_MS = 3000;
export const AUTOSAVE_MAX_DELAY_MS = 10_000;
/** How long an autosave is delayed before it is sent to the server. */
export const SERVER_AUTOSAVE_DELAY_MS = 30_000;

export type SaveState = 'untouched' | 'saving' | 'saved' | 'failed';

export interface Autosave {
  state: StoreApi<SaveState>;
  /** Saves once typing has stopped, or after AUTOSAVE_MAX_DELAY_MS of unbroken typing. */
  scheduleSave(): void;
  /** Saves now if a save is scheduled or the last one failed. */
  flushSave(): void;
  cancelSave(): void;
  hasUnsavedChanges(): boolean;
}

/** `save` resolves to the state to show: `untouched` when there was nothing worth storing. */
export function createAutosave(save: () => Promise<SaveState>): Autosave {
  const state = createStore<SaveState>(() => 'untouched');
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(idleTimer);
    clearTimeout(maxDelayTimer);
    idleTimer = maxDelayTimer = undefined;
  }

  function flushSave(): void {
    if (idleTimer === undefined && state.getState() !== 'failed') return;
    clearTimers();
    void save().then((result) => {
      if (idleTimer === undefined) state.setState(result);
    });
  }

  return {
    state,
    flushSave,
    hasUnsavedChanges: () => ['saving', 'failed'].includes(state.getState()),
    scheduleSave() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(flushSave, AUTOSAVE_IDLE_DELAY_MS);
      maxDelayTimer ??= setTimeout(flushSave, AUTOSAVE_MAX_DELAY_MS);
      state.setState('saving');
    },
    cancelSave() {
      clearTimers();
      state.setState('untouched');
    },
  };
}
