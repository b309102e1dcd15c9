import type { BackupMetadata, TransferOptions } from '../domain/account';
import { RequestError } from '../domain/requestError';
import {
  deleteAccount,
  linkAccount,
  runWithSession,
  unlinkAccount,
  type AccountContext,
  type AccountSession,
} from '../services/accountLink';
import { backUp, type BackupOptions, type BackupOutcome } from '../services/backup/backUp';
import { restoreBackup } from '../services/backup/restoreBackup';
import { toRequestResult, type RequestResult } from './requestResult';
import type { StoreCore } from './storeCore';

/** None of these rejects. `email` must be normalized. The link is read with `queries.getAccountLink`. */
export interface AccountActions {
  requestSignInCode(email: string): Promise<RequestResult>;
  linkAccount(email: string, code: string): Promise<RequestResult>;
  unlinkAccount(): Promise<RequestResult>;
  deleteAccount(): Promise<RequestResult>;
  /** The value is `null` if the account has no backup. */
  fetchBackupMetadata(signal?: AbortSignal): Promise<RequestResult<BackupMetadata | null>>;
  backUp(options?: BackupOptions): Promise<RequestResult<BackupOutcome>>;
  restoreBackup(options?: TransferOptions): Promise<RequestResult>;
}

export function createAccountActions(core: StoreCore): AccountActions {
  const { api } = core;

  function createContext(): AccountContext {
    return {
      api,
      tokenStore: core.platform.tokenStore,
      database: core.getDatabase(),
      write(task) {
        const result = core.commit(task);
        if (result.ok) return result.value;
        // The caller shows this failure, in place of the general snackbar.
        core.state.setState({ snackbar: null });
        throw new RequestError('writeFailed', 'The transaction was rolled back');
      },
      waitForReminderSync: core.reminders.waitUntilIdle,
    };
  }

  function runAuthorized<Value>(
    task: (session: AccountSession) => Promise<Value>,
  ): Promise<RequestResult<Value>> {
    return toRequestResult(() => runWithSession(createContext(), task));
  }

  return {
    requestSignInCode: (email) => toRequestResult(() => api.requestCode({ email })),
    linkAccount: (email, code) => toRequestResult(() => linkAccount(createContext(), email, code)),
    unlinkAccount: () => toRequestResult(() => unlinkAccount(createContext())),
    deleteAccount: () => runAuthorized(deleteAccount),
    fetchBackupMetadata: (signal) =>
      runAuthorized(({ token }) => api.getBackupMetadata({ token, signal })),
    backUp: (options = {}) => runAuthorized((session) => backUp(session, options)),
    restoreBackup: (options = {}) =>
      runAuthorized(async (session) => {
        await restoreBackup(session, options);
        await core.reminders.sync('all');
      }),
  };
}
