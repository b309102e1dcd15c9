import type { Unsubscribe } from '../platform/platform';
import type { NotificationResponse } from '../platform/reminderScheduler';
import { applyNotificationResponse } from '../services/applyNotificationResponse';
import type { StoreCore } from './storeCore';

export interface LifecycleActions {
  /** Loads the state and starts following the clock and the foreground. Also serves as Retry. */
  start(): void;
  stop(): void;
  /** The background task's work: stored responses, catch-up and the whole reminder window. */
  syncInBackground(): Promise<void>;
  /** Resolves when the scheduler work queued so far is done. */
  waitForReminderSync(): Promise<void>;
}

export function createLifecycleActions(core: StoreCore): LifecycleActions {
  const { state, platform, reminders } = core;
  let subscriptions: Unsubscribe[] = [];

  /** Every commit starts with catch-up, so an empty one does only that. */
  function catchUp(): void {
    // The stored data is still worth showing when the disk is too full to write to.
    if (!core.commit(() => undefined).ok) core.refresh();
  }

  async function runFullSync(): Promise<void> {
    catchUp();
    if (state.getState().status !== 'ready') return;
    await platform.scheduler.deliverStoredResponses().catch((error: unknown) => {
      console.error('Delivering stored notification responses failed', error);
    });
    await reminders.sync('all');
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const result = core.commit((context) => applyNotificationResponse(context, response));
    if (!result.ok)
      throw new Error(`Notification response ${response.responseId} was not committed`);
    if (result.value) state.setState({ navigationRequest: result.value, categoryFilter: null });
    await reminders.waitUntilIdle();
  }

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  platform.scheduler.onAction(handleResponse);

  return {
    start() {
      stop();
      void runFullSync();
      if (state.getState().status === 'ready') {
        subscriptions = [
          platform.clock.onTick(catchUp),
          platform.lifecycle.onForeground(() => void runFullSync()),
        ];
      } else {
        state.setState({ snackbar: null });
      }
      platform.lifecycle.hideSplashScreen();
    },
    stop,
    syncInBackground: runFullSync,
    waitForReminderSync: reminders.waitUntilIdle,
  };
}
