import { selectRecordsSince } from '../../db/doseRecords';
import { selectSnoozes } from '../../db/snoozes';
import { describeRecord, indexRecords } from '../../domain/dose';
import type { ItemSummary } from '../../domain/forecast';
import { addDays } from '../../domain/localDate';
import { formatOccurrenceId } from '../../domain/occurrence';
import { predictRefillAlert } from '../../domain/refillAlert';
import {
  listReminderCandidates,
  REMINDER_WINDOW_MS,
  type Snooze,
} from '../../domain/reminderCandidates';
import { MAX_PENDING_NOTIFICATIONS, planReminders } from '../../domain/reminderPlan';
import type { Instant } from '../../domain/time';
import { toLocalDateTime } from '../../domain/timeZone';
import type { NotificationContent, ScheduledNotification } from '../../platform/reminderScheduler';
import { findDose } from '../findDose';
import type { Overview } from '../queries/overview';
import {
  buildFixedContent,
  buildPredictedRefillContent,
  buildReminderContent,
  type TextOptions,
} from './notificationText';
import { listArmedItems } from './refillAlerts';

/** Slots that the window's refill alerts may take from reminders. Other alerts get what is left over. */
const MAX_RESERVED_ALERTS = 4;

export interface ReminderCoverage {
  nextReminderAt: Instant | null;
  /** The time of the last first reminder that is scheduled. */
  lastReminderAt: Instant | null;
}

export interface NotificationPlan {
  /** At most `MAX_PENDING_NOTIFICATIONS`, earliest first. */
  notifications: ScheduledNotification[];
  /** Low items whose refill alert is due now. */
  itemsToAlert: ItemSummary[];
  coverage: ReminderCoverage;
}

function listSnoozes(overview: Overview): Snooze[] {
  return selectSnoozes(overview.database).flatMap((snooze) => {
    const found = findDose(overview, overview.items, formatOccurrenceId(snooze));
    if (!found || found.item.pausedAt !== null) return [];
    return {
      dose: describeRecord(found.record, found.item, overview.clock.now),
      remindAt: snooze.remindAt,
    };
  });
}

function withInstantTrigger(content: NotificationContent, fireAt: Instant): ScheduledNotification {
  return { ...content, fireAt, wallClock: null };
}

function withWallClockTrigger(
  content: NotificationContent,
  fireAt: Instant,
  timeZone: string,
): ScheduledNotification {
  return { ...content, fireAt, wallClock: toLocalDateTime(fireAt, timeZone) };
}

/** Earliest first. They fire at an instant, because that instant is what marks them as sent. */
function listPredictedAlerts(
  overview: Overview,
  items: readonly ItemSummary[],
  textOptions: TextOptions,
): ScheduledNotification[] {
  return items
    .flatMap((item) => predictRefillAlert(item, overview) ?? [])
    .sort((a, b) => a.fireAt - b.fireAt)
    .map((alert) =>
      withInstantTrigger(buildPredictedRefillContent(alert, textOptions), alert.fireAt),
    );
}

export function planNotifications(
  overview: Overview,
  textOptions: TextOptions,
  testReminderAt: Instant | null,
): NotificationPlan {
  const { database, clock, today, items, settings } = overview;
  const armedItems = listArmedItems(overview);
  const alerts = listPredictedAlerts(
    overview,
    armedItems.filter(({ isLow }) => !isLow),
    textOptions,
  );
  const notifications = alerts
    .filter(({ fireAt }) => fireAt <= clock.now + REMINDER_WINDOW_MS)
    .slice(0, MAX_RESERVED_ALERTS);
  const laterAlerts = alerts.slice(notifications.length);
  if (testReminderAt !== null && testReminderAt > clock.now) {
    notifications.push(withInstantTrigger(buildFixedContent('test'), testReminderAt));
  }

  const candidates = listReminderCandidates({
    items,
    records: indexRecords(selectRecordsSince(database, addDays(today, -1))),
    clock,
    snoozes: listSnoozes(overview),
    followUpMinutes: settings.followUpMinutes,
  });
  const { groups, noticeAt } = planReminders(
    candidates,
    MAX_PENDING_NOTIFICATIONS - notifications.length,
  );
  for (const group of groups) {
    const [{ kind, fireAt }] = group;
    const content = buildReminderContent(group, textOptions);
    notifications.push(
      kind === 'snooze'
        ? withInstantTrigger(content, fireAt)
        : withWallClockTrigger(content, fireAt, clock.timeZone),
    );
  }
  if (noticeAt !== null) {
    notifications.push(withWallClockTrigger(buildFixedContent('notice'), noticeAt, clock.timeZone));
  }
  notifications.push(...laterAlerts.slice(0, MAX_PENDING_NOTIFICATIONS - notifications.length));

  const reminderTimes = groups
    .filter(([{ kind }]) => kind !== 'followUp')
    .map(([{ fireAt }]) => fireAt);
  return {
    notifications: notifications.sort((a, b) => a.fireAt - b.fireAt),
    itemsToAlert: armedItems.filter(({ isLow }) => isLow),
    coverage: {
      nextReminderAt: reminderTimes[0] ?? noticeAt,
      lastReminderAt: reminderTimes.at(-1) ?? noticeAt,
    },
  };
}
