import { createScheduleDraft } from '../../../test/support/drafts';
import { startHeadlessApp } from '../../../test/support/headlessApp';

test('Undo does not re-arm the alert', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 8_00 });
  for (const action of ['taken', 'undo', 'taken'] as const) await app.recordDose(action);
  expect(app.listRefillAlerts()).toHaveLength(1);
});

test('a refill that leaves the item low does not re-arm the alert', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 3_00 });
  app.actions.refillItem(app.item.id, 2_00);
  await app.waitUntilIdle();
  expect(app.listRefillAlerts()).toHaveLength(1);
});

test('the alert says when the stock is enough to finish the course', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    quantity: 5_00,
    schedules: [createScheduleDraft({ endDate: '2027-01-18' })],
  });
  expect(app.listRefillAlerts()).toMatchObject([
    { body: '5 tablets · Enough to finish the course' },
  ]);
});

test('an item without a schedule is alerted at its low-stock level', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 6_00, lowStockQuantity: 5_00, schedules: [] });
  expect(app.listRefillAlerts()).toEqual([]);
  app.actions.logExtraDose(app.item.id, { amount: 100, at: { date: '2027-01-14', time: '07:00' } });
  await app.waitUntilIdle();
  expect(app.listRefillAlerts()).toHaveLength(1);
});

describe('an auto-dose item', () => {
  async function startWithAutoDose(timeOfDay = '08:00') {
    const app = await startHeadlessApp();
    await app.addItem({
      autoDose: true,
      quantity: 10_00,
      schedules: [createScheduleDraft({ timeOfDay })],
    });
    return app;
  }

  test.each([
    ['08:00', '2027-01-16 10:00'],
    ['13:00', '2027-01-16 13:00'],
    ['23:00', '2027-01-16 19:00'],
  ])('dosed at %s has its alert scheduled for %s', async (timeOfDay, expectedTime) => {
    expect((await startWithAutoDose(timeOfDay)).listPendingTimes(/^refill/)).toEqual([
      expectedTime,
    ]);
  });

  test('is alerted once when the app stays closed and opens later', async () => {
    const app = await startWithAutoDose();
    app.platform.closeApp();
    await app.setTime('2027-01-18 12:00');
    await app.launch();
    expect(app.listRefillAlerts()).toMatchObject([{ body: '7 tablets · 7 days left' }]);
  });

  test('is alerted once when the app is open as it runs low', async () => {
    const app = await startWithAutoDose();
    await app.setTime('2027-01-16 08:00');
    await app.setTime('2027-01-16 11:00');
    expect(app.listRefillAlerts()).toHaveLength(1);
  });

  test('has its alert moved by a refill', async () => {
    const app = await startWithAutoDose();
    app.actions.refillItem(app.item.id, 10_00);
    await app.waitUntilIdle();
    expect(app.listPendingTimes(/^refill/)).toEqual(['2027-01-26 10:00']);
  });
});

test('saving a paused, low item does not re-arm the alert', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 3_00 });
  app.actions.setItemPaused(app.item.id, true);
  await app.editItem({ notes: 'Ask the doctor' });
  app.actions.setItemPaused(app.item.id, false);
  await app.waitUntilIdle();
  expect(app.listRefillAlerts()).toHaveLength(1);
});

test('a taper that ends a low period re-arms the alert', async () => {
  const app = await startHeadlessApp();
  const schedules = [
    createScheduleDraft({ amount: 6_00, endDate: '2027-01-14' }),
    createScheduleDraft({ startDate: '2027-01-15' }),
  ];
  await app.addItem({ autoDose: true, quantity: 20_00, schedules });
  await app.setTime('2027-01-15 07:00');
  await app.setTime('2027-01-25 07:00');
  expect(app.listRefillAlerts()).toHaveLength(2);
});

test('alerts beyond the window take no slot from reminders', async () => {
  const app = await startHeadlessApp();
  for (let index = 0; index < 8; index++) await app.addItem({ autoDose: true });
  expect(app.listPendingTimes()).toHaveLength(56);
});

test('an alert that comes before the evening dose that causes it says so', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    autoDose: true,
    quantity: 8_00,
    schedules: [createScheduleDraft({ timeOfDay: '22:00' })],
  });
  await app.setTime('2027-01-14 19:00');
  expect(app.listRefillAlerts()).toMatchObject([{ body: 'By tonight: 7 tablets · 7 days left' }]);
});
