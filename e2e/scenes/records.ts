import { openTab, pressButton, selectOption } from '../support/screens';
import type { Flow } from './flow';

export const RECORD_FLOWS: Flow[] = [
  {
    name: 'calendar',
    start: 'family',
    time: '12:00',
    async run({ page, capture }) {
      await openTab(page, 'Calendar');
      await selectOption(page, /12 January/);
      await capture('month', 'of doses taken');
      await pressButton(page, 'Previous month');
      await pressButton(page, 'Previous month');
      await capture('no-doses', 'No doses on this day');
    },
  },
  {
    name: 'export',
    start: 'carer',
    async run({ page, consoleProblems, capture }) {
      await openTab(page, 'Settings');
      await pressButton(page, 'Export');
      await capture('form', 'records · 22 items');
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('Injected share failure');
        };
      });
      await pressButton(page, 'Share PDF');
      await capture('failed', 'The file couldn’t be shared');
      // The app logs the injected failure.
      consoleProblems.length = 0;
      await pressButton(page, 'Clear selected items');
      await capture('nothing-selected', 'Nothing to export');
    },
  },
];
