import { z } from 'zod/v3';

import { amountField, createIntegerField, toIssue, type FormSchema } from './formFields';
import { getDayOfMonth } from './localDate';
import type { Hundredths } from './quantity';
import {
  MAX_PATTERN_DAYS,
  TIME_PRESETS,
  type DayPeriod,
  type Pattern,
  type Schedule,
  type ScheduleDraft,
} from './schedule';
import type { LocalDate, TimeOfDay, Weekday } from './time';

export const DAY_PERIODS = Object.keys(TIME_PRESETS) as DayPeriod[];
export const PATTERN_TYPES = ['daily', 'weekdays', 'interval', 'monthly', 'cycle'] as const;

/** Holds the inputs of every pattern, so that changing `type` loses nothing. */
interface PatternFormValues {
  type: Pattern['type'];
  weekdays: Weekday[];
  intervalDays: string;
  dayOfMonth: string;
  daysOn: string;
  daysOff: string;
}

export interface ScheduleFormValues extends Omit<ScheduleDraft, 'amount' | 'pattern'> {
  amount: string;
  pattern: PatternFormValues;
}

const dayCountField = createIntegerField(1, MAX_PATTERN_DAYS, 'dayCountOutOfRange');

/** Validates only the inputs of the selected `type`. */
export const patternSchema: FormSchema<PatternFormValues, Pattern> = z
  .custom<PatternFormValues>()
  .pipe(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('daily') }),
      z.object({
        type: z.literal('weekdays'),
        // Ascending, as stored: saving compares patterns to find the rows that changed.
        weekdays: z
          .array(z.custom<Weekday>())
          .min(1, toIssue('weekdayRequired'))
          .transform((weekdays) => [...weekdays].sort()),
      }),
      z.object({ type: z.literal('interval'), intervalDays: dayCountField }),
      z.object({
        type: z.literal('monthly'),
        dayOfMonth: createIntegerField(1, 31, 'dayOfMonthOutOfRange'),
      }),
      z.object({ type: z.literal('cycle'), daysOn: dayCountField, daysOff: dayCountField }),
    ]),
  );

// An intersection reports the date order even while the amount or the pattern is invalid.
export const scheduleSchema: FormSchema<ScheduleFormValues, ScheduleDraft> = z.intersection(
  z.object({
    id: z.string().nullable(),
    timeOfDay: z.string(),
    label: z.custom<DayPeriod>().nullable(),
    amount: amountField,
    pattern: patternSchema,
  }),
  z
    .object({ startDate: z.string(), endDate: z.string().nullable() })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      ...toIssue('endBeforeStart'),
      path: ['endDate'],
    }),
);

function toPatternValues(pattern: Pattern, today: LocalDate): PatternFormValues {
  return {
    type: pattern.type,
    weekdays: pattern.type === 'weekdays' ? pattern.weekdays : [],
    intervalDays: String(pattern.type === 'interval' ? pattern.intervalDays : 2),
    dayOfMonth: String(pattern.type === 'monthly' ? pattern.dayOfMonth : getDayOfMonth(today)),
    daysOn: pattern.type === 'cycle' ? String(pattern.daysOn) : '',
    daysOff: pattern.type === 'cycle' ? String(pattern.daysOff) : '',
  };
}

export function toScheduleValues(
  { id, timeOfDay, label, amount, pattern, startDate, endDate }: Schedule,
  today: LocalDate,
  formatNumber: (quantity: Hundredths) => string,
): ScheduleFormValues {
  return {
    id,
    timeOfDay,
    label,
    startDate,
    endDate,
    amount: formatNumber(amount),
    pattern: toPatternValues(pattern, today),
  };
}

/** Returns the preset at exactly `timeOfDay`, or `null`. */
export function findTimePreset(timeOfDay: TimeOfDay): DayPeriod | null {
  return DAY_PERIODS.find((period) => TIME_PRESETS[period] === timeOfDay) ?? null;
}

/** A new row repeats the amount, pattern and dates of `previous`, unless that row has ended. */
export function createScheduleValues(
  timeOfDay: TimeOfDay,
  today: LocalDate,
  previous?: ScheduleFormValues,
): ScheduleFormValues {
  const template =
    previous && (previous.endDate ?? today) >= today
      ? previous
      : {
          amount: '1',
          pattern: toPatternValues({ type: 'daily' }, today),
          startDate: today,
          endDate: null,
        };
  return { ...template, id: null, timeOfDay, label: findTimePreset(timeOfDay) };
}

/** True if an earlier row has the same time within overlapping dates. The steps of a taper do not. */
export function hasDuplicateTime(rows: readonly ScheduleFormValues[], index: number): boolean {
  const row = rows[index];
  if (!row) return false;
  return rows
    .slice(0, index)
    .some(
      (earlier) =>
        earlier.timeOfDay === row.timeOfDay &&
        (earlier.endDate === null || earlier.endDate >= row.startDate) &&
        (row.endDate === null || row.endDate >= earlier.startDate),
    );
}
