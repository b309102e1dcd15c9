import {
  fillField,
  openTab,
  pressButton,
  saveItem,
  selectOption,
  startNewItem,
} from '../support/screens';
import type { Flow } from './flow';

export const ITEM_FLOWS: Flow[] = [
  {
    name: 'items',
    start: 'family',
    time: '12:00',
    async run({ page, preview, capture }) {
      await openTab(page, 'Items');
      await capture('list', '8 items');
      await pressButton(page, /^Metformin/);
      await capture('detail', 'Stock history');
      await pressButton(page, 'Refill');
      await capture('refill', 'New total');
      await pressButton(page, 'Close');
      await pressButton(page, 'Pause');
      await capture('paused', 'Paused since');
      await pressButton(page, 'Back');
      await pressButton(page, /^Paracetamol/);
      await capture('as-needed', 'No set times');
      await pressButton(page, 'Back');
      await pressButton(page, 'Restock');
      await selectOption(page, 'A date');
      await preview.pickDateTime('2027-03-04');
      await capture('restock', 'Enough until');
    },
  },
  {
    name: 'carer',
    start: 'carer',
    async run({ page, capture }) {
      await openTab(page, 'Items');
      await capture('items', '22 items');
      await pressButton(page, /^Co-careldopa/);
      await capture('low-item', 'Stock history');
      await pressButton(page, 'Adjust');
      await capture('adjust', 'Count what you have');
      await fillField(page, 'How many you have now', '2 tablets');
      await pressButton(page, 'Save count');
      await capture('adjust-error', 'Use digits only');
      await fillField(page, 'How many you have now', '99999');
      await pressButton(page, 'Save count');
      await capture('largest-stock', 'Stock set to');
      await pressButton(page, 'Back');
      await pressButton(page, 'Restock');
      await capture('restock', 'to buy to last until');
    },
  },
  {
    name: 'categories',
    start: 'carer',
    async run({ page, capture }) {
      await openTab(page, 'Items');
      await pressButton(page, 'Categories');
      await capture('list', 'Choose an item’s categories');
      await pressButton(page, /Josephine/);
      await capture('edit', 'Edit category');
      await pressButton(page, 'Delete category');
      await capture('delete', 'Only the category is deleted');
      await pressButton(page, 'Delete');
      await pressButton(page, 'Add category');
      await pressButton(page, 'Save category');
      await capture('error', 'Enter a name');
      await fillField(page, 'Category name', 'Holiday');
      await pressButton(page, 'Save category');
      await pressButton(page, 'Back');
      await selectOption(page, 'Holiday');
      await capture('no-items', 'Nothing in this category');
    },
  },
  {
    name: 'stock',
    start: 'empty',
    async run({ page, preview, capture }) {
      await startNewItem(page, 'Zinc', '0.5');
      await page.getByRole('switch', { name: 'Auto-dose' }).click();
      await saveItem(page);
      await preview.call('setLocalTime', '2027-01-14 08:05');
      await openTab(page, 'Today');
      await selectOption(page, /12 January/);
      await capture('nothing-due', 'Nothing due');
      await pressButton(page, 'Back to today');
      await pressButton(page, /^Zinc, 08:00/);
      await capture('auto-dose-blocked', 'Auto-dose didn’t log this');
      await pressButton(page, 'Taken');
      await openTab(page, 'Items');
      await capture('negative-list', '1 item');
      await pressButton(page, /^Zinc/);
      await capture('negative-detail', 'Stock history');
      await pressButton(page, 'Refill');
      await capture('negative-refill', 'come off this refill');
      await fillField(page, 'Amount to add', '100');
      await pressButton(page, 'Add to stock');
      await pressButton(page, 'Back');
      await pressButton(page, 'Restock');
      await capture('nothing-to-buy', 'Nothing to buy');
    },
  },
];
