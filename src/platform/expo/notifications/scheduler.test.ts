import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeResponse, native } from '../../../../test/support/nativeNotifications';
import type { ScheduledNotification } from '../../reminderScheduler';
import { createReminderScheduler } from './scheduler';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));

const REMINDER: ScheduledNotification = {
  id: 'schedule-1/2027-01-14',
  title: 'Vitamin D',
  body: '1 tablet at 08:00',
  channel: 'dose',
  hasActions: true,
  fireAt: Date.parse('2027-01-14T08:00:00+01:00'),
  wallClock: { date: '2027-01-14', time: '08:00' },
};

async function scheduleReminder(
  overrides: Partial<ScheduledNotification> = {},
): Promise<Notifications.NotificationRequestInput> {
  await createReminderScheduler().schedule({ ...REMINDER, ...overrides });
  return native.scheduleNotificationAsync.mock.lastCall![0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: REMINDER.fireAt - 3_600_000 });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('schedules a wall-clock reminder by date components without a zone', async () => {
    const { trigger } = await scheduleReminder();
    expect(trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 14,
      hour: 8,
      minute: 0,
      second: 0,
    });
  });

  it('schedules any other notification at its instant', async () => {
    const { trigger } = await scheduleReminder({ wallClock: null });
    expect(trigger).toMatchObject({ type: 'date', date: REMINDER.fireAt });
  });

  it.each([
    ['dose', 'timeSensitive'],
    ['stock', 'active'],
  ] as const)('gives a %s notification the interruption level %s', async (channel, level) => {
    const { content } = await scheduleReminder({ channel });
    expect(content.interruptionLevel).toBe(level);
  });

  it('creates no channels', async () => {
    await scheduleReminder();
    expect(native.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('lists a pending notification as it was scheduled', async () => {
    const { identifier, content } = await scheduleReminder({ body: '' });
    native.getAllScheduledNotificationsAsync.mockResolvedValue([
      {
        identifier,
        content: { ...content, body: null },
        trigger: { type: 'calendar', repeats: false, dateComponents: { hour: 8, minute: 0 } },
      } as Notifications.NotificationRequest,
    ]);
    expect(await createReminderScheduler().listPending()).toEqual([
      { id: REMINDER.id, title: 'Vitamin D', body: '', fireAt: REMINDER.fireAt },
    ]);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('schedules a wall-clock reminder at its instant, on its channel', async () => {
    const { trigger } = await scheduleReminder();
    expect(trigger).toEqual({ type: 'date', date: REMINDER.fireAt, channelId: 'dose' });
  });

  it('presents an immediate notification on its channel', async () => {
    await createReminderScheduler().present({ ...REMINDER, channel: 'stock' });
    expect(native.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
      channelId: 'stock',
    });
  });

  it('creates both channels before it requests permission', async () => {
    let channelsAtRequest: unknown[] = [];
    native.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtRequest = [...native.setNotificationChannelAsync.mock.calls];
      return {} as Notifications.NotificationPermissionsStatus;
    });
    await createReminderScheduler().requestPermission();
    expect(channelsAtRequest).toMatchObject([
      ['dose', { name: 'Dose reminders', importance: native.AndroidImportance.HIGH }],
      ['stock', { name: 'Refill alerts', importance: native.AndroidImportance.DEFAULT }],
    ]);
  });
});

describe.each(['ios', 'android'] as const)('on %s, a fireAt at or near the current time', (os) => {
  it.each([-5_000, 0, 500])('is scheduled by interval when it is %i ms away', async (leadMs) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.setSystemTime(REMINDER.fireAt - leadMs);
    const { trigger } = await scheduleReminder();
    expect(trigger).toEqual({ type: 'timeInterval', seconds: 3, channelId: 'dose' });
  });
});

it('gives a reminder three buttons that do not open the app', async () => {
  const { content } = await scheduleReminder();
  const options = { opensAppToForeground: false };
  expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
    { identifier: 'taken', buttonTitle: 'Taken', options },
    { identifier: 'skip', buttonTitle: 'Skip', options },
    { identifier: 'snooze', buttonTitle: 'Snooze 10 min', options },
  ]);
});

it('gives a notification without actions no category', async () => {
  const { content } = await scheduleReminder({ hasActions: false });
  expect(content).not.toHaveProperty('categoryIdentifier');
});

it('registers the category once', async () => {
  const scheduler = createReminderScheduler();
  await Promise.all([scheduler.schedule(REMINDER), scheduler.present(REMINDER)]);
  expect(native.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
});

it('registers the category again after a failure', async () => {
  const scheduler = createReminderScheduler();
  native.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Registration failed'));
  await expect(scheduler.schedule(REMINDER)).rejects.toThrow('Registration failed');
  await scheduler.schedule(REMINDER);
  expect(native.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
});

describe('with a delivered notification', () => {
  const { notification } = createNativeResponse({
    notificationId: REMINDER.id,
    actionIdentifier: 'taken',
    date: REMINDER.fireAt,
  });

  it('shows it while the app is open', async () => {
    createReminderScheduler();
    const handler = native.setNotificationHandler.mock.lastCall?.[0];
    expect(await handler?.handleNotification(notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it('lists its id', async () => {
    native.getPresentedNotificationsAsync.mockResolvedValue([notification]);
    expect(await createReminderScheduler().listDisplayedIds()).toEqual([REMINDER.id]);
  });
});
