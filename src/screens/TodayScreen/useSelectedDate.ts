import { useEffect, useState } from 'react';

import { useAppState } from '../../hooks/useAppStore';
import { useDateSelection, type DateSelection } from '../../hooks/useDateSelection';
import type { TabParamList, TabScreenProps } from '../../navigation/routes';

/** A tapped reminder selects its date through the route. Pressing the tab again selects today. */
export function useSelectedDate({ navigation, route }: TabScreenProps<'Today'>): DateSelection {
  const today = useAppState((state) => state.today);
  const [date, selectDate] = useDateSelection();

  const [appliedParams, setAppliedParams] = useState<TabParamList['Today']>();
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.date) selectDate(route.params.date);
  }

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) selectDate(today);
      }),
    [navigation, today, selectDate],
  );

  return [date, selectDate];
}
