import { useMemo } from 'react';

import type { DaySummary } from '../domain/daySummary';
import type { Dose } from '../domain/dose';
import type { DateRange, LocalDate } from '../domain/time';
import { useAppState, useQueries } from './useAppStore';

/** The doses of `date` under the category filter. */
export function useDayDoses(date: LocalDate): Dose[] {
  const queries = useQueries();
  const categoryId = useAppState((state) => state.categoryFilter);
  return useMemo(() => queries.listDoses(date, categoryId), [queries, date, categoryId]);
}

/** One summary for each date of the range, under the category filter. */
export function useDaySummaries({ from, to }: DateRange): DaySummary[] {
  const queries = useQueries();
  const categoryId = useAppState((state) => state.categoryFilter);
  return useMemo(
    () => queries.listDaySummaries({ from, to }, categoryId),
    [queries, from, to, categoryId],
  );
}
