import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  pressControl,
  renderOnSettings,
} from '../../../test/support/settingsScreens';
import { DARK_COLORS } from '../../theme/colors';

test.each([
  ['Theme', 'Dark'],
  ['Text size', 'Larger'],
  ['Time format', '12-hour'],
  ['Week starts', 'Saturday'],
  ['Follow-up', 'After 15 minutes'],
])('%s is still %s after a restart', async (title, option) => {
  const app = await renderOnSettings();
  await chooseOption(app, title, option);
  app.close();

  await renderOnSettings({ platform: app.platform });

  expect(screen.getByRole('button', { name: `${title}, ${option}` })).toBeOnTheScreen();
});

test('every appearance setting follows the phone by default', async () => {
  await renderOnSettings();

  expect(screen.getAllByRole('button', { name: /, System$/ })).toHaveLength(4);
});

test('the theme applies at once', async () => {
  await chooseOption(await renderOnSettings(), 'Theme', 'Dark');

  expect(screen.getByRole('heading', { name: 'About' })).toHaveStyle({ color: DARK_COLORS.text });
});

test('the text size applies at once', async () => {
  await chooseOption(await renderOnSettings(), 'Text size', 'Large');

  expect(screen.getByText('Version')).toHaveStyle({ fontSize: 19 });
});

test('the time format applies at once to the pending reminders', async () => {
  const app = await renderOnSettings();

  await chooseOption(app, 'Time format', '12-hour');

  expect(app.platform.scheduler.state.getState().pending[0]?.body).toMatch(/8:00\sam/);
});

test('the week start applies at once', async () => {
  const app = await renderOnSettings();

  await chooseOption(app, 'Week starts', 'Sunday');

  expect(app.store.state.getState().regionalFormat.firstWeekday).toBe(0);
});

test('private reminders take the names out of the pending reminders', async () => {
  const { platform, perform } = await renderOnSettings();

  await perform(() => pressControl('switch', 'Private reminders'));

  const { pending } = platform.scheduler.state.getState();
  expect(screen.getByRole('switch', { name: 'Private reminders' })).toBeChecked();
  expect(pending[0]?.title).toBe('Time for your dose');
  expect(JSON.stringify(pending)).not.toContain('Vitamin D');
});

test('a follow-up is scheduled as soon as it is chosen', async () => {
  const app = await renderOnSettings();

  await chooseOption(app, 'Follow-up', 'After 30 minutes');

  expect(app.platform.scheduler.state.getState().pending[1]).toMatchObject({
    title: 'Not marked yet: Vitamin D',
    fireAt: Date.parse('2027-01-14T08:30Z'),
  });
});

test('the Reminder check row says when reminders are off', async () => {
  await renderOnSettings({ permissions: { notifications: 'denied' } });

  expect(screen.getByRole('button', { name: 'Reminder check, Off' })).toBeOnTheScreen();
});

test.each([
  ['Disclaimer', 'A reminder, not medical advice'],
  ['Privacy', 'What a backup sends'],
])('the %s row opens its screen', async (row, heading) => {
  await renderOnSettings();

  pressControl('button', row);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the app’s version is shown', async () => {
  const { platform } = await renderOnSettings();

  expect(screen.getByText(platform.appVersion)).toBeOnTheScreen();
});
