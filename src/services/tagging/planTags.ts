import type { TokenizedName } from '../names/tokenizeName';
import { generateNameTags, getNameKey } from './generateTags';
import type { NicknamePlan, NicknameRecord, WritePlan } from './nicknamePlan';
import { appendTags, filterPresentTags, removeTags } from './nicknameText';
import type { TagSelection } from './operation';
import type { RuleComponent } from './ruleSet';
import { EMPTY_TAG_STATE, type TagState } from './tagState';

/**
 * Adds the tags of `components` to those of earlier batches. After a rename it replaces the
 * generated tags instead, also those of a `custom` contact, whose choice was for the old name.
 */
export function planBatchTags(
  current: NicknameRecord,
  name: TokenizedName,
  components: readonly RuleComponent[],
): NicknamePlan {
  const state = current.state ?? EMPTY_TAG_STATE;
  const nameKey = getNameKey(name);
  const isRenamed = state.nameKey !== nameKey;
  if (state.status === 'custom' && !isRenamed) return { action: 'skip', reason: 'customTags' };

  const tags = generateNameTags(name, components, state.customTags);
  const staleTags = isRenamed
    ? state.appliedTags.filter((tag) => !tags.includes(tag) && !state.customTags.includes(tag))
    : [];
  if (tags.length === 0 && staleTags.length === 0) {
    // The state records that the app wrote no tags, so Clear matched does not have to guess.
    return { action: 'skip', reason: 'nothingToTag', state };
  }
  return {
    ...replaceTags(current.nickname, { ...state, status: 'tagged', nameKey }, staleTags, tags),
    stateOnFailure: { ...state, status: 'failed' },
  };
}

/** Makes the app's tags equal to `selection`. */
export function planSelectedTags(
  current: NicknameRecord,
  name: TokenizedName,
  { generatedTags, customTags, isSkippedByBatches }: TagSelection,
): WritePlan {
  const state = current.state ?? EMPTY_TAG_STATE;
  const tags = [...generatedTags, ...customTags];
  const staleTags = state.appliedTags.filter((tag) => !tags.includes(tag));
  const batchStatus = tags.length > 0 ? 'tagged' : 'pending';
  const status = isSkippedByBatches ? 'custom' : batchStatus;
  const nextState: TagState = { ...state, status, customTags, nameKey: getNameKey(name) };
  return replaceTags(current.nickname, nextState, staleTags, tags);
}

function replaceTags(
  nickname: string | null,
  state: TagState,
  staleTags: readonly string[],
  tags: readonly string[],
): WritePlan {
  const keptTags = filterPresentTags(nickname, state.appliedTags).filter(
    (tag) => !staleTags.includes(tag),
  );
  const result = appendTags(removeTags(nickname, staleTags), tags);
  return {
    action: 'write',
    nickname: result.nickname,
    isTruncated: result.isTruncated,
    state: {
      ...state,
      status: result.isTruncated ? 'failed' : state.status,
      appliedTags: [...keptTags, ...result.addedTags],
    },
  };
}
