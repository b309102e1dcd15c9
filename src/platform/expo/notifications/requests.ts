import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Instant } from '../../../domain/time';
import type {
  NotificationContent,
  PendingNotification,
  ScheduledNotification,
} from '../../reminderScheduler';
import { ACTION_CATEGORY_ID } from './setup';

/** Android drops a trigger that is in the past when it reaches native code; iOS drops or rejects it. */
const MINIMUM_LEAD_SECONDS = 3;

function toContentInput(notification: NotificationContent): Notifications.NotificationContentInput {
  return {
    title: notification.title,
    body: notification.body,
    sound: true,
    interruptionLevel: notification.channel === 'dose' ? 'timeSensitive' : 'active',
    ...(notification.hasActions && { categoryIdentifier: ACTION_CATEGORY_ID }),
  };
}

function toTriggerInput(
  { fireAt, wallClock, channel: channelId }: ScheduledNotification,
  now: Instant,
): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  if (fireAt - now < MINIMUM_LEAD_SECONDS * 1000) {
    return { type: TIME_INTERVAL, seconds: MINIMUM_LEAD_SECONDS, channelId };
  }
  if (Platform.OS === 'ios' && wallClock) {
    const [year, month, day] = wallClock.date.split('-').map(Number);
    const [hour, minute] = wallClock.time.split(':').map(Number);
    // No `timezone`, so iOS matches the components in the zone that the phone is in.
    return { type: CALENDAR, year, month, day, hour, minute, second: 0 };
  }
  return { type: DATE, date: fireAt, channelId };
}

export function toScheduledRequest(
  notification: ScheduledNotification,
  now: Instant,
): Notifications.NotificationRequestInput {
  return {
    identifier: notification.id,
    // iOS reports a pending trigger as an interval or as date components, so `data` carries `fireAt`.
    content: { ...toContentInput(notification), data: { fireAt: notification.fireAt } },
    trigger: toTriggerInput(notification, now),
  };
}

export function toImmediateRequest(
  notification: NotificationContent,
): Notifications.NotificationRequestInput {
  return {
    identifier: notification.id,
    content: toContentInput(notification),
    trigger: { channelId: notification.channel },
  };
}

export function toPendingNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): PendingNotification {
  return {
    id: identifier,
    // iOS reports an empty string as `null`.
    title: content.title ?? '',
    body: content.body ?? '',
    fireAt: Number(content.data?.fireAt),
  };
}
