import { useMemo } from 'react';

import type { Dose } from '../domain/dose';
import type { LocalDate } from '../domain/time';
import { useAppState, useQueries } from './useAppStore';

/** The doses of `date` under the category filter. */
export function useDayDoses(date: LocalDate): Dose[] {
  const queries = useQueries();
  const categoryId = useAppState((state) => state.categoryFilter);
  return useMemo(() => queries.listDoses(date, categoryId), [queries, date, categoryId]);
}
