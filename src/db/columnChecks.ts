import { getDayOfMonth, getDaysInMonth } from '../domain/localDate';

/** A plain predicate rather than a zod schema, since a snapshot holds millions of values. */
export type ColumnCheck = (value: unknown) => boolean;

const DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const MIN_DAYS_IN_MONTH = 28;

export function allowNull(check: ColumnCheck): ColumnCheck {
  return (value) => value === null || check(value);
}

export function allowValues(values: readonly unknown[]): ColumnCheck {
  return (value) => values.includes(value);
}

export function allowIntegers(minimum: number, maximum: number): ColumnCheck {
  return (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum;
}

export const isText: ColumnCheck = (value) => typeof value === 'string';

/** Like SQLite, it counts code points. */
export function allowName(maxLength: number): ColumnCheck {
  return (value) =>
    typeof value === 'string' &&
    value !== '' &&
    (value.length <= maxLength || [...value].length <= maxLength);
}

/** Ids are parts of notification identifiers, whose separators they must not contain. */
export const isId: ColumnCheck = (value) => typeof value === 'string' && /^[\da-z-]+$/i.test(value);

export const isFlag: ColumnCheck = allowValues([0, 1]);

export const isInstant: ColumnCheck = allowIntegers(Date.UTC(1000, 0), Date.UTC(9999, 0));

export const isTimeOfDay: ColumnCheck = (value) =>
  typeof value === 'string' && TIME_PATTERN.test(value);

export const isLocalDate: ColumnCheck = (value) => {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  const day = getDayOfMonth(value);
  return day <= MIN_DAYS_IN_MONTH || day <= getDaysInMonth(`${value.slice(0, 7)}-01`);
};
