import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupDialogs } from '../../../components/BackupDialogs';
import { Button } from '../../../components/Button';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import type { AccountLink } from '../../../domain/account';
import { useAccountLink } from '../../../hooks/useAccountLink';
import { useBackupFlow, type BackupFlow } from '../../../hooks/useBackupFlow';
import { useBackupSummary } from '../../../hooks/useBackupSummary';
import { createThemedStyles, spacing } from '../../../theme';
import { AccountCard } from './AccountCard';
import { AccountRemovalRows } from './AccountRemovalRows';

function LinkPrompt({
  expiredEmail,
  children,
}: PropsWithChildren<{ expiredEmail?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = expiredEmail ? 'expired' : 'unlinked';
  return (
    <AccountCard
      icon={expiredEmail ? CloudAlert : CloudUpload}
      tone={expiredEmail ? 'warning' : 'accent'}
      title={t(`account.${state}.title`)}
      message={t(`account.${state}.message`, { email: expiredEmail ?? '' })}
    >
      {children}
      <Button
        label={t('account.link.title')}
        variant="tonal"
        onPress={() => navigation.navigate('LinkAccount')}
      />
    </AccountCard>
  );
}

function BackupCard({
  link,
  flow,
  children,
}: PropsWithChildren<{ link: AccountLink; flow: BackupFlow }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatSummary = useBackupSummary();
  const { lastBackupAt: createdAt, lastBackupSize: sizeBytes } = link;
  const summary =
    createdAt === null || sizeBytes === null ? null : formatSummary({ createdAt, sizeBytes });
  return (
    <AccountCard
      icon={summary ? CloudCheck : CloudUpload}
      tone={summary ? 'accent' : 'neutral'}
      // The zero-width space lets a long address wrap at the @ and not inside a word.
      title={link.email.replace('@', '\u200b@')}
      message={summary ? t('account.lastBackup', { summary }) : t('account.neverBackedUp')}
    >
      {children}
      <View style={styles.buttons}>
        <Button label={t('account.backUpNow')} onPress={flow.backUp} style={styles.button} />
        <Button
          label={t('account.restore')}
          variant="tonal"
          onPress={flow.requestRestore}
          style={styles.button}
        />
      </View>
    </AccountCard>
  );
}

function LinkedAccount({ link }: { link: AccountLink }): ReactElement {
  const flow = useBackupFlow();
  const banner = flow.step.type === 'failed' && <RequestErrorBanner error={flow.step.error} />;
  return (
    <>
      {link.isExpired ? (
        <LinkPrompt expiredEmail={link.email}>{banner}</LinkPrompt>
      ) : (
        <BackupCard link={link} flow={flow}>
          {banner}
        </BackupCard>
      )}
      <AccountRemovalRows link={link} onError={flow.showFailure} />
      <BackupDialogs flow={flow} />
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const link = useAccountLink();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('account.title')} />
      {link ? <LinkedAccount link={link} /> : <LinkPrompt />}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  section: { gap: spacing.sm },
  buttons: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  button: isLargeText ? {} : { flexGrow: 1, flexShrink: 1 },
}));
