import type { ReactElement } from 'react';

import { AddToContactScreen } from '../screens/dialer/AddToContactScreen';
import { QuickDialContactScreen } from '../screens/quickDial/QuickDialContactScreen';
import { QuickDialScreen } from '../screens/quickDial/QuickDialScreen';
import { Stack } from './Stack';

export type CallsRoutes = {
  AddToContact: { phoneNumber: string };
  QuickDial: { assignment?: { contactId: string; number: string } } | undefined;
  QuickDialContact: { slot: number };
};

export function renderCallsRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="AddToContact" component={AddToContactScreen} />
      <Stack.Screen name="QuickDial" component={QuickDialScreen} />
      <Stack.Screen name="QuickDialContact" component={QuickDialContactScreen} />
    </Stack.Group>
  );
}
