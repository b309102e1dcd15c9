import type { Schedule } from '../domain/schedule';
import type { Formatter } from '../i18n/formatter';
import { i18n } from '../i18n/i18n';
import type { Report, ReportItem } from './report';

export function formatCategories({ categories }: ReportItem): string {
  return categories.map(({ name }) => name).join(', ');
}

/** One line a schedule. A start date shows only if it falls after the first day of the report. */
export function listScheduleLines(
  item: ReportItem,
  { range }: Pick<Report, 'range'>,
  formatter: Formatter,
): string[] {
  const { t } = i18n;
  if (item.state === 'deleted') return [];
  if (item.schedules.length === 0) return [t('report.schedule.asNeeded')];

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

  return item.schedules.map((schedule) =>
    [
      formatter.formatTime(schedule.timeOfDay),
      formatter.formatQuantity(schedule.amount, item.unit),
      formatPeriod(schedule),
    ].join(' · '),
  );
}
