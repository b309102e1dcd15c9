import { createDatabaseFile } from '../../dev/standIns/databaseFile';
import { migrateDatabase } from './migrations';

test('only the first migration of a database reports version 0', async () => {
  const database = (await createDatabaseFile()).open();
  expect([migrateDatabase(database), migrateDatabase(database)]).toEqual([0, 1]);
});

test('a database from a newer app is refused', async () => {
  const database = (await createDatabaseFile()).open();
  database.execSync('PRAGMA user_version = 99');
  expect(() => migrateDatabase(database)).toThrow('user_version 99');
});

test('a migration that fails leaves the existing tables as they were', async () => {
  const database = (await createDatabaseFile()).open();
  database.execSync('CREATE TABLE settings (value)');
  expect(() => migrateDatabase(database)).toThrow('already exists');
  expect(database.getAllSync('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'settings' }]);
});
