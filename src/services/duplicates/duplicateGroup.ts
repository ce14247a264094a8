import type { ContactSummary } from '../contacts/contact';

/** A value that at least two members of a group have, as the first of them spells it. */
export interface Evidence {
  kind: 'phone' | 'email' | 'name';
  value: string;
}

/** Why the members of a group may be different people. */
export type ReviewReason = 'nameOnly' | 'differentNames' | 'sharedValue' | 'previouslyDismissed';

export interface DuplicateGroup {
  /** At least two, in address book order. The first is kept unless the user chooses another. */
  contacts: ContactSummary[];
  evidence: Evidence[];
  /** Null when the evidence is strong enough for "Merge all". */
  reviewReason: ReviewReason | null;
}

export function getContactIds(group: DuplicateGroup): string[] {
  return group.contacts.map((contact) => contact.id);
}
