import type { ContactSummary } from '../contacts/contact';
import { isCallable } from '../search/searchSection';
import type { ContactPhone, PhoneDirectory } from './phoneDirectory';

export const QUICK_DIAL_SLOTS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

export interface QuickDial {
  slot: number;
  contactId: string;
  number: string;
}

/**
 * Maps each usable slot to the contact and number that it calls. A slot follows its contact to a
 * new number, and follows its number when the contact is gone, as after a merge.
 */
export function resolveQuickDials(
  quickDials: readonly QuickDial[],
  contactsById: ReadonlyMap<string, ContactSummary>,
  directory: PhoneDirectory,
): Map<number, ContactPhone> {
  const targetsBySlot = new Map<number, ContactPhone>();
  for (const { slot, contactId, number } of quickDials) {
    const contact = contactsById.get(contactId);
    const owner = directory.findOwner(number, contactId);
    const firstPhone = contact?.phones.find(isCallable);
    if (owner && (!contact || owner.contact.id === contactId)) targetsBySlot.set(slot, owner);
    else if (contact && firstPhone) targetsBySlot.set(slot, { contact, phone: firstPhone });
  }
  return targetsBySlot;
}
