import type { ItemWithRelations } from './item';
import { getRunningSchedules } from './occurrence';
import type { Hundredths } from './quantity';
import { isScheduleActive, type Pattern, type ScheduleFields } from './schedule';
import type { LocalDate } from './time';

/** A supply bar is full at this many days left, or at twice the refill threshold if that is more. */
export const FULL_SUPPLY_DAYS = 30;

function getFrequency(pattern: Pattern): { doseCount: number; dayCount: number } {
  switch (pattern.type) {
    case 'daily':
      return { doseCount: 1, dayCount: 1 };
    case 'weekdays':
      return { doseCount: pattern.weekdays.length, dayCount: 7 };
    case 'interval':
      return { doseCount: 1, dayCount: pattern.intervalDays };
    case 'monthly':
      return { doseCount: 12, dayCount: 365 };
    case 'cycle':
      return { doseCount: pattern.daysOn, dayCount: pattern.daysOn + pattern.daysOff };
  }
}

/** floor(quantity / daily use) over the schedules active on `today`; `null` when daily use is 0. */
export function getDaysLeft(
  quantity: Hundredths,
  schedules: readonly ScheduleFields[],
  today: LocalDate,
): number | null {
  // Daily use is summed as an exact fraction; in floating point 6 / (3 * 0.2) floors to 9.
  let numerator = 0n;
  let denominator = 1n;
  for (const schedule of schedules) {
    if (!isScheduleActive(schedule, today)) continue;
    const { doseCount, dayCount } = getFrequency(schedule.pattern);
    numerator = numerator * BigInt(dayCount) + BigInt(schedule.amount * doseCount) * denominator;
    denominator *= BigInt(dayCount);
  }
  if (numerator === 0n) return null;
  return Number((BigInt(Math.max(0, quantity)) * denominator) / numerator);
}

export function getItemDaysLeft(item: ItemWithRelations, today: LocalDate): number | null {
  return getDaysLeft(item.quantity, getRunningSchedules(item), today);
}

export function isItemLow(item: ItemWithRelations, today: LocalDate): boolean {
  if (item.pausedAt !== null) return false;
  if (item.schedules.length === 0) {
    return item.lowStockQuantity !== null && item.quantity <= item.lowStockQuantity;
  }
  const daysLeft = getItemDaysLeft(item, today);
  return daysLeft !== null && daysLeft <= item.refillThresholdDays;
}
