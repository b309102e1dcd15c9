import { useNavigation } from '@react-navigation/native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useReminderStatus, type ReminderStatus } from '../../../hooks/useReminderStatus';
import type { ReminderPermissions } from '../../../platform/reminderScheduler';

type ReminderProblem = 'denied' | 'undetermined' | 'channel' | 'failed' | 'inexact';

function getProblem(
  status: ReminderStatus,
  notifications: ReminderPermissions['notifications'],
): ReminderProblem | null {
  if (status === 'blocked') return notifications === 'granted' ? 'channel' : notifications;
  return status === 'failed' || status === 'inexact' ? status : null;
}

/** Says what keeps reminders from firing, and leads to the fix. It cannot be dismissed. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestPermission, openSystemSetting } = useActions();
  const notifications = useAppState((state) => state.permissions?.notifications ?? 'undetermined');
  const problem = getProblem(useReminderStatus(), notifications);
  if (!problem) return null;

  const fixes: Record<ReminderProblem, () => void> = {
    denied: () => void openSystemSetting('notifications'),
    undetermined: () => void requestPermission(),
    channel: () => void openSystemSetting('channel'),
    inexact: () => void openSystemSetting('exactAlarms'),
    failed: () => navigation.navigate('ReminderCheck'),
  };
  const isOnlyLate = problem === 'inexact';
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
