import { files } from './expoFileSystemDouble';

export const LIST_KEYS = ['phones', 'emails', 'addresses', 'urlAddresses', 'dates', 'extraNames'];

/** The state behind the expo-contacts double. Tests set its fields to simulate the device. */
export const nativeStore = {
  reset(platform) {
    files.clear();
    Object.assign(this, {
      platform,
      permission: { status: 'granted', granted: true },
      hasNotesEntitlement: true,
      records: new Map(),
      /** Contacts whose fetch by id fails. */
      unreadableIds: new Set(),
      readOnlyIds: new Set(),
      /** Contacts whose writes resolve and change nothing. */
      ignoredWriteIds: new Set(),
      isListingBroken: false,
      /** The calls that would have terminated the process. */
      crashes: [],
      listeners: new Set(),
      nextId: 1,
    });
  },

  /** Stores `fields` as given, as another app would, and returns the new record. */
  insertRecord(fields) {
    const record = { photo: null, ...structuredClone(fields), id: this.createId() };
    for (const key of LIST_KEYS) {
      record[key] = (fields[key] ?? []).map((row) => ({ ...row, id: this.createId() }));
    }
    this.records.set(record.id, record);
    return record;
  },

  createId() {
    return String(this.nextId++);
  },

  notifyListeners() {
    for (const listener of this.listeners) listener({ body: null });
  },
};
