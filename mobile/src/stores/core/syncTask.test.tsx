import { createSyncTask } from './syncTask';
import { registerCleanup } from '../../../../tests/support/cleanup';

const context = { isDisposed: () => false, onDispose: registerCleanup };
const UNAVAILABLE = new Error('unavailable');

describe('createSyncTask', () => {
  it('reports the error of a failed run', async () => {
    const handleError = jest.fn();
    const requestSync = createSyncTask(context, () => Promise.reject(UNAVAILABLE), handleError);

    await requestSync();

    expect(handleError).toHaveBeenCalledWith(UNAVAILABLE);
  });

  it('reports no error when a run that was already requested succeeds', async () => {
    const handleError = jest.fn();
    const performSync = jest.fn().mockRejectedValueOnce(UNAVAILABLE);
    const requestSync = createSyncTask(context, performSync, handleError);

    await Promise.all([requestSync(), requestSync()]);

    expect(handleError).not.toHaveBeenCalled();
  });
});
