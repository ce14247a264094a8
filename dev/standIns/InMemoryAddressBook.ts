import { toBase64 } from '@exodus/bytes/base64.js';

import {
  createContact,
  toContactSummary,
  type Contact,
  type ContactPatch,
  type ContactSummary,
  type LabeledRow,
} from '../../src/services/contacts/contact';
import {
  AddressBookError,
  type AddressBook,
  type ContactsPermission,
} from '../../src/services/platform/addressBook';

/** Everything that the stand-in keeps between launches. */
export interface AddressBookState {
  permission: ContactsPermission;
  contacts: Map<string, Contact>;
  photos: Map<string, Uint8Array>;
  nextContactNumber: number;
  nextRowNumber: number;
}

/** The address book of the preview and the tests. Its public fields simulate device behaviour. */
export class InMemoryAddressBook implements AddressBook {
  supportsNotes = true;
  prefersNicknames = true;
  /** What the user chooses in the system permission dialog. */
  permissionResponse: ContactsPermission = 'granted';
  /** Contacts that limited access hides. */
  readonly hiddenIds = new Set<string>();
  /** Contacts whose writes are refused, as on a read-only account. */
  readonly readOnlyIds = new Set<string>();
  /** Contacts whose writes resolve and change nothing. */
  readonly ignoredWriteIds = new Set<string>();

  state: AddressBookState = {
    permission: 'granted',
    contacts: new Map(),
    photos: new Map(),
    nextContactNumber: 1,
    nextRowNumber: 1,
  };

  private readonly listeners = new Set<() => void>();

  /** Contacts keep their `id`; those without one get `contact-1`, `contact-2` and so on. */
  constructor(contacts: readonly Contact[] = []) {
    for (const contact of contacts) {
      this.storeContact({ ...contact, id: contact.id || this.createContactId() });
    }
  }

  async getPermission(): Promise<ContactsPermission> {
    return this.state.permission;
  }

  async requestPermission(): Promise<ContactsPermission> {
    if (this.state.permission === 'undetermined') this.state.permission = this.permissionResponse;
    return this.state.permission;
  }

  async listContacts(): Promise<ContactSummary[]> {
    this.assertPermission();
    return [...this.state.contacts.values()]
      .filter((contact) => this.isVisible(contact.id))
      .map((contact) => toContactSummary(this.toReadResult(contact)));
  }

  async readContact(contactId: string): Promise<Contact | null> {
    this.assertPermission();
    if (!this.isVisible(contactId)) return null;
    const imageUri = this.getPhotoUri(contactId);
    return { ...this.toReadResult(this.getContact(contactId)), imageUri };
  }

  async addContact(contact: Contact): Promise<string> {
    this.assertPermission();
    const id = this.createContactId();
    const note = this.supportsNotes ? contact.note : '';
    this.storeContact({ ...contact, id, note });
    this.notifyListeners();
    return id;
  }

  async patchContact(contactId: string, patch: ContactPatch): Promise<void> {
    this.applyWrite(contactId, (contact) => {
      const note = this.supportsNotes ? (patch.note ?? contact.note) : contact.note;
      this.storeContact({ ...contact, ...patch, note });
    });
  }

  async deleteContact(contactId: string): Promise<void> {
    this.applyWrite(contactId, () => {
      this.state.contacts.delete(contactId);
      this.state.photos.delete(contactId);
    });
  }

  async readNickname(contactId: string): Promise<string | null> {
    return this.getContact(contactId).nickname;
  }

  async setNickname(contactId: string, nickname: string | null): Promise<void> {
    this.applyWrite(contactId, (contact) => {
      this.state.contacts.set(contactId, { ...contact, nickname: nickname || null });
    });
  }

  async readThumbnailUri(contactId: string): Promise<string | null> {
    return this.getPhotoUri(this.getContact(contactId).id);
  }

  async readPhoto(contactId: string): Promise<Uint8Array | null> {
    return this.state.photos.get(this.getContact(contactId).id) ?? null;
  }

  async setPhoto(contactId: string, photo: Uint8Array | null): Promise<void> {
    this.applyWrite(contactId, () => {
      if (photo) this.state.photos.set(contactId, photo);
      else this.state.photos.delete(contactId);
    });
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Gives a contact a new id, as an Android sync does. */
  changeContactId(oldId: string, newId: string): void {
    const { contacts, photos } = this.state;
    const photo = photos.get(oldId);
    contacts.set(newId, { ...this.getContact(oldId), id: newId });
    if (photo) photos.set(newId, photo);
    contacts.delete(oldId);
    photos.delete(oldId);
    this.notifyListeners();
  }

  private applyWrite(contactId: string, write: (contact: Contact) => void): void {
    const contact = this.getContact(contactId);
    if (this.readOnlyIds.has(contactId)) {
      throw new AddressBookError('writeRefused', `Contact ${contactId} is read-only`);
    }
    if (this.ignoredWriteIds.has(contactId)) return;
    write(contact);
    this.notifyListeners();
  }

  private storeContact(contact: Contact): void {
    const assignRowIds = <Row extends LabeledRow>(rows: Row[], listName: string): Row[] => {
      const idPrefix = `${contact.id}-${listName}`;
      return rows.map((row) =>
        row.id?.startsWith(`${idPrefix}-`) ? row : { ...row, id: this.createRowId(idPrefix) },
      );
    };
    this.state.contacts.set(contact.id, {
      ...contact,
      nickname: contact.nickname || null,
      imageUri: null,
      phones: assignRowIds(contact.phones, 'phone'),
      emails: assignRowIds(contact.emails, 'email'),
      addresses: assignRowIds(contact.addresses, 'address'),
      websites: assignRowIds(contact.websites, 'website'),
    });
  }

  private toReadResult(contact: Contact): Contact {
    return createContact(this.supportsNotes ? contact : { ...contact, note: '' });
  }

  private getContact(contactId: string): Contact {
    this.assertPermission();
    const contact = this.state.contacts.get(contactId);
    if (!contact || !this.isVisible(contactId)) {
      throw new AddressBookError('notFound', `No visible contact has id ${contactId}`);
    }
    return contact;
  }

  private getPhotoUri(contactId: string): string | null {
    const photo = this.state.photos.get(contactId);
    return photo ? `data:image/jpeg;base64,${toBase64(photo as Uint8Array<ArrayBuffer>)}` : null;
  }

  private isVisible(contactId: string): boolean {
    const isHidden = this.state.permission === 'limited' && this.hiddenIds.has(contactId);
    return this.state.contacts.has(contactId) && !isHidden;
  }

  private assertPermission(): void {
    const { permission } = this.state;
    if (permission !== 'granted' && permission !== 'limited') {
      throw new AddressBookError('permissionDenied', `Contacts permission is ${permission}`);
    }
  }

  private createContactId(): string {
    return `contact-${this.state.nextContactNumber++}`;
  }

  private createRowId(idPrefix: string): string {
    return `${idPrefix}-${this.state.nextRowNumber++}`;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
