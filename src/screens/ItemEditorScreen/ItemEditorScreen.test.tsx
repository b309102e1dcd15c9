import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { HeadlessApp } from '../../../test/support/headlessApp';
import {
  getFirstItem,
  renderItemEditor,
  renderNewItem,
  typeInto,
} from '../../../test/support/itemScreens';
import { installStatementHook } from '../../../test/support/statementHook';

afterEach(() => jest.restoreAllMocks());

test('every option is saved', async () => {
  const app = await renderNewItem();

  await app.press('Supplement', 'radio');
  await app.press('Unit: Tablet');
  await app.press('Drop', 'radio');
  await typeInto('Remind me to refill at', '14');
  await app.press('More options');
  await app.press('Instructions: None');
  await app.press('In my own words', 'radio');
  await typeInto('Your instructions', ' Under the tongue ');
  await typeInto('Notes', 'From the chemist');
  await app.press('Coral', 'radio');
  await app.press('Reminders', 'switch');
  await app.press('Save');

  expect(getFirstItem(app)).toMatchObject({
    kind: 'supplement',
    unit: 'drop',
    refillThresholdDays: 14,
    instruction: 'custom',
    instructionText: 'Under the tongue',
    notes: 'From the chemist',
    color: 'coral',
    remindersEnabled: false,
  });
});

test('bad input shows each error, keeps the text and saves nothing', async () => {
  const app = await renderNewItem();
  await typeInto('Name', '   ');
  await typeInto('How many you have', '2 tablets');

  await app.press('Save');

  expect(screen.getByRole('alert', { name: 'Enter a name' })).toBeVisible();
  expect(screen.getByRole('alert', { name: 'Use digits only, like 30 or 2.5' })).toBeVisible();
  expect(screen.getByLabelText('How many you have')).toHaveDisplayValue('2 tablets');
  expect(app.listQuantities()).toEqual([]);
});

test('a refused save scrolls to the topmost error', async () => {
  const app = await renderNewItem();
  await typeInto('Amount', '0');
  await typeInto('Remind me to refill at', '91');
  const tops = [700, 400];
  jest
    .spyOn(View.prototype as View, 'measureLayout')
    .mockImplementation((_container, onSuccess) => onSuccess(0, tops.pop()!, 0, 0));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

  await app.press('Save');
  await app.perform(() => new Promise((resolve) => requestAnimationFrame(resolve)));

  expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 384 }));
});

test('an error under More options opens it', async () => {
  const app = await renderNewItem();
  await app.press('More options');
  await typeInto('Notes', 'x'.repeat(1001));
  await app.press('More options');

  await app.press('Save');

  expect(screen.getByRole('alert', { name: 'Use 1000 characters or fewer' })).toBeVisible();
});

test('a double tap on Save creates one item', async () => {
  const app = await renderNewItem();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await app.perform(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(app.listQuantities()).toEqual([60_00]);
});

test('a failed save says so, keeps the form and can be repeated', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const platform = await createTestPlatform();
  const hook = installStatementHook(platform);
  const app = await renderNewItem({ platform });
  hook.listener = (sql) => {
    if (sql.includes('INTO items')) throw new Error('database or disk is full');
  };

  await app.press('Save');
  expect(screen.getByRole('alert', { name: /couldn’t be saved/ })).toBeVisible();

  hook.listener = null;
  await app.press('Save');
  expect(getFirstItem(app).name).toBe('Vitamin D');
});

test('leaving a changed form asks first', async () => {
  const app = await renderNewItem();

  await app.press('Close');
  await app.press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vitamin D');

  await app.press('Close');
  await app.press('Discard');
  expect(screen.getByRole('heading', { name: 'No items yet' })).toBeVisible();
});

test('leaving an unchanged form does not ask', async () => {
  const app = await renderItemEditor({});
  await app.press(/^Repeat: /);
  await app.press('More options');

  await app.press('Close');

  expect(screen.getByRole('heading', { name: 'Stock history' })).toBeVisible();
});

test('a dose taken while the editor is open survives the save', async () => {
  const app = await renderItemEditor({ quantity: 10_00 });
  await app.setTime('2027-01-14 08:00');
  await app.perform(() => new HeadlessApp(app.platform, app.store).pressButton('taken'));

  await app.press('Save');

  expect(app.listQuantities()).toEqual([9_00]);
});

test('negative stock does not block saving', async () => {
  const app = await renderItemEditor(
    { quantity: 0 },
    { arrange: (store, platform) => new HeadlessApp(platform, store).recordDose('taken') },
  );
  await typeInto('Name', 'Vitamin D3');

  await app.press('Save');

  expect(getFirstItem(app)).toMatchObject({ name: 'Vitamin D3', quantity: -1_00 });
});

test('a category created in the editor is assigned to the item', async () => {
  const app = await renderNewItem();

  await app.press('New category');
  await typeInto('Category name', 'Mum');
  await app.press('Save category');
  await app.press('Save');

  expect(getFirstItem(app).categories).toMatchObject([{ name: 'Mum' }]);
});

test('Look up name starts from the typed name', async () => {
  const app = await renderNewItem();

  await app.press('Look up name');

  expect(screen.getByDisplayValue('Vitamin D')).toBeVisible();
  expect(await screen.findByRole('alert', { name: /No connection, try again/ })).toBeVisible();
});

test('deleting asks first', async () => {
  const app = await renderItemEditor({});

  await app.press('Delete item');

  expect(screen.getByRole('heading', { name: 'Delete this item?' })).toBeVisible();
});

test('deleting returns to Items, even from a changed form', async () => {
  const app = await renderItemEditor({});
  await typeInto('Name', 'Changed');

  await app.press('Delete item');
  await app.press('Delete');

  expect(screen.getByRole('heading', { name: 'No items yet' })).toBeVisible();
});

test('deleting cancels the reminders', async () => {
  const app = await renderItemEditor({});

  await app.press('Delete item');
  await app.press('Delete');

  expect(app.platform.scheduler.state.getState().pending).toEqual([]);
});
