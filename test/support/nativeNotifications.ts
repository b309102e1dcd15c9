import type { NotificationResponse } from 'expo-notifications';

/** The functions of expo-notifications that reach native code. */
const NATIVE_FUNCTION_NAMES = [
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

/** A `jest.mock` factory for expo-notifications that keeps the library's own constants and enums. */
export function createNotificationsMock(): object {
  // jest-expo imitates Expo Go, in which the library prints a warning on import.
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  return {
    __esModule: true,
    ...jest.requireActual<object>('expo-notifications'),
    ...Object.fromEntries(NATIVE_FUNCTION_NAMES.map((name) => [name, jest.fn()])),
  };
}

interface ResponseFields {
  notificationId: string;
  actionIdentifier: string;
  /** Seconds on iOS, milliseconds on Android. */
  date: number;
}

/** A response as the listener and `getLastNotificationResponse` report it. */
export function createNativeResponse(fields: ResponseFields): NotificationResponse {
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
