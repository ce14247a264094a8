const MAX_LINE_OCTETS = 75;
const MAX_OCTETS_PER_CODE_UNIT = 3;
const NON_ASCII = /[^\x00-\x7f]/;
const FOLD = '\r\n ';

/** Folds `line` to at most 75 UTF-8 octets per line, never inside a character (RFC 2425). */
export function foldLine(line: string): string {
  if (line.length * MAX_OCTETS_PER_CODE_UNIT <= MAX_LINE_OCTETS) return line;
  return (NON_ASCII.test(line) ? splitByOctets(line) : splitAscii(line)).join(FOLD);
}

/** Photos make up most of a file, so they must not take the per-character path. */
function splitAscii(line: string): string[] {
  const parts = [line.slice(0, MAX_LINE_OCTETS)];
  const continuationLength = MAX_LINE_OCTETS - 1;
  for (let start = MAX_LINE_OCTETS; start < line.length; start += continuationLength) {
    parts.push(line.slice(start, start + continuationLength));
  }
  return parts;
}

function splitByOctets(line: string): string[] {
  const parts: string[] = [];
  let part = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = getUtf8Length(character);
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      parts.push(part);
      part = '';
      octetCount = 1; // The space that starts a continuation line.
    }
    part += character;
    octetCount += characterOctets;
  }
  return [...parts, part];
}

function getUtf8Length(character: string): number {
  if (character.length === 2) return 4;
  if (character < '\u0080') return 1;
  return character < '\u0800' ? 2 : 3;
}
