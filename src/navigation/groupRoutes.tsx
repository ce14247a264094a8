import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type GroupRoutes = {
  Groups: undefined;
  GroupMembers: { groupId: number };
  AddGroupMembers: { groupId: number };
};

export function renderGroupRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
