import type { AccountLink } from '../domain/account';
import type { Database } from '../platform/database';
import { upsertRow, type Row } from './rows';

type LinkRow = Omit<Row<AccountLink>, 'unconfirmedUploads'> & {
  id: number;
  unconfirmedUploads: string;
};

export function selectAccountLink(database: Database): AccountLink | null {
  const row = database.getFirstSync<LinkRow>('SELECT * FROM backup_meta', []);
  if (!row) return null;
  const { id: _id, isExpired, unconfirmedUploads, ...fields } = row;
  return {
    ...fields,
    isExpired: isExpired === 1,
    unconfirmedUploads: JSON.parse(unconfirmedUploads),
  };
}

export function upsertAccountLink(database: Database, link: AccountLink): void {
  const unconfirmedUploads = JSON.stringify(link.unconfirmedUploads);
  upsertRow(database, 'backup_meta', { ...link, id: 1, unconfirmedUploads });
}

/** Does nothing if the phone is no longer linked to `userId`. */
export function updateAccountLink(
  database: Database,
  userId: string,
  changes: Partial<AccountLink>,
): void {
  const link = selectAccountLink(database);
  if (link?.userId === userId) upsertAccountLink(database, { ...link, ...changes });
}

export function deleteAccountLink(database: Database): void {
  database.runSync('DELETE FROM backup_meta', []);
}
