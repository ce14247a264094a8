import { openSettings, openURL } from 'expo-linking';

import type { UrlLauncher } from '../platform/system';

export const urlLauncher: UrlLauncher = {
  async openUrl(url) {
    try {
      await openURL(url);
    } catch {
      // The native message quotes the URL, which holds a number or an address.
      throw new Error('No installed app opened the url');
    }
  },

  openAppSettings: () => openSettings(),
};
