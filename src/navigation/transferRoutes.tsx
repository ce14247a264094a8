import type { ReactElement } from 'react';

import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportExportScreen } from '../screens/transfer/ImportExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { Stack } from './Stack';

export type TransferRoutes = {
  ImportExport: undefined;
  /** Shows the transfer store's `importState`. */
  Import: undefined;
  Export: { contactIds: string[] };
};

export function renderTransferRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Group>
  );
}
