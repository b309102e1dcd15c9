import { addDays } from '../../domain/localDate';
import type { DateRange, LocalDate } from '../../domain/time';

export const PRESET_DAY_COUNTS = [7, 30, 90] as const;
export const DEFAULT_DAY_COUNT = 30;

/** The last `dayCount` days, of which `today` is one. */
export function getRecentRange(today: LocalDate, dayCount: number): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}
