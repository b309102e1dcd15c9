import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import {
  createNativeResponse,
  createTaskPayload,
  native,
} from '../../../test/support/nativeNotifications';
import type { NotificationResponse } from '../reminderScheduler';
import { defineResponseTask, defineSyncTask } from './backgroundTasks';
import { createReminderScheduler } from './notifications/scheduler';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => undefined),
}));

const PRESS = { notificationId: 'dose-1', actionIdentifier: 'taken', date: 1_799_913_600_012 };

function runDefinedTask(data: unknown): Promise<unknown> {
  const [taskName, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return executor({ data, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

beforeEach(() => {
  jest.clearAllMocks();
  native.registerTaskAsync.mockResolvedValue(null);
});

describe('the response task', () => {
  it('is not registered on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    defineResponseTask(createReminderScheduler());
    expect(native.registerTaskAsync).not.toHaveBeenCalled();
  });

  it('is registered on Android under the name that it is defined with', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    defineResponseTask(createReminderScheduler());
    const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
    expect(native.registerTaskAsync).toHaveBeenCalledWith(taskName);
  });

  it('gives a press the responseId that the last response gives it', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    native.getLastNotificationResponse.mockReturnValue(createNativeResponse(PRESS));
    const responses: NotificationResponse[] = [];
    const scheduler = createReminderScheduler();
    scheduler.onAction(async (response) => void responses.push(response));
    defineResponseTask(scheduler);

    await Promise.all([
      scheduler.deliverStoredResponses(),
      runDefinedTask(createTaskPayload(PRESS)),
    ]);

    const expected = {
      responseId: responses[0]?.responseId,
      notificationId: 'dose-1',
      action: 'taken',
    };
    expect(responses).toMatchObject([expected, expected]);
  });
});

describe('the sync task', () => {
  it('is registered under the name that it is defined with', () => {
    defineSyncTask(jest.fn());
    const [taskName] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 60,
    });
  });

  it('reports success when the sync resolves', async () => {
    defineSyncTask(() => Promise.resolve());
    expect(await runDefinedTask(null)).toBe(BackgroundTask.BackgroundTaskResult.Success);
  });

  it('reports failure when the sync rejects', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    defineSyncTask(() => Promise.reject(new Error('database is locked')));
    expect(await runDefinedTask(null)).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});
