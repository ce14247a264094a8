import type { SkipReason } from './operation';
import type { TagState } from './tagState';

/** A contact's nickname together with the app's record of it. */
export interface NicknameRecord {
  nickname: string | null;
  state: TagState | null;
}

export interface WritePlan extends NicknameRecord {
  action: 'write';
  /** True when a tag did not fit in the nickname. */
  isTruncated?: boolean;
  /** Replaces `state` when the write fails. Without it, the previous state stays. */
  stateOnFailure?: TagState;
}

export interface SkipPlan {
  action: 'skip';
  reason: SkipReason;
  /** Without it, the previous state stays. */
  state?: TagState;
}

export type NicknamePlan = WritePlan | SkipPlan;
