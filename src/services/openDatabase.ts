import { migrateDatabase } from '../db/migrations';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';

/** Throws, and leaves the file as it was, if the database cannot be opened or migrated. */
export function openDatabase(platform: Pick<Platform, 'openDatabase'>): {
  database: Database;
  isNew: boolean;
} {
  const database = platform.openDatabase();
  try {
    return { database, isNew: migrateDatabase(database) === 0 };
  } catch (error) {
    database.closeSync();
    throw error;
  }
}

/** The iOS keychain, and possibly scheduled notifications, survive an uninstall. */
export async function clearPreviousInstallation({
  tokenStore,
  scheduler,
}: Platform): Promise<void> {
  await Promise.all([scheduler.cancelAll(), tokenStore.clear()]);
}
