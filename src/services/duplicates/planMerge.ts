import type { Contact } from '../contacts/contact';
import {
  NAME_PART_FIELDS,
  omitRowId,
  type ContactRow,
  type TextField,
} from '../contacts/contactFields';
import { getDisplayName } from '../names/displayName';
import { MAX_NICKNAME_LENGTH, splitWords } from '../tagging/nicknameText';
import { getNameMatchKey, getTextKey } from './matchKeys';
import { type MergePlan, type MergeSource } from './mergePlan';
import { findMissingRows } from './mergeRows';
import { getPhotoChecksum } from './photoChecksum';

const CORE_NAME_FIELDS = ['givenName', 'middleName', 'familyName'] as const;
const JOB_FIELDS = ['company', 'department', 'jobTitle'] as const;

/**
 * Computes the result of merging `others` into `kept`. A value of `kept` is never changed, only
 * added to, and each value of `others` ends up in the result or among its conflicts.
 */
export function planMerge(
  kept: MergeSource,
  others: readonly MergeSource[],
  defaultRegion: string,
): MergePlan {
  const plan: MergePlan = { contact: { ...kept.contact }, photo: null, conflicts: [] };
  for (const { contact } of others) {
    mergeName(plan, contact);
    mergeJob(plan, contact);
    mergeLists(plan, contact, defaultRegion);
    mergeBirthday(plan, contact);
    mergeNote(plan, contact);
  }
  mergeNicknames(plan, kept, others);
  mergePhotos(plan, kept, others);

  const conflictsByKey = new Map(plan.conflicts.map((item) => [JSON.stringify(item), item]));
  return { ...plan, conflicts: [...conflictsByKey.values()] };
}

function mergeTextField(plan: MergePlan, other: Contact, field: TextField): void {
  if (plan.contact[field].trim() === '' && other[field].trim() !== '') {
    plan.contact[field] = other[field];
  } else {
    addConflictIfDifferent(plan, other, field);
  }
}

function addConflictIfDifferent(plan: MergePlan, other: Contact, field: TextField): void {
  const value = other[field].trim();
  if (value !== '' && getTextKey(value) !== getTextKey(plan.contact[field])) {
    plan.conflicts.push({ field, value });
  }
}

function mergeName(plan: MergePlan, other: Contact): void {
  if (isOneNameContained(plan.contact, other)) {
    for (const field of NAME_PART_FIELDS) mergeTextField(plan, other, field);
    return;
  }

  // The same name can be split differently: 王涛 in one field, or 王 and 涛 in two.
  const isSameName =
    getNameMatchKey({ ...other, nameSuffix: '' }) ===
    getNameMatchKey({ ...plan.contact, nameSuffix: '' });
  if (!isSameName) plan.conflicts.push({ field: 'name', value: getDisplayName(other) });
  const mergeAffix = isSameName ? mergeTextField : addConflictIfDifferent;
  mergeAffix(plan, other, 'namePrefix');
  mergeAffix(plan, other, 'nameSuffix');
  addConflictIfDifferent(plan, other, 'phoneticGiven');
  addConflictIfDifferent(plan, other, 'phoneticFamily');
}

/** True for "Zack" and "Zack Taylor", and when either has no name. */
function isOneNameContained(left: Contact, right: Contact): boolean {
  const isContained = (inner: Contact, outer: Contact): boolean =>
    CORE_NAME_FIELDS.every(
      (field) =>
        inner[field].trim() === '' || getTextKey(inner[field]) === getTextKey(outer[field]),
    );
  return isContained(left, right) || isContained(right, left);
}

/** A department or job title at another company would be false, so it is not filled in. */
function mergeJob(plan: MergePlan, other: Contact): void {
  const keptCompany = getTextKey(plan.contact.company);
  const otherCompany = getTextKey(other.company);
  const isSameCompany =
    keptCompany.startsWith(otherCompany) || otherCompany.startsWith(keptCompany);
  const mergeField = isSameCompany ? mergeTextField : addConflictIfDifferent;
  for (const field of JOB_FIELDS) mergeField(plan, other, field);
}

function mergeLists({ contact }: MergePlan, other: Contact, defaultRegion: string): void {
  function combineRows<Row extends ContactRow>(keptRows: Row[], otherRows: Row[]): Row[] {
    return [...keptRows, ...findMissingRows(keptRows, otherRows, defaultRegion).map(omitRowId)];
  }
  contact.phones = combineRows(contact.phones, other.phones);
  contact.emails = combineRows(contact.emails, other.emails);
  contact.addresses = combineRows(contact.addresses, other.addresses);
  contact.websites = combineRows(contact.websites, other.websites);
}

function mergeBirthday({ contact, conflicts }: MergePlan, { birthday }: Contact): void {
  if (!birthday) return;
  const kept = contact.birthday ?? birthday;
  const year = kept.year ?? birthday.year;
  const isSameDay = kept.month === birthday.month && kept.day === birthday.day;
  if (isSameDay && (birthday.year ?? year) === year) contact.birthday = { ...kept, year };
  else conflicts.push({ field: 'birthday', value: birthday });
}

function mergeNote({ contact }: MergePlan, { note }: Contact): void {
  const keptLines = new Set(splitLines(contact.note));
  if (splitLines(note).every((line) => keptLines.has(line))) return;
  contact.note = keptLines.size === 0 ? note : `${contact.note}\n\n${note}`;
}

function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** A word that equals one of the kept contact's tags is still added, so clearing tags keeps it. */
function mergeNicknames(plan: MergePlan, kept: MergeSource, others: readonly MergeSource[]): void {
  const knownWords = new Set(splitWords(kept.userNickname).map((word) => word.toLowerCase()));
  for (const { userNickname } of others) {
    const newWords = splitWords(userNickname).filter((word) => !knownWords.has(word.toLowerCase()));
    if (newWords.length === 0) continue;
    const nickname = [plan.contact.nickname, ...newWords].filter(Boolean).join(' ');
    if (nickname.length > MAX_NICKNAME_LENGTH) {
      plan.conflicts.push({ field: 'nickname', value: newWords.join(' ') });
    } else {
      plan.contact.nickname = nickname;
      for (const word of newWords) knownWords.add(word.toLowerCase());
    }
  }
}

function mergePhotos(plan: MergePlan, kept: MergeSource, others: readonly MergeSource[]): void {
  for (const { contact, photo } of others) {
    if (!photo) continue;
    const currentPhoto = kept.photo ?? plan.photo;
    if (!currentPhoto) {
      plan.photo = photo;
      plan.contact.imageUri = contact.imageUri;
    } else if (getPhotoChecksum(currentPhoto) !== getPhotoChecksum(photo)) {
      plan.conflicts.push({ field: 'photo' });
    }
  }
}
