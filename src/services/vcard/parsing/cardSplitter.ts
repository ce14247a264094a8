import type { SkipReason } from '../parsedCard';

/** Concatenated files have a byte order mark, raw or decoded, before a BEGIN. */
const BEGIN_LINE = /^(?:\xef\xbb\xbf|\ufeff)*BEGIN\s*:\s*VCARD\s*$/i;
/** A file with no final newline leaves the next file's BEGIN at the end of its last line. */
const TRAILING_BEGIN = /BEGIN\s*:\s*VCARD\s*$/i;
const END_LINE = /^END\s*:\s*VCARD/i;
const VERSION_LINE = /^VERSION:/i;
const AGENT_LINE = /^AGENT(?:;[^:]*)?:\s*(?:BEGIN:VCARD)?$/i;
const IDENTITY_LINE = /^(?:N|FN|ORG|TEL|EMAIL)[;:]/i;

export interface RawCard {
  /** The unfolded lines between BEGIN and END, without those of nested AGENT cards. */
  lines: string[];
  defect: Extract<SkipReason, 'unterminated' | 'missingBegin'> | null;
}

export interface CardSplitter {
  readonly rawCards: readonly RawCard[];
  addLine(line: string): void;
}

export function createCardSplitter(): CardSplitter {
  const rawCards: RawCard[] = [];
  let openCard: RawCard | null = null;
  let agentDepth = 0;
  let previousLine = '';
  let linesOutsideCard: string[] = [];

  function beginCard(): void {
    if (openCard && AGENT_LINE.test(previousLine)) {
      agentDepth += 1;
      return;
    }
    openCard = { lines: [], defect: 'unterminated' };
    rawCards.push(openCard);
    agentDepth = 0;
    linesOutsideCard = [];
  }

  function endCard(): void {
    if (agentDepth > 0) {
      agentDepth -= 1;
    } else if (openCard) {
      openCard.defect = null;
      openCard = null;
    } else if (linesOutsideCard.length > 0) {
      rawCards.push({ lines: linesOutsideCard, defect: 'missingBegin' });
      linesOutsideCard = [];
    }
  }

  /** Returns false when `line` is content. Comparing the initial spares most lines a pattern. */
  function handleDelimiter(line: string): boolean {
    const initial = line[0] ?? '';
    if ((initial === 'E' || initial === 'e') && (line === 'END:VCARD' || END_LINE.test(line))) {
      endCard();
      if (line !== 'END:VCARD' && TRAILING_BEGIN.test(line)) beginCard();
      return true;
    }
    // A byte order mark sorts after `~`, the last printable ASCII character.
    const isBegin = openCard
      ? (initial === 'B' || initial === 'b' || initial > '~') && BEGIN_LINE.test(line)
      : line === 'BEGIN:VCARD' || TRAILING_BEGIN.test(line);
    if (isBegin) {
      beginCard();
      return true;
    }
    // Inside a card, a trailing BEGIN can be the text of a note. VERSION shows that it is not.
    if (initial === 'V' && previousLine !== '' && VERSION_LINE.test(line)) {
      if (TRAILING_BEGIN.test(previousLine)) beginCard();
    }
    return false;
  }

  function addLine(line: string): void {
    if (handleDelimiter(line)) {
      previousLine = '';
      return;
    }
    previousLine = line;
    if (openCard) {
      if (agentDepth === 0) openCard.lines.push(line);
    } else if (IDENTITY_LINE.test(line)) {
      linesOutsideCard.push(line);
    }
  }

  return { rawCards, addLine };
}
