import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { WrapRow } from '../../../components/WrapRow';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../../domain/account';
import { useActions } from '../../../hooks/useAppStore';
import { formatRequestError } from '../../../i18n/requestErrorText';
import { StepScreen } from './StepScreen';

interface CodeStepProps {
  email: string;
  /** Called by Change address, and once the account is linked. */
  onLeave(): void;
}

export function CodeStep({ email, onLeave }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { linkAccount, requestSignInCode, showSnackbar, hideSnackbar } = useActions();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [request, setRequest] = useState<'verify' | 'resend' | null>(null);

  async function verifyCode(value: string): Promise<void> {
    if (request) return;
    if (value.length < SIGN_IN_CODE_LENGTH) return setError(t('account.link.incompleteCode'));
    setError(null);
    hideSnackbar();
    setRequest('verify');
    const result = await linkAccount(email, value);
    setRequest(null);
    if (result.ok) onLeave();
    else setError(formatRequestError(result.error));
  }

  async function resendCode(): Promise<void> {
    setError(null);
    setRequest('resend');
    const result = await requestSignInCode(email);
    setRequest(null);
    if (!result.ok) return setError(formatRequestError(result.error));
    setCode('');
    showSnackbar({ message: t('account.link.resent') });
  }

  function changeCode(text: string): void {
    const value = extractSignInCode(text);
    if (value === code) return;
    setCode(value);
    setError(null);
    if (value.length === SIGN_IN_CODE_LENGTH) void verifyCode(value);
  }

  return (
    <StepScreen
      icon={MailCheck}
      title={t('account.link.codeTitle')}
      message={t('account.link.codeMessage', { email })}
      footer={
        <Button
          label={t('account.link.verify')}
          isLoading={request === 'verify'}
          onPress={() => void verifyCode(code)}
        />
      }
    >
      <Card>
        {/* No `maxLength`: it would cut a pasted "123 456" short before the space is removed. */}
        <TextField
          label={t('account.link.codeLabel')}
          hint={t('account.link.codeHint')}
          error={error}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={() => void verifyCode(code)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
        />
      </Card>
      <WrapRow style={styles.links}>
        <Button
          label={t('account.link.resend')}
          variant="text"
          isLoading={request === 'resend'}
          isDisabled={request === 'verify'}
          onPress={() => void resendCode()}
        />
        <Button
          label={t('account.link.changeAddress')}
          variant="text"
          isDisabled={request !== null}
          onPress={onLeave}
        />
      </WrapRow>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly' } });
