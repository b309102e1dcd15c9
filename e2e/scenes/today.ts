import { fillField, pressButton, selectOption } from '../support/screens';
import type { Flow } from './flow';

export const TODAY_FLOWS: Flow[] = [
  {
    name: 'today',
    start: 'family',
    time: '12:00',
    async run({ page, preview, capture }) {
      await preview.call('setLocalTime', '2027-01-14 13:05');
      await capture('lunch', 'Show 3 earlier doses');
      await pressButton(page, 'Take all at 13:00');
      await capture('snackbar', '2 doses taken');
      await preview.call('restartApp', '2027-01-14 18:05');
      await capture('evening', 'Show 5 earlier doses');
      await pressButton(page, /^Mark Metformin/);
      await preview.call('restartApp', '2027-01-14 21:05');
      await capture('all-done', 'All done for today');
      await pressButton(page, /^Atorvastatin 20 mg, 21:00/);
      await capture('auto-dose-sheet', 'Logged by auto-dose');
      await pressButton(page, 'Close');
      await selectOption(page, /16 January/);
      await capture('later-day', 'Saturday');
      await pressButton(page, /^Vitamin D, 08:00/);
      await capture('early-dose-sheet', 'Not due yet');
    },
  },
  {
    name: 'banner',
    start: 'carer',
    async run({ preview, capture }) {
      await preview.call('setPermissions', { notifications: 'denied' });
      await capture('denied', 'allow notifications in Settings');
      await preview.call('setPermissions', { notifications: 'granted', isChannelEnabled: false });
      await capture('channel', 'Dose reminders are blocked');
      await preview.call('setPermissions', {
        isChannelEnabled: true,
        canScheduleExactAlarms: false,
      });
      await capture('exact-alarms', 'Reminders may come late');
      await preview.call('overrideAppState', { hasReminderError: true });
      await capture('sync-failed', 'Some reminders couldn’t be set');
    },
  },
  {
    name: 'dose',
    start: 'carer',
    time: '12:00',
    async run({ page, preview, capture }) {
      await preview.call('setRegion', 'en-US');
      await preview.call('setLocalTime', '2027-01-14 13:05');
      await capture('carer-today', 'Show 18 earlier doses');
      await pressButton(page, /^Co-careldopa.*, 1:00/);
      await capture('sheet', 'Remind me again in');
      await pressButton(page, 'Snooze for 30 minutes');
      await capture('snoozed', /^Snoozed until/);
      await pressButton(page, /^Co-careldopa.*, 1:00/);
      await pressButton(page, 'Change time or amount');
      await fillField(page, 'Amount', '1,000');
      await pressButton(page, /^Time:/);
      await preview.pickDateTime('23:00');
      await pressButton(page, 'Save as taken');
      await capture('correction-errors', 'Choose a time that has already passed');
      await pressButton(page, 'Close');
      await capture('discard', 'Discard your changes?');
      await pressButton(page, 'Discard');
      await pressButton(page, 'Log an extra dose');
      await capture('extra-choices', 'For anything taken as needed');
      await pressButton(page, /^Dorzolamide/);
      await capture('extra-form', 'Last dose');
    },
  },
];
