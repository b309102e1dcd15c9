import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, type DateRange, type LocalDate, type Weekday } from './time';

dayjs.extend(utc);

// Dates are computed in UTC, where every day has 24 hours. Day arithmetic runs in the inner loop of
// every forecast, so it uses `Date.parse` directly; month arithmetic uses dayjs.

function formatUtcDate(milliseconds: number): LocalDate {
  return new Date(milliseconds).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return formatUtcDate(dayjs.utc(date).add(monthCount, 'month').valueOf());
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getDaysInMonth(date: LocalDate): number {
  return dayjs.utc(date).daysInMonth();
}

export function getMonthRange(date: LocalDate): DateRange {
  const yearMonth = date.slice(0, 7);
  return { from: `${yearMonth}-01`, to: `${yearMonth}-${getDaysInMonth(date)}` };
}

export function getWeekRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const from = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday + index) % 7) as Weekday);
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}
