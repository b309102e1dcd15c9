import type { Schedule } from '../domain/schedule';
import type { Formatter } from '../i18n/formatter';
import { i18n } from '../i18n/i18n';
import type { Report, ReportItem } from './report';

export function formatCategories({ categories }: ReportItem): string {
  return categories.map(({ name }) => name).join(', ');
}

export interface ScheduleText {
  /** "08:00, 18:00", or empty for an item without a schedule. */
  times: string;
  /** "1 tablet · Every day" */
  dosing: string;
}

/**
 * Schedules that differ only in their time share an entry. A start date shows only if it falls after
 * the first day of the report.
 */
export function describeSchedules(
  item: ReportItem,
  { range }: Pick<Report, 'range'>,
  formatter: Formatter,
): ScheduleText[] {
  const { t } = i18n;
  if (item.state === 'deleted') return [];
  if (item.schedules.length === 0) return [{ times: '', dosing: t('report.schedule.asNeeded') }];

  function formatPeriod({ pattern, startDate, endDate }: Schedule): string {
    const parts = [formatter.formatPattern(pattern)];
    if (startDate > range.from) {
      parts.push(
        t('report.schedule.from', { date: formatter.formatDate(startDate, 'dayMonthYear') }),
      );
    }
    if (endDate !== null) {
      parts.push(
        t('report.schedule.until', { date: formatter.formatDate(endDate, 'dayMonthYear') }),
      );
    }
    return parts.join(' ');
  }

  const timesByDosing = new Map<string, string[]>();
  for (const schedule of item.schedules) {
    const dosing = `${formatter.formatQuantity(schedule.amount, item.unit)} · ${formatPeriod(schedule)}`;
    const times = timesByDosing.get(dosing) ?? [];
    timesByDosing.set(dosing, [...times, formatter.formatTime(schedule.timeOfDay)]);
  }
  return [...timesByDosing].map(([dosing, times]) => ({ times: times.join(', '), dosing }));
}
