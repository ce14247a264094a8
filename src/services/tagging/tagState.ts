export const TAG_STATUSES = ['pending', 'tagged', 'custom', 'failed'] as const;

export type TagStatus = (typeof TAG_STATUSES)[number];

/** What the app knows about one contact's nickname. A contact that it never handled has none. */
export interface TagState {
  status: TagStatus;
  /** The words that the app appended. A tag that the user's own text already held is not listed. */
  appliedTags: string[];
  /** The tags typed in Tag settings. They outlast a clear, for rule sets that include `custom`. */
  customTags: string[];
  /** `getNameKey` of the name that `appliedTags` came from. */
  nameKey: string;
  /**
   * The text left by a clear that can remove the user's own words, which is '' after Clear all.
   * Restore does not mistake it for an edit. Null when no such clear is in effect.
   */
  textAfterClear: string | null;
}

export const EMPTY_TAG_STATE: TagState = {
  status: 'pending',
  appliedTags: [],
  customTags: [],
  nameKey: '',
  textAfterClear: null,
};

export function toUntaggedState(state: TagState | null): TagState {
  return { ...(state ?? EMPTY_TAG_STATE), status: 'pending', appliedTags: [] };
}

export interface NicknameBackup {
  contactId: string;
  originalNickname: string | null;
  createdAt: number;
}
