import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupMetadata, TransferOptions, TransferProgress } from '../domain/account';
import { RequestError } from '../domain/requestError';
import type { RequestResult } from '../store/requestResult';
import { useActions } from './useAppStore';

export type BackupStep =
  | { type: 'idle' }
  | { type: 'failed'; error: RequestError }
  | { type: 'backup' | 'restore'; progress: TransferProgress }
  | { type: 'conflict' | 'confirmRestore'; backup: BackupMetadata };

/** `BackupDialogs` draws every step but `failed`, which the caller shows beside its buttons. */
export interface BackupFlow {
  step: BackupStep;
  backUp(replacedEtag?: string): void;
  /** Asks for confirmation, after fetching the backup's metadata unless it is given. */
  requestRestore(backup?: BackupMetadata): void;
  restore(): void;
  /** Closes the dialog and aborts a running transfer. */
  cancel(): void;
  /** Shows `error`. A refused token opens the link screen instead. */
  showFailure(error: RequestError): void;
}

const IDLE: BackupStep = { type: 'idle' };

export function useBackupFlow(onComplete?: () => void): BackupFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const [step, setStep] = useState<BackupStep>(IDLE);
  const transfer = useRef<AbortController | null>(null);
  useEffect(() => () => transfer.current?.abort(), []);

  function showFailure(error: RequestError): void {
    const isShown = error.reason !== 'unauthorized' && error.reason !== 'cancelled';
    setStep(isShown ? { type: 'failed', error } : IDLE);
    if (error.reason === 'unauthorized') navigation.navigate('LinkAccount');
  }

  function completeTransfer(type: 'backup' | 'restore'): void {
    setStep(IDLE);
    actions.showSnackbar({ message: t(`account.complete.${type}`) });
    onComplete?.();
  }

  async function runTransfer<Value>(
    type: 'backup' | 'restore',
    start: (options: TransferOptions) => Promise<RequestResult<Value>>,
    onSuccess: (value: Value) => void,
  ): Promise<void> {
    if (transfer.current) return;
    const controller = new AbortController();
    transfer.current = controller;
    actions.hideSnackbar();
    setStep({ type, progress: { stage: 'connecting', fraction: 0 } });
    const result = await start({
      signal: controller.signal,
      onProgress(progress) {
        if (transfer.current === controller) setStep({ type, progress });
      },
    });
    transfer.current = null;
    if (result.ok) onSuccess(result.value);
    else showFailure(result.error);
  }

  function askToRestore(backup: BackupMetadata | null): void {
    if (backup) setStep({ type: 'confirmRestore', backup });
    else showFailure(new RequestError('noBackup', 'The account has no backup'));
  }

  return {
    step,
    showFailure,
    backUp: (replacedEtag) =>
      void runTransfer(
        'backup',
        (options) => actions.backUp({ ...options, replacedEtag }),
        (outcome) => (outcome.type === 'conflict' ? setStep(outcome) : completeTransfer('backup')),
      ),
    requestRestore: (backup) =>
      backup
        ? askToRestore(backup)
        : void runTransfer(
            'restore',
            ({ signal }) => actions.fetchBackupMetadata(signal),
            askToRestore,
          ),
    restore: () =>
      void runTransfer('restore', actions.restoreBackup, () => completeTransfer('restore')),
    // A transfer keeps its dialog until it has ended, since it may be too late to abort it.
    cancel: () => (transfer.current ? transfer.current.abort() : setStep(IDLE)),
  };
}
