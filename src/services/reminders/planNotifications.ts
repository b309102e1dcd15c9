import { selectRecordsSince } from '../../db/doseRecords';
import { selectRefillAlertStates } from '../../db/refillAlertStates';
import { selectSnoozes } from '../../db/snoozes';
import { describeRecord, indexRecords } from '../../domain/dose';
import type { ItemSummary } from '../../domain/forecast';
import { addDays } from '../../domain/localDate';
import { formatOccurrenceId } from '../../domain/occurrence';
import { predictRefillAlert, type PredictedRefillAlert } from '../../domain/refillAlert';
import { listReminderCandidates, type Snooze } from '../../domain/reminderCandidates';
import { MAX_PENDING_NOTIFICATIONS, planReminders } from '../../domain/reminderPlan';
import type { Instant } from '../../domain/time';
import { toLocalDateTime } from '../../domain/timeZone';
import type { NotificationContent, ScheduledNotification } from '../../platform/reminderScheduler';
import { findDose } from '../findDose';
import type { Overview } from '../queries/overview';
import {
  buildFixedContent,
  buildRefillContent,
  buildReminderContent,
  type TextOptions,
} from './notificationText';

/** Later alerts get a slot once these have fired. */
const MAX_PREDICTED_ALERTS = 8;

export interface ReminderCoverage {
  nextReminderAt: Instant | null;
  /** The time of the last first reminder that is scheduled. */
  lastReminderAt: Instant | null;
}

export interface NotificationPlan {
  /** At most `MAX_PENDING_NOTIFICATIONS`, earliest first. */
  notifications: ScheduledNotification[];
  predictedAlerts: PredictedRefillAlert[];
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

function listArmedItems({ database, items, clock }: Overview): ItemSummary[] {
  const alertedIds = selectRefillAlertStates(database)
    .filter(
      ({ lastAlertedAt, scheduledFor }) =>
        lastAlertedAt !== null || (scheduledFor ?? Infinity) <= clock.now,
    )
    .map(({ itemId }) => itemId);
  return items.filter(({ id }) => !alertedIds.includes(id));
}

export function planNotifications(
  overview: Overview,
  textOptions: TextOptions,
  testReminderAt: Instant | null,
): NotificationPlan {
  const { database, clock, today, items, settings } = overview;
  const withInstantTrigger = (
    content: NotificationContent,
    fireAt: Instant,
  ): ScheduledNotification => ({
    ...content,
    fireAt,
    wallClock: null,
  });
  const withWallClockTrigger = (
    content: NotificationContent,
    fireAt: Instant,
  ): ScheduledNotification => ({
    ...content,
    fireAt,
    wallClock: toLocalDateTime(fireAt, clock.timeZone),
  });

  const armedItems = listArmedItems(overview);
  const predictedAlerts = armedItems
    .flatMap((item) => (item.isLow ? [] : (predictRefillAlert(item, overview) ?? [])))
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_PREDICTED_ALERTS);
  const notifications = predictedAlerts.map(({ item, fireAt }) =>
    withWallClockTrigger(buildRefillContent(item, textOptions), fireAt),
  );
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
    const addTrigger = kind === 'snooze' ? withInstantTrigger : withWallClockTrigger;
    notifications.push(addTrigger(buildReminderContent(group, textOptions), fireAt));
  }
  if (noticeAt !== null)
    notifications.push(withWallClockTrigger(buildFixedContent('notice'), noticeAt));

  const reminderTimes = groups
    .filter(([{ kind }]) => kind !== 'followUp')
    .map(([{ fireAt }]) => fireAt);
  return {
    notifications: notifications.sort((a, b) => a.fireAt - b.fireAt),
    predictedAlerts,
    itemsToAlert: armedItems.filter(({ isLow }) => isLow),
    coverage: {
      nextReminderAt: reminderTimes[0] ?? noticeAt,
      lastReminderAt: reminderTimes.at(-1) ?? noticeAt,
    },
  };
}
