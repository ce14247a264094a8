/** `createCard('FN:Ada Byron', 'TEL:555-0100')` is a vCard 3.0 with CRLF line endings. */
export function createCard(...lines) {
  return createVersionedCard('3.0', ...lines);
}

export function createVersionedCard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

export function encodeUtf8(text) {
  return new Uint8Array(Buffer.from(text, 'utf8'));
}

/** One byte per character, so that `\xd5\xc5` in a fixture stands for those two bytes. */
export function encodeRawBytes(text) {
  return new Uint8Array(Buffer.from(text, 'latin1'));
}

/** The file of acceptance check 10: the card in the middle has no END. */
export const TWO_VALID_CARDS_AND_ONE_MALFORMED =
  createCard('N:Byron;Ada;;;', 'TEL;TYPE=CELL:415-555-0171') +
  'BEGIN:VCARD\r\nVERSION:3.0\r\nFN:Cut Short\r\n' +
  createCard('N:Hopper;Grace;;;', 'TEL;TYPE=CELL:415-555-0172');

export function createPickedFile(text) {
  const bytes = encodeUtf8(text);
  return { name: 'contacts.vcf', byteCount: bytes.length, readBytes: async () => bytes };
}
