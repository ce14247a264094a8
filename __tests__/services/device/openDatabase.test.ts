import { sql } from 'drizzle-orm';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '../../../src/services/device/openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('openDatabase', () => {
  it('prepares each distinct SQL text once', async () => {
    const prepareSync = jest.fn(() => ({ executeSync: () => ({}) }));
    openDatabaseAsync.mockResolvedValue({ execAsync: async () => undefined, prepareSync });
    const database = await openDatabase();

    for (const photo of ['first', 'second']) {
      database.transaction((transaction) => transaction.run(sql`INSERT INTO t VALUES (${photo})`));
    }

    expect(prepareSync.mock.calls.flat()).toEqual(['begin', 'INSERT INTO t VALUES (?)', 'commit']);
  });
});
