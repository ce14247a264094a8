import type { TextLine } from '../platform/textReader';
import { isSingleNameWord } from './findLatinNames';
import { isCommonGivenName } from './nameVocabulary';

/** Recognized heights differ within one type size, because only some words have descenders. */
const MAX_HEIGHT_RATIO = 1.35;

function isStackedName(upper: TextLine, lower: TextLine | undefined): boolean {
  if (!lower || !isCommonGivenName(upper.text) || !isSingleNameWord(lower.text)) return false;
  const heights = [upper.height, lower.height];
  return Math.max(...heights) <= MAX_HEIGHT_RATIO * Math.min(...heights);
}

/** Joins a given name to a surname that is set below it in the same size. */
export function joinStackedName(lines: readonly TextLine[]): readonly TextLine[] {
  const index = lines.findIndex((line, lineIndex) => isStackedName(line, lines[lineIndex + 1]));
  const [upper, lower] = [lines[index], lines[index + 1]];
  if (!upper || !lower) return lines;
  const nameLine = { text: `${upper.text} ${lower.text}`, height: upper.height };
  return [...lines.slice(0, index), nameLine, ...lines.slice(index + 2)];
}
