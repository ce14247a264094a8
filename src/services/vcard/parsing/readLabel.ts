import type { FileDecoder } from './fileDecoder';
import type { Header } from './header';

const APPLE_LABEL = /^_\$!<(.+)>!\$_$/;
const LABELS_BY_APPLE_NAME = new Map([
  ['Mobile', 'mobile'],
  ['Home', 'home'],
  ['Work', 'work'],
  ['Main', 'main'],
  ['WorkFAX', 'faxWork'],
  ['HomeFAX', 'faxHome'],
  ['Pager', 'pager'],
  ['HomePage', 'homepage'],
  ['Other', 'other'],
]);

/** In order of precedence: `TYPE=WORK,CELL` is a mobile number. */
const LABELS_BY_TYPE = new Map([
  ['IPHONE', 'iPhone'],
  ['CELL', 'mobile'],
  ['MOBILE', 'mobile'],
  ['PAGER', 'pager'],
  ['MAIN', 'main'],
  ['HOME', 'home'],
  ['WORK', 'work'],
  ['HOMEPAGE', 'homepage'],
  ['OTHER', 'other'],
]);

/** Types that describe the medium or the delivery, and that no user chose as a label. */
const TECHNICAL_TYPE =
  /^(?:PREF|VOICE|TEXT|MSG|VIDEO|INTERNET|X400|POSTAL|PARCEL|DOM|INTL|[78]BIT|X-CUSTOM|)$/i;

/** Converts the text of an X-ABLabel property. */
export function parseAppleLabel(text: string): string {
  const appleName = APPLE_LABEL.exec(text)?.[1];
  return appleName === undefined ? text : (LABELS_BY_APPLE_NAME.get(appleName) ?? appleName);
}

/** Returns the label that the parameters of `header` give. */
export function readLabel(header: Header, decoder: FileDecoder): string {
  header.label ??= readCustomLabel(header, decoder) || readTypeLabel(header, decoder);
  return header.label;
}

function readCustomLabel({ customLabel }: Header, decoder: FileDecoder): string {
  return customLabel ? decoder.decodeValue(customLabel.rawText, customLabel).trim() : '';
}

function readTypeLabel(header: Header, decoder: FileDecoder): string {
  const encoding = { charset: header.charset, isQuotedPrintable: false, isBase64: false };
  const types = header.types.map((type) => decoder.decodeValue(type, encoding).trim());
  const upperCaseTypes = new Set(types.map((type) => type.toUpperCase()));

  if (upperCaseTypes.has('FAX')) return upperCaseTypes.has('HOME') ? 'faxHome' : 'faxWork';
  for (const [type, label] of LABELS_BY_TYPE) {
    if (upperCaseTypes.has(type)) return label;
  }
  const customType = types.find((type) => !TECHNICAL_TYPE.test(type));
  return customType?.replace(/^X-/i, '') || 'other';
}
