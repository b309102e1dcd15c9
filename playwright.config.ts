import { defineConfig } from '@playwright/test';
import which from 'which';

import { EXPORTED_PREVIEW_PORT, PREVIEW_URL } from './e2e/support/previewAddress';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  testIgnore: 'screenshots/**',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `expo export --platform web && expo serve --port ${EXPORTED_PREVIEW_PORT}`,
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1' },
        url: PREVIEW_URL,
        timeout: 600_000,
      },
});
