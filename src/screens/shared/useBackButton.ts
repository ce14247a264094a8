import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../stores/StoresContext';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { appHost } = useServices();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled && isFocused) return appHost.interceptBackButton(() => handleBack());
  }, [appHost, isEnabled, isFocused]);
}
