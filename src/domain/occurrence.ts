import type { ItemWithRelations } from './item';
import { addDays, getLaterDate } from './localDate';
import { isScheduledOn, type Schedule } from './schedule';
import { compareText } from './text';
import type { Instant, LocalDate } from './time';
import { toInstant } from './timeZone';

/** One scheduled dose. It has no instant of its own, because that depends on the current zone. */
export interface Occurrence {
  id: string;
  schedule: Schedule;
  localDate: LocalDate;
}

export interface OccurrenceKey {
  scheduleId: string;
  localDate: LocalDate;
}

export function formatOccurrenceId({ scheduleId, localDate }: OccurrenceKey): string {
  return `${scheduleId}@${localDate}`;
}

export function parseOccurrenceId(id: string): OccurrenceKey | null {
  const [scheduleId, localDate] = id.split('@');
  return scheduleId && localDate ? { scheduleId, localDate } : null;
}

/** A paused item has no occurrences. */
export function getRunningSchedules(
  item: Pick<ItemWithRelations, 'pausedAt' | 'schedules'>,
): Schedule[] {
  return item.pausedAt === null ? item.schedules : [];
}

/**
 * Yields the occurrences from `from` to `to`, by date and then time of day. With `to` null it stops
 * only when every schedule has ended.
 */
export function* generateOccurrences(
  schedules: readonly Schedule[],
  from: LocalDate,
  to: LocalDate | null,
): Generator<Occurrence, void> {
  const ordered = [...schedules].sort((a, b) => compareText(a.timeOfDay, b.timeOfDay));
  const firstStartDate = schedules.map(({ startDate }) => startDate).sort()[0] ?? from;
  let localDate = getLaterDate(from, firstStartDate);
  const isOpen = ({ endDate }: Schedule): boolean => endDate === null || localDate <= endDate;
  while ((to === null || localDate <= to) && ordered.some(isOpen)) {
    for (const schedule of ordered) {
      if (isScheduledOn(schedule, localDate)) {
        yield {
          id: formatOccurrenceId({ scheduleId: schedule.id, localDate }),
          schedule,
          localDate,
        };
      }
    }
    localDate = addDays(localDate, 1);
  }
}

export function findOccurrence(schedule: Schedule, localDate: LocalDate): Occurrence | null {
  const [occurrence] = generateOccurrences([schedule], localDate, localDate);
  return occurrence ?? null;
}

export function getOccurrenceInstant(
  { schedule, localDate }: Occurrence,
  timeZone: string,
): Instant {
  return toInstant({ date: localDate, time: schedule.timeOfDay }, timeZone);
}
