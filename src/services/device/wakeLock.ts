import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../platform/system';

export function createWakeLock(): WakeLock {
  let acquiredCount = 0;

  return {
    acquire() {
      // One tag per holder keeps the screen on until the last of them releases it.
      const tag = `job-${++acquiredCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    },
  };
}
