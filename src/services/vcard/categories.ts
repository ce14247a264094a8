import type { Database } from '../database/database';
import { insertGroup, insertGroupMembers, readGroups } from '../database/groupRepository';

export interface Membership {
  contactId: string;
  groupNames: readonly string[];
}

/** Returns each contact's group names, which are the CATEGORIES of its card. */
export function readGroupNamesByContactId(database: Database): Map<string, string[]> {
  const groupNamesById = new Map<string, string[]>();
  for (const { name, memberIds } of readGroups(database)) {
    for (const id of memberIds) groupNamesById.set(id, [...(groupNamesById.get(id) ?? []), name]);
  }
  return groupNamesById;
}

/** Adds contacts to groups by name, ignoring case, and creates the groups that do not exist. */
export function insertMemberships(database: Database, memberships: readonly Membership[]): void {
  const groupsByKey = new Map<string, { name: string; contactIds: string[] }>();
  for (const { contactId, groupNames } of memberships) {
    for (const name of groupNames) {
      const group = groupsByKey.get(name.toLowerCase()) ?? { name, contactIds: [] };
      group.contactIds.push(contactId);
      groupsByKey.set(name.toLowerCase(), group);
    }
  }

  database.transaction((transaction) => {
    const idsByKey = new Map(
      readGroups(transaction).map(({ id, name }) => [name.toLowerCase(), id]),
    );
    for (const [key, { name, contactIds }] of groupsByKey) {
      const groupId = idsByKey.get(key) ?? insertGroup(transaction, name);
      insertGroupMembers(transaction, groupId, contactIds);
    }
  });
}
