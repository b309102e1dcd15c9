import {
  countDueRecordsByDate,
  selectRecordsInRange,
  selectTakenRecords,
} from '../../db/doseRecords';
import { selectSnoozes } from '../../db/snoozes';
import { getDayStatus, NO_DOSES, type DaySummary } from '../../domain/daySummary';
import { describeOccurrence, describeRecord, type Dose } from '../../domain/dose';
import { generateRemainingOccurrences } from '../../domain/forecast';
import { isInCategory } from '../../domain/item';
import { addDays, getLaterDate, listDates } from '../../domain/localDate';
import {
  formatOccurrenceId,
  generateOccurrences,
  getRunningSchedules,
} from '../../domain/occurrence';
import type { Hundredths } from '../../domain/quantity';
import { isScheduledOn } from '../../domain/schedule';
import { compareText } from '../../domain/text';
import type { DateRange, LocalDate } from '../../domain/time';
import { toInstant } from '../../domain/timeZone';
import type { Overview } from './overview';

export interface RecentIntake {
  lastDose: Dose | null;
  todayCount: number;
  todayAmount: Hundredths;
}

/** Lists a day's records and, from today on, its unrecorded occurrences, by time and then item order. */
export function listDoses(overview: Overview, date: LocalDate, categoryId: string | null): Dose[] {
  const { database, clock, today } = overview;
  const records =
    date < today
      ? selectRecordsInRange(database, { from: date, to: date })
      : [...overview.records.values()].filter(({ localDate }) => localDate === date);
  const snoozeEnds = new Map(
    selectSnoozes(database)
      .filter(({ remindAt }) => remindAt > clock.now)
      .map((snooze) => [formatOccurrenceId(snooze), snooze.remindAt]),
  );
  return overview.allItems
    .filter((item) => isInCategory(item, categoryId))
    .flatMap((item) => [
      ...records
        .filter(({ itemId }) => itemId === item.id)
        .map((record) => describeRecord(record, item, clock.now)),
      ...[...generateOccurrences(getRunningSchedules(item), getLaterDate(date, today), date)]
        .filter(({ id }) => !overview.records.has(id))
        .map((occurrence) => describeOccurrence(occurrence, item, clock)),
    ])
    .map((dose) => {
      const snoozedUntil = snoozeEnds.get(dose.id);
      return snoozedUntil ? { ...dose, snoozedUntil } : dose;
    })
    .sort((a, b) => compareText(a.timeOfDay, b.timeOfDay));
}

/** Returns one summary for each date of `range`, in order. */
export function listDaySummaries(
  overview: Overview,
  range: DateRange,
  categoryId: string | null,
): DaySummary[] {
  const { database, clock, today } = overview;
  const countsByDate = new Map(
    countDueRecordsByDate(database, range, clock.now, categoryId).map((row) => [row.date, row]),
  );
  const schedules = overview.items
    .filter((item) => isInCategory(item, categoryId))
    .flatMap(getRunningSchedules);
  return listDates(range).map((date) => {
    const counts = countsByDate.get(date) ?? NO_DOSES;
    const hasUpcomingDose =
      date >= today && schedules.some((schedule) => isScheduledOn(schedule, date));
    return { ...counts, date, status: getDayStatus(counts, hasUpcomingDose) };
  });
}

/** Finds the first unanswered dose that is later than now and on or after `from`. */
export function findNextDose(
  overview: Overview,
  from: LocalDate,
  categoryId: string | null,
): Dose | null {
  let nextDose: Dose | null = null;
  for (const item of overview.items.filter((candidate) => isInCategory(candidate, categoryId))) {
    for (const occurrence of generateRemainingOccurrences(
      item,
      nextDose?.localDate ?? null,
      overview,
    )) {
      if (occurrence.localDate < from) continue;
      const dose = describeOccurrence(occurrence, item, overview.clock);
      if (dose.isDue) continue;
      if (dose.scheduledAt < (nextDose?.scheduledAt ?? Infinity)) nextDose = dose;
      break;
    }
  }
  return nextDose;
}

/** Covers scheduled and extra doses alike. */
export function getRecentIntake(
  { database, clock, today, allItems }: Overview,
  itemId: string,
): RecentIntake {
  const item = allItems.find(({ id }) => id === itemId);
  const getDayStart = (date: LocalDate): number =>
    toInstant({ date, time: '00:00' }, clock.timeZone);
  const [lastRecord] = selectTakenRecords(database, itemId, { from: 0, to: clock.now, limit: 1 });
  const todayRecords = selectTakenRecords(database, itemId, {
    from: getDayStart(today),
    to: getDayStart(addDays(today, 1)) - 1,
  });
  return {
    lastDose: item && lastRecord ? describeRecord(lastRecord, item, clock.now) : null,
    todayCount: todayRecords.length,
    todayAmount: todayRecords.reduce((sum, { amount }) => sum + amount, 0),
  };
}
