import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import type {
  NotificationContent,
  ReminderPermissions,
  SystemSetting,
} from '../../reminderScheduler';

const REMINDER_CHANNEL_ID: NotificationContent['channel'] = 'dose';
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

async function getNotificationPermission(): Promise<ReminderPermissions['notifications']> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13+ reports `denied` before the first request, and reports `denied` with `granted: true`
  // when notifications are blocked although the permission is held.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function getPermissions(): Promise<ReminderPermissions> {
  const notifications = await getNotificationPermission();
  if (Platform.OS !== 'android') {
    return { notifications, isChannelEnabled: null, canScheduleExactAlarms: null };
  }
  // `null` on Android 7, which has no channels.
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return {
    notifications,
    isChannelEnabled: channel?.importance !== Notifications.AndroidImportance.NONE,
    canScheduleExactAlarms:
      Platform.Version >= EXACT_ALARM_PERMISSION_API_LEVEL ? await canScheduleExactAlarms() : null,
  };
}

export async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export function openSystemSetting(setting: SystemSetting): Promise<void> {
  switch (setting) {
    case 'notifications':
      return openSettings('notifications');
    case 'exactAlarms':
      return openSettings('alarms');
    case 'channel':
      return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
        {
          key: 'android.provider.extra.APP_PACKAGE',
          value: Constants.expoConfig?.android?.package ?? '',
        },
        { key: 'android.provider.extra.CHANNEL_ID', value: REMINDER_CHANNEL_ID },
      ]);
  }
}
