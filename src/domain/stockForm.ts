import { z } from 'zod/v3';

import { amountField, quantityField, toIssue, type FormSchema } from './formFields';
import { MAX_QUANTITY, type Hundredths } from './quantity';

export interface StockFormValues {
  quantity: string;
}

export interface StockFormOutput {
  quantity: Hundredths;
}

export type StockSchema = FormSchema<StockFormValues, StockFormOutput>;

export const adjustSchema: StockSchema = z.object({ quantity: quantityField });

/** The form's `quantity` is the amount to add to `stock`. */
export function createRefillSchema(stock: Hundredths): StockSchema {
  return z.object({
    quantity: amountField.pipe(z.number().max(MAX_QUANTITY - stock, toIssue('totalTooLarge'))),
  });
}
