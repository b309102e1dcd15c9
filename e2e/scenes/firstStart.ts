import { openTab, pressButton } from '../support/screens';
import type { Flow } from './flow';

export const FIRST_START_FLOWS: Flow[] = [
  {
    name: 'onboarding',
    start: 'onboarding',
    async run({ page, capture }) {
      await capture('doses', 'Every dose, one tap');
      await pressButton(page, 'Next');
      await capture('stock', 'Know when to restock');
      await pressButton(page, 'Next');
      await capture('disclaimer', 'Before you start');
      await pressButton(page, 'I understand');
      await capture('reminders', 'Get reminded on time');
      await pressButton(page, 'Not now');
      await capture('permission-not-asked', 'Tap to allow them');
    },
  },
  {
    name: 'empty',
    start: 'empty',
    async run({ page, capture }) {
      await capture('today', 'Add your first item');
      await openTab(page, 'Items');
      await capture('items', 'No items yet');
      await pressButton(page, 'Restock');
      await capture('restock', 'Nothing to restock yet');
      await pressButton(page, 'Back');
      await openTab(page, 'Calendar');
      await capture('calendar', 'No history yet');
      await pressButton(page, 'Export records');
      await capture('export', 'Nothing to export');
      await pressButton(page, 'Back');
      await openTab(page, 'Settings');
      await pressButton(page, 'Categories');
      await capture('categories', 'No categories yet');
      await pressButton(page, 'Back');
      await pressButton(page, /^Reminder check/);
      await capture('reminder-check', 'No reminders coming up');
    },
  },
  {
    name: 'fault',
    start: 'empty',
    async run({ preview, consoleProblems, capture }) {
      await preview.call('overrideAppState', {
        navigationRequest: { screen: 'ItemDetail', itemId: 'deleted' },
      });
      await capture('missing-item', 'This item is no longer here');
      await preview.call('overrideAppState', { queries: null });
      await capture('render', 'Something went wrong');
      // React logs the error that its boundary caught.
      consoleProblems.length = 0;
    },
  },
  {
    name: 'database',
    start: 'empty',
    async run({ preview, capture }) {
      await preview.call('overrideAppState', { status: 'failed' });
      await capture('error', 'Your data couldn’t be opened');
    },
  },
];
