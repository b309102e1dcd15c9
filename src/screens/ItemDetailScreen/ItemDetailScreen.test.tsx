import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createScheduleDraft } from '../../../test/support/drafts';
import { startHeadlessApp } from '../../../test/support/headlessApp';
import { getFirstItem, renderItemDetail, typeInto } from '../../../test/support/itemScreens';
import { renderApp } from '../../../test/support/renderApp';

test('it shows days left and the run-out date', async () => {
  await renderItemDetail({ quantity: 5_00 });

  expect(screen.getByText('5 days left')).toBeVisible();
  expect(screen.getByText(/^5 tablets · Lasts until Mon,? 18 Jan$/)).toBeVisible();
});

test('it shows the schedule', async () => {
  await renderItemDetail({});

  expect(screen.getByText('Every day')).toBeVisible();
});

test('it shows the notes', async () => {
  await renderItemDetail({ notes: 'Review in March' });

  expect(screen.getByText('Review in March')).toBeVisible();
});

test('stock that covers every remaining dose is enough to finish the course', async () => {
  await renderItemDetail({
    quantity: 5_00,
    schedules: [createScheduleDraft({ endDate: '2027-01-18' })],
  });

  expect(screen.getByText('5 tablets · Enough to finish the course')).toBeVisible();
  expect(screen.queryByText('Low stock')).toBeNull();
});

test('the stock chart has a spoken summary', async () => {
  const app = await renderItemDetail({ autoDose: true });

  await app.setTime('2027-01-16 09:00');

  expect(
    screen.getByRole('img', { name: 'Stock chart. 14 Jan: 100 tablets. Now: 97 tablets.' }),
  ).toBeVisible();
});

test('the ledger shows balances and the auto badge', async () => {
  const app = await renderItemDetail({ autoDose: true });

  await app.setTime('2027-01-14 09:00');

  expect(screen.getByText('99 left')).toBeVisible();
  expect(screen.getByText('100 left')).toBeVisible();
  // Once under "Last dose" and once in the ledger.
  expect(screen.getAllByText('auto – not confirmed')).toHaveLength(2);
});

test('the ledger loads its next page at the end of the list', async () => {
  const app = await renderItemDetail({ autoDose: true });
  await app.setTime('2027-02-22 09:00');
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1)!;
  expect(list.props.data).toHaveLength(30);

  fireEvent(list, 'endReached');

  expect(list.props.data).toHaveLength(41);
  expect(list.props.data.at(-1)).toMatchObject({ reason: 'initial', balance: 100_00 });
});

test('Refill shows the new total before saving', async () => {
  const app = await renderItemDetail({ quantity: 9_00 });
  await app.press('Refill');

  await typeInto('Amount to add', '27,5');
  expect(screen.getByText('New total: 36.5 tablets')).toBeVisible();
  await app.press('Add to stock');

  expect(screen.getByText('+27.5')).toBeVisible();
  expect(app.listQuantities()).toEqual([36_50]);
});

test('Refill refuses a total over 99,999', async () => {
  const app = await renderItemDetail({ quantity: 1_00 });
  await app.press('Refill');
  await typeInto('Amount to add', '99999');

  await app.press('Add to stock');

  expect(screen.getByRole('alert', { name: /total over 99999/ })).toBeVisible();
  expect(app.listQuantities()).toEqual([1_00]);
});

test('Adjust sets the count and records the difference', async () => {
  const app = await renderItemDetail({ quantity: 10_00 });
  await app.press('Adjust');
  await typeInto('How many you have now', '7');

  await app.press('Save count');

  expect(screen.getByText('Recount')).toBeVisible();
  expect(screen.getByText('−3')).toBeVisible();
  expect(app.listQuantities()).toEqual([7_00]);
});

test('Pause stops the reminders', async () => {
  const app = await renderItemDetail({});

  await app.press('Pause');

  expect(screen.getByText('Paused since 14 Jan 2027')).toBeVisible();
  expect(app.platform.scheduler.state.getState().pending).toEqual([]);
});

test('Resume restores the reminders', async () => {
  const app = await renderItemDetail({});
  await app.press('Pause');

  await app.press('Resume');

  expect(screen.getByText('100 days left')).toBeVisible();
  expect(app.platform.scheduler.state.getState().pending).not.toEqual([]);
});

test('Log a dose updates the stock, the last dose and today’s count', async () => {
  const app = await renderItemDetail({ schedules: [] });

  await app.press('Log a dose');
  await app.press('Log dose');

  expect(screen.getByText('99 tablets')).toBeVisible();
  expect(screen.getByText('1 dose · 1 tablet')).toBeVisible();
});

test('a refill alert opens its item from a cold start', async () => {
  const phone = await startHeadlessApp();
  await phone.addItem({ name: 'Zinc' });
  await phone.addItem({ name: 'Metformin', quantity: 3_00 });
  const { platform } = phone;
  platform.closeApp();
  await platform.scheduler.pressButton(phone.listRefillAlerts()[0]!.id, 'open');

  await renderApp({ platform });

  expect(await screen.findByRole('heading', { name: 'Metformin' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Refill' })).toBeVisible();
});

test('an item that no longer exists says so and leads to Items', async () => {
  const app = await renderItemDetail({});

  await app.perform(() => app.store.actions.deleteItem(getFirstItem(app).id));
  expect(screen.getByRole('heading', { name: 'This item is no longer here' })).toBeVisible();
  await app.press('See your items');

  expect(screen.getByRole('heading', { name: 'No items yet' })).toBeVisible();
});
