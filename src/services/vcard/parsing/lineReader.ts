const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i;
const CARD_END = /^END:VCARD/i;
const TRAILING_ESCAPE = /=[0-9A-F]{2}=$/i;
const LAST_CR_LINE = /\r[^\r]+\r*$/;
const INDENTED_ESCAPE = /^[ \t]=/;

export interface LineReader {
  write(chunk: string): void;
  end(): void;
}

/**
 * Calls `onLine` with each unfolded, non-empty line. Lines can end in CRLF, LF, CR or, after a
 * second conversion to Windows line endings, CRCRLF.
 */
export function createLineReader(onLine: (line: string) => void): LineReader {
  const unfolder = createUnfolder(onLine);
  /** The text after the last line ending, which the next chunk continues. */
  let remainder = '';

  function addLinesSeparatedByCr(text: string): void {
    text
      .replace(/\r\r?$/, '')
      .split('\r')
      .forEach(unfolder.addLine);
  }

  return {
    write(chunk) {
      let start = 0;
      for (let end = chunk.indexOf('\n'); end !== -1; end = chunk.indexOf('\n', start)) {
        const line = remainder + chunk.slice(start, chunk[end - 1] === '\r' ? end - 1 : end);
        if (line.includes('\r')) addLinesSeparatedByCr(line);
        else unfolder.addLine(line);
        remainder = '';
        start = end + 1;
      }
      // A file with CR line endings has no LF, and must not accumulate in `remainder`.
      const tail = chunk.slice(start);
      const lastLineStart = tail.includes('\r') ? tail.search(LAST_CR_LINE) + 1 : 0;
      if (lastLineStart > 0) {
        addLinesSeparatedByCr(remainder + tail.slice(0, lastLineStart));
        remainder = '';
      }
      remainder += tail.slice(lastLineStart);
    },
    end() {
      addLinesSeparatedByCr(remainder);
      unfolder.flushLine();
    },
  };
}

interface Unfolder {
  addLine(line: string): void;
  flushLine(): void;
}

/** Joins folded lines, and quoted-printable lines that end in a soft line break (`=`). */
function createUnfolder(onLine: (line: string) => void): Unfolder {
  let unfoldedLine = '';
  /** Null until a part of `unfoldedLine` ends in `=`, since few lines need the test. */
  let isQuotedPrintable: boolean | null = null;
  /** The previous line, if it ended in a soft line break. */
  let softBreakLine: string | null = null;

  function flushLine(): void {
    if (unfoldedLine !== '') onLine(unfoldedLine);
    unfoldedLine = '';
    isQuotedPrintable = null;
  }

  function addLine(line: string): void {
    let part = line;
    if (softBreakLine !== null && !CARD_END.test(line)) {
      // A space after a soft line break is text, unless it indents a run of escapes.
      if (INDENTED_ESCAPE.test(line) && TRAILING_ESCAPE.test(softBreakLine)) part = line.slice(1);
    } else if (line[0] === ' ' || line[0] === '\t') {
      part = line.slice(1);
    } else if (line !== '') {
      flushLine();
    }

    softBreakLine = null;
    const lastCharacter = part[part.length - 1];
    // Mail transports can pad a line with spaces after its soft line break (RFC 2045).
    if (lastCharacter === '=' || (lastCharacter === ' ' && part.trimEnd().endsWith('='))) {
      isQuotedPrintable ??= QUOTED_PRINTABLE_HEADER.test(unfoldedLine + part);
      if (isQuotedPrintable) {
        softBreakLine = part.trimEnd();
        part = softBreakLine.slice(0, -1);
      }
    }
    unfoldedLine += part;
  }

  return { addLine, flushLine };
}
