import { selectAccountLink } from '../db/backupMeta';
import type { AccountLink } from '../domain/account';
import type { DaySummary } from '../domain/daySummary';
import type { Dose } from '../domain/dose';
import type { ExportableItem } from '../domain/exportRequest';
import { forecastStock, type StockForecast } from '../domain/forecast';
import type { Item, ItemWithRelations } from '../domain/item';
import type { Hundredths } from '../domain/quantity';
import type { DateRange, LocalDate } from '../domain/time';
import {
  findNextDose,
  getRecentIntake,
  listDaySummaries,
  listDoses,
  type RecentIntake,
} from '../services/queries/doseQueries';
import { listExportableItems } from '../services/queries/exportQueries';
import type { Overview } from '../services/queries/overview';
import {
  getLastRefillAmount,
  getLedgerPage,
  listRestockEntries,
  listStockLevels,
  type LedgerCursor,
  type LedgerPage,
  type RestockEntry,
  type StockLevel,
} from '../services/queries/stockQueries';

export type { LedgerCursor, LedgerPage, RecentIntake, RestockEntry, StockLevel };

/** Synchronous, indexed reads. A `categoryId` of `null` covers all items. */
export interface Queries {
  listDoses(date: LocalDate, categoryId: string | null): Dose[];
  listDaySummaries(range: DateRange, categoryId: string | null): DaySummary[];
  findNextDose(from: LocalDate, categoryId: string | null): Dose | null;
  getRecentIntake(itemId: string): RecentIntake;
  forecastStock(item: ItemWithRelations): StockForecast;
  getLedgerPage(item: Item, cursor: LedgerCursor | null): LedgerPage;
  listStockLevels(item: Item, dayCount: number): StockLevel[];
  getLastRefillAmount(itemId: string): Hundredths | null;
  listRestockEntries(untilDate: LocalDate): RestockEntry[];
  listExportableItems(range: DateRange): ExportableItem[];
  /** Deleted items count, since their records can still be exported. */
  hasAnyItem(): boolean;
  getAccountLink(): AccountLink | null;
}

export function createQueries(overview: Overview): Queries {
  return {
    listDoses: (...args) => listDoses(overview, ...args),
    listDaySummaries: (...args) => listDaySummaries(overview, ...args),
    findNextDose: (...args) => findNextDose(overview, ...args),
    getRecentIntake: (itemId) => getRecentIntake(overview, itemId),
    forecastStock: (item) => forecastStock(item, overview),
    getLedgerPage: (...args) => getLedgerPage(overview, ...args),
    listStockLevels: (...args) => listStockLevels(overview, ...args),
    getLastRefillAmount: (itemId) => getLastRefillAmount(overview, itemId),
    listRestockEntries: (untilDate) => listRestockEntries(overview, untilDate),
    listExportableItems: (range) => listExportableItems(overview, range),
    hasAnyItem: () => overview.allItems.length > 0,
    getAccountLink: () => selectAccountLink(overview.database),
  };
}
