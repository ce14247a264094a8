import { MAX_CARD_COUNT } from '../../../src/services/vcard/limits';
import { parseVCardFile, parseVCardFileInSlices } from '../../../src/services/vcard/parseVCardFile';
import { createJobControl } from '../../support/createJobControl';
import {
  createCard,
  createVersionedCard,
  encodeRawBytes,
  encodeUtf8,
  TWO_VALID_CARDS_AND_ONE_MALFORMED,
} from '../../support/vcardFixtures';

const ADA = createCard('N:Byron;Ada;;;', 'TEL:555-0100');
const ZHANG = createCard('N:张;三;;;', 'TEL:555-0101');
const BOTH = ADA + ZHANG;

const parseText = (text) => parseVCardFile(encodeUtf8(text));
const getNames = ({ cards }) => cards.map(({ contact }) => contact.familyName + contact.givenName);
const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('file structure', () => {
  test.each([
    ['LF line endings', BOTH.replaceAll('\r\n', '\n')],
    ['CR line endings', BOTH.replaceAll('\r\n', '\r')],
    ['CRCRLF line endings', BOTH.replaceAll('\r\n', '\r\r\n')],
    ['a byte order mark', `\ufeff${BOTH}`],
    ['a byte order mark between concatenated files', `${ADA}\ufeff${ZHANG}`],
    ['no final newline', BOTH.trimEnd()],
    ['concatenated files with no newline between them', `${ADA.trimEnd()}\ufeff${ZHANG}`],
    ['blank lines', BOTH.replaceAll('\r\n', '\r\n\r\n')],
    ['trailing spaces', BOTH.replaceAll('\r\n', '  \r\n')],
    ['text before the first card', `Subject: my contacts\r\n\r\n  ${BOTH}`],
    ['a DOS end-of-file character', `${BOTH}\x1a`],
    ['lower-case names', BOTH.replace(/^[A-Z]+:(VCARD)?/gm, (name) => name.toLowerCase())],
    ['no VERSION', BOTH.replaceAll('VERSION:3.0\r\n', '')],
  ])('reads a file with %s', (_, text) => {
    const result = parseText(text);
    expect([getNames(result), result.skippedCards]).toEqual([['ByronAda', '张三'], []]);
  });

  test.each(['\r\n', '\n', '\r', '\r\r\n'])(
    'joins lines across chunks with ending %j',
    (ending) => {
      // The card's length is odd, so the chunk boundaries fall at many different offsets in it.
      const card = createCard('N;ENCODING=QUOTED-PRINTABLE:=E5=BC=', '=A0;A', ' b');
      const text = card.replaceAll('\r\n', ending);
      const oddLengthText = text.length % 2 === 1 ? text : text.replace('N;', 'N;;');
      expect(getNames(parseText(oddLengthText.repeat(9000)))).toEqual(Array(9000).fill('张Ab'));
    },
  );

  test('does not attribute the properties of a nested AGENT card to the outer card', () => {
    const agent = createVersionedCard('2.1', 'N:Agent;Ann', 'TEL:555-0199').trimEnd();
    const { cards } = parseText(
      createVersionedCard('2.1', 'N:Byron;Ada', 'AGENT:', agent, 'TEL:1'),
    );
    expect(cards.map(({ contact }) => contact.phones)).toEqual([[{ label: 'other', number: '1' }]]);
  });

  test('keeps a folded line that reads END:VCARD as text', () => {
    const [{ contact }] = parseText(createCard('FN:Ada', 'NOTE:see ', ' END:VCARD')).cards;
    expect(contact.note).toBe('see END:VCARD');
  });

  test('returns nothing for a file that is not a vCard', () => {
    expect(parseText('name,phone\nAda,555-0100\n')).toEqual({ cards: [], skippedCards: [] });
  });
});

