import { and, eq, sql } from 'drizzle-orm';

import type { Group } from '../contacts/group';
import type { Database } from './database';
import { isInList } from './isInList';
import { contactGroups, groupMembers } from './schema/core';

/** Returns the groups in creation order. `memberIds` includes contacts that are not visible. */
export function readGroups(database: Database): Group[] {
  const groupRows = database.select().from(contactGroups).orderBy(contactGroups.id).all();
  const groupsById = new Map<number, Group>(
    groupRows.map((row) => [row.id, { ...row, memberIds: [] }]),
  );
  for (const { groupId, contactId } of database.select().from(groupMembers).all()) {
    groupsById.get(groupId)?.memberIds.push(contactId);
  }
  return [...groupsById.values()];
}

export function readGroupIdsOfContact(database: Database, contactId: string): number[] {
  const rows = database.select().from(groupMembers).where(eq(groupMembers.contactId, contactId));
  return rows.all().map((row) => row.groupId);
}

export function insertGroup(database: Database, name: string): number {
  return database.insert(contactGroups).values({ name }).returning().get().id;
}

export function updateGroupName(database: Database, groupId: number, name: string): void {
  database.update(contactGroups).set({ name }).where(eq(contactGroups.id, groupId)).run();
}

export function deleteGroup(database: Database, groupId: number): void {
  database.delete(contactGroups).where(eq(contactGroups.id, groupId)).run();
}

/** Ignores existing members, and does nothing when the group no longer exists. */
export function insertGroupMembers(
  database: Database,
  groupId: number,
  contactIds: readonly string[],
): void {
  database.run(sql`
    INSERT OR IGNORE INTO ${groupMembers} (group_id, contact_id)
    SELECT ${contactGroups.id}, value FROM ${contactGroups}, json_each(${JSON.stringify(contactIds)})
    WHERE ${contactGroups.id} = ${groupId}`);
}

export function deleteGroupMembers(
  database: Database,
  groupId: number,
  contactIds: readonly string[],
): void {
  database
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), isInList(groupMembers.contactId, contactIds)))
    .run();
}
