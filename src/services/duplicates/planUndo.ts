import type { Contact } from '../contacts/contact';
import {
  NAME_PART_FIELDS,
  areBirthdaysEqual,
  areRowsEqual,
  type ContactRow,
  type TextField,
} from '../contacts/contactFields';
import { isPatchEmpty } from '../contacts/contactPatch';
import { createMissingFieldsPatch } from '../contacts/missingFields';
import { removeTags, splitWords } from '../tagging/nicknameText';
import { type MergeSource } from './mergePlan';
import { findMissingRows } from './mergeRows';
import { planMerge } from './planMerge';

/** The fields of each set revert together, so an edited name is never left half reverted. */
const TEXT_FIELD_SETS: readonly (readonly TextField[])[] = [
  NAME_PART_FIELDS,
  ['company'],
  ['department'],
  ['jobTitle'],
  ['note'],
];

/**
 * Returns `current` without what a merge added when it turned `before` into `after`. A value that
 * was edited since the merge stays as edited.
 */
export function planUndo(
  { before, after }: { before: Contact; after: Contact },
  current: Contact,
  defaultRegion: string,
): Contact {
  function removeAddedRows<Row extends ContactRow>(getRows: (contact: Contact) => Row[]): Row[] {
    const addedRows = findMissingRows(getRows(before), getRows(after), defaultRegion);
    return getRows(current).filter((row) => !addedRows.some((added) => areRowsEqual(added, row)));
  }

  const uneditedFields = TEXT_FIELD_SETS.filter((fields) =>
    fields.every((field) => current[field] === after[field]),
  ).flat();
  // A merge only appends to the nickname.
  const addedWords = splitWords(after.nickname).slice(splitWords(before.nickname).length);

  return {
    ...current,
    ...Object.fromEntries(uneditedFields.map((field) => [field, before[field]])),
    phones: removeAddedRows((contact) => contact.phones),
    emails: removeAddedRows((contact) => contact.emails),
    addresses: removeAddedRows((contact) => contact.addresses),
    websites: removeAddedRows((contact) => contact.websites),
    birthday: areBirthdaysEqual(current.birthday, after.birthday)
      ? before.birthday
      : current.birthday,
    nickname: removeTags(current.nickname, addedWords),
  };
}

/**
 * Whether `members` still hold every value that `current` has and `reverted` lacks. A member that was
 * restored on its own, or that an incomplete merge left behind, can have been edited since.
 */
export function isRevertLossless(
  current: Contact,
  reverted: Contact,
  members: readonly MergeSource[],
  defaultRegion: string,
): boolean {
  const kept = { contact: reverted, photo: null, userNickname: reverted.nickname };
  const remerged = planMerge(kept, members, defaultRegion).contact;
  const listWords = ({ nickname, note }: Contact): string[] => [nickname, note].flatMap(splitWords);
  const remainingWords = new Set(
    [reverted, ...members.map(({ contact }) => contact)].flatMap(listWords),
  );
  return (
    isPatchEmpty(createMissingFieldsPatch(current, remerged)) &&
    listWords(current).every((word) => remainingWords.has(word))
  );
}
