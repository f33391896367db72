/** While the app is closed, the phone now and then lets it sync and re-arm its reminders. */
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { refresh } from '../store/records';
import { storageScope } from '../store/session';
import { updateReminders } from './reminders';
import { startRuntime } from './start';

const TASK = 'catch-up';
const AT_MOST_EVERY_MINUTES = 30;

// At the top level, because the system may start the app for this task alone, with no screen.
TaskManager.defineTask(TASK, async () => {
  await startRuntime();
  const caughtUp = !storageScope() || (await refresh());
  await updateReminders();
  return caughtUp ? BackgroundTask.BackgroundTaskResult.Success : BackgroundTask.BackgroundTaskResult.Failed;
});

export async function startBackgroundWork(): Promise<void> {
  // Expo Go has no background tasks, and reports them as restricted.
  if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: AT_MOST_EVERY_MINUTES });
}
