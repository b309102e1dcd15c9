import { fireEvent, screen } from '@testing-library/react-native';

import type { Dose } from '../../src/domain/dose';
import type { ItemDraft } from '../../src/domain/item';
import type { NotificationAction } from '../../src/platform/reminderScheduler';
import { createItemDraft } from './drafts';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export interface DoseApp extends RenderedApp {
  /** Presses a control and waits for the reminder sync. */
  press(
    name: string | RegExp,
    role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  ): Promise<void>;
  setTime(localTime: NonNullable<RenderAppOptions['localTime']>): Promise<void>;
  /** The stock of each item, in hundredths. */
  listQuantities(): number[];
  /** Today's doses as stored. */
  listDoses(): Dose[];
  /** Presses a button of the newest notification. */
  pressNotification(action: NotificationAction): Promise<void>;
}

/** Opens the app on Today with one item for each entry of `items`. */
export async function renderWithItems(
  items: Partial<ItemDraft>[],
  options: RenderAppOptions = {},
): Promise<DoseApp> {
  const app = await renderApp({
    ...options,
    async arrange(store, platform) {
      items.forEach((item) => store.actions.saveItem(createItemDraft(item)));
      await options.arrange?.(store, platform);
    },
  });
  return {
    ...app,
    async press(name, role = 'button') {
      const control = screen.getByRole(role, { name });
      await app.perform(() => fireEvent.press(control));
    },
    setTime: (localTime) => app.perform(() => app.platform.clock.setLocalTime(localTime)),
    listDoses() {
      const { queries, today } = app.store.state.getState();
      return queries!.listDoses(today, null);
    },
    pressNotification(action) {
      const { scheduler } = app.platform;
      const notification = scheduler.state.getState().displayed.at(-1)!;
      return app.perform(() => scheduler.pressButton(notification.id, action));
    },
    listQuantities: () => app.store.state.getState().items.map(({ quantity }) => quantity),
  };
}

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('button', { name });
}
