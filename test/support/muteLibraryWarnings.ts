import { format } from 'node:util';

/** Messages that a library causes by itself. Every other message is printed. */
const LIBRARY_WARNINGS = [
  // Both set their own state from a timer, which can fire between the steps of a test.
  /^An update to (VirtualizedList|BottomTabView) inside a test was not wrapped in act/,
  // react-native-draggable-flatlist imports it.
  /^InteractionManager has been deprecated/,
];

export function muteLibraryWarnings(): void {
  for (const level of ['error', 'warn'] as const) {
    const print = console[level];
    console[level] = (...args: unknown[]): void => {
      const message = format(...args);
      if (!LIBRARY_WARNINGS.some((pattern) => pattern.test(message))) print(...args);
    };
  }
}
