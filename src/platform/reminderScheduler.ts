import type { Instant, LocalDateTime } from '../domain/time';

export interface NotificationContent {
  /** Scheduling or presenting the same `id` again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** `dose` is time-sensitive and uses the reminders channel; `stock` uses the refill channel. */
  channel: 'dose' | 'stock';
  /** Adds the Taken, Skip and Snooze buttons. */
  hasActions: boolean;
}

export interface ScheduledNotification extends NotificationContent {
  fireAt: Instant;
  /** `fireAt` in the current zone if the notification should follow the wall clock, else `null`. */
  wallClock: LocalDateTime | null;
}

export type PendingNotification = Pick<ScheduledNotification, 'id' | 'title' | 'body' | 'fireAt'>;

/** The buttons of a reminder, in order. Each value is also the button's native action identifier. */
export const BUTTON_ACTIONS = ['taken', 'skip', 'snooze'] as const;

/** `open` is a tap on the notification itself. */
export type NotificationAction = (typeof BUTTON_ACTIONS)[number] | 'open';

export interface NotificationResponse {
  /** Equal on every repeated delivery of one button press, and different for any other press. */
  responseId: string;
  notificationId: string;
  action: NotificationAction;
  respondedAt: Instant;
}

/**
 * Commits the response before its first `await`. Rejects only if the response was not committed, in
 * which case the scheduler keeps it for a later delivery where the platform allows.
 */
export type NotificationResponseHandler = (response: NotificationResponse) => Promise<void>;

export interface ReminderPermissions {
  /** `undetermined` means that `requestPermission` can still show the system prompt. */
  notifications: 'granted' | 'denied' | 'undetermined';
  /** State of Android's reminders channel; `null` on iOS. */
  isChannelEnabled: boolean | null;
  /** `null` where exact alarms need no permission. */
  canScheduleExactAlarms: boolean | null;
}

export type SystemSetting = 'notifications' | 'channel' | 'exactAlarms';

export interface ReminderScheduler {
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Sets the one handler of notification responses. */
  onAction(handler: NotificationResponseHandler): void;
  /** Passes responses that arrived while JavaScript was not running to the handler, oldest first. */
  deliverStoredResponses(): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Shows a notification immediately. */
  present(notification: NotificationContent): Promise<void>;
  listDisplayedIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  getPermissions(): Promise<ReminderPermissions>;
  requestPermission(): Promise<void>;
  openSystemSetting(setting: SystemSetting): Promise<void>;
}
