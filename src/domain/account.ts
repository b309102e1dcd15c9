import { toAsciiDigits } from './text';
import type { Instant } from './time';

export const SIGN_IN_CODE_LENGTH = 6;

export interface AccountLink {
  userId: string;
  email: string;
  /** The server no longer accepts this phone's token, so the address must be verified again. */
  isExpired: boolean;
  /** These three describe the backup that this phone last made or restored. */
  lastBackupAt: Instant | null;
  lastBackupSize: number | null;
  etag: string | null;
  /** The `createdAt` of each upload that got no answer since then. The server may have stored one. */
  unconfirmedUploads: Instant[];
}

/** The backup that the server holds. */
export interface BackupMetadata {
  schemaVersion: number;
  createdAt: Instant;
  sizeBytes: number;
  etag: string;
}

export interface TransferProgress {
  stage: 'connecting' | 'preparing' | 'uploading' | 'downloading' | 'validating' | 'restoring';
  /** Of the whole backup or restore, from 0 to 1. */
  fraction: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}

/** True if this phone made or restored `backup`. */
export function isOwnBackup(link: AccountLink, backup: BackupMetadata): boolean {
  return backup.etag === link.etag || link.unconfirmedUploads.includes(backup.createdAt);
}

/** Also removes the zero-width characters that pasted text can carry. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim()
    .toLowerCase();
}

/** Catches typing errors before a request is sent. The server decides what a valid address is. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/.test(email);
}

/** Takes the code from typed or pasted text, such as "123 456" or a whole sentence of the email. */
export function extractSignInCode(input: string): string {
  const text = toAsciiDigits(input);
  const standaloneCode = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`).exec(text)?.[0];
  return standaloneCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
