import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  queryButton,
  renderWithItems,
  type DoseApp,
} from '../../../test/support/doseScreens';
import { pickDateTime } from '../../../test/support/TestDateTimePicker';
import type { ItemDraft } from '../../domain/item';

async function openDueDose(item: Partial<ItemDraft> = {}): Promise<DoseApp> {
  const app = await renderWithItems([item]);
  await app.setTime('2027-01-14 09:00');
  await app.press(/^Vitamin D, 08:00/);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from screen readers', async () => {
  await openDueDose();
  expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
});

it('confirms an auto dose without changing the stock', async () => {
  const app = await openDueDose({ autoDose: true });
  await app.press('Confirm taken');
  expect(screen.queryByText('auto – not confirmed')).toBeNull();
  expect(app.listQuantities()).toEqual([99_00]);
});

it('explains why auto-dose was blocked', async () => {
  await openDueDose({ autoDose: true, quantity: 50 });
  expect(screen.getByText(/There wasn’t enough stock at 08:00/)).toBeOnTheScreen();
});

it('shows a snooze on the card', async () => {
  const app = await openDueDose();
  await app.press('Snooze for 30 minutes');
  expect(getButton(/Unmarked, Snoozed until 09:30/)).toBeOnTheScreen();
});

it('follows an answer from the notification while it is open', async () => {
  const app = await openDueDose();
  await app.pressNotification('taken');
  expect(queryButton('Taken')).toBeNull();
  expect(getButton('Undo')).toBeOnTheScreen();
});

it('closes when a notification is tapped', async () => {
  const app = await openDueDose();
  await app.pressNotification('open');
  expect(queryButton('Close')).toBeNull();
});

it('stays open and says so when the write fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openDueDose();
  app.platform.openDatabase().execSync('PRAGMA query_only = ON');
  await app.press('Taken');
  expect(screen.getByRole('alert', { name: /couldn’t be saved/ })).toBeOnTheScreen();
  expect(getButton('Taken')).toBeOnTheScreen();
});

it('opens the item', async () => {
  const app = await openDueDose();
  await app.press(/^View item/);
  expect(getButton('Refill')).toBeOnTheScreen();
});

describe('correcting a dose', () => {
  async function openCorrection(): Promise<DoseApp> {
    const app = await openDueDose();
    await app.press('Change time or amount');
    return app;
  }

  it('records the amount and time that were entered', async () => {
    const app = await openCorrection();
    fireEvent.changeText(screen.getByLabelText('Amount'), '0,5');
    await app.press('Time: 08:00');
    pickDateTime('08:40');
    await app.press('Save as taken');
    expect(getButton('Vitamin D, 08:00, 0.5 tablets, Taken 08:40')).toBeOnTheScreen();
    expect(app.listQuantities()).toEqual([99_50]);
  });

  it('refuses an amount that is not a number', async () => {
    const app = await openCorrection();
    fireEvent.changeText(screen.getByLabelText('Amount'), '2 tablets');
    await app.press('Save as taken');
    expect(screen.getByRole('alert', { name: /Use digits only/ })).toBeOnTheScreen();
    expect(app.listQuantities()).toEqual([100_00]);
  });

  it('refuses a time in the future', async () => {
    const app = await openCorrection();
    await app.press('Time: 08:00');
    pickDateTime('09:01');
    await app.press('Save as taken');
    expect(screen.getByRole('alert', { name: /already passed/ })).toBeOnTheScreen();
    expect(app.listQuantities()).toEqual([100_00]);
  });
});
