import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ItemSummary } from '../../src/domain/forecast';
import type { ItemDraft } from '../../src/domain/item';
import { renderWithItems, type DoseApp } from './doseScreens';
import type { RenderAppOptions } from './renderApp';
import { pickDateTime } from './TestDateTimePicker';

/** Replaces a field's text and waits for the form's validation. */
export async function typeInto(label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Presses the button that opens a date or time picker, and confirms `value`. */
export async function pickValue(
  app: DoseApp,
  button: string | RegExp,
  value: string,
): Promise<void> {
  await app.press(button);
  pickDateTime(value);
  await app.perform(() => {});
}

export function getFirstItem(app: DoseApp): ItemSummary {
  return app.store.state.getState().items[0]!;
}

export async function renderItems(
  items: Partial<ItemDraft>[],
  options?: RenderAppOptions,
): Promise<DoseApp> {
  const app = await renderWithItems(items, options);
  await app.press('Items', 'tab');
  return app;
}

/** Goes from Items to the detail of the item whose name is `name`. */
export function openItem(app: DoseApp, name: string): Promise<void> {
  return app.press(new RegExp(`^${name}, `));
}

export async function renderItemDetail(
  item: Partial<ItemDraft>,
  options?: RenderAppOptions,
): Promise<DoseApp> {
  const app = await renderItems([item], options);
  await openItem(app, getFirstItem(app).name);
  return app;
}

export async function renderItemEditor(
  item: Partial<ItemDraft>,
  options?: RenderAppOptions,
): Promise<DoseApp> {
  const app = await renderItemDetail(item, options);
  await app.press('Edit');
  return app;
}

/** Opens the editor of a new item, and enters "Vitamin D" and 60. */
export async function renderNewItem(options?: RenderAppOptions): Promise<DoseApp> {
  const app = await renderItems([], options);
  await app.press('Add item');
  await typeInto('Name', 'Vitamin D');
  await typeInto('How many you have', '60');
  return app;
}
