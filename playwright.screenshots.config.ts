import { defineConfig } from '@playwright/test';

import endToEndConfig from './playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  use: { ...endToEndConfig.use, deviceScaleFactor: 2 },
});
