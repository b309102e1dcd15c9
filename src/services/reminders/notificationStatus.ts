import type { Dose } from '../../domain/dose';
import { isAnsweredByPerson } from '../../domain/doseTransition';
import { parseNotificationId } from '../../domain/notificationId';
import { parseOccurrenceId } from '../../domain/occurrence';
import { DAY_MS, type LocalDate } from '../../domain/time';
import { toInstant } from '../../domain/timeZone';
import type { PendingNotification } from '../../platform/reminderScheduler';
import { listDoses } from '../queries/doseQueries';
import type { Overview } from '../queries/overview';

/** Android drops an app's new notifications while about 50 are displayed. */
const CROWDED_DISPLAY_COUNT = 20;

/** Judges existing notifications by the current state of their doses. */
export interface NotificationStatus {
  /** It no longer asks for anything. */
  isObsolete(id: string): boolean;
  /** Obsolete ones, and those over a day old if auto-dose answered them or the display is crowded. */
  listIdsToDismiss(displayedIds: readonly string[]): string[];
  /** It is still pending although the wall clock has passed its dose, as after flying east. */
  isSkippedByClockChange(notification: PendingNotification): boolean;
}

export function createNotificationStatus(overview: Overview): NotificationStatus {
  const { clock, items } = overview;
  const dosesByDate = new Map<LocalDate, Dose[]>();

  /** Leaves out extra doses and those of deleted schedules and paused items. */
  function listRemindedDoses(date: LocalDate): Dose[] {
    const doses =
      dosesByDate.get(date) ??
      listDoses(overview, date, null).filter(({ id, itemId }) => {
        const item = items.find((candidate) => candidate.id === itemId);
        const scheduleId = parseOccurrenceId(id)?.scheduleId;
        return (
          item?.pausedAt === null && item.schedules.some((schedule) => schedule.id === scheduleId)
        );
      });
    dosesByDate.set(date, doses);
    return doses;
  }

  /** Returns `null` for a notification that is not about doses. */
  function findDoses(id: string): Dose[] | null {
    const subject = parseNotificationId(id);
    if (subject?.type === 'summary') {
      return listRemindedDoses(subject.localDate).filter(
        (dose) => dose.timeOfDay === subject.timeOfDay,
      );
    }
    if (subject?.type !== 'dose') return null;
    const key = parseOccurrenceId(subject.occurrenceId);
    return (
      key && listRemindedDoses(key.localDate).filter((dose) => dose.id === subject.occurrenceId)
    );
  }

  function isObsolete(id: string): boolean {
    const subject = parseNotificationId(id);
    if (subject?.type === 'refill') return !items.some((item) => item.id === subject.itemId);
    const doses = findDoses(id);
    if (doses === null) return false;
    const isHandled = (dose: Dose): boolean =>
      isAnsweredByPerson(dose) || dose.snoozedUntil !== null;
    // An auto-logged dose still needs its reminder, until a person has dealt with its time.
    const isSeen = doses.length === 0 || doses.some(isHandled);
    return isSeen && doses.every((dose) => isHandled(dose) || dose.source === 'auto');
  }

  return {
    isObsolete,
    listIdsToDismiss(displayedIds) {
      const isCrowded = displayedIds.length > CROWDED_DISPLAY_COUNT;
      const isExpired = (dose: Dose): boolean =>
        clock.now - dose.scheduledAt > DAY_MS && (isCrowded || dose.status !== 'unmarked');
      return displayedIds.filter((id) => isObsolete(id) || findDoses(id)?.every(isExpired));
    },
    isSkippedByClockChange({ id, fireAt }) {
      const subject = parseNotificationId(id);
      const isFirstReminder = subject !== null && 'kind' in subject && subject.kind === 'first';
      if (!isFirstReminder || fireAt <= clock.now || isObsolete(id)) return false;
      const hasElapsed = (dose: Dose): boolean =>
        (dose.isMissed || dose.source === 'auto') &&
        toInstant({ date: dose.localDate, time: dose.timeOfDay }, clock.timeZone) <= clock.now;
      return findDoses(id)?.some(hasElapsed) ?? false;
    },
  };
}
