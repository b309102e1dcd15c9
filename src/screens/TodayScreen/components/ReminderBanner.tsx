import { useNavigation } from '@react-navigation/native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import type { AppState } from '../../../store/appState';

type ReminderProblem = 'denied' | 'undetermined' | 'channel' | 'syncFailed' | 'exactAlarms';

function findWorstProblem({ permissions, hasReminderError }: AppState): ReminderProblem | null {
  if (permissions && permissions.notifications !== 'granted') return permissions.notifications;
  if (permissions?.isChannelEnabled === false) return 'channel';
  if (hasReminderError) return 'syncFailed';
  return permissions?.canScheduleExactAlarms === false ? 'exactAlarms' : null;
}

/** Says what keeps reminders from firing, and leads to the fix. It cannot be dismissed. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestPermission, openSystemSetting } = useActions();
  const problem = useAppState(findWorstProblem);
  if (!problem) return null;

  const fixes: Record<ReminderProblem, () => void> = {
    denied: () => void openSystemSetting('notifications'),
    undetermined: () => void requestPermission(),
    channel: () => void openSystemSetting('channel'),
    exactAlarms: () => void openSystemSetting('exactAlarms'),
    syncFailed: () => navigation.navigate('ReminderCheck'),
  };
  const isOnlyLate = problem === 'exactAlarms';
  return (
    <Banner
      tone={isOnlyLate ? 'warning' : 'danger'}
      icon={isOnlyLate ? AlarmClockOff : BellOff}
      title={t(`today.reminders.${problem}.title`)}
      message={t(`today.reminders.${problem}.message`)}
      onPress={fixes[problem]}
    />
  );
}
