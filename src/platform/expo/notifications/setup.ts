import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../../i18n/i18n';
import { BUTTON_ACTIONS, type NotificationContent } from '../../reminderScheduler';

/** expo-notifications does not allow `:` or `-` in a category identifier. */
export const ACTION_CATEGORY_ID = 'doseActions';

async function createChannel(
  channel: NotificationContent['channel'],
  importance: Notifications.AndroidImportance,
): Promise<void> {
  await Notifications.setNotificationChannelAsync(channel, {
    name: i18n.t(`notifications.channel.${channel}`),
    importance,
    enableVibrate: true,
  });
}

/** Registers the action buttons and Android's channels. Repeating it keeps the user's channel settings. */
export async function registerCategoryAndChannels(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    ACTION_CATEGORY_ID,
    BUTTON_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: i18n.t(`notifications.action.${action}`),
      options: { opensAppToForeground: false },
    })),
  );
  if (Platform.OS === 'android') {
    await createChannel('dose', Notifications.AndroidImportance.HIGH);
    await createChannel('stock', Notifications.AndroidImportance.DEFAULT);
  }
}

/** Without a handler, expo-notifications discards notifications that arrive while the app is open. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
