import * as Notifications from 'expo-notifications';

import type { NotificationResponseHandler, ReminderScheduler } from '../../reminderScheduler';
import { getPermissions, openSystemSetting, requestPermission } from './permissions';
import { toImmediateRequest, toPendingNotification, toScheduledRequest } from './requests';
import { deliverResponses } from './responses';
import { enableForegroundNotifications, registerCategoryAndChannels } from './setup';

export interface ExpoReminderScheduler extends ReminderScheduler {
  /** Passes `response`, after any stored ones, to the handler that `onAction` has set. */
  deliverResponse(response: Notifications.NotificationResponse | null): Promise<void>;
}

export function createReminderScheduler(): ExpoReminderScheduler {
  let responseHandler: NotificationResponseHandler | null = null;
  let registration: Promise<void> | null = null;

  /** Registers once. After a failure, the next call tries again. */
  function ensureRegistered(): Promise<void> {
    registration ??= registerCategoryAndChannels().catch((error: unknown) => {
      registration = null;
      throw error;
    });
    return registration;
  }

  async function deliverResponse(
    response: Notifications.NotificationResponse | null,
  ): Promise<void> {
    if (!responseHandler) throw new Error('onAction must be called before responses are delivered');
    await deliverResponses(responseHandler, response);
  }

  enableForegroundNotifications();

  return {
    async schedule(notification) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toScheduledRequest(notification, Date.now()));
    },
    async present(notification) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toImmediateRequest(notification));
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toPendingNotification);
    },
    async listDisplayedIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: Notifications.dismissNotificationAsync,
    onAction(handler) {
      responseHandler = handler;
      Notifications.addNotificationResponseReceivedListener((response) => {
        deliverResponse(response).catch((error: unknown) => {
          console.error('Failed to commit a notification response', error);
        });
      });
    },
    deliverResponse,
    deliverStoredResponses: () => deliverResponse(Notifications.getLastNotificationResponse()),
    getPermissions,
    async requestPermission() {
      // Android shows the permission prompt only after a channel exists.
      await ensureRegistered();
      await requestPermission();
    },
    openSystemSetting,
  };
}
