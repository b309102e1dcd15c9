import type { RecordsByDoseId } from './dose';
import type { ItemWithRelations } from './item';
import { addDays } from './localDate';
import {
  generateOccurrences,
  getOccurrenceInstant,
  getRunningSchedules,
  type Occurrence,
} from './occurrence';
import type { Hundredths } from './quantity';
import { getItemDaysLeft, isItemLow } from './supply';
import type { ClockReading, LocalDate } from './time';

export const FORECAST_YEARS = 5;

export interface ForecastBasis {
  clock: ClockReading;
  today: LocalDate;
  /** Must include every record dated `today` or later. */
  records: RecordsByDoseId;
}

export type StockForecast =
  | { type: 'noDoses' }
  | { type: 'coversCourse' }
  /**
   * `lastCoveredDate` is the last day whose doses are all covered, or else the first day if some of
   * its doses are. It is `null` when the stock does not cover the next dose.
   */
  | { type: 'runsOut'; lastCoveredDate: LocalDate | null }
  /** The stock lasts more than `FORECAST_YEARS`. */
  | { type: 'beyondHorizon' };

export interface ItemSummary extends ItemWithRelations {
  daysLeft: number | null;
  isLow: boolean;
  /** Low by days left, yet enough for every remaining dose. */
  coversCourse: boolean;
  /** Low, and not enough to finish the course. */
  needsRefill: boolean;
}

/** Yields the item's doses that may still use stock: today's unmarked ones and all later ones. */
export function* generateRemainingOccurrences(
  item: Pick<ItemWithRelations, 'pausedAt' | 'schedules'>,
  to: LocalDate | null,
  { clock, today, records }: ForecastBasis,
): Generator<Occurrence, void> {
  for (const occurrence of generateOccurrences(getRunningSchedules(item), today, to)) {
    const record = records.get(occurrence.id);
    const isRemaining = record
      ? record.status === 'unmarked'
      : occurrence.localDate > today ||
        getOccurrenceInstant(occurrence, clock.timeZone) > clock.now;
    if (isRemaining) yield occurrence;
  }
}

export function forecastStock(
  item: Pick<ItemWithRelations, 'quantity' | 'pausedAt' | 'schedules'>,
  basis: ForecastBasis,
): StockForecast {
  const horizon = addDays(basis.today, FORECAST_YEARS * 366);
  let stock = item.quantity;
  let lastDoseDate: LocalDate | null = null;
  let lastFullDate: LocalDate | null = null;
  for (const { schedule, localDate } of generateRemainingOccurrences(item, null, basis)) {
    if (localDate !== lastDoseDate) lastFullDate = lastDoseDate;
    stock -= schedule.amount;
    if (stock < 0) return { type: 'runsOut', lastCoveredDate: lastFullDate ?? lastDoseDate };
    if (localDate > horizon) return { type: 'beyondHorizon' };
    lastDoseDate = localDate;
  }
  return { type: lastDoseDate === null ? 'noDoses' : 'coversCourse' };
}

export function summarizeItem(item: ItemWithRelations, basis: ForecastBasis): ItemSummary {
  const daysLeft = getItemDaysLeft(item, basis.today);
  const isLow = isItemLow(item, basis.today);
  const isCourse = daysLeft !== null && item.schedules.every(({ endDate }) => endDate !== null);
  const coversCourse = isLow && isCourse && forecastStock(item, basis).type !== 'runsOut';
  return { ...item, daysLeft, isLow, coversCourse, needsRefill: isLow && !coversCourse };
}

/** How much must be added to the stock to cover every dose up to and including `untilDate`. */
export function getShortfall(
  item: ItemWithRelations,
  untilDate: LocalDate,
  basis: ForecastBasis,
): Hundredths {
  let required = 0;
  for (const { schedule } of generateRemainingOccurrences(item, untilDate, basis)) {
    required += schedule.amount;
  }
  return Math.max(0, required - Math.max(0, item.quantity));
}
