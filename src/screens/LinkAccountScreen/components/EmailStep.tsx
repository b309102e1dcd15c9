import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { isPlausibleEmail, normalizeEmail } from '../../../domain/account';
import { useActions } from '../../../hooks/useAppStore';
import { formatRequestError } from '../../../i18n/requestErrorText';
import { StepScreen } from './StepScreen';

interface EmailStepProps {
  initialEmail: string;
  isLinkExpired: boolean;
  onCodeSent(email: string): void;
}

export function EmailStep({
  initialEmail,
  isLinkExpired,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { requestSignInCode } = useActions();
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);

  async function sendCode(): Promise<void> {
    if (isSending) return;
    const email = normalizeEmail(text);
    if (!isPlausibleEmail(email)) return setError(t('account.error.invalidEmail'));
    setError(null);
    setIsSending(true);
    const result = await requestSignInCode(email);
    setIsSending(false);
    if (result.ok) onCodeSent(email);
    else setError(formatRequestError(result.error));
  }

  return (
    <StepScreen
      icon={Mail}
      title={t(isLinkExpired ? 'account.expired.title' : 'account.link.emailTitle')}
      message={t(isLinkExpired ? 'account.link.expiredMessage' : 'account.link.emailMessage')}
      footer={
        <Button
          label={t('account.link.sendCode')}
          isLoading={isSending}
          onPress={() => void sendCode()}
        />
      }
    >
      <Card>
        <TextField
          label={t('account.link.emailLabel')}
          hint={t('account.link.emailHint')}
          error={error}
          value={text}
          onChangeText={(value) => {
            setText(value);
            setError(null);
          }}
          onSubmitEditing={() => void sendCode()}
          autoFocus={initialEmail === ''}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
        />
      </Card>
    </StepScreen>
  );
}
