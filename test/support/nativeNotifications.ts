import * as Notifications from 'expo-notifications';

// jest-expo imitates Expo Go, in which expo-notifications prints a warning on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => {
  const nativeFunctionNames = [
    'addNotificationResponseReceivedListener',
    'clearLastNotificationResponse',
    'getAllScheduledNotificationsAsync',
    'getLastNotificationResponse',
    'getNotificationChannelAsync',
    'getPermissionsAsync',
    'getPresentedNotificationsAsync',
    'registerTaskAsync',
    'requestPermissionsAsync',
    'scheduleNotificationAsync',
    'setNotificationCategoryAsync',
    'setNotificationChannelAsync',
    'setNotificationHandler',
  ];
  return {
    __esModule: true,
    ...jest.requireActual('expo-notifications'),
    ...Object.fromEntries(nativeFunctionNames.map((name) => [name, jest.fn()])),
  };
});

/** expo-notifications with its native calls mocked. Import it before the module under test. */
export const native = jest.mocked(Notifications);

interface ResponseFields {
  notificationId: string;
  actionIdentifier: string;
  /** Seconds on iOS, milliseconds on Android. */
  date: number;
}

/** A response as the listener and `getLastNotificationResponse` report it. */
export function createNativeResponse(fields: ResponseFields): Notifications.NotificationResponse {
  return {
    actionIdentifier: fields.actionIdentifier,
    notification: {
      date: fields.date,
      request: {
        identifier: fields.notificationId,
        trigger: null,
        content: {
          title: 'Vitamin D',
          subtitle: null,
          body: '1 tablet at 08:00',
          data: { fireAt: 1_799_913_600_000 },
          categoryIdentifier: 'doseActions',
          sound: 'default',
        },
      },
    },
  };
}

/** A response as Android's task reports it, with `content.dataString` in place of `content.data`. */
export function createTaskPayload(fields: ResponseFields): object {
  const { actionIdentifier, notification } = createNativeResponse(fields);
  const { data, ...content } = notification.request.content;
  const request = {
    ...notification.request,
    content: { ...content, dataString: JSON.stringify(data) },
  };
  return { actionIdentifier, notification: { ...notification, request } };
}
