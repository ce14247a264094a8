import type { FileDecoder } from './fileDecoder';
import type { Property } from './propertyParser';

const ESCAPE = /\\([\\;,:"nN])/g;
/** In vCard 2.1 a backslash is otherwise text, as in `C:\new`. */
const LEGACY_ESCAPE = /\\([;,:])/g;
const ENCODED_SEMICOLON = /(?:\\|=5C)?=3B/gi;

/** Decodes and unescapes the values of one card. Its methods throw `TextDecodingError`. */
export class ValueReader {
  readonly decoder: FileDecoder;
  private readonly escapePattern: RegExp;

  constructor(decoder: FileDecoder, version: string) {
    this.decoder = decoder;
    this.escapePattern = version.startsWith('2.1') ? LEGACY_ESCAPE : ESCAPE;
  }

  /** Keeps surrounding whitespace. */
  readMultilineText(property: Property): string {
    return this.unescapeText(this.decodeValue(property));
  }

  /** Returns '' for an absent property. */
  readText(property: Property | undefined): string {
    return property ? this.unescapeText(this.decodeValue(property)).trim() : '';
  }

  /** Splits after decoding, because a GBK or Big5 trail byte can equal a backslash. */
  readComponents(property: Property | undefined, separator: ';' | ',' = ';'): string[] {
    if (!property) return [];
    const text = this.decodeValue(escapeEncodedSemicolons(property));
    const hasEscapes = text.includes('\\');
    const components: string[] = [];
    // On Hermes, this loop is faster than `split` and `map`.
    for (let start = 0, end = -1; start < text.length; start = end + 1) {
      do end = text.indexOf(separator, end + 1);
      while (hasEscapes && isEscaped(text, end));
      if (end === -1) end = text.length;
      const component = end > start ? text.slice(start, end).trim() : '';
      components.push(hasEscapes ? this.unescapeText(component).trim() : component);
    }
    return components;
  }

  private decodeValue({ header, rawValue }: Property): string {
    return this.decoder.decodeValue(rawValue, header);
  }

  private unescapeText(text: string): string {
    return text.includes('\\') ? text.replace(this.escapePattern, resolveEscape) : text;
  }
}

/**
 * Android writes a separator as `;` and a semicolon in the text as `=3B`. A value with no `;` comes
 * from an exporter that encodes its separators too, and is returned unchanged.
 */
function escapeEncodedSemicolons(property: Property): Property {
  const { header, rawValue } = property;
  if (!header.isQuotedPrintable || !rawValue.includes(';')) return property;
  return { header, rawValue: rawValue.replace(ENCODED_SEMICOLON, '\\;') };
}

function resolveEscape(_: string, character: string): string {
  return character === 'n' || character === 'N' ? '\n' : character;
}

/** A character is escaped when an odd number of backslashes precede it. */
function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}
