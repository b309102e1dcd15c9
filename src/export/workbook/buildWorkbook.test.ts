import fc from 'fast-check';

import { createScheduleDraft } from '../../../test/support/drafts';
import { exportWorkbook } from '../../../test/support/exportFiles';
import { startHeadlessApp, type HeadlessApp } from '../../../test/support/headlessApp';
import { readSheet } from '../../../test/support/workbook';
import type { ItemDraft } from '../../domain/item';
import type { Pattern } from '../../domain/schedule';

/** One item whose first dose, at 08:00 on 14 January, was due five minutes ago. */
async function startWithDueDose(item: Partial<ItemDraft> = {}): Promise<HeadlessApp> {
  const app = await startHeadlessApp();
  await app.addItem(item);
  await app.setTime('2027-01-14 08:05');
  return app;
}

const readDoses = async (app: HeadlessApp) => readSheet(await exportWorkbook(app), 'Doses');
const readItems = async (app: HeadlessApp) => readSheet(await exportWorkbook(app), 'Items');

test('a record is one row of typed cells', async () => {
  const app = await startWithDueDose({ schedules: [createScheduleDraft({ amount: 250 })] });
  await app.pressButton('taken');

  expect(await readDoses(app)).toEqual([
    {
      Date: new Date('2027-01-14T00:00Z'),
      Time: new Date('1899-12-30T08:00Z'),
      Item: 'Vitamin D',
      Amount: 2.5,
      Unit: 'tablet',
      Status: 'Taken',
      Recorded: 'From a reminder',
      'Taken at': new Date('2027-01-14T08:05Z'),
    },
  ]);
});

test('an item’s row has its stock, instructions, notes and categories', async () => {
  const app = await startHeadlessApp();
  app.actions.saveCategory({ id: null, name: 'Mum', color: 'violet' });
  const categoryIds = app.state.categories.map(({ id }) => id);
  await app.addItem({ categoryIds, instruction: 'withFood', notes: 'Review in March' });
  await app.setTime('2027-01-14 08:05');

  expect(await readItems(app)).toMatchObject([
    {
      Category: 'Mum',
      Instructions: 'With food',
      Notes: 'Review in March',
      Stock: 100,
      'Days left': 100,
    },
  ]);
});

test.each(['Items', 'Doses'])('%s has a frozen header and filters over every row', async (name) => {
  const sheet = (await exportWorkbook(await startWithDueDose())).getWorksheet(name)!;

  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(sheet.autoFilter).toBe(`A1:${sheet.getCell(2, sheet.columnCount).address}`);
});

test('a record keeps its local date and time after travel', async () => {
  const app = await startWithDueDose();
  await app.setTimeZone('Pacific/Auckland');

  expect(await readDoses(app)).toMatchObject([
    { Date: new Date('2027-01-14T00:00Z'), Time: new Date('1899-12-30T08:00Z') },
  ]);
});

test('a record keeps its name and unit after an edit', async () => {
  const app = await startWithDueDose();
  await app.recordDose('taken');
  await app.editItem({ name: 'D3 drops', unit: 'drop' });

  expect(await readDoses(app)).toMatchObject([{ Item: 'Vitamin D', Unit: 'tablet' }]);
});

test('a corrected dose shows what was taken, when, and what was scheduled', async () => {
  const app = await startWithDueDose();
  const at = { date: '2027-01-13', time: '23:30' };
  app.actions.correctDose(app.listDoses()[0]!.id, { amount: 50, at });

  expect(await readDoses(app)).toMatchObject([
    { Amount: 0.5, 'Corrected from': 1, 'Taken at': new Date('2027-01-13T23:30Z') },
  ]);
});

test('an extra dose is listed and does not count in adherence', async () => {
  const app = await startWithDueDose();
  app.actions.logExtraDose(app.item.id, { amount: 200, at: { date: '2027-01-14', time: '07:30' } });

  expect((await readDoses(app))[0]).toMatchObject({ Amount: 2, 'Extra dose': 'Yes' });
  expect(await readItems(app)).toMatchObject([
    { Taken: 0, Unmarked: 1, Extra: 1, 'Adherence, incl. auto': 0 },
  ]);
});

test('an auto dose is badged and counted apart', async () => {
  const app = await startWithDueDose({ autoDose: true });

  expect(await readDoses(app)).toMatchObject([{ Recorded: 'auto – not confirmed' }]);
  expect(await readItems(app)).toMatchObject([{ Taken: 0, 'auto – not confirmed': 1 }]);
});

test('a dose that auto-dose could not log says why', async () => {
  const app = await startWithDueDose({ autoDose: true, quantity: 50 });

  expect(await readDoses(app)).toMatchObject([
    { Status: 'Unmarked', Recorded: 'Too little stock for auto-dose' },
  ]);
});

test('a paused item is marked', async () => {
  const app = await startWithDueDose();
  app.actions.setItemPaused(app.item.id, true);

  expect(await readItems(app)).toMatchObject([{ State: 'Paused' }]);
});

test('a deleted item keeps its records and shows no stock', async () => {
  const app = await startWithDueDose();
  await app.recordDose('skip');
  app.actions.deleteItem(app.item.id);

  const [item] = await readItems(app);
  expect(item).toMatchObject({ Item: 'Vitamin D', State: 'Deleted', Skipped: 1 });
  expect(item).not.toHaveProperty('Stock');
});

test('all five patterns are described, and equal ones share a line', async () => {
  const patterns: Pattern[] = [
    { type: 'daily' },
    { type: 'daily' },
    { type: 'weekdays', weekdays: [1, 5] },
    { type: 'interval', intervalDays: 3 },
    { type: 'monthly', dayOfMonth: 31 },
    { type: 'cycle', daysOn: 21, daysOff: 7 },
  ];
  const app = await startWithDueDose({
    schedules: patterns.map((pattern, index) =>
      createScheduleDraft({ pattern, timeOfDay: `08:0${index}` }),
    ),
  });

  const [item] = await readItems(app);
  expect(String(item?.Schedule).split('\n')).toEqual([
    '08:00, 08:01 · 1 tablet · Every day',
    '08:02 · 1 tablet · Mon, Fri',
    '08:03 · 1 tablet · Every 3 days',
    '08:04 · 1 tablet · Monthly on day 31',
    '08:05 · 1 tablet · 21 days on, 7 days off',
  ]);
});

test('any text reads back unchanged', async () => {
  const fragment = fc.oneof(
    fc.constantFrom('_x0041_', '_x005F_', '_x0041', '_', '\u0001', '\r', '\n', '\u007F', '\uFFFF'),
    fc.constantFrom('=1+1', '&amp;', '<t>', ' ', '💊'),
  );
  const app = await startWithDueDose();

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 30 }), async (fragments) => {
      await app.editItem({ notes: `[${fragments.join('')}]` });
      expect(await readItems(app)).toMatchObject([{ Notes: app.item.notes }]);
    }),
    { numRuns: 25, examples: [[['_x0041_']], [['_x0041', '\u0001']]] },
  );
});
