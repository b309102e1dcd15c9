import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import type { BatchListener, Report } from '../report';
import { markup, type Html } from './html';
import { renderItemTable } from './itemTable';
import { renderMonthGrid } from './monthGrid';
import { createRecordTableRenderer } from './recordTable';
import { STYLESHEET } from './stylesheet';
import { renderSummary } from './summary';

/** Builds the self-contained document that the phone prints to PDF. */
export async function buildReportHtml(
  report: Report,
  formatter: Formatter,
  onBatch: BatchListener,
): Promise<string> {
  const renderRecordTable = createRecordTableRenderer(formatter);
  const grids: Html[] = [];
  const recordTables: Html[] = [];
  for (const month of report.months) {
    grids.push(renderMonthGrid(month, report.items, formatter));
    recordTables.push(renderRecordTable(month));
    await onBatch(month.records.length);
  }
  const document = markup`<!DOCTYPE html>
<html lang="${i18n.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${i18n.t('report.title')}</title><style>${STYLESHEET}</style></head><body>
${renderSummary(report, formatter)}${renderItemTable(report, formatter)}${grids}${recordTables}
</body></html>`;
  return document.markup;
}
