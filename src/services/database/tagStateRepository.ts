import { eq } from 'drizzle-orm';

import type { TagState } from '../tagging/tagState';
import type { Database } from './database';
import { tagStates } from './schema/tagging';

export function readTagStates(database: Database): Map<string, TagState> {
  const rows = database.select().from(tagStates).all();
  return new Map(rows.map(({ contactId, state }) => [contactId, state]));
}

export function readTagState(database: Database, contactId: string): TagState | null {
  const [row] = database.select().from(tagStates).where(eq(tagStates.contactId, contactId)).all();
  return row?.state ?? null;
}

/** The tags that the app wrote, by contact id. Pass them to `getUserNickname`. */
export function readAppliedTags(database: Database): Map<string, string[]> {
  return new Map([...readTagStates(database)].map(([id, state]) => [id, state.appliedTags]));
}
