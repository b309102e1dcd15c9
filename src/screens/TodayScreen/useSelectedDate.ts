import { useCallback, useEffect, useRef } from 'react';

import type { LocalDate } from '../../domain/time';
import { useAppState } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';

/**
 * The date is the route's parameter, so a tapped reminder can set it. It returns to today at
 * midnight and when the tab is pressed again, so that a dose is not marked on the wrong day.
 */
export function useSelectedDate({
  navigation,
  route,
}: TabScreenProps<'Today'>): [LocalDate, (date: LocalDate) => void] {
  const today = useAppState((state) => state.today);
  const previousToday = useRef(today);
  const selectDate = useCallback((date: LocalDate) => navigation.setParams({ date }), [navigation]);

  useEffect(() => {
    if (previousToday.current === today) return;
    previousToday.current = today;
    selectDate(today);
  }, [today, selectDate]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) selectDate(today);
      }),
    [navigation, today, selectDate],
  );

  return [route.params?.date ?? today, selectDate];
}
