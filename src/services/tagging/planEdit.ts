import type { NicknameRecord, WritePlan } from './nicknamePlan';
import { filterPresentTags } from './nicknameText';
import { EMPTY_TAG_STATE } from './tagState';

/** Sets the nickname to text that the user chose. The tags that it still holds stay the app's. */
export function planEdit(current: NicknameRecord, nickname: string | null): WritePlan {
  const editedNickname = nickname || null;
  if (editedNickname === current.nickname) return { action: 'write', ...current };

  const state = current.state ?? EMPTY_TAG_STATE;
  const presentTags = filterPresentTags(current.nickname, state.appliedTags);
  const appliedTags = filterPresentTags(editedNickname, presentTags);
  const hasLostTags = appliedTags.length < state.appliedTags.length;
  const status = hasLostTags && state.status === 'tagged' ? 'pending' : state.status;
  return {
    action: 'write',
    nickname: editedNickname,
    state: { ...state, status, appliedTags, textAfterClear: null },
  };
}
