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
  /** True after Clear all, so that restore does not mistake the empty nickname for a user's edit. */
  wasCleared: boolean;
}

export const EMPTY_TAG_STATE: TagState = {
  status: 'pending',
  appliedTags: [],
  customTags: [],
  nameKey: '',
  wasCleared: false,
};

export function toUntaggedState(state: TagState | null): TagState {
  return { ...(state ?? EMPTY_TAG_STATE), status: 'pending', appliedTags: [] };
}

export interface NicknameBackup {
  contactId: string;
  originalNickname: string | null;
  createdAt: number;
}
