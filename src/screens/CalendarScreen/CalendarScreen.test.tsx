import { screen } from '@testing-library/react-native';

import { renderWithItems, type DoseApp } from '../../../test/support/doseScreens';

/** The doses of 14 and 15 January have passed unmarked. */
async function openCalendar(): Promise<DoseApp> {
  const app = await renderWithItems([{}]);
  await app.setTime('2027-01-16 07:00');
  await app.press('Calendar', 'tab');
  return app;
}

it('names each day’s status', async () => {
  await openCalendar();
  expect(screen.getByRole('radio', { name: /13 January, No doses/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /14 January, Unmarked/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /17 January, Planned/ })).toBeOnTheScreen();
});

it('updates the day and the adherence when a past dose is marked', async () => {
  const app = await openCalendar();
  await app.press(/14 January/, 'radio');
  await app.press('Mark Vitamin D at 08:00 as taken');
  expect(screen.getByRole('radio', { name: /14 January, All taken/ })).toBeOnTheScreen();
  expect(screen.getByText(/50% of doses taken/)).toBeOnTheScreen();
});

it('selects the first day of another month', async () => {
  const app = await openCalendar();
  await app.press('Previous month');
  expect(screen.getByRole('radio', { name: /\b1 December/ })).toBeChecked();
  expect(screen.getByText('No doses on this day')).toBeOnTheScreen();
});

it('returns to today from another month', async () => {
  const app = await openCalendar();
  await app.press('Next month');
  await app.press('Back to today');
  expect(screen.getByRole('radio', { name: /16 January/ })).toBeChecked();
});

it('opens Export', async () => {
  const app = await openCalendar();
  await app.press('Export records');
  expect(screen.getByRole('heading', { name: /^Export/ })).toBeOnTheScreen();
});
