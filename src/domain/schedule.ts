import { getDayOfMonth, getDaysInMonth, getWeekday, countDaysBetween } from './localDate';
import type { Hundredths } from './quantity';
import type { Instant, LocalDate, TimeOfDay, Weekday } from './time';

export type Pattern =
  | { type: 'daily' }
  | { type: 'weekdays'; weekdays: Weekday[] }
  | { type: 'interval'; intervalDays: number }
  | { type: 'monthly'; dayOfMonth: number }
  | { type: 'cycle'; daysOn: number; daysOff: number };

/** Upper bound of `intervalDays`, `daysOn` and `daysOff`. */
export const MAX_PATTERN_DAYS = 365;

export const TIME_PRESETS = {
  morning: '08:00',
  lunch: '13:00',
  evening: '18:00',
  bedtime: '21:00',
} as const;
export type DayPeriod = keyof typeof TIME_PRESETS;

export interface ScheduleFields {
  timeOfDay: TimeOfDay;
  amount: Hundredths;
  pattern: Pattern;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** The preset that the row was created from, or `null` for a freely chosen time. */
  label: DayPeriod | null;
}

export interface Schedule extends ScheduleFields {
  id: string;
  itemId: string;
  /** When the schedule was created, changed or resumed. Catch-up records only later occurrences. */
  effectiveFrom: Instant;
}

export interface ScheduleDraft extends ScheduleFields {
  /** `null` creates a schedule. */
  id: string | null;
}

export function getDayPeriod(timeOfDay: TimeOfDay): DayPeriod {
  if (timeOfDay < '04:00' || timeOfDay >= '20:30') return 'bedtime';
  if (timeOfDay < '11:30') return 'morning';
  return timeOfDay < '16:00' ? 'lunch' : 'evening';
}

export function isScheduleActive(schedule: ScheduleFields, date: LocalDate): boolean {
  return schedule.startDate <= date && (schedule.endDate === null || date <= schedule.endDate);
}

export function isScheduledOn(schedule: ScheduleFields, date: LocalDate): boolean {
  if (!isScheduleActive(schedule, date)) return false;
  const { pattern, startDate } = schedule;
  switch (pattern.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return pattern.weekdays.includes(getWeekday(date));
    case 'interval':
      return countDaysBetween(startDate, date) % pattern.intervalDays === 0;
    case 'monthly':
      return getDayOfMonth(date) === Math.min(pattern.dayOfMonth, getDaysInMonth(date));
    case 'cycle':
      return (
        countDaysBetween(startDate, date) % (pattern.daysOn + pattern.daysOff) < pattern.daysOn
      );
  }
}
