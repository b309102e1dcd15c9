import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import type { BatchListener, Report } from '../report';
import { createWorkbook } from './createWorkbook';
import { createDoseColumns } from './doseColumns';
import { createItemColumns } from './itemColumns';
import { addSheet } from './sheet';

/** Builds an .xlsx file with one sheet of items and one of dose records. */
export async function buildWorkbook(
  report: Report,
  formatter: Formatter,
  onBatch: BatchListener,
): Promise<Uint8Array> {
  const { t } = i18n;
  const workbook = createWorkbook();
  workbook.creator = t('common.appName');
  workbook.title = t('report.title');
  workbook.description = t('common.disclaimer');

  const appendItems = addSheet(workbook, t('report.items'), createItemColumns(report, formatter));
  const appendDoses = addSheet(workbook, t('report.doses'), createDoseColumns(report, formatter));
  appendItems(report.items);
  for (const { records } of report.months) {
    appendDoses(records);
    await onBatch(records.length);
  }

  // Writing cannot yield, and compressing in JavaScript nearly doubles the time for which it blocks.
  // Uncompressed, a record takes about 400 bytes.
  const buffer = await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } });
  return new Uint8Array(buffer);
}
