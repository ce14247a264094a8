export const MAX_NICKNAME_LENGTH = 255;

const TAG_SEPARATOR = ' ';

export interface AppendResult {
  nickname: string | null;
  addedTags: string[];
  /** True when a tag was left out because of `MAX_NICKNAME_LENGTH`. */
  isTruncated: boolean;
}

export function splitWords(text: string | null): string[] {
  return text?.match(/\S+/g) ?? [];
}

/** Returns the `tags` that are whole words of `nickname`, compared with case. */
export function filterPresentTags(nickname: string | null, tags: readonly string[]): string[] {
  const words = splitWords(nickname);
  return tags.filter((tag) => words.includes(tag));
}

/**
 * Appends each tag that `nickname` lacks, ignoring case. The separator is added even after trailing
 * whitespace, so that `removeTags` is the exact inverse.
 */
export function appendTags(nickname: string | null, tags: readonly string[]): AppendResult {
  const lowerCaseWords = splitWords(nickname?.toLowerCase() ?? null);
  const result: AppendResult = { nickname, addedTags: [], isTruncated: false };
  for (const tag of tags) {
    if (lowerCaseWords.includes(tag.toLowerCase())) continue;
    const extended = result.nickname ? result.nickname + TAG_SEPARATOR + tag : tag;
    if (extended.length > MAX_NICKNAME_LENGTH) {
      result.isTruncated = true;
    } else {
      result.nickname = extended;
      result.addedTags.push(tag);
      lowerCaseWords.push(tag.toLowerCase());
    }
  }
  return result;
}

/** Removes the last occurrence of each tag, compared with case, and one separator beside it. */
export function removeTags(nickname: string | null, tags: readonly string[]): string | null {
  return tags.reduce(removeTag, nickname ?? '') || null;
}

function removeTag(text: string, tag: string): string {
  // Even indexes hold words, and odd indexes hold the whitespace between them.
  const parts = text.split(/(\s+)/);
  const index = parts.lastIndexOf(tag);
  if (index === -1) return text;

  const prefix = parts.slice(0, index).join('');
  const suffix = parts.slice(index + 1).join('');
  if (prefix.endsWith(TAG_SEPARATOR)) return prefix.slice(0, -1) + suffix;
  return prefix + (suffix.startsWith(TAG_SEPARATOR) ? suffix.slice(1) : suffix);
}

export interface WordChanges {
  keptWords: string[];
  addedWords: string[];
  removedWords: string[];
}

export function compareWords(before: string | null, after: string | null): WordChanges {
  const previousWords = splitWords(before);
  const nextWords = splitWords(after);
  return {
    keptWords: previousWords.filter((word) => nextWords.includes(word)),
    addedWords: nextWords.filter((word) => !previousWords.includes(word)),
    removedWords: previousWords.filter((word) => !nextWords.includes(word)),
  };
}

/** Splits typed text into tags at whitespace and commas. */
export function parseCustomTags(text: string): string[] {
  return [...new Set(splitWords(text.replace(/[,，、]/g, ' ')))];
}
