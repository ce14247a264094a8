import type { ContactSummary, Phone } from '../contacts/contact';
import { getPhoneKey } from '../contacts/phoneNumber';
import { toDialString } from './dialString';

export interface ContactPhone {
  contact: ContactSummary;
  phone: Phone;
}

export interface PhoneDirectory {
  /**
   * Finds the contact with a number equal to the whole of `number`. Where contacts share it,
   * `preferredContactId` wins, else the first.
   */
  findOwner(number: string, preferredContactId?: string | null): ContactPhone | null;
}

/** The contacts are indexed on the first lookup, so an empty call history costs nothing. */
export function createPhoneDirectory(
  contacts: readonly ContactSummary[],
  defaultRegion: string,
): PhoneDirectory {
  const keysByNumber = new Map<string, string>();
  let ownersByKey: Map<string, ContactPhone[]> | undefined;

  function getKey(number: string): string {
    const key = keysByNumber.get(number) ?? getPhoneKey(toDialString(number), defaultRegion);
    keysByNumber.set(number, key);
    return key;
  }

  function indexOwners(): Map<string, ContactPhone[]> {
    const index = new Map<string, ContactPhone[]>();
    for (const contact of contacts) {
      for (const phone of contact.phones) {
        const key = getKey(phone.number);
        const owners = index.get(key);
        if (owners) owners.push({ contact, phone });
        else if (key !== '') index.set(key, [{ contact, phone }]);
      }
    }
    return index;
  }

  return {
    findOwner(number, preferredContactId) {
      ownersByKey ??= indexOwners();
      const owners = ownersByKey.get(getKey(number)) ?? [];
      return owners.find(({ contact }) => contact.id === preferredContactId) ?? owners[0] ?? null;
    },
  };
}
