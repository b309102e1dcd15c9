import { useCallback, useState } from 'react';

import type { LocalDate } from '../domain/time';
import { useAppState } from './useAppStore';

export type DateSelection = [date: LocalDate, selectDate: (date: LocalDate) => void];

/** A selected date that returns to today at midnight, so that no dose is marked on a stale day. */
export function useDateSelection(): DateSelection {
  const today = useAppState((state) => state.today);
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectDate = useCallback(
    (date: LocalDate) => setSelection({ date, selectedOn: today }),
    [today],
  );
  return [selection.selectedOn === today ? selection.date : today, selectDate];
}
