import { screen, within } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../src/theme/colors';
import { getButton, queryButton, renderWithItems, type DoseApp } from '../support/doseScreens';
import { createScheduleDraft } from '../support/drafts';

const VITAMIN_D = {
  quantity: 60_00,
  schedules: [createScheduleDraft(), createScheduleDraft({ timeOfDay: '21:00' })],
};

async function takeFromNotification(): Promise<DoseApp> {
  const app = await renderWithItems([VITAMIN_D]);
  await app.setTime('2027-01-14 08:00');
  await app.pressNotification('taken');
  return app;
}

test('check 1: a fresh install shows "Add your first item", and Items and Calendar are empty', async () => {
  const app = await renderWithItems([], {
    skipOnboarding: false,
    permissions: { notifications: 'undetermined' },
  });

  await app.press('Skip');
  await app.press('I understand');
  await app.press('Allow reminders');

  expect(screen.getByRole('heading', { name: 'Add your first item' })).toBeOnTheScreen();
  expect(queryButton(/Reminders are off/)).toBeNull();

  await app.press('Items', 'tab');
  expect(screen.getByRole('heading', { name: 'No items yet' })).toBeOnTheScreen();

  await app.press('Calendar', 'tab');
  expect(screen.getByRole('heading', { name: 'No history yet' })).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: /No doses/ })).toHaveLength(31);
});

test('check 3: Taken in the notification leaves 59 and a record with source notification', async () => {
  const app = await takeFromNotification();

  expect(getButton('Vitamin D, 08:00, 1 tablet, Taken 08:00')).toBeOnTheScreen();
  expect(app.listQuantities()).toEqual([59_00]);
  expect(app.listDoses()[0]).toMatchObject({ status: 'taken', source: 'notification' });
});

test('check 4: Undo on Today returns the quantity to 60 and unmarks the record', async () => {
  const app = await takeFromNotification();

  await app.press(/^Vitamin D, 08:00/);
  await app.press('Undo');

  expect(getButton('Vitamin D, 08:00, 1 tablet, Unmarked')).toBeOnTheScreen();
  expect(app.listQuantities()).toEqual([60_00]);
  expect(app.listDoses()[0]).toMatchObject({ status: 'unmarked', source: null });
});

test('check 6: auto-dose logs a badged dose that passed while the app was closed', async () => {
  const { platform, close } = await renderWithItems([{ quantity: 2_00, autoDose: true }]);
  close();
  platform.clock.setLocalTime('2027-01-14 09:00');

  const app = await renderWithItems([], { platform, skipOnboarding: false });

  expect(screen.getByText('auto – not confirmed')).toBeOnTheScreen();
  expect(app.listDoses()).toMatchObject([{ status: 'taken', source: 'auto' }]);
  expect(app.listQuantities()).toEqual([1_00]);
});

test('check 8: a day with a taken and a skipped dose has the skipped dot and lists both', async () => {
  const app = await takeFromNotification();
  await app.setTime('2027-01-14 21:00');
  await app.pressNotification('skip');
  await app.setTime('2027-01-15 07:00');

  await app.press('Calendar', 'tab');
  await app.press(/14 January/, 'radio');

  const day = screen.getByRole('radio', { name: /14 January, Skipped/ });
  expect(within(day).getByTestId('day-mark')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.tones.skipped.foreground,
  });
  expect(getButton('Vitamin D, 08:00, 1 tablet, Taken 08:00')).toBeOnTheScreen();
  expect(getButton('Vitamin D, 21:00, 1 tablet, Skipped')).toBeOnTheScreen();
});
