import { fireEvent, screen } from '@testing-library/react-native';

import type { DoseApp } from '../../../test/support/doseScreens';
import { createItemDraft, createScheduleDraft } from '../../../test/support/drafts';
import { HeadlessApp } from '../../../test/support/headlessApp';
import { getFirstItem, renderItems } from '../../../test/support/itemScreens';

function listNames(app: DoseApp): string[] {
  return app.store.state.getState().items.map(({ name }) => name);
}

/** Iron and Metformin are Mum's; Zinc, between them, is not. */
function renderFamily(): Promise<DoseApp> {
  return renderItems([], {
    arrange({ actions, state }) {
      actions.saveCategory({ id: null, name: 'Mum', color: 'violet' });
      const categoryIds = state.getState().categories.map(({ id }) => id);
      actions.saveItem(createItemDraft({ name: 'Iron', categoryIds }));
      actions.saveItem(createItemDraft({ name: 'Zinc' }));
      actions.saveItem(createItemDraft({ name: 'Metformin', categoryIds }));
    },
  });
}

test.each([
  ['as needed', { schedules: [] }, '100 tablets, As needed'],
  ['low', { quantity: 3_00 }, '3 tablets, 3 days left, Low stock'],
  [
    'not started',
    { schedules: [createScheduleDraft({ startDate: '2027-02-01' })] },
    '100 tablets, Starts later',
  ],
  [
    'finished',
    { schedules: [createScheduleDraft({ endDate: '2027-01-10' })] },
    '100 tablets, Finished',
  ],
  [
    'low but covered',
    { quantity: 3_00, schedules: [createScheduleDraft({ endDate: '2027-01-15' })] },
    '3 tablets, 3 days left, Enough to finish the course',
  ],
])('an item that is %s says so', async (_state, item, expected) => {
  await renderItems([item]);

  expect(screen.getByRole('button', { name: `Vitamin D, ${expected}` })).toBeVisible();
});

test('a paused item shows a dash for its days left', async () => {
  const app = await renderItems([{}]);

  await app.perform(() => app.store.actions.setItemPaused(getFirstItem(app).id, true));

  expect(screen.getByRole('button', { name: 'Vitamin D, 100 tablets, Paused' })).toBeVisible();
  expect(screen.getByText('—')).toBeVisible();
});

test('negative stock reads "0 left, recount"', async () => {
  await renderItems([{ quantity: 0 }], {
    arrange: (store, platform) => new HeadlessApp(platform, store).recordDose('taken'),
  });

  expect(screen.getByText('0 left, recount')).toBeVisible();
});

test('the category filter hides the other items', async () => {
  const app = await renderFamily();

  await app.press('Mum', 'radio');

  expect(screen.getByText('2 items')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Zinc/ })).toBeNull();
});

test('a new item starts in the filtered category', async () => {
  const app = await renderFamily();
  await app.press('Mum', 'radio');

  await app.press('Add item');

  expect(screen.getByRole('checkbox', { name: 'Mum' })).toBeChecked();
});

test('Move down in a filtered list leaves the hidden items in place', async () => {
  const app = await renderFamily();
  await app.press('Mum', 'radio');
  const card = screen.getByRole('button', { name: /^Iron, / });

  await app.perform(() =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }),
  );

  expect(listNames(app)).toEqual(['Metformin', 'Zinc', 'Iron']);
});

test('the first item offers only Move down', async () => {
  await renderFamily();

  expect(screen.getByRole('button', { name: /^Iron, / })).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});
