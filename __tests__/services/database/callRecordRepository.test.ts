import {
  deleteCallRecords,
  insertCallRecord,
  readCallRecords,
  reinsertCallRecords,
  updateCallNote,
} from '../../../src/services/database/callRecordRepository';
import { reassignContactIds } from '../../../src/services/database/contactLinkRepository';
import { createTestDatabase } from '../../support/createTestDatabase';

const newRecord = { contactId: '007', number: '010086', displayName: '张山', startedAt: 1.8e12 };

test('reads the newest record first', async () => {
  const database = await createTestDatabase();
  for (const startedAt of [2, 3, 1]) insertCallRecord(database, { ...newRecord, startedAt });

  expect(readCallRecords(database).map((record) => record.startedAt)).toEqual([3, 2, 1]);
});

test('reinserting deleted records restores every field', async () => {
  const database = await createTestDatabase();
  updateCallNote(database, insertCallRecord(database, newRecord).id, `He said "it's done"\n😀`);
  insertCallRecord(database, { ...newRecord, contactId: null });
  const expected = readCallRecords(database);
  deleteCallRecords(
    database,
    expected.map((record) => record.id),
  );

  reinsertCallRecords(database, expected);

  expect(readCallRecords(database)).toEqual(expected);
});

test('a record follows its contact to a new id', async () => {
  const database = await createTestDatabase();
  insertCallRecord(database, newRecord);

  reassignContactIds(database, new Map([['007', '008']]));

  expect(readCallRecords(database)[0].contactId).toBe('008');
});
