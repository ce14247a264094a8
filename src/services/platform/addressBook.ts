import type { Contact, ContactPatch, ContactSummary } from '../contacts/contact';

export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export type ContactErrorCode = 'notFound' | 'readFailed' | 'writeRefused';

export type AddressBookErrorCode = ContactErrorCode | 'permissionDenied';

export class AddressBookError extends Error {
  readonly code: AddressBookErrorCode;

  constructor(code: AddressBookErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AddressBookError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: AddressBookErrorCode): boolean {
  return error instanceof AddressBookError && error.code === code;
}

/** Whether `error` is limited to one contact, so that work on the others can still succeed. */
export function isContactError(
  error: unknown,
): error is AddressBookError & { code: ContactErrorCode } {
  return error instanceof AddressBookError && error.code !== 'permissionDenied';
}

/**
 * The system address book. Contact methods reject only with `AddressBookError`.
 *
 * A write can resolve without changing anything, so callers read back what must be certain.
 */
export interface AddressBook {
  /** False in iOS builds without the notes entitlement: notes read as empty and are not written. */
  readonly supportsNotes: boolean;
  /** True where the system can show a nickname in place of the name. */
  readonly prefersNicknames: boolean;

  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;

  listContacts(): Promise<ContactSummary[]>;
  /** Resolves to null when no visible contact has this id. */
  readContact(contactId: string): Promise<Contact | null>;
  /** Writes every field except `id`, `imageUri` and row ids. Resolves to the new contact id. */
  addContact(contact: Contact): Promise<string>;
  /** A list in `patch` replaces that list: rows with an `id` are kept, omitted rows are deleted. */
  patchContact(contactId: string, patch: ContactPatch): Promise<void>;
  deleteContact(contactId: string): Promise<void>;

  /** Resolves to null, never to the empty string, when there is no nickname. */
  readNickname(contactId: string): Promise<string | null>;
  /** Only `writeNickname` may call this, because it backs up and logs the change. */
  setNickname(contactId: string, nickname: string | null): Promise<void>;

  readThumbnailUri(contactId: string): Promise<string | null>;
  readPhoto(contactId: string): Promise<Uint8Array | null>;
  setPhoto(contactId: string, photo: Uint8Array | null): Promise<void>;

  /** Fires for every change, the app's own included. Requires permission. Returns `unsubscribe`. */
  subscribeToChanges(listener: () => void): () => void;
}
