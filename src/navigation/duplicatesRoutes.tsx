import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type DuplicatesRoutes = {
  Duplicates: undefined;
  MergeDetails: { operationId: number };
  Statistics: undefined;
};

export function renderDuplicatesRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
