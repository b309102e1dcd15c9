import type { FileExporter } from '../../src/platform/platform';

/** Records what would have gone to the share sheet, oldest first. */
export interface MemoryFileExporter extends FileExporter {
  pdfs: Parameters<FileExporter['sharePdf']>[0][];
  workbooks: Parameters<FileExporter['shareWorkbook']>[0][];
  texts: string[];
}

export function createMemoryFileExporter(): MemoryFileExporter {
  const exporter: MemoryFileExporter = {
    pdfs: [],
    workbooks: [],
    texts: [],
    sharePdf: async (file) => void exporter.pdfs.push(file),
    shareWorkbook: async (file) => void exporter.workbooks.push(file),
    shareText: async (text) => void exporter.texts.push(text),
  };
  return exporter;
}
