import type { AppDependencies } from '@/platform/appDependencies';

let lastTask: Promise<void> = Promise.resolve();

/**
 * Runs tasks that use the notifier one at a time, so that sign-out cannot be overtaken by a
 * reschedule, nor the background task by a listener. A failure is reported, not thrown.
 */
export function enqueueNotifierTask(
  { errorReporter }: Pick<AppDependencies, 'errorReporter'>,
  runTask: () => Promise<void>,
): Promise<void> {
  lastTask = lastTask.then(runTask).catch(errorReporter.reportError);
  return lastTask;
}

/** For the end of a sign-in: no reminder or alert of that user may remain. */
export function clearNotifications(dependencies: AppDependencies): Promise<void> {
  return enqueueNotifierTask(dependencies, dependencies.localNotifier.deactivate);
}
