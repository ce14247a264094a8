import type { ReactElement } from 'react';

import { ContactDetailsScreen } from '../screens/details/ContactDetailsScreen';
import { ContactEditorScreen } from '../screens/editor/ContactEditorScreen';
import { RecycleBinScreen } from '../screens/recycleBin/RecycleBinScreen';
import { Stack } from './Stack';

export type ContactRoutes = {
  ContactDetails: { contactId: string };
  ContactEditor: { contactId?: string; phoneNumber?: string } | undefined;
  RecycleBin: undefined;
};

export function renderContactRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
      <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
      <Stack.Screen name="RecycleBin" component={RecycleBinScreen} />
    </Stack.Group>
  );
}
