import fc from 'fast-check';

import { addDays, listDates } from '../../src/domain/localDate';
import { parseNotificationId } from '../../src/domain/notificationId';
import { toInstant } from '../../src/domain/timeZone';
import { startHeadlessApp, type HeadlessApp } from '../support/headlessApp';
import {
  operationSequence,
  OPERATIONS_START_TIME,
  PROPERTY_OPTIONS,
  runOperations,
} from '../support/operations';

jest.setTimeout(PROPERTY_OPTIONS.numRuns * 5000);

/** Calls `assertion` after each operation of many random sequences. */
function assertInvariant(assertion: (app: HeadlessApp) => unknown) {
  return fc.assert(
    fc.asyncProperty(operationSequence, async (operations) => {
      const app = await startHeadlessApp({ localTime: OPERATIONS_START_TIME });
      await runOperations(app, operations, () => assertion(app));
    }),
    PROPERTY_OPTIONS,
  );
}

test('no operation fails', () =>
  assertInvariant((app) => {
    expect(app.state).toMatchObject({ status: 'ready', snackbar: null, hasReminderError: false });
  }));

test('quantity equals the sum of the ledger', () =>
  assertInvariant((app) => {
    const mismatches = app.selectRows(
      `SELECT id FROM items WHERE quantity <> (SELECT sum(delta) FROM stock_events WHERE itemId = items.id)`,
    );
    expect(mismatches).toEqual([]);
  }));

test('a dose has lowered the stock by its amount exactly while it is taken', () =>
  assertInvariant((app) => {
    const mismatches = app.selectRows(
      `SELECT id FROM (
         SELECT doseRecordId AS id, delta FROM stock_events WHERE doseRecordId IS NOT NULL
         UNION ALL SELECT id, amount FROM dose_records WHERE status = 'taken')
       GROUP BY id HAVING sum(delta) <> 0`,
    );
    expect(mismatches).toEqual([]);
  }));

test('an occurrence has at most one record', () =>
  assertInvariant((app) => {
    const duplicates = app.selectRows(
      `SELECT scheduleId FROM dose_records WHERE scheduleId IS NOT NULL
       GROUP BY scheduleId, localDate HAVING count(*) > 1`,
    );
    expect(duplicates).toEqual([]);
  }));

test('the ledger only grows', () => {
  const ledgers = new WeakMap<HeadlessApp, unknown[]>();
  return assertInvariant((app) => {
    const previous = ledgers.get(app) ?? [];
    const ledger = app.selectRows('SELECT * FROM stock_events ORDER BY rowid');
    expect(ledger.slice(0, previous.length)).toEqual(previous);
    ledgers.set(app, ledger);
  });
});

test('at most 60 notifications are pending', () =>
  assertInvariant((app) => {
    expect(app.notifications.pending.length).toBeLessThanOrEqual(60);
  }));

test('a second catch-up changes nothing', () =>
  assertInvariant(async (app) => {
    const readAll = () => ({
      tables: app.dumpTables(),
      pending: Object.fromEntries(app.notifications.pending.map((entry) => [entry.id, entry])),
      fired: app.notifications.fired,
    });
    const before = readAll();
    await app.actions.syncInBackground();
    expect(readAll()).toEqual(before);
  }));

test('every generated dose before the final notice has a notification at its time', () =>
  assertInvariant((app) => {
    const { today, clock, items } = app.state;
    const { pending } = app.notifications;
    const noticeAt = pending.find(({ id }) => id === 'notice')?.fireAt ?? Infinity;
    const remindedIds = items.filter((item) => item.remindersEnabled).map(({ id }) => id);
    const recordedIds = app
      .selectRows<{ id: string }>(`SELECT scheduleId || '@' || localDate AS id FROM dose_records`)
      .map(({ id }) => id);
    const uncovered = listDates({ from: today, to: addDays(today, 9) })
      .flatMap((date) => app.listDoses(date))
      .filter((dose) => !dose.isExtra && !recordedIds.includes(dose.id))
      .filter((dose) => remindedIds.includes(dose.itemId))
      .filter((dose) => {
        const instant = toInstant({ date: dose.localDate, time: dose.timeOfDay }, clock.timeZone);
        return (
          instant > clock.now &&
          instant < noticeAt &&
          !pending.some(({ fireAt }) => fireAt === instant)
        );
      });
    expect(uncovered).toEqual([]);
  }));

test('a dose that a person has answered has no pending notification', () =>
  assertInvariant((app) => {
    const answeredIds = app
      .selectRows<{ id: string }>(
        `SELECT scheduleId || '@' || localDate AS id FROM dose_records WHERE source IN ('user', 'notification')`,
      )
      .map(({ id }) => id);
    const reminded = app.notifications.pending.filter(({ id }) => {
      const subject = parseNotificationId(id);
      return subject?.type === 'dose' && answeredIds.includes(subject.occurrenceId);
    });
    expect(reminded).toEqual([]);
  }));

test('private reminders name no item or category', () =>
  assertInvariant((app) => {
    const { settings, items, categories } = app.state;
    const secrets = settings.privateReminders
      ? [...items, ...categories].map(({ name }) => name)
      : [];
    const text = app.notifications.pending.map(({ title, body }) => `${title} ${body}`).join('\n');
    expect(secrets.filter((name) => text.includes(name))).toEqual([]);
  }));
