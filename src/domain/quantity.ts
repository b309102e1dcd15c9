import { toAsciiDigits } from './text';

/** A quantity in integer hundredths of its unit: 2.5 ml is 250. */
export type Hundredths = number;

export const MAX_QUANTITY: Hundredths = 99_999_00;

export type QuantityError = 'required' | 'notANumber' | 'tooManyDecimals' | 'tooLarge' | 'zero';

export type ParsedQuantity = { value: Hundredths } | { error: QuantityError };

/** Parses a stock count from 0 to `MAX_QUANTITY`, written with a decimal point or a decimal comma. */
export function parseQuantity(text: string): ParsedQuantity {
  const trimmed = toAsciiDigits(text).trim();
  if (trimmed === '') return { error: 'required' };
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(trimmed);
  if (!match || !/\d/.test(trimmed)) return { error: 'notANumber' };
  const [, whole = '', fraction = ''] = match;
  // This also refuses "1,000", which is 1 in some locales and 1000 in others.
  if (fraction.length > 2) return { error: 'tooManyDecimals' };
  const value = Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
  return value > MAX_QUANTITY ? { error: 'tooLarge' } : { value };
}

/** Parses a dose or refill amount, which must be greater than 0. */
export function parseAmount(text: string): ParsedQuantity {
  const parsed = parseQuantity(text);
  return 'value' in parsed && parsed.value === 0 ? { error: 'zero' } : parsed;
}

export function toUnits(quantity: Hundredths): number {
  return quantity / 100;
}
