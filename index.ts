import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

// App hides the splash screen once it can draw its first screen.
void preventAutoHideAsync();

const services = createDeviceServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
