import { listPendingChanges } from './pendingChanges';

function createNotification(id: string, fireAt: number) {
  return {
    id,
    fireAt,
    title: id,
    body: '',
    channel: 'dose' as const,
    hasActions: false,
    wallClock: null,
  };
}

function listCalls(...args: Parameters<typeof listPendingChanges>) {
  return listPendingChanges(...args).map((change) =>
    'cancelId' in change ? `cancel ${change.cancelId}` : `schedule ${change.notification.id}`,
  );
}

const singles = [createNotification('first', 1), createNotification('second', 1)];

test('a summary is cancelled only after the reminders that replace it are scheduled', () => {
  expect(listCalls([createNotification('summary', 1)], singles, 'changes', () => false)).toEqual([
    'schedule first',
    'schedule second',
    'cancel summary',
  ]);
});

test('the reminder of an answered dose is cancelled before anything else', () => {
  expect(listCalls([createNotification('answered', 1)], singles, 'changes', () => true)[0]).toBe(
    'cancel answered',
  );
});

test('at the cap, a later dose time gives way first', () => {
  const kept = Array.from({ length: 57 }, (_, index) => createNotification(`kept${index}`, 100));
  const pending = [
    createNotification('summary', 1),
    createNotification('late1', 9),
    createNotification('late2', 9),
    ...kept,
  ];
  const planned = [...singles, createNotification('lateSummary', 9), ...kept];
  expect(listCalls(pending, planned, 'changes', () => false)).toEqual([
    'cancel late2',
    'schedule first',
    'cancel late1',
    'schedule second',
    'cancel summary',
    'schedule lateSummary',
  ]);
});
