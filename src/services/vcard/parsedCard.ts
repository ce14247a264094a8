import type { Contact } from '../contacts/contact';

export interface ParsedCard {
  /** 1-based position among all cards of the file, skipped ones included. */
  position: number;
  contact: Contact;
  groupNames: string[];
  /** Left encoded until the photo is saved; see `decodePhoto`. Null for a photo given as a URL. */
  photoBase64: string | null;
  /** True when BDAY holds something other than an unambiguous month and day. */
  hasUnreadableBirthday: boolean;
}

export type SkipReason =
  /** No END:VCARD before the next card or the end of the file. */
  | 'unterminated'
  /** Properties and an END:VCARD with no BEGIN:VCARD before them. */
  | 'missingBegin'
  /** No name, company, phone or email. */
  | 'noIdentity'
  /** The card describes a group, not a person. */
  | 'groupCard'
  /** A value is invalid in its declared charset, or in UTF-8 when none is declared. */
  | 'invalidEncoding'
  /** A value declares a charset that the WHATWG Encoding Standard does not define. */
  | 'unknownCharset';

export interface SkippedCard {
  position: number;
  reason: SkipReason;
  /** The name, else the company, a phone or an email. Null when none of them is readable. */
  name: string | null;
}

export interface ParsedVCardFile {
  cards: ParsedCard[];
  skippedCards: SkippedCard[];
}
