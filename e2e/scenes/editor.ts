import { connectFakeApi } from '../support/fakeApi';
import { fillField, openTab, pressButton, selectOption } from '../support/screens';
import type { Flow } from './flow';

export const EDITOR_FLOWS: Flow[] = [
  {
    name: 'editor',
    start: 'empty',
    async run({ page, preview, capture }) {
      await pressButton(page, 'Add item');
      await capture('new', 'New item');
      await pressButton(page, /^Unit: /);
      await capture('units', 'Sachet');
      await selectOption(page, 'Capsule');
      await pressButton(page, /^Repeat: /);
      await selectOption(page, 'Weekdays');
      await capture('weekdays', 'Days of the week');
      await selectOption(page, 'Monthly');
      await capture('monthly', 'Day of the month');
      await selectOption(page, 'Days on and off');
      await fillField(page, 'Days on', '0');
      await pressButton(page, 'Save');
      await capture('errors', 'Enter a name');
      await pressButton(page, 'Add other time');
      await preview.pickDateTime('08:00');
      await capture('duplicate-time', 'There is already a dose at 08:00');
    },
  },
  {
    name: 'lookup',
    start: 'empty',
    async run({ page, preview, capture }) {
      await pressButton(page, 'Add item');
      await pressButton(page, 'Look up name');
      await capture('prompt', 'Type the first few letters');
      await fillField(page, 'Medicine or supplement', 'met');
      await capture('offline', 'No connection, try again');
      await connectFakeApi(page, preview);
      await pressButton(page, 'Retry');
      await capture('results', 'Metoprolol');
      await fillField(page, 'Medicine or supplement', 'xyz');
      await capture('no-results', 'No names match');
    },
  },
  {
    name: 'edit',
    start: 'carer',
    time: '09:00',
    async run({ page, capture }) {
      await openTab(page, 'Items');
      await pressButton(page, /^Dorzolamide/);
      await pressButton(page, 'Edit');
      await capture('filled', 'Edit item');
      await pressButton(page, 'Remove 08:00');
      await pressButton(page, 'Remove 22:00');
      await pressButton(page, 'More options');
      await capture('as-needed-with-options', 'Your instructions');
      await pressButton(page, 'Delete item');
      await capture('delete', 'Delete this item?');
      await pressButton(page, 'Delete');
      await openTab(page, 'Calendar');
      await pressButton(page, /^Dorzolamide.*, 08:00/);
      await capture('deleted-item-dose', /· Deleted item/);
    },
  },
];
