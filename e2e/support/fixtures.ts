import { test as base, expect } from '@playwright/test';

import { BACKEND_TIMEOUT_MS, startBackend, type Backend } from './backend';
import { collectConsoleProblems } from './consoleProblems';
import { openPreview, type PreviewDriver } from './previewDriver';

interface TestFixtures {
  /** Must be empty when the test ends. A test that expects a message removes it. */
  consoleProblems: string[];
  /** A fresh install at 07:00 on 14 January 2027 in London, offline until a test uses `backend`. */
  preview: PreviewDriver;
  /** Connects the preview to the real server. Tests of one worker share its accounts. */
  backend: Backend;
}

export const test = base.extend<TestFixtures, { workerBackend: Backend }>({
  consoleProblems: [
    async ({ page }, provide) => {
      const problems = collectConsoleProblems(page);
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
  preview: [
    async ({ page }, provide) => {
      const preview = await openPreview(page);
      await preview.call('setOnline', false);
      await preview.call('setLocalTime', '2027-01-14 07:00');
      await preview.call('reinstallApp');
      await provide(preview);
    },
    { auto: true },
  ],
  workerBackend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],
  backend: async ({ preview, workerBackend }, provide) => {
    await preview.call('setApiUrl', workerBackend.apiUrl);
    await preview.call('setOnline', true);
    await provide(workerBackend);
  },
});

export { expect };
