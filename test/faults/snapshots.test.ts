import { SNAPSHOT_TABLES } from '../../src/db/snapshotTables';
import { FakeServer } from '../fakeServer';
import { backUpOtherPhone, dumpPhone, EMAIL, startLinkedApp } from '../support/account';
import type { HeadlessApp } from '../support/headlessApp';

interface EditableSnapshot {
  schemaVersion: number;
  data: {
    settings: Record<string, unknown>;
    tables: Record<string, { columns: string[]; rows: unknown[][] }>;
  };
}
type Edit = (snapshot: EditableSnapshot) => unknown;

const server = new FakeServer();
let validJson: string;
let app: HeadlessApp;

beforeAll(async () => {
  await backUpOtherPhone(server);
  validJson = server.backupsByEmail.get(EMAIL)!.json;
  app = await startLinkedApp(server);
  await app.addItem({ name: 'Zinc' });
});

beforeEach(() => {
  server.intercept = null;
  server.backupsByEmail.clear();
});

function storeEditedSnapshot(edit: Edit) {
  const snapshot = JSON.parse(validJson);
  edit(snapshot);
  server.storeBackup(EMAIL, JSON.stringify(snapshot));
}

async function expectRefusal(reason: string, problem = '') {
  const before = dumpPhone(app);
  expect(await app.actions.restoreBackup()).toMatchObject({
    error: { reason, message: expect.stringContaining(problem) },
  });
  await app.waitUntilIdle();
  expect(dumpPhone(app)).toEqual(before);
}

function setValue(path: string, value: unknown): Edit {
  const [tableName = '', column = ''] = path.split('.');
  return ({ data }) => {
    const { columns, rows } = data.tables[tableName]!;
    rows[0]![columns.indexOf(column)] = value;
  };
}

test('a newer schema version is refused', async () => {
  storeEditedSnapshot((snapshot) => snapshot.schemaVersion++);
  await expectRefusal('restoreRequiresUpdate');
});

test.each([0, 0.1, 0.5, 0.999])(
  'a download cut off at %p of its length is refused',
  async (part) => {
    server.storeBackup(EMAIL, validJson);
    server.intercept = (route, handle) =>
      route === 'GET /backup'
        ? { ...handle(), body: validJson.slice(0, validJson.length * part) }
        : handle();
    await expectRefusal('noConnection');
  },
);

test.each<[string, Edit]>([
  ['data.settings is malformed', ({ data }) => Object.assign(data, { settings: null })],
  ['data.settings.textSize', ({ data }) => (data.settings.textSize = 'huge')],
  ['data.tables.items.rows', ({ data }) => Object.assign(data.tables.items!, { rows: {} })],
  ['snoozes is missing', ({ data }) => delete data.tables.snoozes],
  ['an unknown table', ({ data }) => (data.tables.extra = { columns: [], rows: [] })],
  ['other columns', ({ data }) => data.tables.items!.columns.reverse()],
  ['not an array of 3', ({ data }) => data.tables.categories!.rows[0]!.pop()],
])('a malformed snapshot is refused: %s', async (problem, edit) => {
  storeEditedSnapshot(edit);
  await expectRefusal('invalidSnapshot', problem);
});

test.each(
  SNAPSHOT_TABLES.flatMap(({ name, columns }) =>
    Object.keys(columns).map((column) => [name, column]),
  ),
)('%s.%s of another type is refused', async (tableName, column) => {
  storeEditedSnapshot(setValue(`${tableName}.${column}`, [1]));
  await expectRefusal('invalidSnapshot', `${tableName} row 0 has an invalid ${column}`);
});

test.each<[string, unknown, string]>([
  ['items.name', '', 'invalid name'],
  ['items.name', 'x'.repeat(81), 'invalid name'],
  ['items.unit', 'bucket', 'invalid unit'],
  ['items.refillThresholdDays', 91, 'invalid refillThresholdDays'],
  ['items.createdAt', 9e15, 'invalid createdAt'],
  ['schedules.amount', 0, 'invalid amount'],
  ['schedules.amount', 1.5, 'invalid amount'],
  ['schedules.timeOfDay', '24:00', 'invalid timeOfDay'],
  ['schedules.startDate', '2027-02-29', 'invalid startDate'],
  ['schedules.endDate', '2026-12-31', 'contradicting'],
  ['schedules.pattern', 'interval', 'contradicting'],
  ['dose_records.source', null, 'contradicting'],
  ['dose_records.takenTime', null, 'contradicting'],
  ['stock_events.reason', 'dose', 'contradicting'],
  ['schedules.itemId', 'missing', 'unknown itemId'],
  ['dose_records.itemId', 'missing', 'unknown itemId'],
  ['stock_events.itemId', 'missing', 'unknown itemId'],
  ['item_categories.categoryId', 'missing', 'unknown categoryId'],
  ['refill_alert_states.itemId', 'missing', 'unknown itemId'],
  ['snoozes.scheduleId', 'missing', 'unknown scheduleId'],
  ['dose_records.amount', 200, 'stock events'],
  ['dose_records.status', 'skipped', 'stock events'],
  ['catch_up_state.lastDate', '1990-01-01', 'catch_up_state'],
])('%s of %p is refused', async (path, value, problem) => {
  storeEditedSnapshot(setValue(path, value));
  await expectRefusal('invalidSnapshot', problem);
});

test.each(SNAPSHOT_TABLES.map(({ name }) => name))(
  'a repeated row of %s is refused',
  async (name) => {
    storeEditedSnapshot(({ data }) => data.tables[name]!.rows.push(data.tables[name]!.rows[0]!));
    await expectRefusal('invalidSnapshot', 'duplicate');
  },
);

test('two records of one occurrence are refused', async () => {
  storeEditedSnapshot(({ data }) => {
    const { rows } = data.tables.dose_records!;
    rows.push(['another-id', ...rows[0]!.slice(1)]);
  });
  await expectRefusal('invalidSnapshot', 'duplicate localDate and scheduleId');
});

test.each(['items', 'dose_records', 'stock_events', 'categories', 'catch_up_state'])(
  'a snapshot that lost the rows of %s is refused',
  async (name) => {
    storeEditedSnapshot(({ data }) => (data.tables[name]!.rows = []));
    await expectRefusal('invalidSnapshot');
  },
);
