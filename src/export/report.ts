import { getAdherencePercent } from '../domain/daySummary';
import type { DoseRecord } from '../domain/doseRecord';
import { getItemState, type ItemState } from '../domain/exportRequest';
import type { ItemWithRelations } from '../domain/item';
import { getItemDaysLeft } from '../domain/supply';
import type { DateRange, LocalDateTime } from '../domain/time';

export const OUTCOMES = ['taken', 'auto', 'skipped', 'unmarked', 'extra'] as const;
/** Every record has exactly one outcome. `taken` is a scheduled dose that a person confirmed. */
export type Outcome = (typeof OUTCOMES)[number];
export type OutcomeCounts = Record<Outcome, number>;

export interface ReportItem extends ItemWithRelations {
  state: ItemState;
  daysLeft: number | null;
  counts: OutcomeCounts;
}

export interface ReportMonth {
  /** The part of the month that lies in the report's range. */
  range: DateRange;
  /** Ordered by date and time of day. */
  records: DoseRecord[];
}

/** What both file formats show. */
export interface Report {
  range: DateRange;
  createdAt: LocalDateTime;
  items: ReportItem[];
  /** Only months that have records. */
  months: ReportMonth[];
  totals: OutcomeCounts;
  /** The names of the categories that all items share, which often name a person. */
  sharedCategoryNames: string[];
}

/** Awaited by a builder after each batch of `recordCount` records, so that the UI can update. */
export type BatchListener = (recordCount: number) => Promise<void>;

export function getOutcome({ scheduleId, status, source }: DoseRecord): Outcome {
  if (scheduleId === null) return 'extra';
  return source === 'auto' ? 'auto' : status;
}

/** Auto doses count as taken, as they do in the calendar. */
export function getOutcomeAdherence(counts: OutcomeCounts): number | null {
  return getAdherencePercent([
    {
      takenCount: counts.taken + counts.auto,
      skippedCount: counts.skipped,
      unmarkedCount: counts.unmarked,
    },
  ]);
}

function createCounts(): OutcomeCounts {
  return { taken: 0, auto: 0, skipped: 0, unmarked: 0, extra: 0 };
}

function listSharedCategoryNames(items: readonly ItemWithRelations[]): string[] {
  return (items[0]?.categories ?? [])
    .filter(({ id }) => items.every((item) => item.categories.some((other) => other.id === id)))
    .map(({ name }) => name);
}

export function createReport(
  source: Pick<Report, 'range' | 'createdAt' | 'months'> & { items: readonly ItemWithRelations[] },
): Report {
  const items = source.items.map((item) => ({
    ...item,
    state: getItemState(item),
    daysLeft: getItemDaysLeft(item, source.createdAt.date),
    counts: createCounts(),
  }));
  const countsByItemId = new Map(items.map(({ id, counts }) => [id, counts]));
  const totals = createCounts();
  for (const record of source.months.flatMap(({ records }) => records)) {
    const outcome = getOutcome(record);
    const counts = countsByItemId.get(record.itemId);
    if (counts) counts[outcome] += 1;
    totals[outcome] += 1;
  }
  return { ...source, items, totals, sharedCategoryNames: listSharedCategoryNames(items) };
}
