import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupDialogs } from '../../../components/BackupDialogs';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { isOwnBackup, type AccountLink, type BackupMetadata } from '../../../domain/account';
import { useActions } from '../../../hooks/useAppStore';
import { useBackupFlow } from '../../../hooks/useBackupFlow';
import { useBackupSummary } from '../../../hooks/useBackupSummary';
import type { RequestResult } from '../../../store/requestResult';
import { StepScreen } from './StepScreen';

/** Says whether the account has a backup, and offers the fitting next step. */
export function LinkedStep({ link }: { link: AccountLink }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fetchBackupMetadata } = useActions();
  const formatSummary = useBackupSummary();
  const flow = useBackupFlow(() => navigation.goBack());
  const [result, setResult] = useState<RequestResult<BackupMetadata | null> | null>(null);

  useEffect(() => {
    if (result) return;
    const controller = new AbortController();
    void fetchBackupMetadata(controller.signal).then((answer) => {
      if (!controller.signal.aborted) setResult(answer);
    });
    return () => controller.abort();
  }, [result, fetchBackupMetadata]);

  function renderStatus(): ReactElement {
    if (!result) {
      return (
        <ListGroup>
          <ListRow icon={Cloud} tone="neutral" title={t('account.link.checking')} />
        </ListGroup>
      );
    }
    if (!result.ok) return <RequestErrorBanner error={result.error} />;
    const backup = result.value;
    return (
      <ListGroup>
        <ListRow
          icon={backup ? CloudDownload : CloudUpload}
          title={t(backup ? 'account.link.backupFound' : 'account.link.noBackup')}
          description={backup ? formatSummary(backup) : t('account.link.noBackupMessage')}
        />
      </ListGroup>
    );
  }

  function renderAction(): ReactElement | null {
    if (!result) return null;
    if (!result.ok) return <Button label={t('common.retry')} onPress={() => setResult(null)} />;
    const backup = result.value;
    // After an expired link, this phone's data is newer than its own last backup.
    return backup && !isOwnBackup(link, backup) ? (
      <Button label={t('account.restore')} onPress={() => flow.requestRestore(backup)} />
    ) : (
      <Button label={t('account.backUpNow')} onPress={flow.backUp} />
    );
  }

  return (
    <StepScreen
      icon={UserCheck}
      title={t('account.link.linkedTitle')}
      message={link.email}
      footer={
        <>
          {renderAction()}
          <Button label={t('account.link.notNow')} variant="text" onPress={navigation.goBack} />
        </>
      }
    >
      {flow.step.type === 'failed' && <RequestErrorBanner error={flow.step.error} />}
      {renderStatus()}
      <BackupDialogs flow={flow} />
    </StepScreen>
  );
}
