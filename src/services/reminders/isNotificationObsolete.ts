import { selectSnoozes } from '../../db/snoozes';
import { isAnsweredByPerson } from '../../domain/doseTransition';
import { parseNotificationId } from '../../domain/notificationId';
import { formatOccurrenceId } from '../../domain/occurrence';
import { findDose } from '../findDose';
import { listDoses } from '../queries/doseQueries';
import type { Overview } from '../queries/overview';

/** Tells whether a notification whose time has come no longer asks for anything. */
export function isNotificationObsolete(overview: Overview, notificationId: string): boolean {
  const subject = parseNotificationId(notificationId);
  switch (subject?.type) {
    case 'dose': {
      const dose = findDose(overview, overview.items, subject.occurrenceId);
      if (!dose?.hasSchedule || dose.item.pausedAt !== null || isAnsweredByPerson(dose.record))
        return true;
      return selectSnoozes(overview.database).some(
        (snooze) =>
          formatOccurrenceId(snooze) === subject.occurrenceId &&
          snooze.remindAt > overview.clock.now,
      );
    }
    case 'summary':
      return listDoses(overview, subject.localDate, null)
        .filter(({ timeOfDay, isItemDeleted }) => timeOfDay === subject.timeOfDay && !isItemDeleted)
        .every(isAnsweredByPerson);
    case 'refill':
      return !overview.items.some(({ id }) => id === subject.itemId);
    default:
      return false;
  }
}
