import type { Style, Workbook } from 'exceljs';

import { i18n } from '../../i18n/i18n';
import { memoize } from '../memoize';
import { escapeCellText } from './escapeCellText';

export interface SheetColumn<Entry> {
  header: string;
  /** In characters. */
  width: number;
  style?: Partial<Style>;
  /** A string always becomes a text cell, never a formula. `null` leaves the cell empty. */
  getValue(entry: Entry): string | number | Date | null;
}

const HEADER_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF356E2B' } },
  alignment: { vertical: 'middle' },
};
const HEADER_HEIGHT = 22;

/** Adds a sheet with a frozen, filterable header and returns a function that appends its rows. */
export function addSheet<Entry>(
  workbook: Workbook,
  name: string,
  columns: readonly SheetColumn<Entry>[],
): (entries: readonly Entry[]) => void {
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0, printTitlesRow: '1:1' },
    headerFooter: { oddFooter: `&L${i18n.t('common.disclaimer')}` },
  });
  sheet.columns = columns.map(({ header, width }) => ({ header, width }));
  sheet.getRow(1).height = HEADER_HEIGHT;
  sheet.getRow(1).eachCell((cell) => {
    cell.style = HEADER_STYLE;
  });
  // exceljs serializes each distinct style object, and a column style is copied into every cell.
  // Giving a column's cells the same object avoids that work.
  const styledColumns = columns.map(({ getValue, style = {} }) => ({ getValue, style }));
  const escapeText = memoize(escapeCellText);

  return (entries) => {
    for (const entry of entries) {
      const row = sheet.addRow([]);
      styledColumns.forEach(({ getValue, style }, index) => {
        const value = getValue(entry);
        if (value === null || value === '') return;
        const cell = row.getCell(index + 1);
        cell.value = typeof value === 'string' ? escapeText(value) : value;
        cell.style = style;
      });
    }
    sheet.autoFilter = {
      from: { row: 1, column: 1 },
      to: { row: sheet.rowCount, column: columns.length },
    };
  };
}