describe('encodings', () => {
  test('reads UTF-16LE', () => {
    expect(getNames(parseVCardFile(encodeUtf16(BOTH)))).toEqual(['ByronAda', '张三']);
  });

  test('reads UTF-16BE', () => {
    expect(getNames(parseVCardFile(encodeUtf16(BOTH).swap16()))).toEqual(['ByronAda', '张三']);
  });

  test('trusts a byte order mark over a stale CHARSET', () => {
    expect(getNames(parseText(`\ufeff${createCard('N;CHARSET=GBK:张;三')}`))).toEqual(['张三']);
  });

  test.each([
    ['a fold inside a character', 'N:\xe5\xbc\r\n \xa0;\xe4\xb8\x89', '张三'],
    ['a soft line break inside a character', 'N;QUOTED-PRINTABLE:=E5=BC=\r\n=A0;=e4=b8=89', '张三'],
    ['an indented soft line break', 'N;ENCODING=QUOTED-PRINTABLE:=E5=BC=\r\n =A0', '张'],
    ['a space after a soft line break', 'N;ENCODING=QUOTED-PRINTABLE:van=\r\n Dyke', 'van Dyke'],
    ['a padded soft line break', 'N;ENCODING=QUOTED-PRINTABLE:=E5=BC=  \r\n=A0', '张'],
    ['a soft line break before END', 'N;ENCODING=QUOTED-PRINTABLE:=E5=BC=A0=', '张'],
    ['GB2312', 'N;LANGUAGE=zh-cn;CHARSET=gb2312:\xd5\xc5;\xc8\xfd', '张三'],
    ['quoted-printable GBK', 'N;CHARSET=GBK;ENCODING=QUOTED-PRINTABLE:=D5=C5;=C8=FD', '张三'],
    ['a GBK trail byte equal to a backslash', 'N;CHARSET=GBK:\xd5\x5c;\xc8\xfd', '誠三'],
    ['a Big5 trail byte equal to a backslash', 'N;CHARSET=Big5:\xb3\x5c;\xa5\x5c', '許功'],
    ['a Windows code page', 'N;CHARSET=CP936:\xd5\xc5;\xc8\xfd', '张三'],
    ['base64 text', 'N;CHARSET=UTF-8;ENCODING=BASE64:5bygO+S4iQ==', '张三'],
    ['ISO-8859-1', 'N;CHARSET=ISO-8859-1:M\xfcller', 'Müller'],
    ['ASCII text in an unknown charset', 'N;CHARSET=X-UNKNOWN:Byron', 'Byron'],
    ['invalid bytes in a property that is not imported', 'N:Byron\r\nX-FOO:\xff', 'Byron'],
  ])('reads %s', (_, line, expectedName) => {
    expect(getNames(parseVCardFile(encodeRawBytes(createCard(line))))).toEqual([expectedName]);
  });
});

describe('malformed cards', () => {
  test('skips an unterminated card and continues at the next BEGIN', () => {
    const result = parseText(TWO_VALID_CARDS_AND_ONE_MALFORMED);
    expect(getNames(result)).toEqual(['ByronAda', 'HopperGrace']);
    expect(result.skippedCards).toEqual([
      { position: 2, reason: 'unterminated', name: 'Cut Short' },
    ]);
  });

  test('does not merge a card cut off mid-line with the card after it', () => {
    const result = parseText(`BEGIN:VCARD\r\nFN:Cut Short\r\nTEL:55${ADA}`);
    expect(result.cards.map(({ contact }) => contact.phones.length)).toEqual([1]);
  });

  test.each([
    ['unterminated', 'BEGIN:VCARD\r\nN:Byron;Ada', 'Byron Ada'],
    ['missingBegin', 'VERSION:3.0\r\nFN:Ada\r\nEND:VCARD', 'Ada'],
    ['noIdentity', createCard('N:;;;;', 'NOTE:only a note'), null],
    ['groupCard', createCard('FN:Family', 'X-ADDRESSBOOKSERVER-KIND:group'), 'Family'],
    ['invalidEncoding', createCard('FN:\xd5\xc5\xc8\xfd', 'TEL:555-0100'), '555-0100'],
    ['invalidEncoding', createCard('FN:Ada', 'NOTE;CHARSET=GBK:\x81'), 'Ada'],
    ['invalidEncoding', createCard('FN:Ada', 'NOTE;ENCODING=BASE64:!!'), 'Ada'],
    ['unknownCharset', createCard('FN;CHARSET=X-UNKNOWN:\xd5\xc5'), null],
  ])('reports %s', (reason, text, name) => {
    expect(parseVCardFile(encodeRawBytes(text))).toEqual({
      cards: [],
      skippedCards: [{ position: 1, reason, name }],
    });
  });

  test('skips a UTF-16 card that holds a lone surrogate', () => {
    const { skippedCards } = parseVCardFile(encodeUtf16(createCard('FN:A\ud800da')));
    expect(skippedCards).toMatchObject([{ reason: 'invalidEncoding' }]);
  });
});

describe('limits', () => {
  const createFile = (cardCount) => encodeUtf8('BEGIN:VCARD\nEND:VCARD\n'.repeat(cardCount));

  test('accepts exactly the maximum card count', () => {
    expect(parseVCardFile(createFile(MAX_CARD_COUNT)).skippedCards).toHaveLength(MAX_CARD_COUNT);
  });

  test('refuses one card more', () => {
    expect(() => parseVCardFile(createFile(MAX_CARD_COUNT + 1))).toThrow('50000 cards');
  });

  test('refuses a file over 100 MB', () => {
    expect(() => parseVCardFile(new Uint8Array(100 * 1024 * 1024 + 1))).toThrow('100 MB');
  });
});

describe('parseVCardFileInSlices', () => {
  const bytes = encodeUtf8(TWO_VALID_CARDS_AND_ONE_MALFORMED.repeat(200));

  test('gives the same result as parseVCardFile', async () => {
    expect(await parseVCardFileInSlices(bytes, createJobControl())).toEqual(parseVCardFile(bytes));
  });

  test('resolves to null when cancelled', async () => {
    const jobControl = createJobControl({ cancelAfterCount: 1 });
    expect(await parseVCardFileInSlices(bytes, jobControl)).toBeNull();
  });
});
