import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FakeServer } from '../fakeServer';
import { dumpUserData, EMAIL, startLinkedApp, unwrapResult } from '../support/account';
import { startHeadlessApp, type HeadlessApp } from '../support/headlessApp';

// Both fixtures were written by version 1 at this time, from the same data. Never regenerate them.
const localTime = '2027-01-15 09:00';

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

function openDatabaseFixture(): Promise<HeadlessApp> {
  const databaseBytes = new Uint8Array(readFixture('version1.sqlite'));
  return startHeadlessApp({ localTime, databaseBytes });
}

async function restoreSnapshotFixture(): Promise<HeadlessApp> {
  const server = new FakeServer();
  server.storeBackup(EMAIL, readFixture('version1.snapshot.json').toString());
  const app = await startLinkedApp(server, { localTime });
  await unwrapResult(app.actions.restoreBackup());
  return app;
}

describe.each([
  ['database', openDatabaseFixture],
  ['snapshot', restoreSnapshotFixture],
])('the version 1 %s', (_name, openFixture) => {
  test('has its items, schedules and categories', async () => {
    const { state } = await openFixture();
    expect(state.items).toMatchObject([
      { name: 'Metformin', quantity: 99_00, categories: [{ name: 'Mum' }] },
      { name: 'B12 5 µg', quantity: 98_00, schedules: [{ pattern: { weekdays: [4, 5] } }] },
      {
        name: 'Iron syrup',
        quantity: 147_50,
        notes: 'Shake well 💊',
        pausedAt: state.clock.now,
        schedules: [
          { amount: 250, pattern: { intervalDays: 2 }, endDate: '2027-06-30' },
          { pattern: { dayOfMonth: 31 } },
          { pattern: { daysOn: 21, daysOff: 7 } },
        ],
      },
    ]);
  });

  test('has its doses, including that of a deleted item', async () => {
    const app = await openFixture();
    expect([...app.listDoses('2027-01-14'), ...app.listDoses()]).toMatchObject([
      { timeOfDay: '08:00', status: 'taken' },
      { timeOfDay: '08:30', status: 'taken' },
      { timeOfDay: '07:30', status: 'taken', amount: 200 },
      { timeOfDay: '08:00', status: 'unmarked' },
      { timeOfDay: '08:30', status: 'taken' },
    ]);
  });

  test('has its ledger in order', async () => {
    const app = await openFixture();
    expect(app.queries.getLedgerPage(app.state.items[2]!, null).entries).toMatchObject([
      { reason: 'refill', balance: 147_50 },
      { reason: 'initial', balance: 47_50 },
    ]);
  });

  test('has its preferences', async () => {
    const { state } = await openFixture();
    expect(state.settings).toMatchObject({ colorScheme: 'dark', followUpMinutes: 30 });
  });
});

test('the version 1 database and snapshot open to the same rows', async () => {
  const restored = dumpUserData(await restoreSnapshotFixture());
  expect(restored).toEqual(dumpUserData(await openDatabaseFixture()));
});

test('the version 1 database migrates to the schema of a new install', async () => {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const migrated = (await openDatabaseFixture()).selectRows(sql);
  expect(migrated).toEqual((await startHeadlessApp()).selectRows(sql));
});
