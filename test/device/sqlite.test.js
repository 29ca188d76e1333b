import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from '@services/device/sqlite';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));

const HEX_KEY = 'ab'.repeat(32);
const directory = new Directory(`file://${defaultDatabaseDirectory}`);

function mockConnection(overrides) {
  const connection = {
    execAsync: jest.fn(),
    getFirstAsync: async () => ({ cipher_version: '4.7.0' }),
    closeAsync: jest.fn(),
    ...overrides,
  };
  openDatabaseAsync.mockResolvedValue(connection);
  return connection;
}

const createFiles = (...names) => names.forEach((name) => new File(directory, name).create());

beforeEach(() => directory.create({ intermediates: true }));
afterEach(() => directory.delete());

test('applies the raw key before enabling WAL mode', async () => {
  const connection = mockConnection();

  await sqlite.openDatabase('ana.db', HEX_KEY);

  expect(connection.execAsync.mock.calls.flat()).toEqual([
    `PRAGMA key = "x'${HEX_KEY}'"`,
    'PRAGMA journal_mode = WAL',
  ]);
});

test('refuses a build without SQLCipher', async () => {
  mockConnection({ getFirstAsync: async () => null });

  await expect(sqlite.openDatabase('ana.db', HEX_KEY)).rejects.toThrow('useSQLCipher');
});

test('closes the connection when the key is wrong', async () => {
  const error = new Error('file is not a database');
  const connection = mockConnection({ execAsync: () => Promise.reject(error) });

  await expect(sqlite.openDatabase('ana.db', HEX_KEY)).rejects.toBe(error);

  expect(connection.closeAsync).toHaveBeenCalled();
});

test.each([null, '', 'abcd', `${HEX_KEY}'"`])('rejects the malformed key %p', async (hexKey) => {
  await expect(sqlite.openDatabase('ana.db', hexKey)).rejects.toThrow('hexKey must be 64');
});

test('reports whether a database exists', async () => {
  createFiles('ana.db');

  expect(await sqlite.hasDatabase('ana.db')).toBe(true);
  expect(await sqlite.hasDatabase('bia.db')).toBe(false);
});

test("deletes a database's three files and no other", async () => {
  createFiles('ana.db', 'ana.db-wal', 'ana.db-shm', 'bia.db');

  await sqlite.deleteDatabase('ana.db');

  expect(directory.list().map((file) => file.name)).toEqual(['bia.db']);
});
