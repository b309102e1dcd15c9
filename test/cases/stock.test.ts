import { createScheduleDraft } from '../support/drafts';
import { startHeadlessApp } from '../support/headlessApp';

const atTimes = (times: string[], amount = 100) =>
  times.map((timeOfDay) => createScheduleDraft({ timeOfDay, amount }));

test('case 1: 6 ml at 0.2 ml three times a day is 10 days', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    unit: 'ml',
    quantity: 600,
    schedules: atTimes(['08:00', '13:00', '21:00'], 20),
  });
  expect(app.item.daysLeft).toBe(10);
});

test('case 2: five auto doses of 0.6 ml use exactly 3 ml', async () => {
  const app = await startHeadlessApp();
  const schedules = atTimes(['08:00', '09:00', '10:00', '11:00', '12:00'], 60);
  await app.addItem({ unit: 'ml', quantity: 300, autoDose: true, schedules });
  await app.setTime('2027-01-14 12:30');
  expect(app.listDoses().map(({ status }) => status)).toEqual(Array(5).fill('taken'));
  expect(app.item.quantity).toBe(0);
});

test('case 3: 80 tablets at 2 every 3 days is 120 days', async () => {
  const app = await startHeadlessApp();
  const schedule = createScheduleDraft({
    amount: 200,
    pattern: { type: 'interval', intervalDays: 3 },
  });
  await app.addItem({ quantity: 80_00, schedules: [schedule] });
  expect(app.item.daysLeft).toBe(120);
});

test('case 23: stock that covers a taper is enough to finish the course', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    quantity: 50_00,
    schedules: [
      createScheduleDraft({ amount: 400, startDate: '2027-01-14', endDate: '2027-01-18' }),
      createScheduleDraft({ amount: 300, startDate: '2027-01-19', endDate: '2027-01-23' }),
      createScheduleDraft({ amount: 200, startDate: '2027-01-24', endDate: '2027-01-28' }),
      createScheduleDraft({ amount: 100, startDate: '2027-01-29', endDate: '2027-02-02' }),
    ],
  });
  expect(app.queries.forecastStock(app.item)).toEqual({ type: 'coversCourse' });
});

test('case 25: a notification action with the app closed sends one refill alert', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 8_00 });
  app.launchInBackground();
  await app.setTime('2027-01-14 08:00');
  await app.pressButton('taken');
  expect(app.listRefillAlerts()).toHaveLength(1);
  await app.launch();
  expect(app.listRefillAlerts()).toHaveLength(1);
});

test('case 26: an adjustment above the threshold re-arms the refill alert', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ quantity: 7_00 });
  app.actions.adjustItem(app.item.id, 30_00);
  app.actions.adjustItem(app.item.id, 6_00);
  await app.waitUntilIdle();
  expect(app.listRefillAlerts()).toHaveLength(2);
});
