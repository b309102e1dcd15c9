import { createScheduleDraft } from '../../test/support/drafts';
import { startHeadlessApp } from '../../test/support/headlessApp';

test('a changed quantity writes an adjust event', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.editItem({ quantity: 90_00 });
  expect(app.queries.getLedgerPage(app.item, null).entries).toMatchObject([
    { reason: 'adjust', delta: -10_00, balance: 90_00 },
    { reason: 'initial', delta: 100_00, balance: 100_00 },
  ]);
});

test('an unchanged schedule is not rewritten', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  const { schedules } = app.item;
  await app.setTime('2027-01-14 07:30');
  await app.editItem({ name: 'Vitamin D3' });
  expect(app.item.schedules).toEqual(schedules);
});

test('an edit applies to a missed dose of today', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 09:00');
  await app.editSchedules({ amount: 2_00 });
  expect(app.listDoses()).toMatchObject([{ amount: 2_00, isMissed: true }]);
});

test('a missed dose that is moved to later today is reminded again', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 09:00');
  await app.editSchedules({ timeOfDay: '10:00' });
  expect(app.listPendingTimes()[0]).toBe('2027-01-14 10:00');
});

test('an edit leaves the records of earlier days alone', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-15 07:00');
  await app.editItem({ name: 'Zinc', unit: 'ml' });
  expect(app.listDoses('2027-01-14')).toMatchObject([{ itemName: 'Vitamin D', unit: 'tablet' }]);
});

test.each(['08:00', '09:00'])(
  'a row that is removed and added again at %s does not repeat a taken dose',
  async (timeOfDay) => {
    const app = await startHeadlessApp();
    await app.addItem();
    await app.recordDose('taken');
    await app.editItem({ schedules: [createScheduleDraft({ timeOfDay })] });
    expect(app.listDoses()).toMatchObject([{ status: 'taken' }]);
  },
);
