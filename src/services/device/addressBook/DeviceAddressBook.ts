import {
  addContactsChangeListener,
  Contact as NativeContact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';

import type { Contact, ContactPatch, ContactSummary } from '../../contacts/contact';
import {
  AddressBookError,
  hasErrorCode,
  type AddressBook,
  type AddressBookErrorCode,
  type ContactsPermission,
} from '../../platform/addressBook';
import { readPhotoBytes, readThumbnailDataUri, writePhotoBytes } from './contactPhotos';
import { LIST_FIELDS, TEXT_FIELDS, toSummary, type NativeDetails } from './contactRecords';
import type { ContactsBackend } from './contactsBackend';
import { toPatchRecord } from './patchRecord';

type FailureCode = Extract<AddressBookErrorCode, 'readFailed' | 'writeRefused'>;

function toContactsPermission(response: ContactsPermissionResponse): ContactsPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

/**
 * The system address book, through the class API of expo-contacts.
 *
 * Never call the native `update`, which replaces the whole contact, or the legacy API, which
 * loses custom labels on Android.
 */
export class DeviceAddressBook implements AddressBook {
  readonly supportsNotes: boolean;
  readonly prefersNicknames: boolean;
  private readonly backend: ContactsBackend;
  /** No images, which cost a file each on iOS, and no dates, which can reject a whole listing. */
  private readonly summaryFields: readonly ContactField[];

  constructor(backend: ContactsBackend) {
    this.backend = backend;
    this.supportsNotes = backend.supportsNotes;
    this.prefersNicknames = backend.prefersNicknames;
    const textFields = TEXT_FIELDS.map(([, field]) => field).filter(
      (field) => field !== ContactField.NOTE || backend.supportsNotes,
    );
    this.summaryFields = [...textFields, ...LIST_FIELDS, backend.nicknameField];
  }

  async getPermission(): Promise<ContactsPermission> {
    return toContactsPermission(await getPermissionsAsync());
  }

  async requestPermission(): Promise<ContactsPermission> {
    return toContactsPermission(await requestPermissionsAsync());
  }

  async listContacts(): Promise<ContactSummary[]> {
    try {
      const records = await NativeContact.getAllDetails(this.summaryFields);
      return records.map((details) => this.toContactSummary(details));
    } catch (error) {
      throw await this.translateError(error, 'readFailed');
    }
  }

  async readContact(contactId: string): Promise<Contact | null> {
    try {
      return await this.runOnContact(contactId, 'readFailed', async (contact) => {
        const summary = this.toContactSummary(await contact.getDetails(this.summaryFields));
        return {
          ...summary,
          // iOS answers with another id when the contact has been linked since it was listed.
          id: contactId,
          note: summary.note || (await this.backend.readLinkedNote(contact)),
          birthday: await this.backend.readBirthday(contact),
          imageUri: await this.backend.readImageUri(contact),
        };
      });
    } catch (error) {
      if (hasErrorCode(error, 'notFound')) return null;
      throw error;
    }
  }

  async addContact(contact: Contact): Promise<string> {
    try {
      return await this.backend.addContact(this.supportsNotes ? contact : { ...contact, note: '' });
    } catch (error) {
      throw await this.translateError(error, 'writeRefused');
    }
  }

  patchContact(contactId: string, patch: ContactPatch): Promise<void> {
    return this.runOnContact(contactId, 'writeRefused', async (contact) => {
      const current = this.toContactSummary(await contact.getDetails(LIST_FIELDS));
      // The birthday goes first: it can be repeated safely if the rest fails and is retried.
      if (patch.birthday !== undefined) await this.backend.setBirthday(contact, patch.birthday);
      if (patch.note === '') await this.backend.clearLinkedNote(contact);
      const record = toPatchRecord(patch, current);
      if (!this.supportsNotes) delete record.note;
      if (Object.keys(record).length > 0) await contact.patch(record);
    });
  }

  deleteContact(contactId: string): Promise<void> {
    return this.runOnContact(contactId, 'writeRefused', (contact) =>
      this.backend.deleteContact(contact),
    );
  }

  readNickname(contactId: string): Promise<string | null> {
    return this.runOnContact(contactId, 'readFailed', async (contact) =>
      this.backend.getNickname(await contact.getDetails([this.backend.nicknameField])),
    );
  }

  setNickname(contactId: string, nickname: string | null): Promise<void> {
    return this.runOnContact(contactId, 'writeRefused', (contact) =>
      this.backend.setNickname(contact, nickname || null),
    );
  }

  readThumbnailUri(contactId: string): Promise<string | null> {
    return this.runOnContact(contactId, 'readFailed', readThumbnailDataUri);
  }

  readPhoto(contactId: string): Promise<Uint8Array | null> {
    return this.runOnContact(contactId, 'readFailed', readPhotoBytes);
  }

  setPhoto(contactId: string, photo: Uint8Array | null): Promise<void> {
    return this.runOnContact(contactId, 'writeRefused', async (contact) => {
      if (photo) await writePhotoBytes(contact, photo);
      else await contact.setImage(null);
    });
  }

  subscribeToChanges(listener: () => void): () => void {
    const subscription = addContactsChangeListener(() => listener());
    return () => subscription.remove();
  }

  private toContactSummary(details: NativeDetails): ContactSummary {
    return toSummary(details, this.backend.getNickname(details));
  }

  private async runOnContact<Result>(
    contactId: string,
    failureCode: FailureCode,
    action: (contact: NativeContact) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await action(new NativeContact(contactId));
    } catch (error) {
      throw await this.translateError(error, failureCode, contactId);
    }
  }

  private async translateError(
    cause: unknown,
    failureCode: FailureCode,
    contactId?: string,
  ): Promise<AddressBookError> {
    // When the diagnosis fails too, nothing proves that the contact is gone.
    const code = await this.diagnoseError(cause, contactId).catch(() => null);
    const message = `expo-contacts call failed for contactId ${contactId ?? '(none)'}`;
    return new AddressBookError(code ?? failureCode, message, { cause });
  }

  private async diagnoseError(
    error: unknown,
    contactId?: string,
  ): Promise<AddressBookErrorCode | null> {
    const { granted } = await getPermissionsAsync();
    if (!granted) return 'permissionDenied';
    if (contactId && (await this.backend.isMissing(contactId, error))) return 'notFound';
    return null;
  }
}
