import { selectItemRecordsInRange, selectRecordMonths } from '../db/doseRecords';
import {
  getExportRefusal,
  sumRecordCounts,
  type ExportRefusal,
  type ExportRequest,
} from '../domain/exportRequest';
import { getEarlierDate, getLaterDate, getMonthRange } from '../domain/localDate';
import { toLocalDateTime } from '../domain/timeZone';
import { formatFileName } from '../export/fileName';
import { buildReportHtml } from '../export/pdf/buildReportHtml';
import { getPaperSize } from '../export/pdf/paperSize';
import { createReport, type BatchListener, type ReportMonth } from '../export/report';
import { buildWorkbook } from '../export/workbook/buildWorkbook';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import { listExportableItems } from './queries/exportQueries';
import type { Overview } from './queries/overview';
import { createUserFormatter } from './userFormatter';

/** A yield can cost a whole frame, so small batches share one. */
const RECORDS_PER_YIELD = 1000;

/** Each record is read, then laid out, then written to the file. The last pass reports no progress. */
const PASS_COUNT = 3;

export interface ExportOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  /** An abort makes the export reject before its share sheet opens. */
  signal?: AbortSignal;
}

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The export was aborted');
}

function createBatchListener(recordCount: number, options: ExportOptions): BatchListener {
  let processedCount = 0;
  let countAtLastYield = 0;
  return async (batchSize) => {
    processedCount += batchSize;
    options.onProgress?.(processedCount / (PASS_COUNT * recordCount));
    if (processedCount - countAtLastYield < RECORDS_PER_YIELD) return;
    countAtLastYield = processedCount;
    // A timer, because React Native runs `setImmediate` as a microtask, ahead of input and rendering.
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfAborted(options.signal);
  };
}

async function readMonths(
  database: Database,
  { range, itemIds }: ExportRequest,
  onBatch: BatchListener,
): Promise<ReportMonth[]> {
  const months: ReportMonth[] = [];
  for (const firstDate of selectRecordMonths(database, range)) {
    const { from, to } = getMonthRange(firstDate);
    const monthRange = { from: getLaterDate(from, range.from), to: getEarlierDate(to, range.to) };
    const records = selectItemRecordsInRange(database, monthRange, itemIds);
    if (records.length > 0) months.push({ range: monthRange, records });
    await onBatch(records.length);
  }
  return months;
}

/** Builds the file and opens the share sheet. `overview` must be read after catch-up. */
export async function exportRecords(
  overview: Overview,
  platform: Pick<Platform, 'fileExporter' | 'readRegionalFormat'>,
  request: ExportRequest,
  options: ExportOptions,
): Promise<'shared' | ExportRefusal> {
  const { database, clock, settings } = overview;
  const { format, range, itemIds } = request;
  const items = listExportableItems(overview, range).filter(({ id }) => itemIds.includes(id));
  const recordCount = sumRecordCounts(items);
  const refusal = getExportRefusal(recordCount);
  if (refusal) return refusal;

  const onBatch = createBatchListener(recordCount, options);
  const months = await readMonths(database, request, onBatch);
  const createdAt = toLocalDateTime(clock.now, clock.timeZone);
  const report = createReport({ range, createdAt, items, months });
  const formatter = createUserFormatter(platform, settings);
  const fileName = formatFileName(report, format);

  if (format === 'pdf') {
    const html = await buildReportHtml(report, formatter, onBatch);
    throwIfAborted(options.signal);
    const paperSize = getPaperSize(formatter.format.languageTag);
    await platform.fileExporter.sharePdf({ fileName, html, paperSize });
  } else {
    const bytes = await buildWorkbook(report, formatter, onBatch);
    throwIfAborted(options.signal);
    await platform.fileExporter.shareWorkbook({ fileName, bytes });
  }
  return 'shared';
}
