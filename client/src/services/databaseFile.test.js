import { openDatabaseAsync } from 'expo-sqlite';
import { preopenConnection, takeConnection } from './databaseFile.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const CONNECTION = { execAsync: async () => {} };

beforeEach(() => {
  openDatabaseAsync.mockReset().mockResolvedValue(CONNECTION);
});

test('a preopened file is not opened again', async () => {
  await preopenConnection();

  await takeConnection();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a failure to preopen is reported when the connection is taken', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk is full'));

  await preopenConnection();

  await expect(takeConnection()).rejects.toThrow('disk is full');
});

test('a retry after a failure opens the file again', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk is full'));
  await preopenConnection();
  await takeConnection().catch(() => {});

  expect(await takeConnection()).toBe(CONNECTION);
});
