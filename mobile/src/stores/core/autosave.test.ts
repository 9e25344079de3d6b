import { AUTOSAVE_IDLE_DELAY_MS, AUTOSAVE_MAX_DELAY_MS, createAutosave } from './autosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createAutosave', () => {
  it('saves 3 s after typing stops', async () => {
    const save = jest.fn(async () => 'saved' as const);
    const autosave = createAutosave(save);

    autosave.scheduleSave();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_IDLE_DELAY_MS - 1);
    expect(autosave.state.getState()).toBe('saving');
    await jest.advanceTimersByTimeAsync(1);

    expect(autosave.state.getState()).toBe('saved');
  });

  it('saves every 10 s of unbroken typing', async () => {
    const save = jest.fn(async () => 'saved' as const);
    const autosave = createAutosave(save);

    for (let elapsedMs = 0; elapsedMs < 2 * AUTOSAVE_MAX_DELAY_MS; elapsedMs += 1000) {
      autosave.scheduleSave();
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(save).toHaveBeenCalledTimes(2);
  });

  it('does not save on a flush when nothing changed', () => {
    const save = jest.fn();
    createAutosave(save).flushSave();
    expect(save).not.toHaveBeenCalled();
  });

  it('tries a failed save again on a flush', async () => {
    const save = jest.fn(async () => 'failed' as const);
    const autosave = createAutosave(save);
    autosave.scheduleSave();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_IDLE_DELAY_MS);

    autosave.flushSave();

    expect(save).toHaveBeenCalledTimes(2);
  });
});
