import type { CellValue, Workbook } from 'exceljs';

import { createWorkbook } from '../../src/export/workbook/createWorkbook';

export async function loadWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return createWorkbook().xlsx.load(new Uint8Array(bytes).buffer);
}

/** The rows under the header, keyed by header text. Empty cells are omitted. */
export function readSheet(workbook: Workbook, name: string): Record<string, CellValue>[] {
  const sheet = workbook.getWorksheet(name)!;
  return (sheet.getRows(2, sheet.rowCount - 1) ?? []).map((row) => {
    const values: Record<string, CellValue> = {};
    row.eachCell((cell, columnNumber) => {
      values[sheet.getCell(1, columnNumber).text] = cell.value;
    });
    return values;
  });
}
