import { z } from 'zod/v3';

import { forecastStock } from './forecast';
import { quantityField } from './formFields';
import type { ItemFormValues } from './itemForm';
import type { Hundredths } from './quantity';
import { scheduleSchema } from './scheduleForm';
import { getDaysLeft } from './supply';
import type { ClockReading, LocalDate } from './time';
import { getToday } from './timeZone';

export type SupplyPreview =
  | { type: 'coversCourse' }
  | { type: 'days'; quantity: Hundredths; dayCount: number }
  /** For schedules that have not started, which have no days left. */
  | { type: 'until'; quantity: Hundredths; date: LocalDate };

const supplySchema = z.object({ quantity: quantityField, schedules: z.array(scheduleSchema) });

/** How long the stock in the editor will last; `null` without stock or doses, or while an input is invalid. */
export function previewSupply(
  values: Pick<ItemFormValues, 'quantity' | 'schedules'>,
  clock: ClockReading,
): SupplyPreview | null {
  const { data } = supplySchema.safeParse(values);
  if (!data || data.quantity === 0) return null;
  const { quantity } = data;
  const today = getToday(clock);
  const dayCount = getDaysLeft(quantity, data.schedules, today);
  const isCourse = data.schedules.every(({ endDate }) => endDate !== null);
  // This runs on every keystroke, so occurrences are walked only where days left cannot answer.
  if (dayCount !== null && !isCourse) return { type: 'days', quantity, dayCount };

  const schedules = data.schedules.map((draft) => ({
    ...draft,
    id: draft.id ?? '',
    itemId: '',
    effectiveFrom: clock.now,
  }));
  const forecast = forecastStock(
    { quantity, schedules, pausedAt: null },
    { clock, today, records: new Map() },
  );
  if (forecast.type === 'coversCourse') return forecast;
  if (dayCount !== null) return { type: 'days', quantity, dayCount };
  return forecast.type === 'runsOut' && forecast.lastCoveredDate !== null
    ? { type: 'until', quantity, date: forecast.lastCoveredDate }
    : null;
}
