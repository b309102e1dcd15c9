import type { Database } from '../../src/platform/database';
import { createDatabaseFile, type DatabaseFile } from './databaseFile';

let file: DatabaseFile;
let database: Database;

beforeEach(async () => {
  file = await createDatabaseFile();
  database = file.open();
  database.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    CREATE TABLE parent (id INTEGER PRIMARY KEY) STRICT;
    CREATE TABLE child (parent_id INTEGER REFERENCES parent) STRICT;
  `);
});

function insertParent(id: number): void {
  database.runSync('INSERT INTO parent VALUES (?)', [id]);
}

test('a transaction that throws is rolled back', () => {
  expect(() =>
    database.withTransactionSync(() => {
      insertParent(1);
      insertParent(1);
    }),
  ).toThrow('UNIQUE');

  expect(database.getFirstSync('SELECT id FROM parent', [])).toBeNull();
});

test('exported bytes hold the committed rows', async () => {
  insertParent(1_800_000_000_000);

  const copy = await createDatabaseFile(file.exportBytes());

  expect(copy.open().getAllSync('SELECT id FROM parent', [])).toEqual([{ id: 1_800_000_000_000 }]);
});

test('a statement prepared before an export still runs after it', () => {
  insertParent(1);
  file.exportBytes();

  insertParent(2);

  expect(database.getAllSync('SELECT id FROM parent', [])).toHaveLength(2);
});

test('foreign keys stay enforced after an export', () => {
  file.exportBytes();

  expect(() => database.runSync('INSERT INTO child VALUES (?)', [1])).toThrow('FOREIGN KEY');
});
