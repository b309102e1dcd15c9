import { formatNotificationId, parseNotificationId } from '../../domain/notificationId';
import { HOUR_MS, type Instant } from '../../domain/time';
import type { Database } from '../../platform/database';
import type { Platform } from '../../platform/platform';
import type {
  NotificationContent,
  PendingNotification,
  ReminderPermissions,
} from '../../platform/reminderScheduler';
import { readOverview } from '../queries/overview';
import { createUserFormatter } from '../userFormatter';
import { createNotificationStatus } from './notificationStatus';
import { listPendingChanges, type SyncScope } from './pendingChanges';
import { planNotifications, type ReminderCoverage } from './planNotifications';
import { saveScheduledAlerts, sendRefillAlert } from './refillAlerts';

/** An inexact Android alarm can still be on its way this long after its time. */
const LATE_DELIVERY_MS = 2 * HOUR_MS;

export interface SyncResult {
  permissions: ReminderPermissions;
  coverage: ReminderCoverage;
  /** One for each scheduler call that failed. The other calls were still made. */
  errors: unknown[];
}

function toReminderContent({ id, title, body }: PendingNotification): NotificationContent {
  return { id, title, body, channel: 'dose', hasActions: parseNotificationId(id)?.type === 'dose' };
}

/** Makes the phone's notifications match the database. Calls must not overlap. */
export async function syncReminders(
  database: Database,
  platform: Platform,
  scope: SyncScope,
  testReminderAt: Instant | null,
): Promise<SyncResult> {
  const { scheduler } = platform;
  const errors: unknown[] = [];
  async function tryCall(call: Promise<void>): Promise<boolean> {
    try {
      await call;
      return true;
    } catch (error) {
      errors.push(error);
      return false;
    }
  }

  const [permissions, pending, displayedIds] = await Promise.all([
    scheduler.getPermissions(),
    scheduler.listPending(),
    scheduler.listDisplayedIds(),
  ]);
  const overview = readOverview(database, platform.clock.read());
  const textOptions = {
    formatter: createUserFormatter(platform, overview.settings),
    isPrivate: overview.settings.privateReminders,
  };
  const plan = planNotifications(overview, textOptions, testReminderAt);
  const canNotify = permissions.notifications === 'granted';
  const planned = canNotify ? plan.notifications : [];
  const status = createNotificationStatus(overview);
  const isDeliveryPending = ({ id, fireAt }: PendingNotification): boolean => {
    const delay = overview.clock.now - fireAt;
    return delay >= 0 && delay < LATE_DELIVERY_MS && !status.isObsolete(id);
  };
  const itemsToAlert = canNotify ? plan.itemsToAlert : [];
  // `sendRefillAlert` cancels these itself. Cancelling them afterwards could remove the new alert.
  const alertIds = itemsToAlert.map(({ id }) =>
    formatNotificationId({ type: 'refill', itemId: id }),
  );
  const changes = listPendingChanges(
    pending.filter((entry) => !isDeliveryPending(entry) && !alertIds.includes(entry.id)),
    planned,
    scope,
    status.isObsolete,
  );
  const skipped = canNotify ? pending.filter(status.isSkippedByClockChange) : [];
  const idsToDismiss = status.listIdsToDismiss(displayedIds);

  await Promise.all(
    itemsToAlert.map((item) => tryCall(sendRefillAlert(overview, scheduler, item, textOptions))),
  );
  for (const id of idsToDismiss) await tryCall(scheduler.dismiss(id));
  const failedIds = new Set<string>();
  for (const change of changes) {
    if ('cancelId' in change) await tryCall(scheduler.cancel(change.cancelId));
    else if (!(await tryCall(scheduler.schedule(change.notification))))
      failedIds.add(change.notification.id);
  }
  for (const entry of skipped) await tryCall(scheduler.present(toReminderContent(entry)));
  saveScheduledAlerts(
    overview,
    planned.filter(({ id }) => !failedIds.has(id)),
  );
  return { permissions, coverage: plan.coverage, errors };
}
