import { createTimeSlicer } from '../scheduling/timeSlicer';
import type { ContactSummary } from './contact';

/**
 * Returns `contacts` with each unchanged contact replaced by its previous object, so that the search
 * index and the rows can detect a change by identity.
 */
export async function reuseUnchangedContacts(
  contacts: readonly ContactSummary[],
  previousById: ReadonlyMap<string, ContactSummary>,
): Promise<ContactSummary[]> {
  const slicer = createTimeSlicer();
  const result: ContactSummary[] = [];
  for (const contact of contacts) {
    const previous = previousById.get(contact.id);
    const isUnchanged = previous && JSON.stringify(previous) === JSON.stringify(contact);
    result.push(isUnchanged ? previous : contact);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return result;
}
