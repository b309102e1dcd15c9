import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../database';

export function openDatabase(): Database {
  // Without `useNewConnection`, a retry would get the cached connection that has just failed.
  const database = openDatabaseSync('dosekeep.db', { useNewConnection: true });
  try {
    database.execSync('PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;');
  } catch (error) {
    database.closeSync();
    throw error;
  }
  return database;
}
