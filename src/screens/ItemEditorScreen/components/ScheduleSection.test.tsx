import { screen } from '@testing-library/react-native';

import { createScheduleDraft } from '../../../../test/support/drafts';
import {
  getFirstItem,
  pickValue,
  renderItemEditor,
  renderNewItem,
  typeInto,
} from '../../../../test/support/itemScreens';

test('the "will last" line follows the quantity and the schedule', async () => {
  const app = await renderNewItem();
  expect(screen.getByText('60 tablets will last 60 days')).toBeVisible();

  await app.press('Increase Amount');

  expect(screen.getByText('60 tablets will last 30 days')).toBeVisible();
});

test('the amount steps down to half a unit and no further', async () => {
  const app = await renderNewItem();

  await app.press('Decrease Amount');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.5');
  expect(screen.getByRole('button', { name: 'Decrease Amount' })).toBeDisabled();
});

test('a duplicate time is warned about and saved', async () => {
  const app = await renderNewItem();

  await pickValue(app, 'Add other time', '08:00');
  expect(screen.getByText('There is already a dose at 08:00')).toBeVisible();
  await app.press('Save');

  expect(getFirstItem(app).schedules).toHaveLength(2);
});

test('weekdays need at least one day, and the error opens the collapsed row', async () => {
  const app = await renderNewItem();
  await app.press(/^Repeat: /);
  await app.press('Weekdays', 'radio');
  await app.press(/^Repeat: /);

  await app.press('Save');
  expect(screen.getByRole('alert', { name: 'Choose at least one day' })).toBeVisible();

  await app.press('Friday', 'checkbox');
  await app.press('Sunday', 'checkbox');
  await app.press('Save');
  expect(getFirstItem(app).schedules[0]?.pattern).toEqual({ type: 'weekdays', weekdays: [0, 5] });
});

test('the error of an end date goes when the start date is corrected', async () => {
  const app = await renderItemEditor({
    schedules: [createScheduleDraft({ endDate: '2027-01-20' })],
  });
  await app.press(/^Repeat: /);
  await pickValue(app, /^Starts: /, '2027-02-01');
  await app.press('Save');
  expect(screen.getByRole('alert', { name: /on or after the start date/ })).toBeVisible();

  await pickValue(app, /^Starts: /, '2027-01-16');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('adding and removing rows leaves the other rows unchanged', async () => {
  const app = await renderItemEditor({
    schedules: [
      createScheduleDraft(),
      createScheduleDraft({ timeOfDay: '13:00', pattern: { type: 'weekdays', weekdays: [0, 3] } }),
    ],
  });
  const lunchRow = getFirstItem(app).schedules[1];
  await app.setTime('2027-01-14 07:30');

  await app.press('Add Bedtime');
  await app.press('Remove 08:00');
  await app.press('Save');

  expect(getFirstItem(app).schedules).toEqual([
    lunchRow,
    expect.objectContaining({ timeOfDay: '21:00', label: 'bedtime' }),
  ]);
});

test('a row keeps its id when its time changes', async () => {
  const app = await renderItemEditor({});
  const { id } = getFirstItem(app).schedules[0]!;

  await pickValue(app, 'Time: 08:00', '09:15');
  await app.press('Save');

  expect(getFirstItem(app).schedules).toMatchObject([{ id, timeOfDay: '09:15', label: null }]);
});

test('without a schedule the low-stock level is in units', async () => {
  const app = await renderNewItem();

  await app.press('Remove 08:00');
  expect(screen.getByText('tablets left')).toBeVisible();
  await typeInto('Remind me to refill at', '6');
  await app.press('Save');

  expect(getFirstItem(app)).toMatchObject({ schedules: [], lowStockQuantity: 6_00 });
});
