import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from '../platform/database';
import { upsertRow } from './rows';

export function selectSettings(database: Database): Settings {
  const rows = database.getAllSync<{ name: string; value: string }>('SELECT * FROM settings', []);
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  for (const [name, value] of Object.entries(changes)) {
    upsertRow(database, 'settings', { name, value: JSON.stringify(value) }, ['name']);
  }
}
