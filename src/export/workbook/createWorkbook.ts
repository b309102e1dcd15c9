import type * as Exceljs from 'exceljs';

/** Loads exceljs on first use, which keeps its 860 kB out of start-up. */
export function createWorkbook(): Exceljs.Workbook {
  // The bare build, because the default one replaces the global `Promise`.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { Workbook }: typeof Exceljs = require('exceljs/dist/exceljs.bare.min.js');
  return new Workbook();
}
