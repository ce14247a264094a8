import type { Contact } from '../../contacts/contact';
import type { SkippedCard } from '../parsedCard';

/** What the import writes for one contact. */
export interface ImportItem {
  /** The position of the first card that describes the contact. */
  position: number;
  contact: Contact;
  groupNames: string[];
  photoBase64: string | null;
}

export interface Addition extends ImportItem {
  /** An existing contact has this name but lacks some of the card's details. */
  hasNamesake: boolean;
  hasUnreadableBirthday: boolean;
}

/** Holds only the photo and the groups that an existing contact lacks. */
export interface Supplement extends ImportItem {
  contactId: string;
}

export interface ImportPlan {
  additions: Addition[];
  supplements: Supplement[];
  /** Cards that an existing contact or an earlier card already covers. */
  presentCount: number;
  skippedCards: SkippedCard[];
  /** Cards whose note cannot be saved, because the address book does not support notes. */
  lostNoteCount: number;
}

export function isPlanEmpty(plan: ImportPlan): boolean {
  return plan.additions.length === 0 && plan.supplements.length === 0;
}
