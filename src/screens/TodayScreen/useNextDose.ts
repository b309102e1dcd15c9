import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/time';
import { useAppState, useQueries } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';

interface NextDose {
  date: LocalDate;
  description: string;
}

/** The first dose still ahead on or after `from`, under the category filter. */
export function useNextDose(from: LocalDate): NextDose | null {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const queries = useQueries();
  const categoryId = useAppState((state) => state.categoryFilter);
  const today = useAppState((state) => state.today);
  const dose = useMemo(() => queries.findNextDose(from, categoryId), [queries, from, categoryId]);
  if (!dose) return null;
  return {
    date: dose.localDate,
    description: t('today.nextDose', {
      name: dose.itemName,
      date: formatRelativeDate(dose.localDate, today),
      time: formatTime(dose.timeOfDay),
    }),
  };
}
