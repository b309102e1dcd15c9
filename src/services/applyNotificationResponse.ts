import { insertReceipt } from '../db/responseReceipts';
import { parseNotificationId } from '../domain/notificationId';
import { parseOccurrenceId } from '../domain/occurrence';
import { NOTIFICATION_SNOOZE_MINUTES } from '../domain/reminderCandidates';
import { MINUTE_MS, type LocalDate } from '../domain/time';
import type { NotificationResponse } from '../platform/reminderScheduler';
import type { WriteContext } from './context';
import { findDose } from './findDose';
import { applyCommand, applySnooze } from './recordDose';

export type NavigationRequest =
  { screen: 'Today'; date: LocalDate } | { screen: 'ItemDetail'; itemId: string };

/** Applies a response once, however often it is delivered, and returns the screen that a tap opens. */
export function applyNotificationResponse(
  context: WriteContext,
  response: NotificationResponse,
): NavigationRequest | null {
  const { database, clock, today, initialItems: items } = context;
  const { action, respondedAt } = response;
  if (!insertReceipt(database, response.responseId, clock.now)) return null;
  const subject = parseNotificationId(response.notificationId);

  if (action === 'open') {
    switch (subject?.type) {
      case 'refill':
        return items.some(({ id, deletedAt }) => id === subject.itemId && deletedAt === null)
          ? { screen: 'ItemDetail', itemId: subject.itemId }
          : null;
      case 'dose':
        return {
          screen: 'Today',
          date: parseOccurrenceId(subject.occurrenceId)?.localDate ?? today,
        };
      case 'summary':
        return { screen: 'Today', date: subject.localDate };
      case 'notice':
        return { screen: 'Today', date: today };
      default:
        return null;
    }
  }

  const dose = subject?.type === 'dose' ? findDose(context, items, subject.occurrenceId) : null;
  if (!dose?.hasSchedule) return null;
  if (action === 'snooze')
    applySnooze(context, dose, respondedAt + NOTIFICATION_SNOOZE_MINUTES * MINUTE_MS);
  else applyCommand(context, dose, action, { source: 'notification', respondedAt });
  return null;
}
