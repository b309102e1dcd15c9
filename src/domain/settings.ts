import type { Weekday } from './time';

export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const HOUR_CYCLES = ['system', '12', '24'] as const;
export const WEEK_STARTS = ['system', 'monday', 'sunday', 'saturday'] as const;
export const TEXT_SIZES = ['system', 'standard', 'large', 'larger', 'largest'] as const;
export const FOLLOW_UP_MINUTES = [15, 30, 60] as const;

export interface Settings {
  hasCompletedOnboarding: boolean;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  hourCycle: (typeof HOUR_CYCLES)[number];
  weekStart: (typeof WEEK_STARTS)[number];
  textSize: (typeof TEXT_SIZES)[number];
  /** Keeps item names, categories and instructions out of every notification. */
  privateReminders: boolean;
  /** Delay of the second reminder for an unanswered dose; `null` turns it off. */
  followUpMinutes: (typeof FOLLOW_UP_MINUTES)[number] | null;
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  colorScheme: 'system',
  hourCycle: 'system',
  weekStart: 'system',
  textSize: 'system',
  privateReminders: false,
  followUpMinutes: null,
};

export interface RegionalFormat {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

const FIRST_WEEKDAYS = { sunday: 0, monday: 1, saturday: 6 } as const;

/** Applies the overrides in `settings` to the phone's own format. */
export function resolveRegionalFormat(device: RegionalFormat, settings: Settings): RegionalFormat {
  const { hourCycle, weekStart } = settings;
  return {
    ...device,
    uses24HourClock: hourCycle === 'system' ? device.uses24HourClock : hourCycle === '24',
    firstWeekday: weekStart === 'system' ? device.firstWeekday : FIRST_WEEKDAYS[weekStart],
  };
}
