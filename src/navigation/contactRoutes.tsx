import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type ContactRoutes = {
  ContactDetails: { contactId: string };
  ContactEditor: { contactId?: string; phoneNumber?: string } | undefined;
  RecycleBin: undefined;
};

export function renderContactRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
