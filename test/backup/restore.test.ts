import { SNAPSHOT_TABLES } from '../../src/db/snapshotTables';
import { FakeServer } from '../fakeServer';
import {
  backUpOtherPhone,
  dumpPhone,
  EMAIL,
  startLinkedApp,
  unwrapResult,
} from '../support/account';
import type { HeadlessApp } from '../support/headlessApp';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

const restoreBackup = (app: HeadlessApp) => unwrapResult(app.actions.restoreBackup());

test('a snapshot has every column of the database but those that belong to one phone', async () => {
  const app = await startLinkedApp(server);
  const snapshotColumns = SNAPSHOT_TABLES.flatMap(({ name, columns }) =>
    Object.keys(columns).map((column) => `${name}.${column}`),
  );
  const omittedColumns = app
    .selectRows<{ name: string }>(
      `SELECT tables.name || '.' || columns.name AS name
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.name NOT IN ('backup_meta', 'response_receipts', 'settings')`,
    )
    .filter(({ name }) => !snapshotColumns.includes(name));
  expect(omittedColumns).toEqual([{ name: 'refill_alert_states.scheduledFor' }]);
});

test('replaces the items and reminders of this phone', async () => {
  const otherPhone = await backUpOtherPhone(server);
  const app = await startLinkedApp(server, { localTime: '2027-01-15 09:00' });
  await app.addItem({ name: 'Zinc' });
  await restoreBackup(app);
  expect(app.state.items).toEqual(otherPhone.state.items);
  expect(app.notifications.pending).toEqual(otherPhone.notifications.pending);
});

test('catches up on the doses since the backup', async () => {
  const otherPhone = await startLinkedApp(server);
  await otherPhone.addItem({ autoDose: true });
  await otherPhone.actions.backUp();
  const app = await startLinkedApp(server, { localTime: '2027-01-23 09:00' });
  await restoreBackup(app);
  expect(app.item.quantity).toBe(90_00);
});

test('sends a refill alert that was only scheduled on the other phone', async () => {
  const otherPhone = await startLinkedApp(server);
  await otherPhone.addItem({ autoDose: true, quantity: 10_00 });
  await otherPhone.actions.backUp();
  const app = await startLinkedApp(server, { localTime: '2027-01-19 12:00' });
  await restoreBackup(app);
  expect(app.listRefillAlerts()).toHaveLength(1);
});

test('recomputes a cached quantity from the ledger', async () => {
  const otherPhone = await backUpOtherPhone(server);
  otherPhone.platform.databaseFile.open().execSync('UPDATE items SET quantity = 1');
  await otherPhone.actions.backUp();
  const app = await startLinkedApp(server);
  await restoreBackup(app);
  expect(app.item.quantity).toBe(99_00);
});

test('keeps the order of a ledger that spans many pages', async () => {
  const otherPhone = await startLinkedApp(server, { localTime: '2020-01-01 07:00' });
  await otherPhone.addItem();
  otherPhone.platform.databaseFile.open().execSync(
    `WITH RECURSIVE numbers (number) AS
       (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < 5500)
     INSERT INTO stock_events
     SELECT hex(randomblob(16)), items.id, createdAt, number, 'refill', NULL FROM numbers, items`,
  );
  await otherPhone.actions.backUp();
  const app = await startLinkedApp(server);
  await restoreBackup(app);
  expect(app.dumpTables().stock_events).toEqual(otherPhone.dumpTables().stock_events);
});

test('takes over the preferences, and does not reopen onboarding', async () => {
  const otherPhone = await startLinkedApp(server);
  otherPhone.actions.updateSettings({ colorScheme: 'dark', privateReminders: true });
  await otherPhone.actions.backUp();
  const app = await startLinkedApp(server);
  app.actions.updateSettings({ hasCompletedOnboarding: true });
  await restoreBackup(app);
  expect(app.state.settings).toMatchObject({
    colorScheme: 'dark',
    privateReminders: true,
    hasCompletedOnboarding: true,
  });
});

test('never turns private reminders off', async () => {
  await backUpOtherPhone(server);
  const app = await startLinkedApp(server);
  app.actions.updateSettings({ privateReminders: true });
  await restoreBackup(app);
  expect(app.state.settings.privateReminders).toBe(true);
});

test('keeps the link of this phone, with the time of the restored backup', async () => {
  const otherPhone = await backUpOtherPhone(server);
  const app = await startLinkedApp(server);
  await restoreBackup(app);
  expect(app.queries.getAccountLink()).toMatchObject({
    email: EMAIL,
    lastBackupAt: otherPhone.state.clock.now,
  });
});

test('cancelling at the last moment changes nothing', async () => {
  await backUpOtherPhone(server);
  const app = await startLinkedApp(server);
  const before = dumpPhone(app);
  const controller = new AbortController();
  const result = await app.actions.restoreBackup({
    signal: controller.signal,
    onProgress: ({ stage }) => stage === 'restoring' && controller.abort(),
  });
  expect(result).toMatchObject({ error: { reason: 'cancelled' } });
  expect(dumpPhone(app)).toEqual(before);
});
