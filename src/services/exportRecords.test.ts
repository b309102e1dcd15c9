import { createScheduleDraft } from '../../test/support/drafts';
import {
  createExportRequest,
  exportHtml,
  exportWorkbook,
  fillPastExportLimit,
} from '../../test/support/exportFiles';
import { startHeadlessApp, type HeadlessApp } from '../../test/support/headlessApp';
import { readSheet } from '../../test/support/workbook';
import { EXPORT_FORMATS } from '../domain/exportRequest';

async function startWithRecords(...names: string[]): Promise<HeadlessApp> {
  const app = await startHeadlessApp();
  for (const name of names) await app.addItem({ name });
  await app.setTime('2027-01-20 09:00');
  return app;
}

/** 30 doses a day for 77 days. */
async function startWithManyRecords(): Promise<HeadlessApp> {
  const app = await startHeadlessApp();
  await app.addItem({ schedules: Array.from({ length: 30 }, () => createScheduleDraft()) });
  await app.setTime('2027-03-31 09:00');
  return app;
}

test('case 29: names that look like markup or a formula are shown literally', async () => {
  const names = ['<b>B12</b> 5 µg', '=1+1'];
  const app = await startWithRecords(...names);
  const range = { from: '2027-01-20', to: '2027-01-20' };

  const html = await exportHtml(app, { range });
  const workbook = await exportWorkbook(app, { range });

  expect(html).toContain('<td>&lt;b&gt;B12&lt;/b&gt; 5 µg</td>');
  expect(html).toContain('<td>=1+1</td>');
  expect(html).not.toContain('<b>B12');
  expect(readSheet(workbook, 'Items').map((row) => row.Item)).toEqual(names);
  expect(readSheet(workbook, 'Doses').map((row) => row.Item)).toEqual(names);
});

test('the range includes both of its ends', async () => {
  const app = await startWithRecords('Vitamin D');

  const workbook = await exportWorkbook(app, { range: { from: '2027-01-15', to: '2027-01-16' } });

  expect(readSheet(workbook, 'Doses').map((row) => row.Date)).toEqual([
    new Date('2027-01-15'),
    new Date('2027-01-16'),
  ]);
});

test('catch-up runs first, so a dose that has just become due is included', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  app.actions.stop();
  await app.setTime('2027-01-14 08:01');

  expect(readSheet(await exportWorkbook(app), 'Doses')).toMatchObject([{ Status: 'Unmarked' }]);
});

test('a selection without records shares no file', async () => {
  const app = await startHeadlessApp();
  await app.addItem();

  expect(await app.actions.exportRecords(createExportRequest(app, 'pdf'))).toBe('empty');
  expect(app.platform.fileExporter.pdfs).toEqual([]);
});

test('a deleted item is offered only for a range in which it has records', async () => {
  const app = await startWithRecords('Vitamin D');
  app.actions.deleteItem(app.item.id);

  expect(app.queries.listExportableItems({ from: '2027-01-01', to: '2027-01-13' })).toEqual([]);
  expect(app.queries.listExportableItems({ from: '2027-01-01', to: '2027-01-15' })).toMatchObject([
    { name: 'Vitamin D', recordCount: 2 },
  ]);
});

test('a selection past the limit is refused', async () => {
  const app = await startWithRecords('Vitamin D');
  fillPastExportLimit(app.platform);

  expect(await app.actions.exportRecords(createExportRequest(app, 'excel'))).toBe('tooLarge');
});

test.each([
  [['Vitamin D'], 'Dosekeep_Vitamin-D_2027-01-01_2027-01-20.pdf'],
  [['../Écran: 5/10?'], 'Dosekeep_Ecran-5-10_2027-01-01_2027-01-20.pdf'],
  [['Витамин'], 'Dosekeep_2027-01-01_2027-01-20.pdf'],
  [['Iron', 'Zinc'], 'Dosekeep_2027-01-01_2027-01-20.pdf'],
])('the file of %j is named %s', async (names, fileName) => {
  const app = await startWithRecords(...names);

  await app.actions.exportRecords(createExportRequest(app, 'pdf'));

  expect(app.platform.fileExporter.pdfs).toMatchObject([{ fileName }]);
});

test.each([
  ['en-GB', 'a4'],
  ['en', 'a4'],
  ['en-US', 'letter'],
  ['zh-Hans-CA', 'letter'],
])('a phone set to %s prints on %s paper', async (languageTag, paperSize) => {
  const app = await startHeadlessApp({ regionalFormat: { languageTag } });
  await app.addItem();
  await app.setTime('2027-01-14 09:00');

  await app.actions.exportRecords(createExportRequest(app, 'pdf'));

  expect(app.platform.fileExporter.pdfs).toMatchObject([{ paperSize }]);
});

test.each(EXPORT_FORMATS)('a large %s export reports rising progress', async (format) => {
  const app = await startWithManyRecords();
  const fractions: number[] = [];

  await app.actions.exportRecords(createExportRequest(app, format), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(new Set(fractions).size).toBe(6);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

test('a large export yields to timers, so it can be aborted before the share sheet', async () => {
  const app = await startWithManyRecords();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const result = await app.actions.exportRecords(createExportRequest(app, 'pdf'), controller);

  expect(result).toBe('aborted');
  expect(app.platform.fileExporter.pdfs).toEqual([]);
});
