import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasContactsAccess } from '../../stores/contactsStore';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { AccessDeniedScreen } from './AccessDeniedScreen';
import { OnboardingScreen } from './OnboardingScreen';

/** Shows `children` only with contacts access. They stay mounted if access is lost, keeping input. */
export function AccessGate({ children }: { children: ReactNode }): ReactElement {
  const { appHost } = useServices();
  const permission = useAppStore('contacts', (state) => state.permission);
  const status = useAppStore('contacts', (state) => state.status);
  const isPermissionUnreadable = permission === null && status === 'error';
  const isAppVisible = hasContactsAccess(permission) || isPermissionUnreadable;
  const isAnyScreenVisible = permission !== null || isPermissionUnreadable;

  useEffect(() => {
    if (isAnyScreenVisible) appHost.hideSplashScreen();
  }, [appHost, isAnyScreenVisible]);

  return (
    <>
      {(isAppVisible || status === 'ready') && (
        <View style={isAppVisible ? styles.visible : styles.hidden}>{children}</View>
      )}
      {permission === 'undetermined' && <OnboardingScreen />}
      {permission === 'denied' && <AccessDeniedScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
