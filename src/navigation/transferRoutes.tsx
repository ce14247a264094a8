import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type TransferRoutes = {
  ImportExport: undefined;
  Export: { contactIds: string[] };
};

export function renderTransferRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
