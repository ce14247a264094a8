import type { ReactElement } from 'react';

import { Stack } from './Stack';

export type SettingsRoutes = {
  Appearance: undefined;
  AppIcon: undefined;
  About: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
