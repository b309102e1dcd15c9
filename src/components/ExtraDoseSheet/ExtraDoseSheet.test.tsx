import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  queryButton,
  renderWithItems,
  type DoseApp,
} from '../../../test/support/doseScreens';

async function logTwoTablets(): Promise<DoseApp> {
  const app = await renderWithItems([{}, { name: 'Ibuprofen', schedules: [] }]);
  await app.press('Log an extra dose');
  await app.press('Ibuprofen');
  fireEvent.changeText(screen.getByLabelText('Amount'), '2');
  await app.press('Log dose');
  return app;
}

it('lists the dose and lowers the stock', async () => {
  const app = await logTwoTablets();
  expect(getButton('Ibuprofen, 07:00, 2 tablets, Extra dose')).toBeOnTheScreen();
  expect(app.listQuantities()).toEqual([100_00, 98_00]);
});

it('leaves the day’s progress unchanged', async () => {
  await logTwoTablets();
  expect(screen.getByRole('progressbar', { name: '0 of 1 taken' })).toBeOnTheScreen();
});

it('shows the last dose and today’s total before the next one', async () => {
  const app = await logTwoTablets();
  await app.press('Log an extra dose');
  await app.press('Ibuprofen');
  expect(screen.getByText('Today 07:00')).toBeOnTheScreen();
  expect(screen.getByText('1 dose · 2 tablets')).toBeOnTheScreen();
});

it('is undone from the snackbar', async () => {
  const app = await logTwoTablets();
  await app.press('Undo');
  expect(app.listQuantities()).toEqual([100_00, 100_00]);
});

it('is removed from the dose sheet', async () => {
  const app = await logTwoTablets();
  await app.press(/^Ibuprofen, 07:00/);
  await app.press('Remove this dose');
  expect(queryButton(/^Ibuprofen, 07:00/)).toBeNull();
});

it('does not ask for the item when there is only one', async () => {
  const app = await renderWithItems([{}]);
  await app.press('Log an extra dose');
  expect(getButton('Log dose')).toBeOnTheScreen();
});
