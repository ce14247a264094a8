import { millisecondsInDay } from 'date-fns/constants';

import { readUnconfirmedEntries } from '../../../src/services/database/recycleBinRepository';
import { isResumable } from '../../../src/services/tagging/operation';
import { createPerson } from '../createPerson';
import {
  CLEAR_ALL,
  CLEAR_MATCHED,
  COMBO,
  createSingleRequest,
  DIGITS,
  RESTORE,
  RESTORE_ORIGINAL,
} from '../createTaggingFixture';
import { createPickedFile } from '../vcardFixtures';

// An action returns early when it has no target. `session.allowLoss` declares what it may remove
// for good, and `session.allowLoggedLoss` that it may remove words which stay recoverable.

const FAMILY_NAMES = ['Berg', 'Okafor', 'Taylor', 'Novak', 'Silva', 'Marsh'];

export const OWNERS = FAMILY_NAMES.map((_, index) => String(index));

export function createOwnedContact(session, owner) {
  return createPerson(`Anna ${FAMILY_NAMES[owner]}`, session.createNumber(owner), {
    department: owner,
    nickname: session.pickItem([null, session.createWord(owner)]),
    note: session.createWord(owner),
  });
}

function pickTarget({ stores, pickItem }) {
  return pickItem(stores.contacts.getState().index.entries);
}

function pickOperation({ stores, pickItem }, predicate) {
  return pickItem(stores.operations.getState().operations.filter(predicate).slice(0, 3));
}

function pickEntries({ stores, pickItems }) {
  stores.recycleBin.getState().loadEntries();
  return pickItems(stores.recycleBin.getState().entries ?? []);
}

async function editContact(session, getEdit) {
  const target = pickTarget(session);
  const { readRecord, createSaver } = session.stores.contactRecords.getState();
  const record = target && (await readRecord(target.contact.id));
  if (!record) return;
  const { photo, ...fields } = getEdit(record.contact, record.contact.department);
  await createSaver(record.contact)({ contact: { ...record.contact, ...fields }, photo });
}

function replaceNumbers(session, owner) {
  session.allowLoss(owner, ['number']);
  return [{ label: 'mobile', number: session.createNumber(owner) }];
}

function appendWord(session, { nickname, department }) {
  return `${nickname ?? ''} ${session.createWord(department)}`.trim();
}

function createName({ pickItem }) {
  return pickItem(['Anna', 'Bea', 'Cleo', 'Dora']);
}

export const USER_ACTIONS = {
  writeBatch: ({ stores, pickItem }) =>
    stores.operations.getState().startOperation(pickItem([COMBO, DIGITS])),
  clearMatched: ({ stores }) => stores.operations.getState().startOperation(CLEAR_MATCHED),
  async replaceNicknames({ stores, pickItem, pickItems, allowLoggedLoss }) {
    allowLoggedLoss();
    const targets = pickItems(stores.contacts.getState().index.entries);
    const request = pickItem([CLEAR_ALL, RESTORE, RESTORE_ORIGINAL]);
    await stores.operations.getState().startOperation(request, targets);
  },
  async writeSingle(session) {
    const target = pickTarget(session);
    const request = createSingleRequest({ customTags: [session.pickItem(['vip', 'gym'])] });
    if (target) await session.stores.operations.getState().writeOneContact(request, target);
  },
  async undoOperation(session) {
    session.allowLoggedLoss();
    const operation = pickOperation(session, ({ request }) => request.kind !== 'merge');
    if (operation) await session.stores.operations.getState().undoOperation(operation.id);
  },
  async resumeOperation(session) {
    session.allowLoggedLoss();
    const operation = pickOperation(session, isResumable);
    if (operation) await session.stores.operations.getState().resumeOperation(operation.id);
  },

  editName: (session) => editContact(session, () => ({ givenName: createName(session) })),
  editNickname: (session) =>
    editContact(session, (contact) => ({ nickname: appendWord(session, contact) })),
  editNameAndNumber: (session) =>
    editContact(session, (_, owner) => ({
      givenName: createName(session),
      phones: replaceNumbers(session, owner),
    })),
  editPhoto: (session) =>
    editContact(session, (_, owner) => {
      session.allowLoss(owner, ['photo']);
      return { photo: session.createPhoto(owner) };
    }),

  deleteContacts: ({ stores, pickItems }) =>
    stores.recycleBin
      .getState()
      .deleteContacts(pickItems([...stores.contacts.getState().contactsById.keys()]).slice(0, 2)),
  restoreEntries: async (session) =>
    session.stores.recycleBin.getState().restoreEntries(pickEntries(session).map(({ id }) => id)),
  async deleteForever(session) {
    const [entry] = pickEntries(session);
    if (!entry) return;
    session.allowLoss(entry.contact.department);
    await session.stores.recycleBin.getState().deleteEntriesForever([entry.id]);
  },

  async mergeCopies(session) {
    const kept = pickTarget(session)?.contact;
    const otherIds = session.stores.contacts
      .getState()
      .contacts.filter(({ id, department }) => department === kept.department && id !== kept.id)
      .map(({ id }) => id);
    if (otherIds.length === 0) return;
    await session.stores.merges.getState().mergeSelection({ keptId: kept.id, otherIds });
  },
  async mergeAll({ stores }) {
    await stores.duplicates.getState().refreshGroups();
    await stores.merges.getState().mergeAll(stores.duplicates.getState().groups);
  },
  async undoMerge(session) {
    session.allowLoggedLoss();
    const operation = pickOperation(session, ({ request }) => request.kind === 'merge');
    if (operation) await session.stores.merges.getState().undoMerge(operation.id);
  },

  async exportAndImport({ stores, device }) {
    const { exportContacts, chooseImportFile, startImport } = stores.transfer.getState();
    const contactIds = [...stores.contacts.getState().contactsById.keys()];
    const { file } = await exportContacts(contactIds, { includeTags: true });
    device.fileToPick = createPickedFile(file.text);
    if (await chooseImportFile()) await startImport();
  },
  exportBackups: ({ stores }) => stores.tagging.getState().exportBackups(),
  async importBackups({ stores, device, pickItem }) {
    const file = pickItem(device.sharedFiles);
    device.fileToPick = file ? createPickedFile(file.text) : null;
    await stores.tagging.getState().importBackups();
  },

  async linkContact(session) {
    const contact = pickTarget(session)?.contact;
    if (!contact) return;
    const { groups, quickDial, calls } = session.stores;
    const { number } = contact.phones[0];
    const group = groups.getState().groups[contact.department];
    groups.getState().addMembers(group.id, [contact.id]);
    const slot = session.pickItem([2, 3]);
    quickDial.getState().assignSlot({ slot, contactId: contact.id, number });
    await calls.getState().placeCall(number, contact.id);
  },
};

