import type { Hundredths } from '../../domain/quantity';
import { DAY_MS, type Instant } from '../../domain/time';
import type { StockLevel } from '../../store/queries';

const MAX_FUTURE_MS = 60 * DAY_MS;

/** Fractions of the plot area. `y` is 0 at no stock and 1 at the highest level. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface StockChartLayout {
  from: Instant;
  to: Instant;
  /** Slopes down through doses, rises vertically at refills, and ends at `current`. */
  history: ChartPoint[];
  current: ChartPoint;
  /** The end of the projected line, or `null` when the stock is not being used up. */
  projection: ChartPoint | null;
}

/** `levels` are oldest first and end now. Returns `null` with no stock, or no period, to draw. */
export function layOutStockChart(
  levels: readonly StockLevel[],
  runsOutAt: Instant | null,
): StockChartLayout | null {
  const first = levels[0];
  const last = levels.at(-1);
  if (!first || !last) return null;
  const remainingMs = runsOutAt !== null && runsOutAt > last.at ? runsOutAt - last.at : 0;
  const futureMs = Math.min(remainingMs, MAX_FUTURE_MS);
  const from = first.at;
  const to = last.at + futureMs;
  const highest = Math.max(...levels.map(({ quantity }) => quantity));
  if (to - from < DAY_MS || highest <= 0) return null;

  const toPoint = (at: Instant, quantity: Hundredths): ChartPoint => ({
    x: (at - from) / (to - from),
    y: Math.max(0, quantity) / highest,
  });
  return {
    from,
    to,
    history: levels.flatMap(({ at, quantity }, index) => {
      const previousQuantity = levels[index - 1]?.quantity ?? quantity;
      const point = toPoint(at, quantity);
      return quantity > previousQuantity ? [toPoint(at, previousQuantity), point] : [point];
    }),
    current: toPoint(last.at, last.quantity),
    projection: remainingMs > 0 ? toPoint(to, last.quantity * (1 - futureMs / remainingMs)) : null,
  };
}
