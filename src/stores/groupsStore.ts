import { createStore, type StoreApi } from 'zustand';

import type { Group } from '../services/contacts/group';
import {
  deleteGroup,
  deleteGroupMembers,
  insertGroup,
  insertGroupMembers,
  readGroups,
  updateGroupName,
} from '../services/database/groupRepository';
import { subscribeToRevision, type StoreDependencies } from './storeDependencies';

export interface GroupsState {
  /** `memberIds` holds only the contacts that are visible. */
  groups: readonly Group[];
  createGroup(name: string): number;
  renameGroup(groupId: number, name: string): void;
  deleteGroup(groupId: number): void;
  addMembers(groupId: number, contactIds: readonly string[]): void;
  removeMembers(groupId: number, contactIds: readonly string[]): void;
}

export type GroupsStore = StoreApi<GroupsState>;

export function createGroupsStore({ database, contacts }: StoreDependencies): GroupsStore {
  return createStore<GroupsState>((set) => {
    function reloadGroups(): void {
      const { contactsById } = contacts.getState();
      const groups = readGroups(database).map((group) => ({
        ...group,
        memberIds: group.memberIds.filter((contactId) => contactsById.has(contactId)),
      }));
      set({ groups });
    }

    subscribeToRevision(contacts, reloadGroups);

    return {
      groups: [],

      createGroup(name) {
        const groupId = insertGroup(database, name);
        reloadGroups();
        return groupId;
      },
      renameGroup(groupId, name) {
        updateGroupName(database, groupId, name);
        reloadGroups();
      },
      deleteGroup(groupId) {
        deleteGroup(database, groupId);
        reloadGroups();
      },
      addMembers(groupId, contactIds) {
        insertGroupMembers(database, groupId, contactIds);
        reloadGroups();
      },
      removeMembers(groupId, contactIds) {
        deleteGroupMembers(database, groupId, contactIds);
        reloadGroups();
      },
    };
  });
}
