import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../test/support/createTestPlatform';
import { renderWithItems } from '../test/support/doseScreens';
import * as lowStockStrip from './screens/TodayScreen/components/LowStockStrip';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('offers Retry when the database cannot be opened', async () => {
  const platform = await createTestPlatform();
  platform.databaseFile.setOpenFailure(true);
  const app = await renderWithItems([], { platform, skipOnboarding: false });
  expect(screen.getByRole('heading', { name: 'Your data couldn’t be opened' })).toBeOnTheScreen();

  platform.databaseFile.setOpenFailure(false);
  await app.press('Retry');

  expect(screen.getByRole('heading', { name: 'Every dose, one tap' })).toBeOnTheScreen();
});

it('offers Retry when a screen throws', async () => {
  const renderStrip = jest.spyOn(lowStockStrip, 'LowStockStrip').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  const app = await renderWithItems([]);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  renderStrip.mockRestore();
  await app.press('Retry');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
