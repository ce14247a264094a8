import { Platform } from 'react-native';

import type { Services } from '../platform/services';
import { createAddressBook } from './addressBook/createAddressBook';
import { appHost } from './appHost';
import { appIcons } from './appIcons';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageStore } from './imageStore';
import { openDatabase } from './openDatabase';
import { androidTelephony, iosTelephony } from './telephony';
import { mlKitTextReader } from './textReader/mlKitTextReader';
import { visionTextReader } from './textReader/visionTextReader';
import { urlLauncher } from './urlLauncher';
import { createWakeLock } from './wakeLock';

export function createDeviceServices(): Services {
  const isIos = Platform.OS === 'ios';
  return {
    openDatabase,
    addressBook: createAddressBook(),
    appHost,
    appIcons,
    camera,
    clipboard,
    fileTransfer,
    haptics,
    imagePicker,
    imageStore,
    telephony: isIos ? iosTelephony : androidTelephony,
    textReader: isIos ? visionTextReader : mlKitTextReader,
    urlLauncher,
    wakeLock: createWakeLock(),
  };
}
