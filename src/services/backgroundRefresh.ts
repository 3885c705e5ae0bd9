import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fairmile.refresh';

/** A run requests only the forecasts that are due, so most runs make no request. */
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Asks the system to call `refresh` periodically. Call this while the entry point loads: the system
 * starts the bundle without UI to run the task. Never rejects.
 */
export async function registerBackgroundRefresh(refresh: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // Without the task the app still refreshes while it is open, and the next launch registers again.
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => {});
}
