import { createScheduleDraft } from '../../../test/support/drafts';
import { exportHtml } from '../../../test/support/exportFiles';
import { startHeadlessApp } from '../../../test/support/headlessApp';

/** The cell texts of each body row of the tables of `className`. */
function readRows(html: string, className: string): string[][] {
  const tablePattern = new RegExp(`<table class="${className}">.*?<tbody>(.*?)</tbody>`, 'gs');
  const body = [...html.matchAll(tablePattern)].map(([, rows]) => rows).join('');
  return [...body.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<td.*?<\/td>/gs)].map(([cell]) => cell.replace(/(<[^>]+>|\s)+/g, ' ').trim()),
  );
}

/** From 14 to 17 January the daily dose is taken, skipped, unmarked and logged by auto-dose. */
async function startWithEveryOutcome() {
  const app = await startHeadlessApp();
  await app.addItem({ instruction: 'withFood' });
  await app.setTime('2027-01-14 08:04');
  await app.recordDose('taken');
  await app.setTime('2027-01-16 09:00');
  await app.recordDose('skip', '2027-01-15');
  await app.editItem({ autoDose: true });
  await app.setTime('2027-01-17 12:00');
  app.actions.logExtraDose(app.item.id, { amount: 200, at: { date: '2027-01-17', time: '11:00' } });
  return app;
}

test('the item table has the schedule, the supply and the counts', async () => {
  const html = await exportHtml(await startWithEveryOutcome());

  expect(readRows(html, 'items')).toEqual([
    [
      'Vitamin D Supplement · With food',
      '08:00 1 tablet · Every day',
      '96 tablets',
      '96',
      ...['1', '1', '1', '1', '1'],
      '50% incl. auto',
    ],
  ]);
});

test('the grid marks each outcome with its own sign', async () => {
  const range = { from: '2027-01-13', to: '2027-01-17' };
  const html = await exportHtml(await startWithEveryOutcome(), { range });

  expect(readRows(html, 'grid')).toEqual([
    ['Vitamin D', '08:00', '', '✓', '–', '○', 'A'],
    ['Extra', '', '', '', '', '1'],
  ]);
});

test('the record table lists every record by date', async () => {
  const html = await exportHtml(await startWithEveryOutcome());

  expect(readRows(html, 'records')).toEqual([
    ['Thu 14 Jan', '08:00', 'Vitamin D', '1 tablet', 'Taken', 'Taken at 08:04'],
    ['Fri 15 Jan', '08:00', 'Vitamin D', '1 tablet', 'Skipped', ''],
    ['Sat 16 Jan', '08:00', 'Vitamin D', '1 tablet', 'Unmarked', ''],
    ['Sun 17 Jan', '08:00', 'Vitamin D', '1 tablet', 'Taken', 'auto – not confirmed'],
    ['', '11:00', 'Vitamin D', '2 tablets', 'Taken', 'Extra dose'],
  ]);
});

test('the disclaimer is printed', async () => {
  expect(await exportHtml(await startWithEveryOutcome())).toContain('is not a medical device');
});

test('a corrected dose shows when it was taken and what was scheduled', async () => {
  const app = await startWithEveryOutcome();
  const at = { date: '2027-01-15', time: '00:20' };
  app.actions.correctDose(app.listDoses('2027-01-14')[0]!.id, { amount: 50, at });

  expect(readRows(await exportHtml(app), 'records')[0]?.slice(3)).toEqual([
    '0.5 tablets',
    'Taken',
    'Taken 15 Jan at 00:20 · Scheduled: 1 tablet',
  ]);
});

test('two doses at one time share a grid cell that shows the worse outcome', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ schedules: [createScheduleDraft(), createScheduleDraft()] });
  await app.setTime('2027-01-14 09:00');
  await app.recordDose('taken');

  const html = await exportHtml(app, { range: { from: '2027-01-14', to: '2027-01-14' } });

  expect(readRows(html, 'grid')).toEqual([['Vitamin D', '08:00', '○']]);
});

test('the items come first, then a grid for each month, then the records', async () => {
  const app = await startWithEveryOutcome();
  await app.setTime('2027-02-02 09:00');

  const headings = [...(await exportHtml(app)).matchAll(/<h2>(.*?)<\/h2>/g)];

  expect(headings.map(([, text]) => text)).toEqual([
    'Items',
    'January 2027',
    'February 2027',
    'Dose records · January 2027',
    'Dose records · February 2027',
  ]);
});

test('a day that continues in a new block repeats the header and its date', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ schedules: Array.from({ length: 20 }, () => createScheduleDraft()) });
  await app.setTime('2027-01-14 09:00');

  const html = await exportHtml(app);

  expect(html.match(/<table class="records"><thead>/g)).toHaveLength(2);
  expect(readRows(html, 'records').filter(([date]) => date === 'Thu 14 Jan')).toHaveLength(2);
});

test('categories, instructions and notes are escaped', async () => {
  const app = await startHeadlessApp();
  app.actions.saveCategory({ id: null, name: '<u>Mum', color: 'violet' });
  await app.addItem({
    categoryIds: app.state.categories.map(({ id }) => id),
    instruction: 'custom',
    instructionText: '<u>slowly',
    notes: '<u>salt & water',
  });
  await app.setTime('2027-01-14 09:00');

  const html = await exportHtml(app);

  expect(html).not.toContain('<u>');
  expect(html).toContain('&lt;u&gt;salt &amp; water');
});
