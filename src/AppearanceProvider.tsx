import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from './components/theme/ThemeProvider';
import { TranslationContext } from './components/TranslationContext';
import { useImageUri } from './screens/shared/useImageUri';
import { createTranslator } from './services/i18n/translator';
import type { DeviceLocale } from './services/platform/system';
import { resolveLanguage } from './services/settings/settings';
import { useAppStore, useServices } from './stores/StoresContext';

/** Provides the language and the theme that result from the settings and the system. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { appHost } = useServices();
  const { languageCode, uses24HourClock } = useDeviceLocale();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = useAppStore('settings', (state) =>
    resolveLanguage(state.language, languageCode),
  );
  const theme = useAppStore('settings', (state) => state.theme);
  const colorSchemeOverride = theme === 'system' ? null : theme;
  const backgroundColor = useAppStore('settings', (state) => state.backgroundColor);
  const backgroundImageKey = useAppStore('settings', (state) => state.backgroundImageKey);
  const backgroundImageUri = useImageUri(backgroundImageKey);
  const translator = useMemo(
    () => createTranslator(language, uses24HourClock),
    [language, uses24HourClock],
  );

  useEffect(() => appHost.overrideColorScheme(colorSchemeOverride), [appHost, colorSchemeOverride]);

  return (
    <TranslationContext value={translator}>
      <ThemeProvider
        colorScheme={colorSchemeOverride ?? systemColorScheme}
        backgroundColor={backgroundColor}
        backgroundImageUri={backgroundImageUri}
      >
        {children}
      </ThemeProvider>
    </TranslationContext>
  );
}

/** Android keeps the app running when the system language changes. */
function useDeviceLocale(): DeviceLocale {
  const { appHost } = useServices();
  const [locale, setLocale] = useState(() => appHost.getLocale());
  useEffect(() => appHost.subscribeToForeground(() => setLocale(appHost.getLocale())), [appHost]);
  return locale;
}
