import { selectItems } from '../../db/items';
import { selectSettings, updateSettings } from '../../db/settings';
import { replaceSnapshotTables } from '../../db/snapshotRows';
import type { TransferOptions } from '../../domain/account';
import { RequestError } from '../../domain/requestError';
import type { AccountSession } from '../accountLink';
import { catchUp } from '../catchUp';
import type { WriteContext } from '../context';
import { saveLastBackup } from './backUp';
import { reportProgress, yieldToUi } from './transferProgress';
import { assertSupportedVersion, validateSnapshot, type ValidSnapshot } from './validateSnapshot';

function applySnapshot(context: WriteContext, { rowsByTable, settings }: ValidSnapshot): void {
  const { database } = context;
  replaceSnapshotTables(database, rowsByTable);
  // A restore must never put medicine names on a lock screen that hid them.
  const privateReminders = settings.privateReminders || selectSettings(database).privateReminders;
  updateSettings(database, { ...settings, privateReminders });
  // The transaction's own catch-up ran on the replaced data.
  catchUp({ ...context, initialItems: selectItems(database) });
}

/** Downloads and validates the account's backup, then replaces the phone's data in one transaction. */
export async function restoreBackup(
  { api, write, waitForReminderSync, link, token }: AccountSession,
  options: TransferOptions,
): Promise<void> {
  const { signal } = options;
  reportProgress(options, 'connecting');
  const metadata = await api.getBackupMetadata({ token, signal });
  if (!metadata) throw new RequestError('noBackup', 'The account has no backup');
  assertSupportedVersion(metadata.schemaVersion);
  const { sizeBytes } = metadata;

  reportProgress(options, 'downloading');
  const { snapshot, etag } = await api.getBackup({
    token,
    signal,
    onDownloadProgress: (length) => reportProgress(options, 'downloading', length / sizeBytes),
  });
  const valid = await validateSnapshot(snapshot, (fraction) =>
    yieldToUi(options, 'validating', fraction),
  );

  await yieldToUi(options, 'restoring');
  // A running sync would store alert states for items that no longer exist.
  await waitForReminderSync();
  write((context) => {
    applySnapshot(context, valid);
    saveLastBackup(context.database, link.userId, { createdAt: valid.createdAt, sizeBytes, etag });
  });
}
