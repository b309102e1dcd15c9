import { createScheduleDraft } from '../../../test/support/drafts';
import { startHeadlessApp } from '../../../test/support/headlessApp';

import { addDays } from '../../domain/localDate';

test('ledger pages continue the balance and end at the first event', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true });
  await app.setTime('2027-02-22 12:00');
  const firstPage = app.queries.getLedgerPage(app.item, null);
  const secondPage = app.queries.getLedgerPage(app.item, firstPage.nextCursor);
  const balances = [...firstPage.entries, ...secondPage.entries].map(({ balance }) => balance);
  expect(balances).toEqual(Array.from({ length: 41 }, (_, index) => 60_00 + index * 100));
  expect(secondPage.nextCursor).toBeNull();
});

test('stock levels run from the start of the period to now', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true });
  await app.setTime('2027-01-20 12:00');
  expect(app.queries.listStockLevels(app.item, 2).map(({ quantity }) => quantity)).toEqual([
    95_00, 94_00, 93_00, 93_00,
  ]);
});

test('the run-out date follows a schedule that starts later', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    quantity: 3_00,
    schedules: [createScheduleDraft({ startDate: '2027-02-01' })],
  });
  expect(app.queries.forecastStock(app.item)).toEqual({
    type: 'runsOut',
    lastCoveredDate: '2027-02-03',
  });
});

test('the restock list counts the real occurrences up to the date', async () => {
  const app = await startHeadlessApp();
  const schedule = createScheduleDraft({
    amount: 2_00,
    pattern: { type: 'weekdays', weekdays: [1] },
  });
  await app.addItem({ quantity: 3_00, schedules: [schedule] });
  await app.addItem({ name: 'Well stocked' });
  expect(app.queries.listRestockEntries(addDays(app.state.today, 30))).toMatchObject([
    { shortfall: 5_00 },
  ]);
});

test('the run-out date is the last day whose doses are all covered', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    quantity: 5_00,
    schedules: [createScheduleDraft(), createScheduleDraft({ timeOfDay: '21:00' })],
  });
  expect(app.queries.forecastStock(app.item)).toMatchObject({ lastCoveredDate: '2027-01-15' });
});
