import { updateSettings } from '../db/settings';
import type { Settings } from '../domain/settings';
import type { WriteContext } from './context';

export function saveSettings({ database }: WriteContext, changes: Partial<Settings>): void {
  updateSettings(database, changes);
}
