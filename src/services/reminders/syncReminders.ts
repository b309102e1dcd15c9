import { selectRefillAlertStates, updateRefillAlertState } from '../../db/refillAlertStates';
import type { ItemSummary } from '../../domain/forecast';
import { formatNotificationId } from '../../domain/notificationId';
import { resolveRegionalFormat } from '../../domain/settings';
import { HOUR_MS, type Instant } from '../../domain/time';
import { createFormatter } from '../../i18n/formatter';
import type { Database } from '../../platform/database';
import type { Platform } from '../../platform/platform';
import type {
  PendingNotification,
  ReminderPermissions,
  ReminderScheduler,
} from '../../platform/reminderScheduler';
import { readOverview, type Overview } from '../queries/overview';
import { isNotificationObsolete } from './isNotificationObsolete';
import { buildRefillContent, type TextOptions } from './notificationText';
import {
  planNotifications,
  type NotificationPlan,
  type ReminderCoverage,
} from './planNotifications';

/** An inexact Android alarm can still be on its way this long after its time. */
const LATE_DELIVERY_MS = 2 * HOUR_MS;

/**
 * `changes` schedules only what differs from the pending list. `all` schedules everything again, since
 * an Android force stop clears the alarms but not that list, and exact alarms apply only to new ones.
 */
export type SyncScope = 'changes' | 'all';

export interface SyncResult {
  permissions: ReminderPermissions;
  coverage: ReminderCoverage;
  /** One for each scheduler call that failed. The other calls were still made. */
  errors: unknown[];
}

function isSameNotification(first: PendingNotification, second: PendingNotification): boolean {
  return (
    first.id === second.id &&
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

function isDeliveryPending(overview: Overview, { id, fireAt }: PendingNotification): boolean {
  const delay = overview.clock.now - fireAt;
  return delay >= 0 && delay < LATE_DELIVERY_MS && !isNotificationObsolete(overview, id);
}

/** Stores which refill alerts are scheduled ahead, so that catch-up counts them as sent once due. */
function saveScheduledAlerts(
  { database, items, clock }: Overview,
  plan: NotificationPlan,
  scheduledIds: ReadonlySet<string>,
): void {
  const states = selectRefillAlertStates(database);
  for (const { id: itemId } of items) {
    const stored = states.find((state) => state.itemId === itemId)?.scheduledFor ?? null;
    const alert = plan.predictedAlerts.find(({ item }) => item.id === itemId);
    const isScheduled = scheduledIds.has(formatNotificationId({ type: 'refill', itemId }));
    const scheduledFor = alert && isScheduled ? alert.fireAt : null;
    const hasFired = stored !== null && stored <= clock.now;
    if (scheduledFor !== stored && !hasFired)
      updateRefillAlertState(database, { itemId, scheduledFor });
  }
}

async function sendRefillAlert(
  { database, clock }: Overview,
  scheduler: ReminderScheduler,
  item: ItemSummary,
  textOptions: TextOptions,
): Promise<void> {
  // Marked before the await, so that a refill made meanwhile re-arms the alert for good.
  updateRefillAlertState(database, {
    itemId: item.id,
    lastAlertedAt: clock.now,
    scheduledFor: null,
  });
  try {
    await scheduler.present(buildRefillContent(item, textOptions));
  } catch (error) {
    updateRefillAlertState(database, { itemId: item.id, lastAlertedAt: null });
    throw error;
  }
}

/** Makes the phone's notifications match the database. Calls must not overlap. */
export async function syncReminders(
  database: Database,
  platform: Platform,
  scope: SyncScope,
  testReminderAt: Instant | null,
): Promise<SyncResult> {
  const { scheduler } = platform;
  const [permissions, pending, displayedIds] = await Promise.all([
    scheduler.getPermissions(),
    scheduler.listPending(),
    scheduler.listDisplayedIds(),
  ]);
  const overview = readOverview(database, platform.clock.read());
  const textOptions = {
    formatter: createFormatter(
      resolveRegionalFormat(platform.readRegionalFormat(), overview.settings),
    ),
    isPrivate: overview.settings.privateReminders,
  };
  const plan = planNotifications(overview, textOptions, testReminderAt);
  const canNotify = permissions.notifications === 'granted';
  const planned = canNotify ? plan.notifications : [];
  const plannedIds = new Set(planned.map(({ id }) => id));
  const staleIds = pending
    .filter((entry) => !plannedIds.has(entry.id) && !isDeliveryPending(overview, entry))
    .map(({ id }) => id);
  const obsoleteIds = displayedIds.filter((id) => isNotificationObsolete(overview, id));

  const errors: unknown[] = [];
  const tryCall = async (call: () => Promise<void>): Promise<boolean> => {
    try {
      await call();
      return true;
    } catch (error) {
      errors.push(error);
      return false;
    }
  };

  for (const id of obsoleteIds) await tryCall(() => scheduler.dismiss(id));
  // Cancelling first keeps the pending count within the cap throughout.
  for (const id of staleIds) await tryCall(() => scheduler.cancel(id));
  const scheduledIds = new Set<string>();
  for (const notification of planned) {
    const isCurrent =
      scope === 'changes' && pending.some((entry) => isSameNotification(entry, notification));
    if (isCurrent || (await tryCall(() => scheduler.schedule(notification))))
      scheduledIds.add(notification.id);
  }
  saveScheduledAlerts(overview, plan, scheduledIds);
  for (const item of canNotify ? plan.itemsToAlert : []) {
    await tryCall(() => sendRefillAlert(overview, scheduler, item, textOptions));
  }
  return { permissions, coverage: plan.coverage, errors };
}
