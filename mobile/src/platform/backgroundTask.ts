import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'check-alerts';

// The shortest that Android allows. The system decides when the task really runs.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the entry point loads: the system starts the task with no React tree. */
export function defineBackgroundTask(runTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

/** False in Expo Go and on the iOS simulator. */
async function isBackgroundTaskAvailable(): Promise<boolean> {
  return (await getStatusAsync()) === BackgroundTaskStatus.Available;
}

export async function registerBackgroundTask(): Promise<void> {
  if (!(await isBackgroundTaskAvailable())) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export async function unregisterBackgroundTask(): Promise<void> {
  if (await isBackgroundTaskAvailable()) await unregisterTaskAsync(TASK_NAME);
}
