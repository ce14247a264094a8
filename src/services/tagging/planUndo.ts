import type { NicknamePlan, NicknameRecord } from './nicknamePlan';
import { removeTags } from './nicknameText';
import type { OperationEntry } from './operation';
import { EMPTY_TAG_STATE, type TagState } from './tagState';

/**
 * Reverts `entry`. When the nickname has changed since, it can only take out the tags that `entry`
 * added; any other revert would overwrite the later edit, so the contact is skipped and reported.
 */
export function planUndo(current: NicknameRecord, entry: OperationEntry): NicknamePlan {
  if (current.nickname === entry.before) return { action: 'write', ...current };

  const previousTags = entry.stateBefore?.appliedTags ?? [];
  const addedTags = (entry.stateAfter?.appliedTags ?? []).filter(
    (tag) => !previousTags.includes(tag),
  );
  if (current.nickname === entry.after) {
    // The text before a first tagging is known to be the user's. With no state, Clear matched
    // would have to guess.
    const state = entry.stateBefore ?? (addedTags.length > 0 ? EMPTY_TAG_STATE : null);
    return { action: 'write', nickname: entry.before, state };
  }

  const hasOnlyAddedTags = removeTags(entry.after, addedTags) === entry.before;
  if (!hasOnlyAddedTags) return { action: 'skip', reason: 'editedLater' };
  return planTagRemoval(current.nickname, current.state ?? EMPTY_TAG_STATE, addedTags);
}

function planTagRemoval(
  nickname: string | null,
  state: TagState,
  tags: readonly string[],
): NicknamePlan {
  const removedTags = state.appliedTags.filter((tag) => tags.includes(tag));
  const appliedTags = state.appliedTags.filter((tag) => !tags.includes(tag));
  const status = removedTags.length > 0 && appliedTags.length === 0 ? 'pending' : state.status;
  return {
    action: 'write',
    nickname: removeTags(nickname, removedTags),
    state: { ...state, status, appliedTags },
  };
}
