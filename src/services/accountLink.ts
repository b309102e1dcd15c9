import type { ApiClient } from '../api/apiClient';
import {
  deleteAccountLink,
  selectAccountLink,
  updateAccountLink,
  upsertAccountLink,
} from '../db/backupMeta';
import type { AccountLink } from '../domain/account';
import { hasFailureReason, RequestError } from '../domain/requestError';
import type { Database } from '../platform/database';
import type { TokenStore } from '../platform/platform';
import type { WriteContext } from './context';

export interface AccountContext {
  api: ApiClient;
  tokenStore: TokenStore;
  database: Database;
  /** Commits `task` after catch-up. Throws a `writeFailed` error if that fails. */
  write<Value>(task: (context: WriteContext) => Value): Value;
  waitForReminderSync(): Promise<void>;
}

export interface AccountSession extends AccountContext {
  link: AccountLink;
  token: string;
}

function throwTokenStoreError(error: unknown): never {
  throw new RequestError('tokenStoreUnavailable', `The token store failed: ${String(error)}`);
}

/** A token that the server refuses is harmless, and the next link overwrites it. */
function discardInvalidToken(tokenStore: TokenStore): Promise<void> {
  return tokenStore.clear().catch(() => undefined);
}

export async function linkAccount(
  { api, tokenStore, write }: AccountContext,
  email: string,
  code: string,
): Promise<void> {
  const { token, userId } = await api.verifyCode({ email, code });
  await tokenStore.write(token).catch(throwTokenStoreError);
  write(({ database }) => {
    const previous = selectAccountLink(database);
    const backupState =
      previous?.userId === userId
        ? previous
        : { lastBackupAt: null, lastBackupSize: null, etag: null, unconfirmedUploads: [] };
    upsertAccountLink(database, { ...backupState, userId, email, isExpired: false });
  });
}

export async function unlinkAccount({ tokenStore, write }: AccountContext): Promise<void> {
  await tokenStore.clear().catch(throwTokenStoreError);
  write(({ database }) => deleteAccountLink(database));
}

/** Runs `task` with the token. A missing or refused token expires the link; a locked keychain does not. */
export async function runWithSession<Value>(
  context: AccountContext,
  task: (session: AccountSession) => Promise<Value>,
): Promise<Value> {
  const link = selectAccountLink(context.database);
  if (!link || link.isExpired) throw new RequestError('unauthorized', 'No account is linked');
  try {
    const token = await context.tokenStore.read().catch(throwTokenStoreError);
    if (token === null) throw new RequestError('unauthorized', 'The token store is empty');
    return await task({ ...context, link, token });
  } catch (error) {
    if (hasFailureReason(error, 'unauthorized')) {
      await discardInvalidToken(context.tokenStore);
      context.write(({ database }) =>
        updateAccountLink(database, link.userId, { isExpired: true }),
      );
    }
    throw error;
  }
}

export async function deleteAccount(session: AccountSession): Promise<void> {
  await session.api.deleteAccount({ token: session.token });
  await discardInvalidToken(session.tokenStore);
  session.write(({ database }) => deleteAccountLink(database));
}
