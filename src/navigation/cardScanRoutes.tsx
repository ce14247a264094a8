import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type CardScanRoutes = {
  CardScan: undefined;
};

export function renderCardScanRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
