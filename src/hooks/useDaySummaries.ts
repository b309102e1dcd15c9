import { useMemo } from 'react';

import type { DaySummary } from '../domain/daySummary';
import type { DateRange } from '../domain/time';
import { useAppState, useQueries } from './useAppStore';

/** One summary for each date of the range, under the category filter. */
export function useDaySummaries({ from, to }: DateRange): DaySummary[] {
  const queries = useQueries();
  const categoryId = useAppState((state) => state.categoryFilter);
  return useMemo(
    () => queries.listDaySummaries({ from, to }, categoryId),
    [queries, from, to, categoryId],
  );
}
