import type { FileDecoder } from './fileDecoder';
import type { Property } from './propertyParser';

const ESCAPE = /\\([\\;,:"nN])/g;
/** In vCard 2.1 a backslash is otherwise text, as in `C:\new`. */
const LEGACY_ESCAPE = /\\([;,:])/g;

/** Decodes and unescapes the values of one card. Its methods throw `TextDecodingError`. */
export class ValueReader {
  readonly decoder: FileDecoder;
  private readonly escapePattern: RegExp;

  constructor(decoder: FileDecoder, version: string) {
    this.decoder = decoder;
    this.escapePattern = version.trim() === '2.1' ? LEGACY_ESCAPE : ESCAPE;
  }

  /** Keeps surrounding whitespace. */
  readMultilineText(property: Property): string {
    return this.unescape(this.decode(property));
  }

  /** Returns '' for an absent property. */
  readText(property: Property | undefined): string {
    return property ? this.unescape(this.decode(property)).trim() : '';
  }

  /** Splits after decoding, because a GBK or Big5 trail byte can equal a backslash. */
  readComponents(property: Property | undefined, separator: ';' | ',' = ';'): string[] {
    if (!property) return [];
    const text = this.decode(property);
    if (!text.includes('\\')) return text.split(separator).map(trim);

    const components: string[] = [];
    let start = 0;
    for (let index = 0; index < text.length; index++) {
      if (text[index] === '\\') {
        index += 1;
      } else if (text[index] === separator) {
        components.push(text.slice(start, index));
        start = index + 1;
      }
    }
    components.push(text.slice(start));
    return components.map((component) => this.unescape(component).trim());
  }

  private decode({ header, rawValue }: Property): string {
    return this.decoder.decodeValue(rawValue, header);
  }

  private unescape(text: string): string {
    return text.includes('\\') ? text.replace(this.escapePattern, resolveEscape) : text;
  }
}

function resolveEscape(_: string, character: string): string {
  return character === 'n' || character === 'N' ? '\n' : character;
}

function trim(text: string): string {
  return text.trim();
}
