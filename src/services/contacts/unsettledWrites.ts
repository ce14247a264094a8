import type { Database } from '../database/database';
import {
  finishOperation,
  readIntendedEntries,
  readOperations,
} from '../database/operationRepository';
import { readUnconfirmedEntries } from '../database/recycleBinRepository';
import { needsSettling } from '../tagging/operation';
import { reconcileIntendedEntries } from '../tagging/writeNickname';
import { reconcileRecycleBin, type RecycleBinDependencies } from './recycleBin';

/** Whether a kill or an error left a write whose result is not recorded. */
export function hasUnsettledWrites(database: Database): boolean {
  return (
    readUnconfirmedEntries(database).length > 0 ||
    readIntendedEntries(database).length > 0 ||
    readOperations(database).some(needsSettling)
  );
}

/**
 * Records the result of each interrupted delete, restore and nickname write. An operation with
 * contacts left stays open for the resume offer. It must not run during another write.
 */
export async function settleWrites(dependencies: RecycleBinDependencies): Promise<void> {
  const { database } = dependencies;
  await reconcileRecycleBin(dependencies);
  await reconcileIntendedEntries(dependencies);
  for (const { id } of readOperations(database).filter(needsSettling)) {
    finishOperation(database, id);
  }
}
