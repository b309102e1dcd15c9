import { listDates } from '../../src/domain/localDate';
import { WEEK_STARTS } from '../../src/domain/settings';
import { createScheduleDraft } from '../support/drafts';
import { startHeadlessApp } from '../support/headlessApp';

test('case 13: a time inside the daylight-saving gap moves forward by the gap', async () => {
  const app = await startHeadlessApp({
    timeZone: 'America/New_York',
    localTime: '2027-03-13 12:00',
  });
  await app.addItem({ schedules: [createScheduleDraft({ timeOfDay: '02:30' })] });
  expect(app.listPendingTimes().slice(0, 2)).toEqual(['2027-03-14 03:30', '2027-03-15 02:30']);
});

test('case 14: a repeated time has one reminder, at its first instant', async () => {
  const app = await startHeadlessApp({
    timeZone: 'America/New_York',
    localTime: '2027-11-06 12:00',
  });
  await app.addItem({ schedules: [createScheduleDraft({ timeOfDay: '01:30' })] });
  const fireTimes = app.notifications.pending.map(({ fireAt }) => new Date(fireAt).toISOString());
  expect(fireTimes.slice(0, 2)).toEqual(['2027-11-07T05:30:00.000Z', '2027-11-08T06:30:00.000Z']);
});

test('case 15: an interval counts calendar days across a daylight-saving change', async () => {
  const app = await startHeadlessApp({ timeZone: 'Europe/Berlin', localTime: '2027-03-25 06:00' });
  const pattern = { type: 'interval', intervalDays: 2 } as const;
  await app.addItem({ schedules: [createScheduleDraft({ pattern, startDate: '2027-03-26' })] });
  const doses = listDates({ from: '2027-03-25', to: '2027-03-31' }).flatMap((date) =>
    app.listDoses(date),
  );
  expect(doses.map(({ localDate }) => localDate)).toEqual([
    '2027-03-26',
    '2027-03-28',
    '2027-03-30',
  ]);
  expect(app.listPendingTimes()).toEqual([
    '2027-03-26 08:00',
    '2027-03-28 08:00',
    '2027-03-30 08:00',
  ]);
});

test('case 17: flying west after a dose does not repeat it', async () => {
  const app = await startHeadlessApp();
  await app.addItem();
  await app.setTime('2027-01-14 08:00');
  await app.recordDose('taken');
  await app.setTimeZone('America/New_York');
  expect(app.listDoses()).toMatchObject([{ status: 'taken' }]);
  expect(app.listPendingTimes()[0]).toBe('2027-01-15 08:00');
});

test('case 18: a reminder answered after midnight marks the dose of the day before', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ schedules: [createScheduleDraft({ timeOfDay: '23:50' })] });
  await app.setTime('2027-01-15 00:10');
  await app.pressButton('taken');
  expect(app.listDoses('2027-01-14')).toMatchObject([{ status: 'taken' }]);
  expect(app.listPendingTimes()[0]).toBe('2027-01-15 23:50');
});

test('case 22: a Sunday schedule is due on Sundays with each week start', async () => {
  const app = await startHeadlessApp();
  await app.addItem({
    schedules: [createScheduleDraft({ pattern: { type: 'weekdays', weekdays: [0] } })],
  });
  for (const weekStart of WEEK_STARTS) {
    app.actions.updateSettings({ weekStart });
    const doses = listDates({ from: '2027-01-14', to: '2027-01-27' }).flatMap((date) =>
      app.listDoses(date),
    );
    expect(doses.map(({ localDate }) => localDate)).toEqual(['2027-01-17', '2027-01-24']);
  }
});

test('case 24: 45 doses a day fit the cap with a notification for every dose time of 7 days', async () => {
  const app = await startHeadlessApp();
  const doseCounts = { '08:00': 20, '13:00': 6, '18:00': 10, '22:00': 9 };
  for (let index = 0; index < 20; index++) {
    const times = Object.entries(doseCounts).filter(([, count]) => index < count);
    await app.addItem({
      schedules: times.map(([timeOfDay]) => createScheduleDraft({ timeOfDay })),
    });
  }
  const expectedTimes = listDates({ from: '2027-01-14', to: '2027-01-20' }).flatMap((date) =>
    Object.keys(doseCounts).map((time) => `${date} ${time}`),
  );
  expect(app.notifications.pending.length).toBeLessThanOrEqual(60);
  expect([...new Set(app.listPendingTimes(/@|^summary/))]).toEqual(expectedTimes);
});
