import { getPlaceholderContactId } from '../../../src/services/contacts/deletedContactLinks';
import { readBackups } from '../../../src/services/database/backupRepository';
import { readCallRecords } from '../../../src/services/database/callRecordRepository';
import { readGroups } from '../../../src/services/database/groupRepository';
import { readQuickDials } from '../../../src/services/database/quickDialRepository';
import {
  readDeletedContactPhoto,
  readDeletedContacts,
} from '../../../src/services/database/recycleBinRepository';
import { operationEntries } from '../../../src/services/database/schema/tagging';
import { readTagStates } from '../../../src/services/database/tagStateRepository';
import { splitWords } from '../../../src/services/tagging/nicknameText';

// Every generated value names its owner, a digit that the contact keeps in `department`: the word
// `w3x17`, the number `415-553-0017`, the photo bytes `[3, 17]` and the group `group3` belong to 3.

const USER_WORD_PATTERN = /^w(\d)x\d+$/;

export function isUserWord(word) {
  return USER_WORD_PATTERN.test(word);
}

function describeWords(text) {
  const words = splitWords(text).filter(isUserWord);
  return words.map((word) => ({ kind: 'word', owner: word[1], text: word }));
}

function describeNumber(kind, number) {
  return { kind, owner: number.replace(/\D/g, '').at(-5), text: number };
}

/** Each contact of the address book and the recycle bin, with its values and its linked rows. */
export function readRecords({ addressBook, database }) {
  const { contacts, photos } = addressBook.state;
  const sources = [
    ...[...contacts].map(([id, contact]) => ({ id, contact, photo: photos.get(id) })),
    ...readDeletedContacts(database).map(({ id, snapshot }) => ({
      id: getPlaceholderContactId(id),
      contact: snapshot,
      photo: readDeletedContactPhoto(database, id),
    })),
  ];
  const groups = readGroups(database);
  const backups = readBackups(database);
  const states = readTagStates(database);
  const numberRows = [...readQuickDials(database), ...readCallRecords(database)];

  return sources.map(({ id, contact, photo }) => {
    const owner = contact.department;
    const values = [
      ...describeWords(contact.nickname),
      ...describeWords(contact.note).map((value) => ({ ...value, kind: 'note' })),
      ...contact.phones.map(({ number }) => describeNumber('number', number)),
      ...(photo ? [{ kind: 'photo', owner: String(photo[0]), text: photo.join() }] : []),
      ...groups
        .filter((group) => group.memberIds.includes(id))
        .map(({ name }) => ({ kind: 'group', owner: name.at(-1), text: name })),
      ...(backups.has(id) ? [{ kind: 'backup', owner, text: owner }] : []),
    ];
    const linkedValues = [
      ...describeWords(backups.get(id)?.originalNickname),
      ...numberRows
        .filter((row) => row.contactId === id)
        .map((row) => describeNumber('link', row.number)),
    ];
    const appliedTags = states.get(id)?.appliedTags ?? [];
    return { id, owner, contact, values, linkedValues, appliedTags };
  });
}

/** The words that Operation History or a backup can bring back. */
export function readRecoverableWords({ database }) {
  const entries = database.select().from(operationEntries).all();
  const backups = [...readBackups(database).values()];
  return [
    ...entries.flatMap((entry) => splitWords(entry.before)),
    ...backups.flatMap((backup) => splitWords(backup.originalNickname)),
  ];
}

/** What the screens would show. */
export function describeStores(stores) {
  const { tagStates, backups, pendingCount } = stores.tagging.getState();
  return {
    contacts: Object.fromEntries(stores.contacts.getState().contactsById),
    groups: stores.groups.getState().groups,
    operations: stores.operations.getState().operations,
    deletedCount: stores.recycleBin.getState().deletedCount,
    quickDials: stores.quickDial.getState().targetsBySlot,
    callCounts: stores.calls.getState().callCounts,
    tagStates,
    backups,
    pendingCount,
  };
}
