import { nativeApplicationVersion } from 'expo-application';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import * as StoreReview from 'expo-store-review';
import { Appearance, AppState, BackHandler } from 'react-native';

import type { AppHost } from '../platform/system';

export const appHost: AppHost = {
  version: nativeApplicationVersion ?? '',

  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageCode: locale.languageCode ?? 'en',
      regionCode: locale.regionCode,
      uses24HourClock: calendar.uses24hourClock ?? false,
    };
  },

  hideSplashScreen: () => SplashScreen.hide(),

  overrideColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),

  subscribeToForeground(listener) {
    // An iOS alert makes the app inactive and then active without it leaving the foreground.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') wasInBackground = true;
      if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        listener();
      }
    });
    return () => subscription.remove();
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  async requestReview() {
    try {
      if (!(await StoreReview.isAvailableAsync())) return false;
      await StoreReview.requestReview();
      return true;
    } catch {
      return false;
    }
  },
};
