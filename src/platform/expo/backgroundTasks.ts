import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { ExpoReminderScheduler } from './notifications/scheduler';

// The system stores registrations by name, so these values must not change between releases.
const RESPONSE_TASK_NAME = 'notification-response';
const SYNC_TASK_NAME = 'background-sync';

const SYNC_INTERVAL_MINUTES = 60;

function logRegistrationError(error: unknown): void {
  console.error('Failed to register a background task', error);
}

/** Receives button presses on Android while the app is not open. Call it at module scope. */
export function defineResponseTask(scheduler: ExpoReminderScheduler): void {
  if (Platform.OS !== 'android') return;
  TaskManager.defineTask<Notifications.NotificationResponse>(RESPONSE_TASK_NAME, ({ data }) =>
    scheduler.deliverResponse(data),
  );
  Notifications.registerTaskAsync(RESPONSE_TASK_NAME).catch(logRegistrationError);
}

/** Runs `sync` when the system allows, which may be never. Call it at module scope. */
export function defineSyncTask(sync: () => Promise<void>): void {
  TaskManager.defineTask(SYNC_TASK_NAME, async (): Promise<BackgroundTask.BackgroundTaskResult> => {
    try {
      await sync();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.error('Background sync failed', error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, {
    minimumInterval: SYNC_INTERVAL_MINUTES,
  }).catch(logRegistrationError);
}
