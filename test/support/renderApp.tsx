import { act, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createAppStore, type AppStore } from '../../src/store/appStore';
import {
  createTestPlatform,
  type TestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';
import { TestDateTimePicker } from './TestDateTimePicker';

export interface RenderAppOptions extends TestPlatformOptions {
  /** A phone to start on, in place of a new one built from the other options. */
  platform?: TestPlatform;
  /** Default: true, so the app opens on Today. */
  skipOnboarding?: boolean;
  /** Runs before the first render, to store data through `store.actions`. */
  arrange?(store: AppStore, platform: TestPlatform): unknown;
}

export interface RenderedApp {
  platform: TestPlatform;
  store: AppStore;
  /** Runs `task` inside `act` and waits for the reminder sync: for clock moves, notifications and actions. */
  perform(task: () => unknown): Promise<void>;
  /** Ends the app's process. `renderApp({ platform })` is then a cold start. */
  close(): void;
}

export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { skipOnboarding = true, arrange } = options;
  const platform = options.platform ?? (await createTestPlatform(options));
  const store = createAppStore({ ...platform, DateTimePicker: TestDateTimePicker });

  async function perform(task: () => unknown): Promise<void> {
    await act(async () => {
      await task();
      await store.actions.waitForReminderSync();
    });
  }

  if (skipOnboarding) store.actions.updateSettings({ hasCompletedOnboarding: true });
  await arrange?.(store, platform);
  await store.actions.waitForReminderSync();
  const { unmount } = render(<App store={store} />);
  // Start-up queues its reminder sync only after several promises have settled.
  await perform(() => new Promise((resolve) => setImmediate(resolve)));

  return {
    platform,
    store,
    perform,
    close() {
      unmount();
      platform.closeApp();
    },
  };
}
