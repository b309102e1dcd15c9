import type { ScheduledNotification } from '../../src/platform/reminderScheduler';
import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryScheduler, type MemoryScheduler } from './memoryScheduler';

let clock: ManualClock;
let scheduler: MemoryScheduler;

beforeEach(async () => {
  clock = createManualClock({ now: 0, timeZone: 'UTC' });
  scheduler = createMemoryScheduler(clock);
  await scheduler.requestPermission();
});

function buildNotification(id: string): ScheduledNotification {
  return { id, title: '', body: '', channel: 'dose', hasActions: true, fireAt: 1, wallClock: null };
}

test('a notification is displayed when the clock reaches it', async () => {
  await scheduler.schedule(buildNotification('a'));

  clock.advance(1);

  expect(await scheduler.listDisplayedIds()).toEqual(['a']);
  expect(await scheduler.listPending()).toEqual([]);
});

test('the 61st pending notification is refused', async () => {
  for (let index = 0; index < 60; index++) await scheduler.schedule(buildNotification(`${index}`));

  await expect(scheduler.schedule(buildNotification('60'))).rejects.toThrow('exceeds 60');
});

test('a response without a handler is delivered once after a handler is set', async () => {
  await scheduler.present(buildNotification('a'));
  const response = await scheduler.pressButton('a', 'taken');
  const handler = jest.fn(async () => {});

  scheduler.onAction(handler);
  await scheduler.deliverStoredResponses();
  await scheduler.deliverStoredResponses();

  expect(handler.mock.calls).toEqual([[response]]);
});
