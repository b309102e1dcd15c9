import { fireEvent, screen } from '@testing-library/react-native';

import { createItemDraft } from './drafts';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export function pressControl(role: string, name: string | RegExp): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

/** Renders the app on Settings. By default it has one item, Vitamin D, due at 08:00. */
export async function renderOnSettings(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({
    arrange: ({ actions }) => actions.saveItem(createItemDraft()),
    ...options,
  });
  pressControl('tab', 'Settings');
  return app;
}

/** Opens the sheet of a Settings row and picks `option`. */
export async function chooseOption(app: RenderedApp, title: string, option: string): Promise<void> {
  pressControl('button', new RegExp(`^${title},`));
  await app.perform(() => pressControl('radio', option));
}
