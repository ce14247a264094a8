import { applicationId } from 'expo-application';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AddressBook } from '../../platform/addressBook';
import { androidBackend } from './androidBackend';
import { DeviceAddressBook } from './DeviceAddressBook';
import { createIosBackend } from './iosBackend';

/**
 * Without the entitlement a note reads as empty, so only the app configuration can tell. The
 * bundle identifier shows that the binary was generated from the same variant of it.
 */
function hasNotesEntitlement(): boolean {
  const iosConfig = Constants.expoConfig?.ios;
  return (
    iosConfig?.entitlements?.['com.apple.developer.contacts.notes'] === true &&
    iosConfig.bundleIdentifier === applicationId
  );
}

export function createAddressBook(): AddressBook {
  return new DeviceAddressBook(
    Platform.OS === 'ios'
      ? createIosBackend({ supportsNotes: hasNotesEntitlement() })
      : androidBackend,
  );
}
