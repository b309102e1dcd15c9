import { ACCOUNT_FLOWS } from './account';
import { EDITOR_FLOWS } from './editor';
import { FIRST_START_FLOWS } from './firstStart';
import type { Flow } from './flow';
import { ITEM_FLOWS } from './items';
import { RECORD_FLOWS } from './records';
import { SETTINGS_FLOWS } from './settings';
import { TODAY_FLOWS } from './today';

/** Every screen, sheet and dialog, for the screenshots and for the accessibility tests. */
export const FLOWS: Flow[] = [
  ...FIRST_START_FLOWS,
  ...TODAY_FLOWS,
  ...ITEM_FLOWS,
  ...EDITOR_FLOWS,
  ...RECORD_FLOWS,
  ...SETTINGS_FLOWS,
  ...ACCOUNT_FLOWS,
];
