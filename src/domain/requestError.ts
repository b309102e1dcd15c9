/** Why an action that needs the server failed. Each reason has its own message. */
export type FailureReason =
  | 'noConnection'
  | 'noServerAddress'
  | 'serverUnavailable'
  | 'rateLimited'
  | 'cancelled'
  | 'invalidEmail'
  | 'mailUnavailable'
  | 'wrongCode'
  | 'expiredCode'
  | 'tooManyAttempts'
  | 'unauthorized'
  | 'tokenStoreUnavailable'
  | 'noBackup'
  | 'backupChanged'
  | 'backupTooLarge'
  | 'backupRequiresUpdate'
  | 'restoreRequiresUpdate'
  | 'invalidSnapshot'
  | 'writeFailed'
  | 'unexpected';

export class RequestError extends Error {
  readonly reason: FailureReason;
  /** Set only for `rateLimited`. */
  readonly retryAfterSeconds: number | null;

  constructor(reason: FailureReason, message: string, retryAfterSeconds: number | null = null) {
    super(message);
    this.name = 'RequestError';
    this.reason = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasFailureReason(error: unknown, reason: FailureReason): boolean {
  return error instanceof RequestError && error.reason === reason;
}
