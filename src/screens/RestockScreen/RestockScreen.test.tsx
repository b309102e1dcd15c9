import { screen } from '@testing-library/react-native';

import type { DoseApp } from '../../../test/support/doseScreens';
import { createItemDraft, createScheduleDraft } from '../../../test/support/drafts';
import { getFirstItem, renderItems } from '../../../test/support/itemScreens';
import { pickDateTime } from '../../../test/support/TestDateTimePicker';

async function renderRestock(...args: Parameters<typeof renderItems>): Promise<DoseApp> {
  const app = await renderItems(...args);
  await app.press('Restock');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the amount to buy follows the period', async () => {
  const app = await renderRestock([{ quantity: 10_00 }]);
  expect(screen.getByText('Buy 20 tablets')).toBeVisible();

  await app.press('90 days', 'radio');

  expect(screen.getByText('Buy 80 tablets')).toBeVisible();
});

test('a chosen date is included', async () => {
  const app = await renderRestock([{ quantity: 10_00 }]);

  await app.press('A date', 'radio');
  pickDateTime('2027-01-24');

  expect(screen.getByText('Buy 1 tablet')).toBeVisible();
});

test('part of a unit is rounded up', async () => {
  await renderRestock([{ quantity: 10_50 }]);

  expect(screen.getByText('Buy 20 tablets')).toBeVisible();
});

test('with enough of everything there is nothing to buy or share', async () => {
  await renderRestock([{ quantity: 30_00 }]);

  expect(screen.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share list' })).toBeNull();
});

test('without items it offers to add one', async () => {
  await renderRestock([]);

  expect(screen.getByRole('heading', { name: 'Nothing to restock yet' })).toBeVisible();
});

test('a refill in place offers the last amount', async () => {
  const app = await renderRestock([{ quantity: 1_00 }]);
  await app.perform(() => app.store.actions.refillItem(getFirstItem(app).id, 14_00));

  await app.press('Refill Vitamin D');
  expect(screen.getByLabelText('Amount to add')).toHaveDisplayValue('14');
  await app.press('Add to stock');

  expect(screen.getByText('Buy 1 tablet')).toBeVisible();
});

test('the shared list names each item to buy once, by category', async () => {
  const finishingCourse = [createScheduleDraft({ endDate: '2027-01-15' })];
  const app = await renderRestock(
    [
      { name: 'Ibuprofen', quantity: 2_00, lowStockQuantity: 4_00, schedules: [] },
      { name: 'Amoxicillin', quantity: 2_00, schedules: finishingCourse },
    ],
    {
      arrange({ actions, state }) {
        actions.saveCategory({ id: null, name: 'Mum', color: 'violet' });
        actions.saveCategory({ id: null, name: 'Vitamins', color: 'teal' });
        const categoryIds = state.getState().categories.map(({ id }) => id);
        actions.saveItem(createItemDraft({ quantity: 10_00, categoryIds }));
      },
    },
  );

  await app.press('Share list');

  expect(app.platform.fileExporter.texts).toEqual([
    'To buy, to last until 12 Feb 2027\n\nMum\n• Vitamin D: 20 tablets\n\nNo category\n• Ibuprofen: Running low',
  ]);
});

test('a failed share says so', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderRestock([{ quantity: 10_00 }]);
  jest.spyOn(app.platform.fileExporter, 'shareText').mockRejectedValue(new Error('No activity'));

  await app.press('Share list');

  expect(screen.getByRole('alert', { name: /couldn’t be shared/ })).toBeVisible();
});
