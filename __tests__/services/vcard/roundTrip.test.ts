import fc from 'fast-check';
import ICAL from 'ical.js';

import { createContact } from '../../../src/services/contacts/contact';
import { PHONE_LABELS, WEBSITE_LABELS } from '../../../src/services/contacts/labels';
import { formatCard } from '../../../src/services/vcard/exporting/formatCard';
import { parseVCardFile } from '../../../src/services/vcard/parseVCardFile';
import { decodePhoto } from '../../../src/services/vcard/photo';
import { createVersionedCard, encodeUtf8 } from '../../support/vcardFixtures';

const RUN_OPTIONS = { seed: 20270111, numRuns: 150 };

const SYNTAX = [...';,:="\\ \t\n', '\\n', '=\n', '\nEND:VCARD\n', 'BEGIN:VCARD', '=E5', '\ufeff'];
const fragment = fc.oneof(
  fc.constantFrom(...SYNTAX),
  fc.constantFrom('张三', '😀', 'é', 'x'.repeat(70)),
  fc.fullUnicode().filter((character) => character !== '\r'),
);
const anyText = fc.array(fragment, { maxLength: 8 }).map((fragments) => fragments.join(''));
// Import trims every field except the note.
const text = anyText.map((value) => value.trim());
const requiredText = text.filter(Boolean);
const label = fc.oneof(fc.constantFrom(...PHONE_LABELS, ...WEBSITE_LABELS), requiredText);
const createRowsArbitrary = (fields) => fc.array(fc.record({ label, ...fields }), { maxLength: 3 });

const outgoingCard = fc.record({
  contact: fc
    .record({
      namePrefix: text,
      givenName: requiredText,
      middleName: text,
      familyName: text,
      nameSuffix: text,
      phoneticGiven: text,
      phoneticFamily: text,
      nickname: fc.option(requiredText),
      company: text,
      department: text,
      jobTitle: text,
      note: anyText,
      phones: createRowsArbitrary({ number: requiredText }),
      emails: createRowsArbitrary({ address: requiredText }),
      websites: createRowsArbitrary({ url: requiredText }),
      addresses: createRowsArbitrary({
        street: requiredText,
        city: text,
        region: text,
        postalCode: text,
        country: text,
      }),
      birthday: fc.option(
        fc.record({
          year: fc.option(fc.integer({ min: 1800, max: 2100 })),
          month: fc.integer({ min: 1, max: 12 }),
          day: fc.integer({ min: 1, max: 28 }),
        }),
      ),
    })
    .map(createContact),
  groupNames: fc.array(requiredText, { maxLength: 3 }),
  photo: fc.option(fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' })),
});

function exportAndImport(cards) {
  const parsed = parseVCardFile(encodeUtf8(cards.map(formatCard).join('')));
  return parsed.cards.map(({ contact, groupNames, photoBase64 }) => ({
    contact,
    groupNames,
    photo: photoBase64 && decodePhoto(photoBase64),
  }));
}

test('export then import returns every field', () => {
  const property = fc.property(fc.array(outgoingCard, { maxLength: 3 }), (cards) => {
    expect(exportAndImport(cards)).toEqual(cards);
  });
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  { company: 'Harbor Logistics' },
  { phones: [{ label: 'mobile', number: '555-0100' }] },
  { emails: [{ label: 'work', address: 'desk@example.com' }] },
])('a contact with only %j gains no name', (fields) => {
  const cards = [{ contact: createContact(fields), groupNames: [], photo: null }];
  expect(exportAndImport(cards)).toEqual(cards);
});

test('every exported line is whole characters within 75 octets', () => {
  const property = fc.property(outgoingCard, (card) => {
    const lines = formatCard(card).split('\r\n');
    const isValid = (line) => Buffer.byteLength(line) <= 75 && line.isWellFormed();
    expect(lines.filter((line) => !isValid(line))).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('ical.js reads the text fields of the export', () => {
  const property = fc.property(outgoingCard, (card) => {
    const component = new ICAL.Component(ICAL.parse(formatCard(card)));
    const { note, jobTitle, emails } = card.contact;
    const values = ['note', 'title', 'email']
      .flatMap((name) => component.getAllProperties(name))
      .map((textProperty) => textProperty.getFirstValue());
    const texts = [note, jobTitle, ...emails.map(({ address }) => address)].filter(Boolean);
    // RFC 2426 requires `\;` in every text value, and ical.js resolves it only in structured ones.
    expect(values).toEqual(texts.map((value) => value.replaceAll(';', '\\;')));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('ical.js reads the structured fields of the export', () => {
  const contact = createContact({
    familyName: 'Byron; King',
    givenName: 'Ada, Augusta',
    phones: [{ label: 'faxWork', number: '555-0100' }],
    birthday: { year: 1815, month: 12, day: 10 },
  });
  const card = formatCard({ contact, groupNames: ['Family', 'A, B'], photo: Uint8Array.of(1, 2) });
  expect(ICAL.parse(card)[1]).toEqual(
    expect.arrayContaining([
      ['n', {}, 'text', ['Byron; King', 'Ada, Augusta', '', '', '']],
      ['tel', { type: ['WORK', 'FAX'] }, 'phone-number', '555-0100'],
      ['bday', {}, 'date', '1815-12-10'],
      ['categories', {}, 'text', 'Family', 'A, B'],
      ['photo', { encoding: 'b', type: 'JPEG' }, 'binary', 'AQI='],
    ]),
  );
});

describe('a mutated file', () => {
  const source = createVersionedCard(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E5=BC=\r\n=A0;=E4=B8=89',
    'item1.TEL;TYPE="cell,voice":tel:555-0100;ext=1\r\nitem1.X-ABLabel:宿舍',
    'EMAIL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=E5=AE=BF):a@example.com',
    'AGENT:\r\nBEGIN:VCARD\r\nFN:Ann\r\nEND:VCARD',
    'ADR:;;1\\; Pier St;Oakland\r\nBDAY:--0309\r\nPHOTO;BASE64:AQID\r\n BAU=',
  ).repeat(3);
  const insertedByte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('\r\n :;="\\')));
  const mutation = fc.tuple(fc.nat(), fc.nat(20), fc.array(insertedByte, { maxLength: 4 }));

  test.each([
    ['UTF-8', Buffer.from(source)],
    ['UTF-16', Buffer.from(`\ufeff${source}`, 'utf16le')],
  ])('in %s parses without throwing, with one position per card', (_, sourceBytes) => {
    const property = fc.property(fc.array(mutation, { minLength: 1 }), (mutations) => {
      const bytes = [...sourceBytes];
      for (const [offset, deleteCount, insertedBytes] of mutations) {
        bytes.splice(offset % bytes.length, deleteCount, ...insertedBytes);
      }
      const { cards, skippedCards } = parseVCardFile(Uint8Array.from(bytes));
      const positions = [...cards, ...skippedCards].map(({ position }) => position);
      expect(positions.sort()).toEqual(positions.map((_, index) => index + 1));
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 500 });
  });
});
