import { insertCallRecord } from '../../src/services/database/callRecordRepository';

/** Stores one call per number, a second apart, so that the first number is the newest call. */
export function createCallRecords(database, numbers) {
  const now = Date.now();
  return numbers.map((number, index) =>
    insertCallRecord(database, {
      contactId: null,
      number,
      displayName: '',
      startedAt: now - (index + 1) * 1000,
    }),
  );
}
