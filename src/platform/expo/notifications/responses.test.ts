import { Directory, File, Paths } from 'expo-file-system';
import type * as Notifications from 'expo-notifications';

import { createNativeResponse, native } from '../../../../test/support/nativeNotifications';
import type { NotificationResponse } from '../../reminderScheduler';
import { createReminderScheduler, type ExpoReminderScheduler } from './scheduler';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));

const journalDirectory = new Directory(Paths.document, 'notification-responses');
const handler = jest.fn<Promise<void>, [NotificationResponse]>();

const NOW = Date.parse('2027-01-14T12:00:00Z');
/** iOS reports fractional seconds. */
const DELIVERY_DATE = 1_799_913_600.012_345;
const PRESS = { notificationId: 'dose-1', actionIdentifier: 'taken', date: DELIVERY_DATE };

let scheduler: ExpoReminderScheduler;
let lastResponse: Notifications.NotificationResponse | null;

function writeJournalFile(fileName: string, content: string): void {
  journalDirectory.create({ idempotent: true });
  new File(journalDirectory, fileName).write(content);
}

function writeJournalEntry(notificationId: string, responseDate: number): void {
  const entry = {
    notificationId,
    actionIdentifier: 'taken',
    deliveryDate: DELIVERY_DATE,
    responseDate,
  };
  writeJournalFile(`${notificationId}.json`, JSON.stringify(entry));
}

/** The library sets the last response and then calls the listener. */
async function emitResponse(overrides: Partial<typeof PRESS> = {}): Promise<void> {
  lastResponse = createNativeResponse({ ...PRESS, ...overrides });
  native.addNotificationResponseReceivedListener.mock.lastCall?.[0](lastResponse);
  await jest.runAllTimersAsync();
}

function listHandled(): NotificationResponse[] {
  return handler.mock.calls.map(([response]) => response);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  if (journalDirectory.exists) journalDirectory.delete();
  lastResponse = null;
  native.getLastNotificationResponse.mockImplementation(() => lastResponse);
  native.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  handler.mockReset().mockResolvedValue();
  scheduler = createReminderScheduler();
  scheduler.onAction(handler);
});

afterEach(() => jest.restoreAllMocks());

describe('the listener', () => {
  it.each([
    ['taken', 'taken'],
    ['skip', 'skip'],
    ['snooze', 'snooze'],
    [native.DEFAULT_ACTION_IDENTIFIER, 'open'],
  ])('reports %s as %s', async (actionIdentifier, action) => {
    await emitResponse({ actionIdentifier });
    expect(listHandled()).toMatchObject([{ notificationId: 'dose-1', action, respondedAt: NOW }]);
  });

  it('gives another notification, delivery or button another responseId', async () => {
    await emitResponse();
    await emitResponse({ notificationId: 'dose-2' });
    await emitResponse({ date: DELIVERY_DATE + 600 });
    await emitResponse({ actionIdentifier: 'skip' });
    expect(new Set(listHandled().map(({ responseId }) => responseId)).size).toBe(4);
  });

  it('leaves nothing stored after a commit', async () => {
    await emitResponse();
    await scheduler.deliverStoredResponses();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('keeps a rejected response for the next delivery, with the same responseId', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    handler.mockRejectedValueOnce(new Error('database is locked'));
    await emitResponse();
    await scheduler.deliverStoredResponses();
    const [first, second] = listHandled();
    expect(second).toEqual(first);
  });

  it('takes the time of the press from the journal', async () => {
    writeJournalEntry('dose-1', 1_799_913_660.25);
    await emitResponse();
    expect(listHandled()).toMatchObject([{ respondedAt: 1_799_913_660_250 }]);
  });
});

describe('deliverStoredResponses', () => {
  it('delivers the tap that started the app', async () => {
    lastResponse = createNativeResponse({
      ...PRESS,
      actionIdentifier: native.DEFAULT_ACTION_IDENTIFIER,
    });
    await scheduler.deliverStoredResponses();
    expect(listHandled()).toMatchObject([{ notificationId: 'dose-1', action: 'open' }]);
  });

  it('calls the handler for every journal entry before it awaits, oldest first', async () => {
    writeJournalEntry('dose-1', DELIVERY_DATE + 20);
    writeJournalEntry('dose-2', DELIVERY_DATE + 10);
    const delivery = scheduler.deliverStoredResponses();
    expect(listHandled()).toMatchObject([
      { notificationId: 'dose-2' },
      { notificationId: 'dose-1' },
    ]);
    await delivery;
  });

  it('gives a journal entry the responseId that the listener gives the same press', async () => {
    await emitResponse();
    writeJournalEntry('dose-1', DELIVERY_DATE + 10);
    await scheduler.deliverStoredResponses();
    const [first, second] = listHandled();
    expect(second?.responseId).toBe(first?.responseId);
  });

  it('removes only the journal entries that were committed', async () => {
    writeJournalEntry('dose-1', DELIVERY_DATE + 10);
    writeJournalEntry('dose-2', DELIVERY_DATE + 20);
    handler.mockRejectedValueOnce(new Error('database is locked'));
    await expect(scheduler.deliverStoredResponses()).rejects.toThrow('database is locked');
    await jest.runAllTimersAsync();
    expect(journalDirectory.list().map(({ name }) => name)).toEqual(['dose-1.json']);
  });

  it('allows two deliveries of one journal entry to overlap', async () => {
    writeJournalEntry('dose-1', DELIVERY_DATE + 10);
    await Promise.all([scheduler.deliverStoredResponses(), scheduler.deliverStoredResponses()]);
    expect(journalDirectory.list()).toEqual([]);
  });

  it('skips a malformed journal entry', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    writeJournalFile('malformed.json', '{"notificationId":');
    writeJournalEntry('dose-1', DELIVERY_DATE + 10);
    await scheduler.deliverStoredResponses();
    expect(listHandled()).toMatchObject([{ notificationId: 'dose-1' }]);
  });

  it('keeps a last response that arrived during the commit', async () => {
    lastResponse = createNativeResponse(PRESS);
    const newerResponse = createNativeResponse({ ...PRESS, notificationId: 'dose-2' });
    handler.mockImplementationOnce(async () => {
      lastResponse = newerResponse;
    });
    await scheduler.deliverStoredResponses();
    expect(lastResponse).toBe(newerResponse);
  });
});
