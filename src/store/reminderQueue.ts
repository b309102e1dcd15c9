import type { StoreApi } from 'zustand/vanilla';

import type { Instant } from '../domain/time';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import type { SyncScope } from '../services/reminders/pendingChanges';
import { syncReminders } from '../services/reminders/syncReminders';
import type { AppState } from './appState';

/** Runs scheduler work one task at a time. Its promises never reject; a failure sets `hasReminderError`. */
export interface ReminderQueue {
  enqueue(task: () => Promise<void>): Promise<void>;
  sync(scope: SyncScope): Promise<void>;
  scheduleTestReminder(fireAt: Instant): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createReminderQueue(
  state: StoreApi<AppState>,
  platform: Platform,
  getDatabase: () => Database,
): ReminderQueue {
  let tail = Promise.resolve();
  let syncedTimeZone = state.getState().clock.timeZone;
  let testReminderAt: Instant | null = null;

  function enqueue(task: () => Promise<void>): Promise<void> {
    tail = tail.then(task).catch((error: unknown) => {
      console.error('Reminder sync failed', error);
      state.setState({ hasReminderError: true });
    });
    return tail;
  }

  function sync(requestedScope: SyncScope): Promise<void> {
    return enqueue(async () => {
      // The pending list shows neither an alarm that failed to be set nor the zone of a trigger.
      const { hasReminderError, clock } = state.getState();
      const scope = hasReminderError || clock.timeZone !== syncedTimeZone ? 'all' : requestedScope;
      syncedTimeZone = clock.timeZone;
      const { permissions, coverage, errors } = await syncReminders(
        getDatabase(),
        platform,
        scope,
        testReminderAt,
      );
      state.setState({
        permissions,
        reminderCoverage: coverage,
        hasReminderError: errors.length > 0,
      });
      if (errors.length > 0) throw errors[0];
    });
  }

  return {
    enqueue,
    sync,
    scheduleTestReminder(fireAt) {
      testReminderAt = fireAt;
      return sync('changes');
    },
    waitUntilIdle: () => tail,
  };
}
