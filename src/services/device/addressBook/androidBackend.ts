import {
  Contact as NativeContact,
  ContactField,
  type ExistingDate,
  type ExistingExtraName,
} from 'expo-contacts';

import { toBirthday, toCreateRecord, toNativeDate } from './contactRecords';
import type { ContactsBackend } from './contactsBackend';

/** The documented label `nickname` would create a custom row. */
const NICKNAME_LABEL = 'default';
const NON_NICKNAME_LABELS = ['maidenName', 'shortName', 'initials'];
const BIRTHDAY_LABEL = 'birthday';

/** The first row is the nickname. The order does not depend on the query or on the rows' text. */
function getNicknameRows(rows: readonly ExistingExtraName[] = []): ExistingExtraName[] {
  const getRank = (row: ExistingExtraName): number => (row.label === NICKNAME_LABEL ? 0 : 1);
  return rows
    .filter((row) => !NON_NICKNAME_LABELS.includes(row.label ?? ''))
    .sort((left, right) => getRank(left) - getRank(right) || Number(left.id) - Number(right.id));
}

async function readBirthdayRows(contact: NativeContact): Promise<ExistingDate[]> {
  const { dates } = await contact.getDetails([ContactField.DATES]);
  return dates.filter((row) => row.label === BIRTHDAY_LABEL);
}

/** Getters such as `getExtraNames` resolve empty for a missing contact; `getDetails` rejects. */
export const androidBackend: ContactsBackend = {
  supportsNotes: true,
  prefersNicknames: false,
  nicknameField: ContactField.EXTRA_NAMES,

  getNickname: (details) => getNicknameRows(details.extraNames)[0]?.name || null,

  async setNickname(contact, nickname) {
    const { extraNames } = await contact.getDetails([ContactField.EXTRA_NAMES]);
    const [row, ...otherRows] = getNicknameRows(extraNames);
    if (!row) {
      if (nickname) await contact.addExtraName({ label: NICKNAME_LABEL, name: nickname });
    } else if (nickname || otherRows.length > 0) {
      // Deleting the row would make the next one the nickname, so it is emptied instead.
      const label = row.label ?? NICKNAME_LABEL;
      await contact.updateExtraName({ id: row.id, label, name: nickname ?? '' });
    } else {
      await contact.deleteExtraName(row);
    }
  },

  // Each linked entry has its own note row, and `create` always adds one, even an empty one.
  // `getDetails` and `patch` use the last row; `getNote` and `setNote` use the first.
  readLinkedNote: async (contact) => (await contact.getNote()) ?? '',

  async clearLinkedNote(contact) {
    const { note: lastNote } = await contact.getDetails([ContactField.NOTE]);
    const firstNote = await contact.getNote();
    if (firstNote && (!lastNote || lastNote === firstNote)) await contact.setNote(null);
  },

  async readBirthday(contact) {
    try {
      const rows = await readBirthdayRows(contact);
      return toBirthday(rows.find((row) => row.date)?.date);
    } catch (error) {
      // Other apps store dates in forms that expo-contacts rejects. The contact must still open.
      if (String(error).includes('Invalid date format')) return null;
      throw error;
    }
  },

  async setBirthday(contact, birthday) {
    // Each linked account can hold its own copy of the birthday.
    const rows = await readBirthdayRows(contact);
    if (!birthday) {
      for (const row of rows) await contact.deleteDate(row);
      return;
    }
    const birthdayRow = { label: BIRTHDAY_LABEL, date: toNativeDate(birthday) };
    if (rows.length === 0) await contact.addDate(birthdayRow);
    for (const { id } of rows) await contact.updateDate({ ...birthdayRow, id });
  },

  async readImageUri(contact) {
    const { image } = await contact.getDetails([ContactField.IMAGE]);
    return image ?? null;
  },

  async addContact(contact) {
    const { nickname, birthday } = contact;
    const createdContact = await NativeContact.create({
      ...toCreateRecord(contact),
      extraNames: nickname ? [{ label: NICKNAME_LABEL, name: nickname }] : [],
      dates: birthday ? [{ label: BIRTHDAY_LABEL, date: toNativeDate(birthday) }] : [],
    });
    return createdContact.id;
  },

  async deleteContact(contact) {
    // `delete` does not reject for a missing contact.
    await contact.getDetails([ContactField.GIVEN_NAME]);
    await contact.delete();
  },

  async isMissing(_contactId, error) {
    const { code } = error as { code?: string };
    return code === 'ERR_CONTACT_NOT_FOUND' || code === 'ERR_RAW_CONTACT_ID_NOT_FOUND';
  },
};
