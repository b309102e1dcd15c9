import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PanelScrollView } from '../../components/PanelScrollView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TopicCard } from '../../components/TopicCard';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { TEST_REMINDER_DELAY_SECONDS } from '../../store/reminderActions';
import { CoverageList } from './components/CoverageList';
import { PermissionList } from './components/PermissionList';
import { StatusCard } from './components/StatusCard';

export function ReminderCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useReminderStatus();
  const permissions = useAppState((state) => state.permissions);
  const { sendTestReminder, showSnackbar } = useActions();
  const areRemindersSet = status === 'ready' || status === 'inexact';

  function handleSend(): void {
    void sendTestReminder();
    showSnackbar({ message: t('reminderCheck.test.sent', { count: TEST_REMINDER_DELAY_SECONDS }) });
  }

  return (
    <Screen
      header={<StackHeader title={t('reminderCheck.title')} />}
      footer={
        areRemindersSet && (
          <Button
            label={t('reminderCheck.test.send')}
            icon={Send}
            variant={status === 'ready' ? 'primary' : 'tonal'}
            onPress={handleSend}
          />
        )
      }
    >
      <PanelScrollView tabIndex={0}>
        <StatusCard status={status} />
        {permissions && <PermissionList permissions={permissions} />}
        {areRemindersSet && (
          <>
            <CoverageList />
            <TopicCard
              icon={CircleQuestionMark}
              tone="slate"
              title={t('reminderCheck.test.helpTitle')}
              text={t('reminderCheck.test.help')}
            />
          </>
        )}
      </PanelScrollView>
    </Screen>
  );
}
