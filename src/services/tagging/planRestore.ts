import type { NicknameRecord, WritePlan } from './nicknamePlan';
import type { ConflictResolution } from './operation';
import { toUntaggedState } from './tagState';
import { getUserNickname } from './userNickname';

/**
 * True when the user's own text changed after the backup. Comparing that text, and not the last
 * write, also finds an edit that a later batch wrote tags after.
 */
export function hasRestoreConflict(
  { nickname, state }: NicknameRecord,
  originalNickname: string | null,
): boolean {
  if (nickname === originalNickname) return false;
  const userText = getUserNickname(nickname, state?.appliedTags ?? []) ?? '';
  if (userText === state?.textAfterClear) return false;
  // An address book can trim the text that it stores, which is not an edit.
  return userText.trim() !== (originalNickname ?? '').trim();
}

export function planRestore(
  current: NicknameRecord,
  originalNickname: string | null,
  conflictResolution: ConflictResolution,
): WritePlan {
  const keepsEdit =
    conflictResolution === 'keepEdit' && hasRestoreConflict(current, originalNickname);
  return {
    action: 'write',
    nickname: keepsEdit
      ? getUserNickname(current.nickname, current.state?.appliedTags ?? [])
      : originalNickname,
    state: { ...toUntaggedState(current.state), textAfterClear: null },
  };
}
