import type { ConsoleMessage, Page } from '@playwright/test';

/** Messages that neither come from the app nor show a fault in it. */
const IGNORED_MESSAGES = [
  // Chromium logs every failed request, including those that the app handles, such as a 404 for "no backup".
  /^Failed to load resource/,
  // A development bundle notes the setting that the accessibility tests turn on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

function isProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))
  );
}

/** Returns a list that grows with the page's console errors, warnings and uncaught exceptions. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (isProblem(message)) problems.push(message.text());
  });
  return problems;
}
