import type { ReactElement } from 'react';

import { AddGroupMembersScreen } from '../screens/groups/AddGroupMembersScreen';
import { GroupMembersScreen } from '../screens/groups/GroupMembersScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { Stack } from './Stack';

export type GroupRoutes = {
  Groups: undefined;
  GroupMembers: { groupId: number };
  AddGroupMembers: { groupId: number };
};

export function renderGroupRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="GroupMembers" component={GroupMembersScreen} />
      <Stack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
    </Stack.Group>
  );
}
