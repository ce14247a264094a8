/**
 * The class API of expo-contacts 57, modelled on its Kotlin and Swift source and not on its types.
 * It shows that the adapters handle this behaviour; only a phone shows that the model is right.
 */
import { File } from './expoFileSystemDouble';
import { LIST_KEYS, nativeStore } from './nativeContactStore';

export { ContactField } from '../../node_modules/expo-contacts/src/types/Contact.props';

const IOS_ONLY_KEYS = ['nickname', 'maidenName', 'birthday'];
const ADDRESS_PARTS = ['street', 'city', 'region', 'postcode', 'country'];

const isIos = () => nativeStore.platform === 'ios';
const createError = (code, message = code) => Object.assign(new Error(message), { code });

function throwNativeCrash(reason) {
  nativeStore.crashes.push(reason);
  throw new Error(`Native crash: ${reason}`);
}

function assertPlatform(platform) {
  if (nativeStore.platform !== platform) throw new TypeError('undefined is not a function');
}

function assertPermission() {
  if (!nativeStore.permission.granted) throw createError('ERR_PERMISSION');
}

/** iOS reports every failed fetch as not found. */
function fetchRecord(id) {
  const record = nativeStore.records.get(id);
  const isUnreadable = nativeStore.unreadableIds.has(id);
  if (!isIos()) assertPermission();
  if (!isIos() && isUnreadable) throw createError('ERR_COULD_NOT_EXECUTE_QUERY');
  if (!record || isUnreadable || !nativeStore.permission.granted) {
    throw createError('ERR_CONTACT_NOT_FOUND');
  }
  return record;
}

function listRecords() {
  assertPermission();
  if (nativeStore.isListingBroken) throw createError('ERR_UNEXPECTED');
  return [...nativeStore.records.values()];
}

function applyWrite(id, write) {
  if (!isIos()) assertPermission();
  if (!isIos() && !nativeStore.records.has(id)) throw createError('ERR_RAW_CONTACT_ID_NOT_FOUND');
  const record = fetchRecord(id);
  if (nativeStore.readOnlyIds.has(id)) throw createError('ERR_UNEXPECTED');
  if (!nativeStore.ignoredWriteIds.has(id)) write(record);
  nativeStore.notifyListeners();
  return true;
}

function readField(record, field) {
  if (field === 'image' || field === 'thumbnail') {
    if (!record.photo) return null;
    const file = new File(`${isIos() ? 'file:///Contacts' : 'content://'}/${record.id}-${field}`);
    file.write(record.photo);
    return file.uri;
  }
  if (isIos()) {
    if (field === 'extraNames') return undefined;
    if (field === 'note' && !nativeStore.hasNotesEntitlement) return null;
    return structuredClone(record[field]) || null;
  }
  if (field === 'birthday') throw createError('ERR_ARGUMENT_CAST');
  if (IOS_ONLY_KEYS.includes(field)) return undefined;
  if (field === 'dates' && record.dates.some((row) => typeof row.date === 'string')) {
    throw createError('ERR_UNEXPECTED', 'IllegalArgumentException: Invalid date format.');
  }
  return structuredClone(record[field]) ?? null;
}

function readDetails(record, fields) {
  const entries = fields.map((field) => [field, readField(record, field)]);
  return { id: record.id, ...Object.fromEntries(entries) };
}

/** A missing label is stored as `other`, and the typed `state` is unknown to the native side. */
function toStoredRow({ state, ...row }) {
  return { ...row, label: row.label || 'other' };
}

function appendRow(record, key, row) {
  record[key].push({ ...toStoredRow(row), id: nativeStore.createId() });
}

/** Android finds a row by its id alone, in whichever contact holds it. */
function findAndroidRow(key, id) {
  const rows = [...nativeStore.records.values()].flatMap((record) => record[key]);
  return rows.find((row) => row.id === id);
}

function patchList(record, key, rows) {
  const keptIds = rows.flatMap((row) => row.id ?? []);
  if (isIos() && new Set(keptIds).size < keptIds.length) throwNativeCrash('duplicate row id');

  for (const { id, state, ...columns } of rows.filter((row) => row.id)) {
    if (!isIos() && Object.keys(columns).length === 0) throw createError('ERR_UNEXPECTED');
    const row = isIos() ? record[key].find((each) => each.id === id) : findAndroidRow(key, id);
    if (!row) continue;
    Object.assign(row, columns);
    if (ADDRESS_PARTS.some((part) => part in columns)) delete row.formattedAddress;
  }
  record[key] = record[key].filter((row) => keptIds.includes(row.id));
  for (const row of rows.filter(({ id }) => !id)) appendRow(record, key, row);
}

