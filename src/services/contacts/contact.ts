/**
 * A row of a contact's phone, email, address or website list.
 *
 * `label` is a standard key (`mobile`, `faxWork`), custom text or a raw iOS label. It is localized
 * for display and written back as read. `id` identifies an existing row in the address book.
 */
export interface LabeledRow {
  id?: string;
  label: string;
}

export interface Phone extends LabeledRow {
  number: string;
}

export interface Email extends LabeledRow {
  address: string;
}

export interface PostalAddress extends LabeledRow {
  street: string;
  city: string;
  region: string;
  postalCode: string;
  country: string;
}

export interface Website extends LabeledRow {
  url: string;
}

/** A calendar date with no time zone. `month` is 1-based; `year` is null when unknown. */
export interface Birthday {
  year: number | null;
  month: number;
  day: number;
}

/**
 * The fields that a bulk read returns. It lacks the birthday and the photo, so it must never be
 * the source of a snapshot, a merge or an export.
 */
export interface ContactSummary {
  id: string;
  namePrefix: string;
  givenName: string;
  middleName: string;
  familyName: string;
  nameSuffix: string;
  phoneticGiven: string;
  phoneticFamily: string;
  nickname: string | null;
  phones: Phone[];
  emails: Email[];
  addresses: PostalAddress[];
  websites: Website[];
  company: string;
  department: string;
  jobTitle: string;
  note: string;
}

export interface Contact extends ContactSummary {
  birthday: Birthday | null;
  imageUri: string | null;
}

/** The changed fields of a save. The nickname and the photo have their own write paths. */
export type ContactPatch = Partial<Omit<Contact, 'id' | 'nickname' | 'imageUri'>>;

export function createContact(fields: Partial<Contact>): Contact {
  return {
    id: fields.id ?? '',
    namePrefix: fields.namePrefix ?? '',
    givenName: fields.givenName ?? '',
    middleName: fields.middleName ?? '',
    familyName: fields.familyName ?? '',
    nameSuffix: fields.nameSuffix ?? '',
    phoneticGiven: fields.phoneticGiven ?? '',
    phoneticFamily: fields.phoneticFamily ?? '',
    nickname: fields.nickname ?? null,
    phones: fields.phones ?? [],
    emails: fields.emails ?? [],
    addresses: fields.addresses ?? [],
    websites: fields.websites ?? [],
    company: fields.company ?? '',
    department: fields.department ?? '',
    jobTitle: fields.jobTitle ?? '',
    note: fields.note ?? '',
    birthday: fields.birthday ?? null,
    imageUri: fields.imageUri ?? null,
  };
}

export function toContactSummary(contact: Contact): ContactSummary {
  const { birthday, imageUri, ...summary } = contact;
  return summary;
}
