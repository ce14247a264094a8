import type { ValueEncoding } from './fileDecoder';

const GROUP_AND_NAME = /^(?:([\w-]+)\.)?([\w-]+)\s*(?:;|$)/;
const PARAMETER = /(?:"[^"]*"|[^;"]+)+/g;
/** Samsung and Huawei write a custom label as `X-CUSTOM(CHARSET=UTF-8,ENCODING=...,text)`. */
const CUSTOM_LABEL = /^(?:TYPE=)?X-CUSTOM\((?:CHARSET=([^,]*),)?(ENCODING=[^,]*,)?(.*)\)$/i;
const DEFAULT_CHARSET = 'utf-8';
/** Windows code page names that the WHATWG Encoding Standard does not list as labels. */
const CHARSETS_BY_CODE_PAGE = new Map([
  ['cp932', 'shift_jis'],
  ['cp936', 'gbk'],
  ['cp949', 'euc-kr'],
  ['cp950', 'big5'],
]);

export interface EncodedText extends ValueEncoding {
  rawText: string;
}

/** The part of a property before its colon, such as `item1.TEL;TYPE=CELL`. */
export interface Header extends ValueEncoding {
  /** Lower case; empty when the property has no group. */
  group: string;
  /** Upper case. */
  name: string;
  /** Raw text of TYPE values, and of vCard 2.1 parameters that have no name. */
  types: string[];
  /** The other parameters, by upper-case name. */
  parameters: Map<string, string>;
  customLabel: EncodedText | null;
  /** Cached by `readLabel`. */
  label?: string;
}

/** Returns null when `text` does not start with a property name. */
export function parseHeader(text: string): Header | null {
  const match = GROUP_AND_NAME.exec(text);
  if (!match) return null;
  const [prefix, group = '', name = ''] = match;
  const header: Header = {
    group: group.toLowerCase(),
    name: name.toUpperCase(),
    types: [],
    parameters: new Map(),
    charset: DEFAULT_CHARSET,
    isQuotedPrintable: false,
    isBase64: false,
    customLabel: null,
  };
  for (const parameter of text.slice(prefix.length).match(PARAMETER) ?? []) {
    applyParameter(header, parameter);
  }
  return header;
}

function parseCharset(text: string): string {
  const charset = text.toLowerCase() || DEFAULT_CHARSET;
  return CHARSETS_BY_CODE_PAGE.get(charset) ?? charset;
}

function applyParameter(header: Header, parameter: string): void {
  const customLabel = CUSTOM_LABEL.exec(parameter);
  if (customLabel) {
    const [, charset = DEFAULT_CHARSET, encoding, rawText = ''] = customLabel;
    header.customLabel = {
      rawText,
      charset,
      isQuotedPrintable: encoding !== undefined,
      isBase64: false,
    };
    return;
  }

  const equalsIndex = parameter.indexOf('=');
  const name = equalsIndex === -1 ? 'TYPE' : parameter.slice(0, equalsIndex).trim().toUpperCase();
  const value = parameter.slice(equalsIndex + 1).replace(/"/g, '');
  if (name === 'CHARSET') header.charset = parseCharset(value);
  else if (name !== 'TYPE' && name !== 'ENCODING') header.parameters.set(name, value);
  else if (/^\s*QUOTED-PRINTABLE\s*$/i.test(value)) header.isQuotedPrintable = true;
  else if (/^\s*(?:B|BASE64)\s*$/i.test(value)) header.isBase64 = true;
  else if (name === 'TYPE') header.types = header.types.concat(value.split(','));
}
