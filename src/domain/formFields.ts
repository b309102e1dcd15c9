// Metro does not tree-shake: `zod` and `zod/mini` add about 700 KB of bytecode, `zod/v3` about 150 KB.
import { z } from 'zod/v3';

import {
  parseAmount,
  parseQuantity,
  type Hundredths,
  type ParsedQuantity,
  type QuantityError,
} from './quantity';
import { toAsciiDigits } from './text';

/** The `message` of every issue that a form schema reports. The UI translates it. */
export type FormError =
  | QuantityError
  | 'nameRequired'
  | 'itemNameTooLong'
  | 'categoryNameTooLong'
  | 'categoryNameTaken'
  | 'instructionRequired'
  | 'instructionTooLong'
  | 'notesTooLong'
  | 'refillThresholdOutOfRange'
  | 'dayCountOutOfRange'
  | 'dayOfMonthOutOfRange'
  | 'weekdayRequired'
  | 'endBeforeStart'
  | 'totalTooLarge';

export type FormSchema<Input, Output> = z.ZodType<Output, z.ZodTypeDef, Input>;

/** Builds the options of a zod check, so that the compiler verifies the error code. */
export function toIssue(error: FormError): { message: FormError } {
  return { message: error };
}

function createQuantityField(
  parse: (text: string) => ParsedQuantity,
): FormSchema<string, Hundredths> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if ('value' in parsed) return parsed.value;
    context.addIssue({ code: 'custom', ...toIssue(parsed.error) });
    return z.NEVER;
  });
}

export const quantityField = createQuantityField(parseQuantity);

export const amountField = createQuantityField(parseAmount);

export function createIntegerField(
  minimum: number,
  maximum: number,
  error: FormError,
): FormSchema<string, number> {
  return z
    .string()
    .trim()
    .transform(toAsciiDigits)
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum,
      toIssue(error),
    )
    .transform(Number);
}

/** A required single line, trimmed and with single spaces. Like SQLite, it counts code points. */
export function createLineField(
  maxLength: number,
  errors: { empty: FormError; tooLong: FormError },
): FormSchema<string, string> {
  return z
    .string()
    .transform((text) => text.trim().replace(/\s+/g, ' '))
    .refine((line) => line !== '', toIssue(errors.empty))
    .refine((line) => [...line].length <= maxLength, toIssue(errors.tooLong));
}
