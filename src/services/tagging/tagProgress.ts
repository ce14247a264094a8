import { getNameKey } from './generateTags';
import type { NamedContact } from './namedContact';
import { filterPresentTags } from './nicknameText';
import type { TagState, TagStatus } from './tagState';

export interface TagProgress {
  /** The contacts that have a name to tag: the sum of the other three counts. */
  taggableCount: number;
  /** Includes the contacts with custom tags. */
  taggedCount: number;
  pendingCount: number;
  failedCount: number;
}

/** The stored status, corrected for later changes to the contact. Null with nothing to tag. */
export function getTagStatus(
  { contact, name }: NamedContact,
  state: TagState | undefined,
): TagStatus | null {
  if (name.tokens.length === 0) return null;
  if (!state) return 'pending';
  if (state.status === 'pending' || state.status === 'failed') return state.status;
  if (state.nameKey !== getNameKey(name)) return 'pending';
  if (state.status === 'custom') return 'custom';

  const presentTags = filterPresentTags(contact.nickname, state.appliedTags);
  const hasLostTags = contact.nickname === null || presentTags.length < state.appliedTags.length;
  return hasLostTags ? 'pending' : 'tagged';
}

export function getTagProgress(
  contacts: readonly NamedContact[],
  states: ReadonlyMap<string, TagState>,
): TagProgress {
  const counts = { pending: 0, tagged: 0, custom: 0, failed: 0 };
  for (const namedContact of contacts) {
    const status = getTagStatus(namedContact, states.get(namedContact.contact.id));
    if (status) counts[status] += 1;
  }
  return {
    taggableCount: counts.pending + counts.tagged + counts.custom + counts.failed,
    taggedCount: counts.tagged + counts.custom,
    pendingCount: counts.pending,
    failedCount: counts.failed,
  };
}
