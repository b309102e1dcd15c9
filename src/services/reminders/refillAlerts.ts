import { selectRefillAlertStates, updateRefillAlertState } from '../../db/refillAlertStates';
import type { ItemSummary } from '../../domain/forecast';
import { formatNotificationId } from '../../domain/notificationId';
import type { ReminderScheduler, ScheduledNotification } from '../../platform/reminderScheduler';
import type { Overview } from '../queries/overview';
import { buildRefillContent, type TextOptions } from './notificationText';

export function listArmedItems({ database, items, clock }: Overview): ItemSummary[] {
  const alertedIds = selectRefillAlertStates(database)
    .filter(
      ({ lastAlertedAt, scheduledFor }) =>
        lastAlertedAt !== null || (scheduledFor ?? Infinity) <= clock.now,
    )
    .map(({ itemId }) => itemId);
  return items.filter(({ id }) => !alertedIds.includes(id));
}

/** Call it before any `await` follows the reading of `overview`, so that a later refill re-arms the item. */
export async function sendRefillAlert(
  { database, clock }: Overview,
  scheduler: ReminderScheduler,
  item: ItemSummary,
  textOptions: TextOptions,
): Promise<void> {
  const content = buildRefillContent(item, textOptions);
  updateRefillAlertState(database, {
    itemId: item.id,
    lastAlertedAt: clock.now,
    scheduledFor: null,
  });
  try {
    // An alert that was scheduled ahead has the same id.
    await scheduler.cancel(content.id);
    await scheduler.present(content);
  } catch (error) {
    updateRefillAlertState(database, { itemId: item.id, lastAlertedAt: null });
    throw error;
  }
}

/** Stores which alerts are among `scheduled`, so that catch-up counts them as sent once they are due. */
export function saveScheduledAlerts(
  { database, items, clock }: Overview,
  scheduled: readonly ScheduledNotification[],
): void {
  const states = selectRefillAlertStates(database);
  for (const { id: itemId } of items) {
    const notificationId = formatNotificationId({ type: 'refill', itemId });
    const stored = states.find((state) => state.itemId === itemId)?.scheduledFor ?? null;
    const scheduledFor = scheduled.find(({ id }) => id === notificationId)?.fireAt ?? null;
    const hasFired = stored !== null && stored <= clock.now;
    if (scheduledFor !== stored && !hasFired) {
      updateRefillAlertState(database, { itemId, scheduledFor });
    }
  }
}
