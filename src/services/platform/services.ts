import type { Database } from '../database/database';
import type { AddressBook } from './addressBook';
import type { FileTransfer } from './fileTransfer';
import type { Camera, ImagePicker, ImageStore } from './images';
import type { AppHost, AppIcons, Clipboard, Haptics, UrlLauncher, WakeLock } from './system';
import type { Telephony } from './telephony';
import type { TextReader } from './textReader';

/** Everything the app needs from the device. The entry point passes one implementation in. */
export interface Services {
  /** Opens the database without migrating it. It is called again when the user retries. */
  openDatabase: () => Promise<Database>;
  addressBook: AddressBook;
  appHost: AppHost;
  appIcons: AppIcons;
  camera: Camera;
  clipboard: Clipboard;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageStore: ImageStore;
  telephony: Telephony;
  textReader: TextReader;
  urlLauncher: UrlLauncher;
  wakeLock: WakeLock;
}