function pickStoredContact({ addressBook, pickItem }) {
  const contacts = [...addressBook.state.contacts.values()];
  return pickItem(contacts.filter(({ id }) => !addressBook.hiddenIds.has(id)));
}

function hasCopies({ addressBook, database }, { id, department }) {
  const snapshots = readUnconfirmedEntries(database)
    .filter((entry) => entry.state === 'deleting' && entry.snapshot.id !== id)
    .map((entry) => entry.snapshot);
  const contacts = [...addressBook.state.contacts.values(), ...snapshots];
  return contacts.filter((contact) => contact.department === department).length > 1;
}

/** What other apps and sync can do at any time, also between a kill and the next launch. */
export const SYNC_ACTIONS = {
  async editNicknameOutside(session) {
    const contact = pickStoredContact(session);
    if (!contact) return;
    const nickname = appendWord(session, contact);
    session.addressBook.state.contacts.set(contact.id, { ...contact, nickname });
  },
  async changeIds(session) {
    const [first, second] = [pickStoredContact(session), pickStoredContact(session)];
    // Copies of one person cannot be told apart once their ids change, so their rows may stay behind.
    if (!first || hasCopies(session, first) || hasCopies(session, second)) return;
    session.addressBook.changeContactId(first.id, `synced-${session.createSerialNumber()}`);
    if (second !== first) session.addressBook.changeContactId(second.id, first.id);
  },
};

export const OUTSIDE_ACTIONS = {
  ...SYNC_ACTIONS,
  async addCopyOutside(session) {
    const source = pickStoredContact(session);
    const owner = source?.department ?? session.pickItem(OWNERS);
    const contact = createOwnedContact(session, owner);
    const phones = [...(source?.phones.slice(0, 1) ?? []), ...contact.phones];
    session.allowAddition(owner);
    const id = await session.addressBook.addContact({ ...contact, phones });
    if (session.pickItem([true, false])) {
      await session.addressBook.setPhoto(id, session.createPhoto(owner));
    }
  },
  async renameOutside(session) {
    const contact = pickStoredContact(session);
    const givenName = createName(session);
    if (contact) session.addressBook.state.contacts.set(contact.id, { ...contact, givenName });
  },
  async deleteOutside(session) {
    const contact = pickStoredContact(session);
    if (!contact) return;
    session.allowLoss(contact.department);
    session.addressBook.state.contacts.delete(contact.id);
  },
  async changeRestrictions(session) {
    const { readOnlyIds, ignoredWriteIds, hiddenIds, state } = session.addressBook;
    for (const ids of [readOnlyIds, ignoredWriteIds, hiddenIds]) ids.clear();
    const restrictedIds = session.pickItem([readOnlyIds, ignoredWriteIds, hiddenIds, null]);
    const contact = pickStoredContact(session);
    if (contact) restrictedIds?.add(contact.id);
    state.permission = hiddenIds.size > 0 ? 'limited' : 'granted';
  },
  async passDays(session) {
    session.stores.recycleBin.getState().loadEntries();
    for (const { contact, daysLeft } of session.stores.recycleBin.getState().entries) {
      if (daysLeft <= 17) session.allowLoss(contact.department);
    }
    session.advanceClock(16 * millisecondsInDay);
  },
};
