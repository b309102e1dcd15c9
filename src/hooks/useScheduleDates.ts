import { useTranslation } from 'react-i18next';

import type { ScheduleFields } from '../domain/schedule';
import type { LocalDate } from '../domain/time';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

/** Describes a schedule's dates: "From today", or "From 3 Feb" and "Until 9 Feb". */
export function useScheduleDates({
  startDate,
  endDate,
}: Pick<ScheduleFields, 'startDate' | 'endDate'>): { start: string; end: string | null } {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const describeDate = (date: LocalDate): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  return {
    start:
      startDate === today
        ? t('itemEditor.schedule.fromToday')
        : t('itemEditor.schedule.from', { date: describeDate(startDate) }),
    end: endDate && t('itemEditor.schedule.until', { date: describeDate(endDate) }),
  };
}
