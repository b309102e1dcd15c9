import { getCalendars, getLocales, Weekday as ExpoWeekday } from 'expo-localization';

import type { RegionalFormat } from '../../domain/settings';
import type { Weekday } from '../../domain/time';

export function readRegionalFormat(): RegionalFormat {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization counts from 1 for Sunday.
    firstWeekday: ((firstWeekday ?? ExpoWeekday.MONDAY) - 1) as Weekday,
  };
}
