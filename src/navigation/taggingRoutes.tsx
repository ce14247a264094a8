import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type TaggingRoutes = {
  BatchWrite: undefined;
  Rules: undefined;
  Backups: undefined;
  OperationHistory: undefined;
  ClearTags: undefined;
  TagSettings: { contactId: string };
};

export function renderTaggingRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
