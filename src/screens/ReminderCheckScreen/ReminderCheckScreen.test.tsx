import { screen } from '@testing-library/react-native';

import type { RenderAppOptions, RenderedApp } from '../../../test/support/renderApp';
import { pressControl, renderOnSettings } from '../../../test/support/settingsScreens';

async function renderReminderCheck(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderOnSettings(options);
  pressControl('button', /^Reminder check,/);
  return app;
}

function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

test('it shows the next reminder and how long reminders are set', async () => {
  await renderReminderCheck();

  expectHeading('Reminders are on');
  expect(screen.getByText('Today, 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Reminders are set until Wed 20 Jan, 08:00')).toBeOnTheScreen();
});

test('without items it says that no reminder is coming', async () => {
  await renderReminderCheck({ arrange: () => {} });

  expect(screen.getByText('No reminders coming up')).toBeOnTheScreen();
});

test('an iPhone has no rows for the channel and exact alarms', async () => {
  await renderReminderCheck({
    permissions: { isChannelEnabled: null, canScheduleExactAlarms: null },
  });

  expect(screen.getAllByText('On')).toHaveLength(1);
  expect(screen.queryByText('Exact alarms')).toBeNull();
});

test.each([
  ['notifications', { notifications: 'denied' }, 'Reminders are off', 'Allow notifications'],
  ['channel', { isChannelEnabled: false }, 'Reminders are off', 'Turn on dose reminders'],
  ['exactAlarms', { canScheduleExactAlarms: false }, 'Reminders may be late', 'Allow exact alarms'],
] as const)(
  'the fix for %s opens that system setting',
  async (setting, permissions, title, fix) => {
    const { platform, perform } = await renderReminderCheck({ permissions });
    expectHeading(title);

    await perform(() => pressControl('button', fix));

    expect(platform.scheduler.state.getState().openedSettings).toEqual([setting]);
  },
);

test('a permission that was never asked for is requested in place', async () => {
  const { perform } = await renderReminderCheck({ permissions: { notifications: 'undetermined' } });

  await perform(() => pressControl('button', 'Allow notifications'));

  expect(await screen.findByRole('heading', { name: 'Reminders are on' })).toBeOnTheScreen();
});

test('blocked reminders are not described as set, and cannot be tested', async () => {
  await renderReminderCheck({ permissions: { notifications: 'denied' } });

  expect(screen.queryByText(/^Reminders are set until/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Send a test reminder' })).toBeNull();
});

test('the test reminder arrives', async () => {
  const { platform, perform } = await renderReminderCheck();

  await perform(() => pressControl('button', 'Send a test reminder'));
  expect(screen.getByText(/^Coming in 5 seconds/)).toBeOnTheScreen();
  await perform(() => platform.clock.setLocalTime('2027-01-14 07:01'));

  expect(platform.scheduler.state.getState().displayed).toMatchObject([{ title: 'Test reminder' }]);
});

test('a scheduler failure is shown until Retry repairs it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { platform, perform } = await renderReminderCheck();
  jest.spyOn(platform.scheduler, 'schedule').mockRejectedValueOnce(new Error('Alarm refused'));

  await perform(() => pressControl('button', 'Send a test reminder'));
  expectHeading('Some reminders aren’t set');
  expect(screen.queryByText(/^Coming in 5 seconds/)).toBeNull();

  await perform(() => pressControl('button', 'Retry'));
  expectHeading('Reminders are on');
});
