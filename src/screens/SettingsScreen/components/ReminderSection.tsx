import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { FOLLOW_UP_MINUTES } from '../../../domain/settings';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useReminderStatus } from '../../../hooks/useReminderStatus';
import { OptionRow } from './OptionRow';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAppState((state) => state.settings);
  const { updateSettings } = useActions();
  const status = useReminderStatus();
  const hasProblem = status !== 'ready' && status !== 'checking';

  return (
    <ListGroup title={t('settings.reminders.title')}>
      <SwitchRow
        title={t('settings.reminders.private')}
        description={t('settings.reminders.privateDescription')}
        icon={EyeOff}
        value={settings.privateReminders}
        onChange={(privateReminders) => updateSettings({ privateReminders })}
      />
      <OptionRow
        title={t('settings.reminders.followUp')}
        subtitle={t('settings.reminders.followUpDescription')}
        icon={Repeat}
        tone="accent"
        options={[
          { value: null, label: t('settings.reminders.followUpOff') },
          ...FOLLOW_UP_MINUTES.map((count) => ({
            value: count,
            label: t('settings.reminders.followUpDelay', { count }),
          })),
        ]}
        value={settings.followUpMinutes}
        onChange={(followUpMinutes) => updateSettings({ followUpMinutes })}
      />
      <ListRow
        title={t('reminderCheck.title')}
        value={t(`reminderCheck.status.${status}.label`)}
        icon={hasProblem ? TriangleAlert : BellRing}
        tone={hasProblem ? 'danger' : 'accent'}
        onPress={() => navigation.navigate('ReminderCheck')}
      />
    </ListGroup>
  );
}
