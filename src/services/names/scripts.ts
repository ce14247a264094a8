const EAST_ASIAN_CHARACTER =
  /[\u1100-\u11ff\u2f00-\u2fd5\u3005\u3007\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9f]|[\ud840-\ud8bf][\udc00-\udfff]/;

/** The iteration mark 々 repeats the character before it. */
export const ITERATION_MARK = 0x3005;
const IDEOGRAPHIC_ZERO = 0x3007;

export function isHanCodePoint(codePoint: number): boolean {
  return (
    (codePoint >= 0x4e00 && codePoint <= 0x9fff) ||
    (codePoint >= 0x3400 && codePoint <= 0x4dbf) ||
    (codePoint >= 0xf900 && codePoint <= 0xfaff) ||
    (codePoint >= 0x20000 && codePoint <= 0x3ffff) ||
    // Kangxi radicals, which text copied from a PDF often has in place of ordinary characters.
    (codePoint >= 0x2f00 && codePoint <= 0x2fd5) ||
    codePoint === ITERATION_MARK ||
    codePoint === IDEOGRAPHIC_ZERO
  );
}

export function hasHan(text: string): boolean {
  return Array.from(text).some((character) => isHanCodePoint(character.codePointAt(0) ?? 0));
}

/** True when `text` has Han, kana or Hangul: the scripts that put the family name first. */
export function hasEastAsianScript(text: string): boolean {
  return EAST_ASIAN_CHARACTER.test(text);
}
