import type { SkipReason } from '../parsedCard';

/** Concatenated files have a byte order mark, raw or decoded, before a BEGIN. */
const BEGIN_LINE = /^(?:\xef\xbb\xbf|\ufeff)*BEGIN\s*:\s*VCARD\s*$/i;
/** A file with no final newline leaves the next file's BEGIN at the end of its last line. */
const TRAILING_BEGIN = /BEGIN\s*:\s*VCARD\s*$/i;
const END_LINE = /^END\s*:\s*VCARD/i;
const VERSION_LINE = /^VERSION:/i;
const AGENT_LINE = /^AGENT(?:;[^:]*)?:\s*(?:BEGIN:VCARD)?$/i;
const IDENTITY_LINE = /^(?:N|FN|ORG|TEL|EMAIL)[;:]/i;
/** The first characters of the lines above. Checking them spares most lines every pattern. */
const DELIMITER_INITIALS = new Set('BbEeVv\xef\ufeff');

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

  /** Returns false when `line` is content. */
  function handleDelimiter(line: string): boolean {
    if (END_LINE.test(line)) {
      endCard();
      if (TRAILING_BEGIN.test(line)) beginCard();
      return true;
    }
    if (openCard ? BEGIN_LINE.test(line) : TRAILING_BEGIN.test(line)) {
      beginCard();
      return true;
    }
    // Inside a card, a trailing BEGIN can be the text of a note. VERSION shows that it is not.
    if (previousLine !== '' && VERSION_LINE.test(line) && TRAILING_BEGIN.test(previousLine)) {
      beginCard();
    }
    return false;
  }

  function addLine(line: string): void {
    if ((!openCard || DELIMITER_INITIALS.has(line.charAt(0))) && handleDelimiter(line)) {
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
