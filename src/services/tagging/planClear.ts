import type { TokenizedName } from '../names/tokenizeName';
import type { NicknameRecord, WritePlan } from './nicknamePlan';
import { removeTags } from './nicknameText';
import type { RuleComponent } from './ruleSet';
import { EMPTY_TAG_STATE, toUntaggedState } from './tagState';
import { listTagSuggestions } from './tagSuggestions';

/**
 * Removes the tags that the app recorded writing. Only a contact with no record, as after a
 * reinstall, loses the words that equal a tag of `components`, compared with case.
 */
export function planClearMatched(
  current: NicknameRecord,
  name: TokenizedName,
  components: readonly RuleComponent[],
): WritePlan {
  const tags = current.state?.appliedTags ?? listMatchingTags(name, components);
  const nickname = removeTags(current.nickname, tags);
  if (nickname === current.nickname) return { action: 'write', ...current };
  const state = current.state
    ? toUntaggedState(current.state)
    : { ...EMPTY_TAG_STATE, textAfterClear: nickname ?? '' };
  return { action: 'write', nickname, state };
}

export function planClearAll(current: NicknameRecord): WritePlan {
  if (current.nickname === null) return { action: 'write', ...current };
  const state = { ...toUntaggedState(current.state), textAfterClear: '' };
  return { action: 'write', nickname: null, state };
}

function listMatchingTags(name: TokenizedName, components: readonly RuleComponent[]): string[] {
  return listTagSuggestions(name, components).map((suggestion) => suggestion.tag);
}
