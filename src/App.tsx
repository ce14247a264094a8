import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './AppearanceProvider';
import { ConfirmProvider } from './components/ConfirmProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { AccessGate } from './screens/access/AccessGate';
import { FailureScreen } from './screens/access/FailureScreen';
import { migrateDatabase } from './services/database/migrateDatabase';
import type { Services } from './services/platform/services';
import { createStores, type Stores } from './stores/createStores';
import { ServicesContext, StoresContext } from './stores/StoresContext';
import { watchAddressBook } from './stores/watchAddressBook';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresLoader services={services} />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing while the database opens, during which the splash screen is still visible. */
function StoresLoader({ services }: AppProps): ReactElement | null {
  const [stores, setStores] = useState<Stores | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    openStores(services).then(setStores, () => setHasFailed(true));
  }, [services, attemptCount]);

  useEffect(() => (stores ? watchAddressBook(services, stores) : undefined), [services, stores]);

  if (!stores) {
    const retryOpening = (): void => setAttemptCount(attemptCount + 1);
    return hasFailed ? <FailureScreen cause="database" onRetry={retryOpening} /> : null;
  }

  return (
    <ErrorBoundary renderFallback={(retry) => <FailureScreen cause="crash" onRetry={retry} />}>
      <StoresContext value={stores}>
        <AppearanceProvider>
          <ConfirmProvider>
            <AccessGate>
              <RootNavigator />
            </AccessGate>
            <ToastHost />
          </ConfirmProvider>
        </AppearanceProvider>
      </StoresContext>
    </ErrorBoundary>
  );
}

async function openStores(services: Services): Promise<Stores> {
  const database = await services.openDatabase();
  migrateDatabase(database);
  return createStores(services, database);
}
