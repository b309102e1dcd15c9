import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileExporter } from './fileExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'Doses 2027-01.pdf', html: '<h1>Doses</h1>', paperSize: 'a4' } as const;
const WORKBOOK = { fileName: 'Doses 2027-01.xlsx', bytes: Uint8Array.of(80, 75, 3, 4) };

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, '3F2504E0-4F89-41D3-9A0C-0305E82C3301.pdf');
    file.write('%PDF-1.4');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('shares the printed PDF under the given name', async () => {
  await fileExporter.sharePdf(PDF);
  const file = getSharedFile();
  expect([file.name, file.textSync()]).toEqual([PDF.fileName, '%PDF-1.4']);
});

it.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const)('prints %s as %i by %i points', async (paperSize, width, height) => {
  await fileExporter.sharePdf({ ...PDF, paperSize });
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width, height }));
});

it('shares the bytes of a workbook under the given name', async () => {
  await fileExporter.shareWorkbook(WORKBOOK);
  const file = getSharedFile();
  expect([file.name, file.bytesSync()]).toEqual([WORKBOOK.fileName, WORKBOOK.bytes]);
});

it('deletes the previous export', async () => {
  await fileExporter.sharePdf(PDF);
  const previousFile = getSharedFile();
  await fileExporter.shareWorkbook(WORKBOOK);
  expect(previousFile.exists).toBe(false);
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await fileExporter.shareText('Vitamin D: 30 tablets');
  expect(share).toHaveBeenCalledWith({ message: 'Vitamin D: 30 tablets' });
});
