import type { Birthday, Contact } from '../contacts/contact';
import type { TextField } from '../contacts/contactFields';

/** Everything that a merge reads about one contact. */
export interface MergeSource {
  contact: Contact;
  photo: Uint8Array | null;
  /** The nickname without the app's tags. */
  userNickname: string | null;
}

/** A value that the merged contact has no room for, so it stays only in the recycle bin. */
export type MergeConflict =
  | { field: TextField | 'name' | 'nickname'; value: string }
  | { field: 'birthday'; value: Birthday }
  | { field: 'photo' };

export interface MergePlan {
  /** The kept contact as it will be. */
  contact: Contact;
  /** The photo to add. Null when the kept contact has one, or no member has. */
  photo: Uint8Array | null;
  conflicts: MergeConflict[];
}
