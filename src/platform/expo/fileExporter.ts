import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type PageMargins } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileExporter } from '../platform';

const PDF_MIME_TYPE = 'application/pdf';
const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** In points, 72 to the inch. */
const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

/** Applies on iOS. Android takes its margins from the HTML's `@page` rule. */
const PAGE_MARGINS: PageMargins = { top: 36, right: 36, bottom: 36, left: 36 };

/** An export outlives its share sheet, because the receiving app may read the file later. */
function recreateExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const fileExporter: FileExporter = {
  async sharePdf({ fileName, html, paperSize }) {
    const file = new File(recreateExportDirectory(), fileName);
    const printResult = await printToFileAsync({
      html,
      ...PAPER_SIZES[paperSize],
      margins: PAGE_MARGINS,
    });
    // expo-print names its output with a UUID.
    await new File(printResult.uri).move(file);
    await shareAsync(file.uri, { mimeType: PDF_MIME_TYPE });
  },

  async shareWorkbook({ fileName, bytes }) {
    const file = new File(recreateExportDirectory(), fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: WORKBOOK_MIME_TYPE });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
