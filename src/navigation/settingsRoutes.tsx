import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppIconScreen } from '../screens/settings/AppIconScreen';
import { BackgroundScreen } from '../screens/settings/BackgroundScreen';
import { Stack } from './Stack';

export type SettingsRoutes = {
  Background: undefined;
  AppIcon: undefined;
  About: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Background" component={BackgroundScreen} />
      <Stack.Screen name="AppIcon" component={AppIconScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Group>
  );
}
