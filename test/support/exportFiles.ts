import type { Workbook } from 'exceljs';

import {
  MAX_EXPORT_RECORDS,
  type ExportFormat,
  type ExportRequest,
} from '../../src/domain/exportRequest';
import type { TestPlatform } from './createTestPlatform';
import type { HeadlessApp } from './headlessApp';
import { loadWorkbook } from './workbook';

/** Every item from 1 January 2027 to today, unless overridden. */
export function createExportRequest(
  app: HeadlessApp,
  format: ExportFormat,
  overrides: Partial<ExportRequest> = {},
): ExportRequest {
  const range = overrides.range ?? { from: '2027-01-01', to: app.state.today };
  const itemIds = app.queries.listExportableItems(range).map(({ id }) => id);
  return { format, range, itemIds, ...overrides };
}

export async function exportWorkbook(
  app: HeadlessApp,
  overrides?: Partial<ExportRequest>,
): Promise<Workbook> {
  await app.actions.exportRecords(createExportRequest(app, 'excel', overrides));
  return loadWorkbook(app.platform.fileExporter.workbooks.pop()!.bytes);
}

export async function exportHtml(
  app: HeadlessApp,
  overrides?: Partial<ExportRequest>,
): Promise<string> {
  await app.actions.exportRecords(createExportRequest(app, 'pdf', overrides));
  return app.platform.fileExporter.pdfs.pop()!.html;
}

/** Gives the first item `MAX_EXPORT_RECORDS` + 1 records on 2 January 2027. */
export function fillPastExportLimit(platform: TestPlatform): void {
  platform.databaseFile.open().runSync(
    `WITH RECURSIVE numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO dose_records (id, itemId, itemNameSnapshot, unit, scheduleId, localDate, timeOfDay,
       scheduledAt, scheduledAmount, amount, status, autoBlocked, autoLogged)
     SELECT n, item.id, item.name, item.unit, n, '2027-01-02', '08:00', ?, 100, 100, 'unmarked', 0, 0
     FROM numbers, (SELECT * FROM items LIMIT 1) AS item`,
    [MAX_EXPORT_RECORDS, Date.parse('2027-01-02T08:00Z')],
  );
}
