import type { FileExporter } from '../../src/platform/platform';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads each export. A browser cannot make a PDF by itself, so it downloads the HTML to print. */
export const downloadExporter: FileExporter = {
  sharePdf: async ({ fileName, html }) => downloadFile(new File([html], `${fileName}.html`)),
  shareWorkbook: async ({ fileName, bytes }) =>
    downloadFile(new File([new Uint8Array(bytes)], fileName)),
  shareText: async (text) => downloadFile(new File([text], 'shared.txt')),
};
