import type { Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/previewControls';

const PHONE_INSETS = { top: 47, bottom: 34 };

export interface PreviewDriver {
  /** Calls a method of the preview's controls: `preview.call('advanceMinutes', 60)`. */
  call<Name extends keyof PreviewControls>(
    name: Name,
    ...args: Parameters<PreviewControls[Name]>
  ): Promise<Awaited<ReturnType<PreviewControls[Name]>>>;
  reload(): Promise<void>;
  /** Confirms the open picker with `value`: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  pickDateTime(value: string): Promise<void>;
}

/** Opens the preview with a phone's safe-area insets. */
export async function openPreview(page: Page): Promise<PreviewDriver> {
  async function waitForControls(): Promise<void> {
    await page.waitForFunction(() => window.preview !== undefined);
  }

  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  // Cuts a running preview's hot reloading off, so that saving a file does not disturb the test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto('/');
  await waitForControls();

  const driver: PreviewDriver = {
    call: (name, ...args) =>
      page.evaluate(
        ([methodName, methodArgs]) =>
          Reflect.apply(window.preview![methodName], undefined, methodArgs),
        [name as keyof PreviewControls, args as unknown[]] as const,
      ),
    async reload() {
      await driver.call('saveState');
      await page.reload();
      await waitForControls();
    },
    async pickDateTime(value) {
      await page.getByLabel('Picker value').fill(value);
      await page.getByRole('button', { name: 'Confirm picker' }).click();
    },
  };
  return driver;
}
