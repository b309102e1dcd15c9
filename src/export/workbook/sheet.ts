import type { Alignment, Style, Workbook } from 'exceljs';

import { i18n } from '../../i18n/i18n';
import { memoize } from '../memoize';
import { countWrappedLines } from '../wrappedLines';
import { escapeCellText } from './escapeCellText';

export interface SheetColumn<Entry> {
  header: string;
  /** In characters. */
  width: number;
  /** `wrapped` text makes its row taller. Cells without a layout are the fastest to write. */
  layout?: keyof typeof ALIGNMENTS;
  numberFormat?: string;
  /** A string always becomes a text cell, never a formula. `null` leaves the cell empty. */
  getValue(entry: Entry): string | number | Date | null;
}

const ALIGNMENTS = {
  date: { horizontal: 'left' },
  // The indent keeps the header clear of its filter button.
  number: { vertical: 'top', horizontal: 'right', indent: 2 },
  wrapped: { vertical: 'top', horizontal: 'left', wrapText: true },
} satisfies Record<string, Partial<Alignment>>;

const HEADER_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF356E2B' } },
};

// Heights are in points. Excel allows rows of up to 409.
const HEADER_HEIGHT = 22;
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;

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
  // exceljs serializes each distinct style object, and a column style is copied into every cell.
  // Giving a column's cells the same object avoids that work.
  const styledColumns = columns.map((column) => ({
    ...column,
    style: { alignment: column.layout && ALIGNMENTS[column.layout], numFmt: column.numberFormat },
  }));
  const escapeText = memoize(escapeCellText);

  sheet.columns = columns.map(({ header, width }) => ({ header, width }));
  const headerRow = sheet.getRow(1);
  headerRow.height = HEADER_HEIGHT;
  styledColumns.forEach(({ style }, index) => {
    const alignment = { ...style.alignment, vertical: 'middle' } as const;
    headerRow.getCell(index + 1).style = { ...HEADER_STYLE, alignment };
  });

  function appendRow(entry: Entry): void {
    const row = sheet.addRow([]);
    let lineCount = 1;
    styledColumns.forEach(({ getValue, style, layout, width }, index) => {
      const value = getValue(entry);
      if (value === null || value === '') return;
      const cell = row.getCell(index + 1);
      cell.value = typeof value === 'string' ? escapeText(value) : value;
      cell.style = style;
      if (layout === 'wrapped')
        lineCount = Math.max(lineCount, countWrappedLines(String(value), width));
    });
    // LibreOffice does not fit the height of the rows that exceljs writes.
    if (lineCount > 1) row.height = Math.min(lineCount * LINE_HEIGHT, MAX_ROW_HEIGHT);
  }

  return (entries) => {
    entries.forEach(appendRow);
    sheet.autoFilter = {
      from: { row: 1, column: 1 },
      to: { row: sheet.rowCount, column: columns.length },
    };
  };
}
