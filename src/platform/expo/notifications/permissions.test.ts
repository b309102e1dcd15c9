import * as Linking from 'expo-linking';
import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import { native } from '../../../../test/support/nativeNotifications';
import { getPermissions, openSystemSetting } from './permissions';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.dosekeep' } } }));

function setPermission(status: string, granted: boolean, canAskAgain: boolean): void {
  native.getPermissionsAsync.mockResolvedValue({
    status: status as Notifications.PermissionStatus,
    granted,
    canAskAgain,
    expires: 'never',
  });
}

function setAndroidApiLevel(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => setPermission('granted', true, true));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['iOS after a refusal', 'denied', false, false, 'denied'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['Android 13 with the permission held but blocked', 'denied', true, true, 'denied'],
  ['a granted permission', 'granted', true, true, 'granted'],
])('reads the state of %s', async (_name, status, granted, canAskAgain, expected) => {
  setPermission(status, granted, canAskAgain);
  expect((await getPermissions()).notifications).toBe(expected);
});

it('reports no channel or exact-alarm state on iOS', async () => {
  expect(await getPermissions()).toMatchObject({
    isChannelEnabled: null,
    canScheduleExactAlarms: null,
  });
});

it.each([
  [native.AndroidImportance.NONE, false],
  [native.AndroidImportance.HIGH, true],
])('reads channel importance %i as enabled: %s', async (importance, expected) => {
  setAndroidApiLevel(34);
  native.getNotificationChannelAsync.mockResolvedValue({
    id: 'dose',
    importance,
  } as Notifications.NotificationChannel);
  expect((await getPermissions()).isChannelEnabled).toBe(expected);
});

it.each([
  [30, null],
  [31, false],
])('reports refused exact alarms on API level %i as %s', async (apiLevel, expected) => {
  setAndroidApiLevel(apiLevel);
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(false);
  expect((await getPermissions()).canScheduleExactAlarms).toBe(expected);
});

it.each([
  ['notifications', 'notifications'],
  ['exactAlarms', 'alarms'],
] as const)('opens the %s setting', async (setting, expectedType) => {
  await openSystemSetting(setting);
  expect(openSettings).toHaveBeenLastCalledWith(expectedType);
});

it('opens the setting of the reminders channel', async () => {
  await openSystemSetting('channel');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    [
      { key: 'android.provider.extra.APP_PACKAGE', value: 'app.dosekeep' },
      { key: 'android.provider.extra.CHANNEL_ID', value: 'dose' },
    ],
  );
});
