import { screen, waitFor } from '@testing-library/react-native';

import { queryButton, renderWithItems, type DoseApp } from '../../test/support/doseScreens';
import { typeInto } from '../../test/support/itemScreens';

async function openRefillSheet(): Promise<DoseApp> {
  const app = await renderWithItems([{}]);
  await app.press(/^Vitamin D, 08:00/);
  await app.press(/^View item/);
  await app.press('Refill');
  return app;
}

describe('closing a sheet', () => {
  it('does not ask when nothing was entered', async () => {
    const app = await openRefillSheet();
    await app.press('Close');
    expect(queryButton('Discard')).toBeNull();
    expect(queryButton('Add to stock')).toBeNull();
  });

  it('keeps typed input after Keep editing', async () => {
    const app = await openRefillSheet();
    await typeInto('Amount to add', '30');
    await app.press('Close');
    await app.press('Keep editing');
    expect(screen.getByLabelText('Amount to add')).toHaveDisplayValue('30');
  });

  it('saves nothing after Discard', async () => {
    const app = await openRefillSheet();
    await typeInto('Amount to add', '30');
    await app.press('Close');
    await app.press('Discard');
    expect(queryButton('Add to stock')).toBeNull();
    expect(app.listQuantities()).toEqual([100_00]);
  });

  it('asks about a changed amount in the dose sheet', async () => {
    const app = await renderWithItems([{}]);
    await app.press(/^Vitamin D, 08:00/);
    await app.press('Change time or amount');
    await typeInto('Amount', '2');
    await app.press('Close');
    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

test('the screen reader moves to the title of an opened sheet', async () => {
  const moveFocus = jest.fn();
  const app = await renderWithItems([{}], {
    arrange: (store) => (store.platform.moveScreenReaderFocus = moveFocus),
  });
  await app.press(/^Vitamin D, 08:00/);
  await waitFor(() => expect(moveFocus).toHaveBeenCalledTimes(1));
  expect(moveFocus.mock.calls[0][0].props).toMatchObject({
    role: 'heading',
    children: 'Vitamin D',
  });
});
