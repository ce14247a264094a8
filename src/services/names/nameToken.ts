import type { TextRange } from './textRange';

export type NamePart = 'family' | 'given' | 'middle' | 'company';

/** A Chinese character or a word, with its range in the text that it came from. */
export interface NameToken extends TextRange {
  /** Lower-case ASCII letters and digits: the one reading that tags and sorting use. */
  spelling: string;
  /** Every reading that search accepts, `spelling` first. */
  readings: readonly string[];
  isHan: boolean;
  part: NamePart;
}

export interface TokenizedName {
  displayName: string;
  tokens: NameToken[];
}

/** Makes `spelling` the token's main reading. Search still accepts the other readings. */
export function setMainReading(token: NameToken, spelling: string): void {
  if (token.spelling === spelling) return;
  token.spelling = spelling;
  token.readings = [spelling, ...token.readings.filter((reading) => reading !== spelling)];
}
