import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { checkConnection } from './connection';

const TASK_NAME = 'catch-up';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call at module scope: the phone may start the app for this task alone, and mount no screen. */
export function runPeriodically(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    checkConnection()
      .then(work)
      .then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
