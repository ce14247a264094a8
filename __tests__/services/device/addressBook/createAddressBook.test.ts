import Constants from 'expo-constants';

import createAppConfig from '../../../../app.config';
import { createAddressBook } from '../../../../src/services/device/addressBook/createAddressBook';

const mockBinary = { applicationId: '' };

jest.mock('expo-application', () => ({
  get applicationId() {
    return mockBinary.applicationId;
  },
}));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-contacts', () => jest.requireActual('../../../support/expoContactsDouble'));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function createVariantConfig(variant) {
  jest.replaceProperty(process, 'env', { APP_VARIANT: variant });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('createAddressBook on iOS', () => {
  it.each([
    ['release', 'release', true],
    ['development', 'development', false],
    ['development', 'release', false],
  ])(
    'in a %s binary with the %s configuration has supportsNotes %s',
    (binaryVariant, configVariant, expected) => {
      mockBinary.applicationId = createVariantConfig(binaryVariant).ios.bundleIdentifier;
      Constants.expoConfig = createVariantConfig(configVariant);
      expect(createAddressBook().supportsNotes).toBe(expected);
    },
  );
});
