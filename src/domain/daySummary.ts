import type { LocalDate } from './time';

/** Counts of one day's doses whose time has come. Only `extraCount` includes extra doses. */
export interface DoseCounts {
  takenCount: number;
  skippedCount: number;
  unmarkedCount: number;
  extraCount: number;
}

/** `upcoming` is a day whose doses are all still ahead; `empty` has no dose. */
export type DayStatus = 'unmarked' | 'skipped' | 'taken' | 'upcoming' | 'empty';

export interface DaySummary extends DoseCounts {
  date: LocalDate;
  status: DayStatus;
}

export const NO_DOSES: DoseCounts = {
  takenCount: 0,
  skippedCount: 0,
  unmarkedCount: 0,
  extraCount: 0,
};

export function getDayStatus(counts: DoseCounts, hasUpcomingDose: boolean): DayStatus {
  if (counts.unmarkedCount > 0) return 'unmarked';
  if (counts.skippedCount > 0) return 'skipped';
  if (counts.takenCount > 0) return 'taken';
  if (hasUpcomingDose) return 'upcoming';
  return counts.extraCount > 0 ? 'taken' : 'empty';
}

/** Percentage of due doses that were taken, rounded down so that 100 means all; `null` if none was due. */
export function getAdherencePercent(
  days: readonly Omit<DoseCounts, 'extraCount'>[],
): number | null {
  let takenCount = 0;
  let dueCount = 0;
  for (const day of days) {
    takenCount += day.takenCount;
    dueCount += day.takenCount + day.skippedCount + day.unmarkedCount;
  }
  return dueCount === 0 ? null : Math.floor((100 * takenCount) / dueCount);
}
