import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupFlow } from '../hooks/useBackupFlow';
import { useBackupSummary } from '../hooks/useBackupSummary';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** The progress, the restore confirmation or the conflict choice, whichever `flow` is at. */
export function BackupDialogs({ flow }: { flow: BackupFlow }): ReactElement | null {
  const { t } = useTranslation();
  const formatSummary = useBackupSummary();
  const { step, cancel } = flow;

  switch (step.type) {
    case 'backup':
    case 'restore': {
      const title = t(`account.progress.${step.type}`);
      return (
        <Dialog title={title} message={t('account.progress.message')} onCancel={cancel}>
          <ProgressBar label={title} fraction={step.progress.fraction} />
          <Text variant="detail" weight="medium" color="secondary">
            {t(`account.progress.stage.${step.progress.stage}`)}
          </Text>
        </Dialog>
      );
    }
    case 'confirmRestore':
      return (
        <Dialog
          key={step.type}
          title={t('account.restoreDialog.title')}
          message={t('account.restoreDialog.message', { summary: formatSummary(step.backup) })}
          confirmLabel={t('account.restoreDialog.confirm')}
          isDestructive
          onConfirm={flow.restore}
          onCancel={cancel}
        />
      );
    case 'conflict':
      return (
        <Dialog
          key={step.type}
          title={t('account.conflictDialog.title')}
          message={t('account.conflictDialog.message', { summary: formatSummary(step.backup) })}
          confirmLabel={t('account.restore')}
          onConfirm={() => flow.requestRestore(step.backup)}
          onCancel={cancel}
        >
          <Button
            label={t('account.conflictDialog.replace')}
            variant="destructive"
            onPress={() => flow.backUp(step.backup.etag)}
          />
        </Dialog>
      );
    default:
      return null;
  }
}
