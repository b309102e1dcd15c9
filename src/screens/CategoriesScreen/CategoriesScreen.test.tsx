import { screen } from '@testing-library/react-native';

import type { DoseApp } from '../../../test/support/doseScreens';
import { renderItems, typeInto } from '../../../test/support/itemScreens';

async function renderCategories(names: string[]): Promise<DoseApp> {
  const app = await renderItems([], {
    arrange: ({ actions }) =>
      names.forEach((name) => actions.saveCategory({ id: null, name, color: 'violet' })),
  });
  await app.press('Categories');
  return app;
}

test('without categories it explains what they are for', async () => {
  await renderCategories([]);

  expect(screen.getByRole('heading', { name: 'No categories yet' })).toBeVisible();
});

test('a category can be renamed, even by case alone', async () => {
  const app = await renderCategories(['mum']);
  await app.press('mum, No items');

  await typeInto('Category name', 'Mum');
  await app.press('Save category');

  expect(app.store.state.getState().categories).toMatchObject([{ name: 'Mum' }]);
});

test('a category can be recoloured', async () => {
  const app = await renderCategories(['Mum']);
  await app.press('Mum, No items');

  await app.press('Teal', 'radio');
  await app.press('Save category');

  expect(app.store.state.getState().categories).toMatchObject([{ color: 'teal' }]);
});

test('a duplicate name is refused beside the field', async () => {
  const app = await renderCategories(['Mum']);
  await app.press('Add category');
  await typeInto('Category name', ' MUM ');

  await app.press('Save category');

  expect(screen.getByRole('alert', { name: /already have a category/ })).toBeVisible();
  expect(app.store.state.getState().categories).toHaveLength(1);
});

test('cancelling the confirmation keeps the category', async () => {
  const app = await renderCategories(['Mum']);
  await app.press('Mum, No items');
  await app.press('Delete category');

  await app.press('Cancel');

  expect(app.store.state.getState().categories).toHaveLength(1);
});
