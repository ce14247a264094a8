import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL } from 'expo-linking';
import { AppState, PermissionsAndroid, type NativeEventSubscription } from 'react-native';

import type { Telephony } from '../platform/telephony';

export const iosTelephony: Telephony = {
  acceptsServiceCodes: false,

  requestDirectCallPermission: async () => false,

  async startDirectCall() {
    throw new Error('startDirectCall is not supported on iOS');
  },

  async openCallPrompt(telUrl) {
    try {
      // The simulator resolves to false.
      return (await openURL(telUrl)) ? 'opened' : 'unavailable';
    } catch {
      // A cancelled prompt and a device that cannot call reject with the same error.
      return (await canOpenURL(telUrl).catch(() => false)) ? 'cancelled' : 'unavailable';
    }
  },
};

export const androidTelephony: Telephony = {
  acceptsServiceCodes: true,

  async requestDirectCallPermission() {
    const permission = PermissionsAndroid.PERMISSIONS.CALL_PHONE;
    return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
  },

  // `startActivityAsync` rejects at once on failure, but on success it stays pending until the
  // user returns. Leaving the foreground shows that the call activity has started. A timeout would
  // not do: timers stop while the app is in the background.
  async startDirectCall(telUrl) {
    let subscription: NativeEventSubscription | undefined;
    const leftForeground = new Promise<void>((resolve) => {
      subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') resolve();
      });
    });
    try {
      await Promise.race([
        startActivityAsync('android.intent.action.CALL', { data: telUrl }),
        leftForeground,
      ]);
    } finally {
      subscription?.remove();
    }
  },

  async openCallPrompt(telUrl) {
    try {
      await openURL(telUrl);
      return 'opened';
    } catch {
      return 'unavailable';
    }
  },
};
