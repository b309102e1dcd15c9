import { screen } from '@testing-library/react-native';

import { getButton, renderWithItems, type DoseApp } from '../../../test/support/doseScreens';

function startFreshInstall(): Promise<DoseApp> {
  return renderWithItems([], {
    skipOnboarding: false,
    permissions: { notifications: 'undetermined' },
  });
}

async function openRemindersPage(): Promise<DoseApp> {
  const app = await startFreshInstall();
  await app.press('Next');
  await app.press('Next');
  await app.press('I understand');
  return app;
}

it('does not skip the disclaimer', async () => {
  const app = await startFreshInstall();
  await app.press('Skip');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

it('goes back a page', async () => {
  const app = await openRemindersPage();
  await app.press('Back');
  expect(screen.getByRole('progressbar', { name: 'Step 3 of 4' })).toBeOnTheScreen();
});

it('turns on private reminders', async () => {
  const app = await openRemindersPage();
  await app.press('Private reminders', 'switch');
  expect(app.store.state.getState().settings.privateReminders).toBe(true);
});

it('leads to Today with a banner when the permission is denied', async () => {
  const app = await openRemindersPage();
  app.platform.scheduler.state.setState({ promptAnswer: 'denied' });
  await app.press('Allow reminders');
  expect(getButton(/allow notifications in Settings/)).toBeOnTheScreen();
});

it('leads to Today without the system prompt after "Not now"', async () => {
  const app = await openRemindersPage();
  await app.press('Not now');
  expect(getButton(/Tap to allow them/)).toBeOnTheScreen();
});
