import {
  generateRemainingOccurrences,
  summarizeItem,
  type ForecastBasis,
  type ItemSummary,
} from './forecast';
import type { ItemWithRelations } from './item';
import { addDays } from './localDate';
import { getOccurrenceInstant, type Occurrence } from './occurrence';
import { isItemLow } from './supply';
import type { ClockReading, Instant } from './time';
import { toInstant } from './timeZone';

const PREDICTION_DAYS = 366;
const DAYTIME = { start: '10:00', end: '19:00' };

export interface PredictedRefillAlert {
  /** The item as it will be once it is low. */
  item: ItemSummary;
  fireAt: Instant;
  /** The dose that makes the item low comes later that evening. */
  isBeforeDose: boolean;
}

/** The time of the dose that makes the item low, moved into that day's daytime, or else the next day's. */
function getDaytimeInstant(occurrence: Occurrence, { now, timeZone }: ClockReading): Instant {
  const date = occurrence.localDate;
  const start = toInstant({ date, time: DAYTIME.start }, timeZone);
  const end = toInstant({ date, time: DAYTIME.end }, timeZone);
  const instant = Math.min(Math.max(getOccurrenceInstant(occurrence, timeZone), start), end);
  return instant > now
    ? instant
    : toInstant({ date: addDays(date, 1), time: DAYTIME.start }, timeZone);
}

/** Replays auto-dose ahead to find when `item`, which is not low now, will be. */
export function predictRefillAlert(
  item: ItemWithRelations,
  basis: ForecastBasis,
): PredictedRefillAlert | null {
  if (!item.autoDose) return null;
  const predicted = { ...item };
  // The item cannot be low above this quantity, which spares most days the exact calculation.
  const safeQuantity =
    (item.refillThresholdDays + 1) * item.schedules.reduce((sum, { amount }) => sum + amount, 0);
  const horizon = addDays(basis.today, PREDICTION_DAYS);
  for (const occurrence of generateRemainingOccurrences(item, horizon, basis)) {
    if (basis.records.has(occurrence.id)) continue;
    const { schedule, localDate } = occurrence;
    if (predicted.quantity >= schedule.amount) predicted.quantity -= schedule.amount;
    if (predicted.quantity < safeQuantity && isItemLow(predicted, localDate)) {
      const { timeZone } = basis.clock;
      const clock = { now: getOccurrenceInstant(occurrence, timeZone), timeZone };
      const fireAt = getDaytimeInstant(occurrence, basis.clock);
      return {
        item: summarizeItem(predicted, { clock, today: localDate, records: new Map() }),
        fireAt,
        isBeforeDose: fireAt < clock.now,
      };
    }
  }
  return null;
}
