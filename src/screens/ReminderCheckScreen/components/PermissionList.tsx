import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Pill from 'lucide-react-native/icons/pill';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { WrapRow } from '../../../components/WrapRow';
import { useActions } from '../../../hooks/useAppStore';
import type { ReminderPermissions, SystemSetting } from '../../../platform/reminderScheduler';
import { spacing, useIsLargeText } from '../../../theme';

/** Lists the system settings that this phone has, each with its fix while it is off. */
export function PermissionList({
  permissions,
}: {
  permissions: ReminderPermissions;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { requestPermission, openSystemSetting } = useActions();
  const rows = [
    { setting: 'notifications', icon: Bell, isOn: permissions.notifications === 'granted' },
    { setting: 'channel', icon: Pill, isOn: permissions.isChannelEnabled },
    { setting: 'exactAlarms', icon: AlarmClock, isOn: permissions.canScheduleExactAlarms },
  ] as const;

  function fixSetting(setting: SystemSetting): Promise<void> {
    const canPrompt = setting === 'notifications' && permissions.notifications === 'undetermined';
    return canPrompt ? requestPermission() : openSystemSetting(setting);
  }

  return (
    <ListGroup title={t('reminderCheck.permissions.title')}>
      {rows
        .filter(({ isOn }) => isOn !== null)
        .map(({ setting, icon, isOn }) => {
          const stateLabel = t(`reminderCheck.permissions.${isOn ? 'on' : 'off'}`);
          const tone = isOn ? 'accent' : 'danger';
          const chip = <Chip label={stateLabel} icon={isOn ? Check : X} tone={tone} />;
          return (
            <View key={setting}>
              <ListRow
                title={t(`reminderCheck.permissions.${setting}.title`)}
                description={t(`reminderCheck.permissions.${setting}.description`)}
                icon={icon}
                tone={tone}
                trailing={!isLargeText && chip}
              />
              {isLargeText && <WrapRow style={styles.underRow}>{chip}</WrapRow>}
              {!isOn && (
                <Button
                  label={t(`reminderCheck.permissions.${setting}.fix`)}
                  onPress={() => void fixSetting(setting)}
                  style={styles.underRow}
                />
              )}
            </View>
          );
        })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ underRow: { marginBottom: spacing.md } });
