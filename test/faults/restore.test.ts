import { SNAPSHOT_TABLES } from '../../src/db/snapshotTables';
import { FakeServer } from '../fakeServer';
import { backUpOtherPhone, dumpPhone, startLinkedApp } from '../support/account';
import type { HeadlessApp } from '../support/headlessApp';
import { installStatementHook } from '../support/statementHook';

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

/** The backup is days old, so its restore also has doses to catch up on. */
async function startAppWithOtherBackup() {
  const server = new FakeServer();
  await backUpOtherPhone(server);
  const app = await startLinkedApp(server, { localTime: '2027-01-22 09:00' });
  const hook = installStatementHook(app.platform);
  await app.addItem({ name: 'Zinc' });
  await app.launch();
  return { app, hook };
}

async function expectFailedRestore(app: HeadlessApp, before: unknown) {
  expect(await app.actions.restoreBackup()).toMatchObject({ error: { reason: 'writeFailed' } });
  await app.waitUntilIdle();
  expect(dumpPhone(app)).toEqual(before);
  expect(app.state.items).toMatchObject([{ name: 'Zinc' }]);
}

test('case 28: a restore that fails at the last table leaves data and reminders unchanged', async () => {
  const { app, hook } = await startAppWithOtherBackup();
  const before = dumpPhone(app);
  hook.listener = (sql) => {
    if (sql.startsWith(`INSERT INTO ${SNAPSHOT_TABLES.at(-1)!.name}`)) {
      throw new Error('database or disk is full');
    }
  };
  await expectFailedRestore(app, before);
});

test('a restore stores nothing and reports the failure if any statement fails', async () => {
  const { app, hook } = await startAppWithOtherBackup();
  const before = dumpPhone(app);
  for (let failingIndex = 0, hasFailedAtCommit = false; !hasFailedAtCommit; failingIndex++) {
    let index = 0;
    hook.listener = (sql) => {
      if ((sql !== 'BEGIN' && index === 0) || index++ !== failingIndex) return;
      hasFailedAtCommit = sql === 'COMMIT';
      throw new Error('disk I/O error');
    };
    await expectFailedRestore(app, before);
  }
  hook.listener = null;
  expect(await app.actions.restoreBackup()).toMatchObject({ ok: true });
});
