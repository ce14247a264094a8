import { setAlternateAppIcon, supportsAlternateIcons } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import type { AppIconName, AppIcons } from '../platform/system';

/** The names that app.config.ts declares. Null selects the main icon. */
const NATIVE_ICON_NAMES: Record<AppIconName, string | null> = {
  classic: null,
  midnight: 'Midnight',
  paper: 'Paper',
  sunrise: 'Sunrise',
};

export const appIcons: AppIcons = {
  isSupported: supportsAlternateIcons,
  closesAppOnChange: Platform.OS === 'android',

  async setIcon(name) {
    await setAlternateAppIcon(NATIVE_ICON_NAMES[name]);
  },
};
