import { useEffect, useMemo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ThemeProvider } from '../../components/theme/ThemeProvider';
import { createTranslator } from '../../services/i18n/translator';
import { resolveLanguage } from '../../services/settings/settings';
import { useServices } from '../../stores/StoresContext';

interface FailureScreenProps {
  cause: 'database' | 'crash';
  onRetry: () => void;
}

/** Uses the system language and theme, because the stored settings may be unreadable. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { appHost } = useServices();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { t } = useMemo(
    () => createTranslator(resolveLanguage('system', appHost.getLocale().languageCode)),
    [appHost],
  );

  useEffect(() => appHost.hideSplashScreen(), [appHost]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <Screen>
        <EmptyState
          icon={cause === 'database' ? 'database-alert-outline' : 'alert-circle-outline'}
          tone="destructive"
          title={t(`errors.${cause}Title`)}
          message={t(`errors.${cause}Message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Screen>
    </ThemeProvider>
  );
}
