import type { ItemFields, Unit } from '../domain/item';
import { addDays, countDaysBetween, listWeekdays } from '../domain/localDate';
import { toUnits, type Hundredths } from '../domain/quantity';
import type { Pattern } from '../domain/schedule';
import type { RegionalFormat } from '../domain/settings';
import type { LocalDate, TimeOfDay, Weekday } from '../domain/time';
import { i18n } from './i18n';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export interface Formatter {
  format: RegionalFormat;
  /** "2.5", without grouping, so that the result is valid input for a number field. */
  formatNumber(quantity: Hundredths): string;
  /** "2.5 tablets" */
  formatQuantity(quantity: Hundredths, unit: Unit): string;
  /** As `formatQuantity`, but "0 left, recount" below zero. */
  formatStock(quantity: Hundredths, unit: Unit): string;
  formatTime(time: TimeOfDay): string;
  formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string;
  /** "Today", "Yesterday", "Tomorrow", or the date, with its year if that differs from `today`'s. */
  formatRelativeDate(date: LocalDate, today: LocalDate): string;
  formatWeekday(weekday: Weekday, width: 'narrow' | 'short' | 'long'): string;
  formatPattern(pattern: Pattern): string;
  formatInstruction(item: Pick<ItemFields, 'instruction' | 'instructionText'>): string | null;
}

const intlFormats = new Map<string, Intl.DateTimeFormat>();

/** Hermes on iOS ignores the `calendar` option, so the calendar goes into the tag, in place of its extensions. */
function toGregorianLocale(languageTag: string): string {
  return `${languageTag.replace(/-[a-z]-.*/i, '')}-u-ca-gregory`;
}

/** Local dates and times are formatted as UTC, so the result does not depend on the phone's zone. */
function formatAsUtc(
  isoText: string,
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = languageTag + JSON.stringify(options);
  let intlFormat = intlFormats.get(key);
  if (!intlFormat) {
    intlFormat = new Intl.DateTimeFormat(toGregorianLocale(languageTag), {
      ...options,
      timeZone: 'UTC',
    });
    intlFormats.set(key, intlFormat);
  }
  return intlFormat.format(Date.parse(isoText));
}

export function createFormatter(format: RegionalFormat): Formatter {
  const { t } = i18n;
  const { languageTag } = format;

  const formatNumber: Formatter['formatNumber'] = (quantity) =>
    String(toUnits(quantity)).replace('.', format.decimalSeparator);

  const formatQuantity: Formatter['formatQuantity'] = (quantity, unit) =>
    `${formatNumber(quantity)} ${t(`common.unit.${unit}`, { count: toUnits(quantity) })}`;

  const formatDate: Formatter['formatDate'] = (date, style) =>
    formatAsUtc(date, languageTag, DATE_STYLES[style]);

  const formatWeekday: Formatter['formatWeekday'] = (weekday, width) =>
    formatAsUtc(addDays(REFERENCE_SUNDAY, weekday), languageTag, { weekday: width });

  return {
    format,
    formatNumber,
    formatQuantity,
    formatDate,
    formatWeekday,
    formatStock: (quantity, unit) =>
      quantity < 0 ? t('common.recount') : formatQuantity(quantity, unit),
    formatTime: (time) =>
      format.uses24HourClock
        ? time
        : formatAsUtc(`${REFERENCE_SUNDAY}T${time}:00Z`, languageTag, {
            hour: 'numeric',
            minute: '2-digit',
            hourCycle: 'h12',
          }),
    formatRelativeDate(date, today) {
      const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
      if (relativeKey) return t(`common.${relativeKey}`);
      const isSameYear = date.slice(0, 4) === today.slice(0, 4);
      return formatDate(date, isSameYear ? 'weekdayShort' : 'dayMonthYear');
    },
    formatPattern(pattern) {
      switch (pattern.type) {
        case 'daily':
          return t('common.pattern.daily');
        case 'weekdays':
          return listWeekdays(format.firstWeekday)
            .filter((weekday) => pattern.weekdays.includes(weekday))
            .map((weekday) => formatWeekday(weekday, 'short'))
            .join(', ');
        case 'interval':
          return pattern.intervalDays === 1
            ? t('common.pattern.daily')
            : t('common.pattern.interval', { count: pattern.intervalDays });
        case 'monthly':
          return t('common.pattern.monthly', { day: pattern.dayOfMonth });
        case 'cycle':
          return t('common.pattern.cycle', {
            on: t('common.days', { count: pattern.daysOn }),
            off: t('common.days', { count: pattern.daysOff }),
          });
      }
    },
    formatInstruction({ instruction, instructionText }) {
      if (instruction === null) return null;
      return instruction === 'custom' ? instructionText : t(`common.instruction.${instruction}`);
    },
  };
}
