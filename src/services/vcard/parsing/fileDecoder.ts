import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

import type { SkipReason } from '../parsedCard';

/** Non-ASCII bytes, and the escape byte with which ISO-2022-JP leaves ASCII. */
const NEEDS_DECODING = /[^\x00-\x1a\x1c-\x7f]/;
const REPLACEMENT_CHARACTER = '\ufffd';

type ByteDecoder = (bytes: Uint8Array) => string;

export class TextDecodingError extends Error {
  readonly reason: Extract<SkipReason, 'invalidEncoding' | 'unknownCharset'>;

  constructor(reason: TextDecodingError['reason'], charset: string) {
    super(`Cannot decode a value with charset ${charset}: ${reason}`);
    this.name = 'TextDecodingError';
    this.reason = reason;
  }
}

export interface ValueEncoding {
  charset: string;
  isQuotedPrintable: boolean;
  isBase64: boolean;
}

/**
 * Each property can declare its own charset, and a fold can fall inside a multi-byte character.
 * So the file's structure is read from raw text, with one character per byte, and each value is
 * decoded afterwards. Only a UTF-16 file is decoded first, because its delimiters are not ASCII.
 */
export interface FileDecoder {
  /** Returns the raw text of the file's next chunk. */
  decodeChunk(chunk: Uint8Array): string;
  /** @throws TextDecodingError */
  decodeValue(rawValue: string, encoding: ValueEncoding): string;
}

export function createFileDecoder(bytes: Uint8Array): FileDecoder {
  const bomEncoding = getBOMEncoding(bytes);
  const utf16Decoder = bomEncoding?.startsWith('utf-16') ? new TextDecoder(bomEncoding) : null;
  // Calling the UTF-8 function directly is much faster on Hermes than a TextDecoder.
  const decodersByCharset = new Map<string, ByteDecoder>([['utf-8', utf8toString]]);

  function decodeRawText(rawText: string, charset: string): string {
    if (!NEEDS_DECODING.test(rawText)) return rawText;
    try {
      let decodeBytes = decodersByCharset.get(charset);
      if (!decodeBytes) {
        const decoder = new TextDecoder(charset, { fatal: true });
        decodeBytes = (valueBytes) => decoder.decode(valueBytes);
        decodersByCharset.set(charset, decodeBytes);
      }
      return decodeBytes(isomorphicEncode(rawText));
    } catch {
      const isKnownCharset = normalizeEncoding(charset) !== null;
      throw new TextDecodingError(isKnownCharset ? 'invalidEncoding' : 'unknownCharset', charset);
    }
  }

  return {
    decodeChunk: (chunk) =>
      utf16Decoder ? utf16Decoder.decode(chunk, { stream: true }) : isomorphicDecode(chunk),

    decodeValue(rawValue, { charset, isQuotedPrintable, isBase64 }) {
      if (isBase64) return decodeRawText(decodeBase64(rawValue, charset), charset);
      if (isQuotedPrintable) return decodeRawText(decodeQuotedPrintable(rawValue), charset);
      // An editor that saves a file as Unicode adds a byte order mark and leaves CHARSET stale.
      if (!utf16Decoder) return decodeRawText(rawValue, bomEncoding ?? charset);
      if (rawValue.includes(REPLACEMENT_CHARACTER)) {
        throw new TextDecodingError('invalidEncoding', utf16Decoder.encoding);
      }
      return rawValue;
    },
  };
}

/** Returns raw text, one character per byte. Line breaks become `\n`. */
function decodeBase64(rawValue: string, charset: string): string {
  try {
    return isomorphicDecode(fromBase64(rawValue.replace(/[\s=]+/g, ''))).replace(/\r\n?/g, '\n');
  } catch {
    throw new TextDecodingError('invalidEncoding', charset);
  }
}

/** Returns raw text, one character per byte. Line breaks become `\n`. */
function decodeQuotedPrintable(rawValue: string): string {
  return rawValue
    .replace(/=([0-9A-F]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\r\n?/g, '\n');
}
