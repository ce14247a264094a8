import { removeTags } from './nicknameText';

/** The user's own text: `nickname` without the tags that the app recorded writing. */
export function getUserNickname(
  nickname: string | null,
  appliedTags: readonly string[],
): string | null {
  return removeTags(nickname, appliedTags);
}
