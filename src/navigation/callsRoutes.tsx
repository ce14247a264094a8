import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type CallsRoutes = {
  QuickDial: { assignment?: { contactId: string; number: string } } | undefined;
};

export function renderCallsRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
