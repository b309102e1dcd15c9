import { MAX_PENDING_NOTIFICATIONS } from '../../domain/reminderPlan';
import type { PendingNotification, ScheduledNotification } from '../../platform/reminderScheduler';

/**
 * `changes` schedules only what differs from the pending list. `all` schedules everything again, since
 * an Android force stop clears the alarms but not that list, and exact alarms apply only to new ones.
 */
export type SyncScope = 'changes' | 'all';

export type PendingChange = { cancelId: string } | { notification: ScheduledNotification };

function isSameNotification(first: PendingNotification, second: PendingNotification): boolean {
  return (
    first.id === second.id &&
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Lists the calls that turn `pending` into `planned`, which is ordered earliest first. The process can
 * be killed between any two, so a summary or single reminder is cancelled only after the reminders that
 * replace it are scheduled. If the cap forbids that, the latest dose times give way first.
 */
export function listPendingChanges(
  pending: readonly PendingNotification[],
  planned: readonly ScheduledNotification[],
  scope: SyncScope,
  isObsolete: (id: string) => boolean,
): PendingChange[] {
  const stale = pending.filter((entry) => !planned.some(({ id }) => id === entry.id));
  const replaced = stale
    .filter(
      (entry) => planned.some(({ fireAt }) => fireAt === entry.fireAt) && !isObsolete(entry.id),
    )
    .sort((a, b) => a.fireAt - b.fireAt);
  const changes: PendingChange[] = stale
    .filter((entry) => !replaced.includes(entry))
    .map(({ id }) => ({ cancelId: id }));

  let pendingCount = pending.length - changes.length;
  for (const notification of planned) {
    const existing = pending.find(({ id }) => id === notification.id);
    if (existing && scope === 'changes' && isSameNotification(existing, notification)) continue;
    if (!existing) pendingCount += 1;
    for (; pendingCount > MAX_PENDING_NOTIFICATIONS && replaced.length > 0; pendingCount -= 1) {
      const isSuperseded = replaced[0]!.fireAt < notification.fireAt;
      changes.push({ cancelId: (isSuperseded ? replaced.shift() : replaced.pop())!.id });
    }
    changes.push({ notification });
  }
  return [...changes, ...replaced.map(({ id }) => ({ cancelId: id }))];
}
