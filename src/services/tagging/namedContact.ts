import type { ContactSummary } from '../contacts/contact';
import { getContactTitle } from '../names/displayName';
import type { TokenizedName } from '../names/tokenizeName';
import type { OperationTarget } from './operation';

/** An entry of the search index has this shape, so tagging never tokenizes a name again. */
export interface NamedContact {
  contact: ContactSummary;
  name: TokenizedName;
}

export function toOperationTarget({ contact, name }: NamedContact): OperationTarget {
  return { contactId: contact.id, contactName: name.displayName || getContactTitle(contact) };
}
