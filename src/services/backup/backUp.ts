import { updateAccountLink } from '../../db/backupMeta';
import { isOwnBackup, type BackupMetadata, type TransferOptions } from '../../domain/account';
import { hasFailureReason, RequestError } from '../../domain/requestError';
import type { Database } from '../../platform/database';
import type { AccountSession } from '../accountLink';
import { serializeSnapshot } from './serializeSnapshot';
import { reportProgress, yieldToUi } from './transferProgress';

const MAX_SNAPSHOT_BYTES = 128 * 1024 * 1024;

export interface BackupOptions extends TransferOptions {
  /** The ETag of a conflicting backup that the user chose to replace. */
  replacedEtag?: string;
}

export type BackupOutcome = { type: 'stored' } | { type: 'conflict'; backup: BackupMetadata };

export function saveLastBackup(
  database: Database,
  userId: string,
  backup: Omit<BackupMetadata, 'schemaVersion'>,
): void {
  updateAccountLink(database, userId, {
    lastBackupAt: backup.createdAt,
    lastBackupSize: backup.sizeBytes,
    etag: backup.etag,
    unconfirmedUploads: [],
  });
}

async function uploadSnapshot(
  { api, write, link, token }: AccountSession,
  replacedEtag: string | null,
  options: TransferOptions,
): Promise<void> {
  await yieldToUi(options, 'preparing');
  const { json, ...backup } = write((context) => {
    const unconfirmedUploads = [...link.unconfirmedUploads, context.clock.now];
    updateAccountLink(context.database, link.userId, { unconfirmedUploads });
    return serializeSnapshot(context);
  });
  if (backup.sizeBytes > MAX_SNAPSHOT_BYTES) {
    const message = `sizeBytes ${backup.sizeBytes} exceeds ${MAX_SNAPSHOT_BYTES}`;
    throw new RequestError('backupTooLarge', message);
  }
  reportProgress(options, 'uploading');
  const etag = await api.putBackup(json, replacedEtag, {
    token,
    signal: options.signal,
    onUploadProgress: (fraction) => reportProgress(options, 'uploading', fraction),
  });
  write(({ database }) => saveLastBackup(database, link.userId, { ...backup, etag }));
}

/**
 * Uploads a snapshot, unless that would replace a backup that this phone neither made nor restored.
 * The metadata is read first, so that a conflict or a missing connection costs no upload.
 */
export async function backUp(
  session: AccountSession,
  options: BackupOptions,
  attemptsLeft = 2,
): Promise<BackupOutcome> {
  const { api, link, token } = session;
  reportProgress(options, 'connecting');
  const backup = await api.getBackupMetadata({ token, signal: options.signal });
  if (backup && !isOwnBackup(link, backup) && backup.etag !== options.replacedEtag) {
    return { type: 'conflict', backup };
  }
  try {
    await uploadSnapshot(session, backup?.etag ?? null, options);
    return { type: 'stored' };
  } catch (error) {
    // Another phone's upload, or a delayed one of this phone, arrived after the metadata was read.
    if (!hasFailureReason(error, 'backupChanged') || attemptsLeft === 1) throw error;
    return backUp(session, options, attemptsLeft - 1);
  }
}
