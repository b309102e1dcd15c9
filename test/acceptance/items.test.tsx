import { screen } from '@testing-library/react-native';

import { HeadlessApp } from '../support/headlessApp';
import {
  getFirstItem,
  openItem,
  pickValue,
  renderItems,
  renderNewItem,
  typeInto,
} from '../support/itemScreens';

test('check 2: 60 tablets at 08:00 and 21:00 show 60 tablets and 30 days left', async () => {
  const app = await renderNewItem();

  await app.press('Add Bedtime');
  await app.press('Save');

  expect(screen.getByRole('button', { name: 'Vitamin D, 60 tablets, 30 days left' })).toBeVisible();
  expect(getFirstItem(app).schedules).toMatchObject([
    { timeOfDay: '08:00', amount: 1_00, pattern: { type: 'daily' } },
    { timeOfDay: '21:00', amount: 1_00, pattern: { type: 'daily' } },
  ]);
});

test('check 5: the dose that reaches the threshold fires one refill alert, and the next fires none', async () => {
  const app = await renderNewItem();
  const phone = new HeadlessApp(app.platform, app.store);
  await typeInto('How many you have', '8');
  await app.press('Save');
  await app.press('Today', 'tab');
  expect(phone.listRefillAlerts()).toEqual([]);

  await app.setTime('2027-01-14 08:00');
  await app.press('Mark Vitamin D at 08:00 as taken');
  expect(phone.listRefillAlerts()).toMatchObject([{ title: 'Vitamin D is running low' }]);

  await app.setTime('2027-01-15 08:00');
  await app.press('Mark Vitamin D at 08:00 as taken');
  expect(app.listQuantities()).toEqual([6_00]);
  expect(phone.listRefillAlerts()).toHaveLength(1);
});

test('check 7: a refill does not pay for a dose that auto-dose could not log', async () => {
  const app = await renderNewItem();
  await typeInto('How many you have', '0.5');
  await app.press('Auto-dose', 'switch');
  await app.press('Save');
  app.close();
  app.platform.clock.setLocalTime('2027-01-14 10:00');

  const reopened = await renderItems([], { platform: app.platform });
  await openItem(reopened, 'Vitamin D');
  await reopened.press('Refill');
  await typeInto('Amount to add', '30');
  await reopened.press('Add to stock');
  await reopened.setTime('2027-01-14 10:01');

  expect(screen.getByText(/^30\.5 tablets/)).toBeVisible();
  expect(new HeadlessApp(reopened.platform, reopened.store).listDoses()).toMatchObject([
    { timeOfDay: '08:00', status: 'unmarked', autoBlocked: true },
  ]);
});

test('check 10: deleting a category keeps its items and removes their chips', async () => {
  const app = await renderItems([{ name: 'Metformin' }, { name: 'Iron' }]);
  await app.press('Categories');
  await app.press('Add category');
  await typeInto('Category name', 'Mum');
  await app.press('Save category');
  await app.press('Back');
  for (const name of ['Metformin', 'Iron']) {
    await openItem(app, name);
    await app.press('Edit');
    await app.press('Mum', 'checkbox');
    await app.press('Save');
    await app.press('Back');
  }
  expect(screen.getAllByRole('button', { name: /days left, Mum$/ })).toHaveLength(2);

  await app.press('Categories');
  await app.press('Mum, 2 items');
  await app.press('Delete category');
  await app.press('Delete');
  await app.press('Back');

  expect(screen.getByRole('button', { name: /^Metformin, / })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Iron, / })).toBeVisible();
  expect(screen.queryByText('Mum')).toBeNull();
});

test.each(['7,5', '7.5', ' 7.50 '])('case 4: an amount typed as "%s" is 7.5', async (text) => {
  const app = await renderNewItem();

  await typeInto('Amount', text);
  await app.press('Save');

  expect(getFirstItem(app).schedules).toMatchObject([{ amount: 7_50 }]);
});

test('case 16: in Los Angeles, a start date of 10 March survives three saves', async () => {
  const app = await renderNewItem({
    timeZone: 'America/Los_Angeles',
    localTime: '2027-03-01 22:00',
  });
  await app.press(/^Repeat: /);
  await pickValue(app, 'Starts: Today', '2027-03-10');
  await app.press('Save');
  await openItem(app, 'Vitamin D');

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await app.press('Edit');
    await app.press('Save');
  }

  expect(screen.getByText('Every day · From 10 Mar')).toBeVisible();
  expect(getFirstItem(app).schedules).toMatchObject([{ startDate: '2027-03-10' }]);
});
