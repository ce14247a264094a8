import { millisecondsInDay } from 'date-fns/constants';

import { deleteRowsOfContacts } from '../database/contactLinkRepository';
import type { Database } from '../database/database';
import {
  readIdsExpiredUntil,
  removeDeletedContacts,
  updateExpiryMarks,
} from '../database/recycleBinRepository';
import { getPlaceholderContactId } from './deletedContactLinks';

export const RETENTION_DAYS = 30;

const PURGE_DELAY_MS = millisecondsInDay;

/** Counts a started day as a whole day, so the result is 0 only once the entry has expired. */
export function getDaysLeft(deletedAt: number, now: number): number {
  const elapsedDays = Math.floor(Math.max(0, now - deletedAt) / millisecondsInDay);
  return Math.max(0, RETENTION_DAYS - elapsedDays);
}

/** Deletes the snapshots and the people's remaining rows. Call records are kept. */
export function deleteForever(database: Database, deletedContactIds: readonly number[]): void {
  if (deletedContactIds.length === 0) return;
  database.transaction((transaction) => {
    deleteRowsOfContacts(transaction, deletedContactIds.map(getPlaceholderContactId));
    removeDeletedContacts(transaction, deletedContactIds);
  });
}

/**
 * Takes expired entries off the list at once, but erases them only `PURGE_DELAY_MS` later. If `now`
 * came from a clock that was set forward, they return when the clock is corrected.
 */
export function purgeExpiredContacts(database: Database, now: number): void {
  updateExpiryMarks(database, now - RETENTION_DAYS * millisecondsInDay, now);
  deleteForever(database, readIdsExpiredUntil(database, now - PURGE_DELAY_MS));
}