function omitIgnoredKeys(fields) {
  const ignoredKeys = isIos() ? ['extraNames', 'birthday'] : IOS_ONLY_KEYS;
  return Object.fromEntries(Object.entries(fields).filter(([key]) => !ignoredKeys.includes(key)));
}

function addAndroidRow(contactId, key, row) {
  assertPlatform('android');
  return applyWrite(contactId, (record) => appendRow(record, key, row));
}

/** Resolves to true when no row matches. */
function updateAndroidRow(contactId, key, row) {
  assertPlatform('android');
  return applyWrite(contactId, () => {
    Object.assign(findAndroidRow(key, row.id) ?? {}, toStoredRow(row));
  });
}

function deleteAndroidRow(contactId, key, row) {
  assertPlatform('android');
  if (!row.id) throw createError('ERR_ARGUMENT_CAST');
  return applyWrite(contactId, (record) => {
    record[key] = record[key].filter(({ id }) => id !== row.id);
  });
}

export class Contact {
  constructor(id) {
    this.id = id;
  }

  static async create(fields) {
    assertPermission();
    const storedFields = omitIgnoredKeys(fields);
    if (storedFields.note && !nativeStore.hasNotesEntitlement) throw createError('ERR_UNEXPECTED');
    for (const key of LIST_KEYS) storedFields[key] = storedFields[key]?.map(toStoredRow);
    const { id } = nativeStore.insertRecord(storedFields);
    nativeStore.notifyListeners();
    return new Contact(id);
  }

  static async getAll() {
    return listRecords().map((record) => new Contact(record.id));
  }

  static async getAllDetails(fields) {
    return listRecords().map((record) => readDetails(record, fields));
  }

  async getDetails(fields) {
    return readDetails(fetchRecord(this.id), fields);
  }

  async patch(patch) {
    if (isIos() && 'birthday' in patch) throwNativeCrash('patch with a birthday');
    if ('note' in patch && !nativeStore.hasNotesEntitlement) throw createError('ERR_UNEXPECTED');
    return applyWrite(this.id, (record) => {
      for (const [key, value] of Object.entries(omitIgnoredKeys(patch))) {
        if (!LIST_KEYS.includes(key)) record[key] = value;
        else if (value || isIos()) patchList(record, key, value ?? []);
      }
    });
  }

  async delete() {
    if (!isIos() && !nativeStore.records.has(this.id)) return false;
    return applyWrite(this.id, () => nativeStore.records.delete(this.id));
  }

  async setImage(uri) {
    const photo = uri && (await new File(uri).bytes());
    return applyWrite(this.id, (record) => Object.assign(record, { photo }));
  }

  async setNickname(nickname) {
    assertPlatform('ios');
    return applyWrite(this.id, (record) => Object.assign(record, { nickname }));
  }

  /** On Android `firstNoteRow` is the note row of an earlier linked entry, if there is one. */
  async getNote() {
    const record = fetchRecord(this.id);
    return (record.firstNoteRow ?? record).note ?? null;
  }

  async setNote(note) {
    return applyWrite(this.id, (record) => Object.assign(record.firstNoteRow ?? record, { note }));
  }

  async getBirthday() {
    assertPlatform('ios');
    return readField(fetchRecord(this.id), 'birthday');
  }

  async setBirthday(birthday) {
    assertPlatform('ios');
    return applyWrite(this.id, (record) => Object.assign(record, { birthday }));
  }

  addExtraName = async (row) => addAndroidRow(this.id, 'extraNames', row);
  updateExtraName = async (row) => updateAndroidRow(this.id, 'extraNames', row);
  deleteExtraName = async (row) => deleteAndroidRow(this.id, 'extraNames', row);
  addDate = async (row) => addAndroidRow(this.id, 'dates', row);
  updateDate = async (row) => updateAndroidRow(this.id, 'dates', row);
  deleteDate = async (row) => deleteAndroidRow(this.id, 'dates', row);
}

export const getPermissionsAsync = async () => nativeStore.permission;
export const requestPermissionsAsync = getPermissionsAsync;

export function addContactsChangeListener(listener) {
  nativeStore.listeners.add(listener);
  return { remove: () => nativeStore.listeners.delete(listener) };
}
