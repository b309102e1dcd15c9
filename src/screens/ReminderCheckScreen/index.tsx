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
import { useIsLargeText } from '../../theme';
import { CoverageList } from './components/CoverageList';
import { PermissionList } from './components/PermissionList';
import { StatusCard } from './components/StatusCard';

export function ReminderCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = useReminderStatus();
  const permissions = useAppState((state) => state.permissions);
  const { sendTestReminder } = useActions();
  const areRemindersSet = status === 'ready' || status === 'inexact';

  return (
    <Screen
      header={<StackHeader title={t('reminderCheck.title')} />}
      footer={
        areRemindersSet && (
          <Button
            label={t('reminderCheck.test.send')}
            icon={isLargeText ? undefined : Send}
            variant={status === 'ready' ? 'primary' : 'tonal'}
            onPress={() => void sendTestReminder()}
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
