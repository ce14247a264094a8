/** Importing this file replaces the native modules that the address book adapters use. */
import { InMemoryAddressBook } from '../../dev/standIns/InMemoryAddressBook';
import { createContact } from '../../src/services/contacts/contact';
import { androidBackend } from '../../src/services/device/addressBook/androidBackend';
import { DeviceAddressBook } from '../../src/services/device/addressBook/DeviceAddressBook';
import { createIosBackend } from '../../src/services/device/addressBook/iosBackend';
import { nativeStore } from './nativeContactStore';

jest.mock('expo-contacts', () => jest.requireActual('./expoContactsDouble'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemDouble'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./expoImageManipulatorDouble'));

afterEach(() => {
  if (nativeStore.crashes?.length) throw new Error(`Native crash: ${nativeStore.crashes}`);
});

export const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);

/** Every modelled field is set, with standard and custom labels. */
export const FULL_CONTACT = createContact({
  namePrefix: 'Dr.',
  givenName: 'Zack',
  middleName: 'Lee',
  familyName: 'Taylor',
  nameSuffix: 'Jr.',
  phoneticGiven: 'zak',
  phoneticFamily: 'tayler',
  nickname: 'Zacky',
  phones: [
    { label: 'faxWork', number: '555-0100' },
    { label: '老家', number: '555-0101' },
  ],
  emails: [{ label: 'Newsletter', address: 'zack@example.com' }],
  addresses: [
    {
      label: 'home',
      street: '1 Main St',
      city: 'Austin',
      region: 'TX',
      postalCode: '73301',
      country: 'USA',
    },
  ],
  websites: [{ label: 'homepage', url: 'https://example.com' }],
  company: 'Acme',
  department: 'Research',
  jobTitle: 'Chemist',
  note: 'Line one\nLine two',
  birthday: { year: 1990, month: 3, day: 15 },
});

/** Drops the values that the address book assigns: contact and row ids, and the image URI. */
export function omitAssignedValues(contact) {
  const assignedKeys = ['id', 'imageUri'];
  return JSON.parse(
    JSON.stringify(contact, (key, value) => (assignedKeys.includes(key) ? undefined : value)),
  );
}

function createInMemoryHarness({ supportsNotes = true } = {}) {
  const addressBook = new InMemoryAddressBook();
  addressBook.supportsNotes = supportsNotes;
  return {
    addressBook,
    readOnlyIds: addressBook.readOnlyIds,
    ignoredWriteIds: addressBook.ignoredWriteIds,
    getStoredRecord: (contactId) => addressBook.state.contacts.get(contactId),
    revokePermission() {
      addressBook.state.permission = 'denied';
    },
  };
}

function createDeviceHarness(platform, backend) {
  nativeStore.reset(platform);
  nativeStore.hasNotesEntitlement = backend.supportsNotes;
  return {
    addressBook: new DeviceAddressBook(backend),
    readOnlyIds: nativeStore.readOnlyIds,
    ignoredWriteIds: nativeStore.ignoredWriteIds,
    getStoredRecord: (contactId) => nativeStore.records.get(contactId),
    revokePermission() {
      nativeStore.permission = { status: 'denied', granted: false };
    },
  };
}

export function createIosHarness({ supportsNotes = true } = {}) {
  return createDeviceHarness('ios', createIosBackend({ supportsNotes }));
}

export function createAndroidHarness() {
  return createDeviceHarness('android', androidBackend);
}

/** Rows for `describe.each`: a name and a function that creates the harness. */
export const DEVICE_HARNESSES = [
  ['iOS', createIosHarness],
  ['Android', createAndroidHarness],
];
export const ALL_HARNESSES = [['InMemoryAddressBook', createInMemoryHarness], ...DEVICE_HARNESSES];
