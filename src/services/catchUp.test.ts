import { createScheduleDraft } from '../../test/support/drafts';
import { startHeadlessApp } from '../../test/support/headlessApp';

test('writes an unmarked record for each dose missed while the app was closed', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  app.launchInBackground();
  await app.setTime('2027-01-16 09:00');
  await app.launch();
  expect(app.selectRows('SELECT localDate, status, source FROM dose_records')).toEqual(
    ['2027-01-14', '2027-01-15', '2027-01-16'].map((localDate) => ({
      localDate,
      status: 'unmarked',
      source: null,
    })),
  );
});

test('spends auto-dose stock in time order', async () => {
  const app = await startHeadlessApp();
  const schedules = [createScheduleDraft({ timeOfDay: '21:00' }), createScheduleDraft()];
  await app.addItem({ autoDose: true, quantity: 100, schedules });
  await app.setTime('2027-01-14 22:00');
  expect(app.listDoses()).toMatchObject([
    { timeOfDay: '08:00', status: 'taken' },
    { timeOfDay: '21:00', status: 'unmarked', autoBlocked: true },
  ]);
});

test('runs before a refill, which therefore cannot pay for an earlier dose', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true, quantity: 50 });
  app.actions.stop();
  await app.setTime('2027-01-14 10:00');
  app.actions.refillItem(app.item.id, 30_00);
  expect(app.listDoses()).toMatchObject([{ autoBlocked: true }]);
  expect(app.item.quantity).toBe(30_50);
});

test('leaves no record of an ignored dose that was earlier than its schedule', async () => {
  const app = await startHeadlessApp({ localTime: '2027-01-14 14:00' });
  await app.addItem();
  await app.setTime('2027-01-15 07:00');
  expect(app.listDoses('2027-01-14')).toEqual([]);
});

test('records a dose whose time was jumped over by flying east', async () => {
  const app = await startHeadlessApp({
    timeZone: 'America/New_York',
    localTime: '2027-01-13 12:00',
  });
  await app.addItem();
  await app.setTime('2027-01-14 07:00');
  await app.setTimeZone('Europe/London');
  expect(app.listDoses()).toMatchObject([{ isMissed: true }]);
});

test('never auto-logs an undone auto dose again, even after its time is edited', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true });
  await app.setTime('2027-01-14 08:00');
  await app.recordDose('undo');
  await app.editSchedules({ timeOfDay: '09:00' });
  await app.setTime('2027-01-14 10:00');
  expect(app.item.quantity).toBe(100_00);
});

test('auto-logs a dose that was logged early and undone', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true });
  await app.recordDose('taken');
  await app.recordDose('undo');
  await app.setTime('2027-01-14 08:00');
  expect(app.listDoses()).toMatchObject([{ status: 'taken', source: 'auto' }]);
});
