import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { MAX_IMAGES_PER_SCAN } from '../../services/cardScan/scanDraft';
import type { MediaPermission } from '../../services/platform/images';
import { useServices } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { useAddImages } from './useAddImages';

export interface ImageSources {
  canUseCamera: boolean;
  canUseLibrary: boolean;
  openCamera(): void;
  openLibrary(): void;
  openSettings(): void;
}

interface Permissions {
  camera: MediaPermission;
  library: MediaPermission;
}

/** The ways to add card images that the user has not denied. Null until the system has answered. */
export function useImageSources(): ImageSources | null {
  const { appHost, camera, imagePicker, urlLauncher } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const addImages = useAddImages();
  const [permissions, setPermissions] = useState<Permissions | null>(null);

  const readPermissions = useCallback(async () => {
    // A source whose permission cannot be read is offered, and reports its own failure when used.
    const [cameraPermission, libraryPermission] = await Promise.all([
      camera.getPermission().catch(() => 'undetermined' as const),
      imagePicker.getLibraryPermission().catch(() => 'undetermined' as const),
    ]);
    setPermissions({ camera: cameraPermission, library: libraryPermission });
  }, [camera, imagePicker]);

  useEffect(() => {
    runAction(readPermissions);
    return appHost.subscribeToForeground(() => runAction(readPermissions));
  }, [appHost, readPermissions, runAction]);

  if (!permissions) return null;
  return {
    canUseCamera: permissions.camera !== 'denied',
    canUseLibrary: permissions.library !== 'denied',
    openCamera: () =>
      runAction(async () => {
        if ((await camera.requestPermission()) === 'granted') navigation.navigate('CardCamera');
        await readPermissions();
      }),
    openLibrary: () =>
      runAction(async () => addImages(await imagePicker.pickImages(MAX_IMAGES_PER_SCAN))),
    openSettings: () => runAction(() => urlLauncher.openAppSettings()),
  };
}
