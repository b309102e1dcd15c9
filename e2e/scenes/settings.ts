import { openTab, pressButton } from '../support/screens';
import type { Flow } from './flow';

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: 'settings',
    start: 'empty',
    async run({ page, capture }) {
      await openTab(page, 'Settings');
      await capture('list', 'Keep a copy of your data');
      await pressButton(page, /^Follow-up/);
      await capture('follow-up', 'After 15 minutes');
      await pressButton(page, 'Close');
      await pressButton(page, /^Text size/);
      await capture('text-size', 'Standard');
      await pressButton(page, 'Close');
      await pressButton(page, 'Disclaimer');
      await capture('disclaimer', 'A reminder, not medical advice');
      await pressButton(page, 'Back');
      await pressButton(page, 'Privacy');
      await capture('privacy', 'Your data stays on this phone');
    },
  },
  {
    name: 'reminder-check',
    start: 'carer',
    async run({ page, preview, capture }) {
      await openTab(page, 'Settings');
      await pressButton(page, /^Reminder check/);
      await capture('ready', 'Reminders are on');
      await preview.call('setPermissions', { canScheduleExactAlarms: false });
      await capture('inexact', 'Reminders may be late');
      await preview.call('overrideAppState', { hasReminderError: true });
      await capture('sync-failed', 'Some reminders aren’t set');
      await preview.call('setPermissions', { notifications: 'denied', isChannelEnabled: false });
      await capture('blocked', 'until the setting below is turned on');
    },
  },
];
