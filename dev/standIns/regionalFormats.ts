import type { RegionalFormat } from '../../src/domain/settings';

export const REGIONAL_FORMATS = {
  'en-GB': { languageTag: 'en-GB', decimalSeparator: '.', uses24HourClock: true, firstWeekday: 1 },
  'en-US': { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: false, firstWeekday: 0 },
  'en-DE': { languageTag: 'en-DE', decimalSeparator: ',', uses24HourClock: true, firstWeekday: 1 },
} satisfies Record<string, RegionalFormat>;

export type Region = keyof typeof REGIONAL_FORMATS;
