import { addDays } from '../src/domain/localDate';
import { createScheduleDraft } from './support/drafts';
import { startHeadlessApp, type HeadlessApp } from './support/headlessApp';

const DOSE_COUNTS = { '08:00': 20, '13:00': 6, '18:00': 10, '22:00': 9 };
const DAY_COUNT = 30;

/** A carer with 45 doses a day presses Taken on every reminder for a month and never opens the app. */
async function simulateMonth(): Promise<HeadlessApp> {
  const app = await startHeadlessApp();
  for (let index = 0; index < 20; index++) {
    const times = Object.entries(DOSE_COUNTS).filter(([, count]) => index < count);
    await app.addItem({
      name: `Item ${index}`,
      autoDose: index % 5 === 0,
      quantity: times.length * 32_00,
      schedules: times.map(([timeOfDay]) => createScheduleDraft({ timeOfDay })),
    });
  }
  for (let day = 0; day < DAY_COUNT; day++) {
    for (const time of Object.keys(DOSE_COUNTS)) {
      app.launchInBackground();
      await app.setTime(`${addDays('2027-01-14', day)} ${time}`);
      const reminders = app.notifications.displayed.filter(({ hasActions }) => hasActions);
      await Promise.all(reminders.map(({ id }) => app.platform.scheduler.pressButton(id, 'taken')));
    }
  }
  return app;
}

let app: HeadlessApp;

beforeAll(async () => {
  app = await simulateMonth();
}, 300_000);

test('every dose is taken from a reminder of its own', () => {
  expect(
    app.selectRows('SELECT status, source, count(*) AS count FROM dose_records GROUP BY 1, 2'),
  ).toEqual([{ status: 'taken', source: 'notification', count: 45 * DAY_COUNT }]);
});

test('every dose is deducted once', () => {
  expect(app.state.items.map(({ daysLeft }) => daysLeft)).toEqual(Array(20).fill(2));
});

test('every item gets one refill alert', () => {
  const titles = app.listRefillAlerts().map(({ title }) => title);
  expect(titles.sort()).toEqual(app.state.items.map(({ name }) => `${name} is running low`).sort());
});
