import { useEffect, useImperativeHandle } from 'react';

import { version } from '../../package.json';
import type { ViewfinderProps } from '../../src/services/platform/images';
import type { SimulatedDevice, SimulatedServices } from './SimulatedDevice';

/** Stand-ins that only read and write `device`. The preview replaces some with browser versions. */
export function createSimulatedServices(device: SimulatedDevice): SimulatedServices {
  function Viewfinder({ ref, onReady }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({ takePhoto: async () => device.imagesToPick.shift() ?? '' }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return {
    appHost: {
      version,
      getLocale: () => device.locale,
      hideSplashScreen: () => undefined,
      overrideColorScheme(colorScheme) {
        device.colorSchemeOverride = colorScheme;
      },
      subscribeToForeground(listener) {
        device.foregroundListeners.add(listener);
        return () => device.foregroundListeners.delete(listener);
      },
      interceptBackButton(listener) {
        device.backButtonListeners.add(listener);
        return () => device.backButtonListeners.delete(listener);
      },
      async requestReview() {
        device.reviewRequestCount += 1;
        return true;
      },
    },
    appIcons: {
      isSupported: true,
      get closesAppOnChange() {
        return device.platform === 'android';
      },
      async setIcon(name) {
        device.appIcon = name;
      },
    },
    camera: {
      Viewfinder,
      getPermission: async () => device.cameraPermission,
      async requestPermission() {
        if (device.cameraPermission === 'undetermined') {
          device.cameraPermission = device.cameraPermissionResponse;
        }
        return device.cameraPermission;
      },
    },
    clipboard: {
      readText: async () => device.clipboardText,
      async writeText(text) {
        device.clipboardText = text;
      },
    },
    fileTransfer: {
      pickFile: async () => device.fileToPick,
      async shareFile(file) {
        device.sharedFiles.push(file);
      },
    },
    haptics: {
      playKeyPress: () => void (device.hapticCount += 1),
      playLongPress: () => void (device.hapticCount += 1),
    },
    imagePicker: {
      getLibraryPermission: async () => device.libraryPermission,
      pickImages: async () => device.imagesToPick,
      pickAvatar: async () => device.avatarToPick,
    },
    imageStore: {
      async saveImage(temporaryUri) {
        device.storedImageKeys.add(temporaryUri);
        return temporaryUri;
      },
      getImageUri: async (imageKey) => (device.storedImageKeys.has(imageKey) ? imageKey : null),
      async deleteImage(imageKey) {
        device.storedImageKeys.delete(imageKey);
      },
    },
    telephony: {
      get acceptsServiceCodes() {
        return device.platform === 'android';
      },
      requestDirectCallPermission: async () =>
        device.platform === 'android' && device.grantsDirectCalls,
      async startDirectCall(telUrl) {
        device.directCallUrls.push(telUrl);
      },
      async openCallPrompt(telUrl) {
        device.callPromptUrls.push(telUrl);
        return device.callPromptResult;
      },
    },
    textReader: {
      readLines: async (imageUri) => device.textLinesByImageUri.get(imageUri) ?? [],
    },
    urlLauncher: {
      async openUrl(url) {
        if (!device.canOpenUrls) throw new Error('No simulated app handles the URL');
        device.openedUrls.push(url);
      },
      async openAppSettings() {
        device.appSettingsOpenCount += 1;
      },
    },
    wakeLock: {
      acquire() {
        device.wakeLockCount += 1;
        return () => void (device.wakeLockCount -= 1);
      },
    },
  };
}
