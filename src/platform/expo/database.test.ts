import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

const connection = { execSync: jest.fn(), closeSync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseSync).mockReturnValue(connection as unknown as SQLiteDatabase);
});

it('opens a new connection', () => {
  openDatabase();
  expect(openDatabaseSync).toHaveBeenCalledWith('dosekeep.db', { useNewConnection: true });
});

it('sets the busy timeout before it switches to WAL', () => {
  openDatabase();
  expect(connection.execSync).toHaveBeenCalledWith(expect.stringMatching(/busy_timeout.*WAL/));
});

it('closes the connection when the file is not a database', () => {
  connection.execSync.mockImplementationOnce(() => {
    throw new Error('file is not a database');
  });
  expect(openDatabase).toThrow('file is not a database');
  expect(connection.closeSync).toHaveBeenCalled();
});
