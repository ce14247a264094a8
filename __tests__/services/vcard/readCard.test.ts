import { parseVCardFile } from '../../../src/services/vcard/parseVCardFile';
import { decodePhoto } from '../../../src/services/vcard/photo';
import { createCard, createVersionedCard, encodeUtf8 } from '../../support/vcardFixtures';

const parseCard = (...lines) => parseVCardFile(encodeUtf8(createCard(...lines))).cards[0];
const parseContact = (...lines) => parseCard(...lines).contact;

describe('names', () => {
  test('reads the five components of N', () => {
    expect(parseContact('N:Byron;Ada;Augusta\\, King;Lady;II')).toMatchObject({
      familyName: 'Byron',
      givenName: 'Ada',
      middleName: 'Augusta, King',
      namePrefix: 'Lady',
      nameSuffix: 'II',
    });
  });

  test.each([
    ['Mary Ann Evans', 'Mary Ann', 'Evans'],
    ['Cher', 'Cher', ''],
    ['张 三', '张 三', ''],
    ['Evans\\, Mary', 'Evans, Mary', ''],
  ])('reads FN %s when N is empty', (formattedName, givenName, familyName) => {
    expect(parseContact('N:;;;;', `FN:${formattedName}`)).toMatchObject({ givenName, familyName });
  });

  test('does not turn the FN of a company card into a personal name', () => {
    const contact = parseContact('FN:Harbor Logistics', 'ORG:Harbor Logistics;');
    expect(contact).toMatchObject({ givenName: '', familyName: '', company: 'Harbor Logistics' });
  });

  test.each([
    ['X-PHONETIC-LAST-NAME:shan\r\nX-PHONETIC-FIRST-NAME:ming'],
    ['SOUND;X-IRMC-N:shan;ming;;;'],
    ['N;ALTID=1;PHONETIC=piny:shan;ming;;;'],
  ])('reads the phonetic name from %j', (lines) => {
    expect(parseContact('N:单;明', lines)).toMatchObject({
      familyName: '单',
      phoneticFamily: 'shan',
      phoneticGiven: 'ming',
    });
  });

  test.each([
    'NICKNAME:小明',
    'X-NICKNAME:小明',
    'X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;小明;1;;;;;;;;;;;;;',
    'X-ANDROID-CUSTOM;ENCODING=QUOTED-PRINTABLE:vnd.android.cursor.item/nickname;=E5=B0=8F=E6=98=8E;=31',
  ])('reads the nickname from %s', (line) => {
    expect(parseContact('FN:Ada', line).nickname).toBe('小明');
  });
});

describe('labels', () => {
  test.each([
    ['TEL:1', 'other'],
    ['TEL;CELL;PREF:1', 'mobile'],
    ['TEL;type=WORK;type=VOICE;type=pref:1', 'work'],
    ['TEL;TYPE="fax,home":1', 'faxHome'],
    ['TEL;FAX:1', 'faxWork'],
    ['TEL;X-Cabin:1', 'Cabin'],
    ['TEL;TYPE=宿舍:1', '宿舍'],
    ['TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=E5=AE=BF=E8=88=8D):1', '宿舍'],
    ['item1.TEL;TYPE=CELL:1\r\nitem1.X-ABLabel:Boat', 'Boat'],
    ['item1.X-ABLabel:_$!<WorkFAX>!$_\r\nITEM1.TEL:1', 'faxWork'],
    ['TEL;X-SOURCE="a:b;c";TYPE=HOME:1', 'home'],
  ])('reads %j as %s', (lines, label) => {
    expect(parseContact(lines).phones).toEqual([{ label, number: '1' }]);
  });
});

describe('values', () => {
  test.each([
    ['tel:+1-415-555-0100', '+1-415-555-0100'],
    ['tel:+1-415-555-0100;ext=12', '+1-415-555-0100;12'],
    ['tel:555-0100;phone-context=+1-415', '+1-415 555-0100'],
    ['tel:*100%23', '*100#'],
    ['555-0100\\,12', '555-0100,12'],
  ])('reads the phone value %s', (value, number) => {
    expect(parseContact(`TEL:${value}`).phones[0].number).toBe(number);
  });

  test('keeps the post office box and the extended address as street lines', () => {
    const [address] = parseContact('FN:Ada', 'ADR:Box 7;Suite 2;1 Pier St;Oakland').addresses;
    expect(address).toMatchObject({ street: 'Box 7\nSuite 2\n1 Pier St', city: 'Oakland' });
  });

  test('uses LABEL when the card has no ADR', () => {
    const [address] = parseContact('FN:Ada', 'LABEL;WORK:1 Pier St').addresses;
    expect(address).toMatchObject({ label: 'work', street: '1 Pier St' });
  });

  test('unescapes the colon that Google escapes in a URL', () => {
    const [website] = parseContact('FN:Ada', 'URL:https\\://example.com').websites;
    expect(website.url).toBe('https://example.com');
  });

  test('joins several notes', () => {
    expect(parseContact('FN:Ada', 'NOTE:one', 'NOTE:two').note).toBe('one\ntwo');
  });

  test('keeps note lines that the exporter did not escape', () => {
    expect(parseContact('FN:Ada', 'NOTE:one', 'call at 10:30').note).toBe('one\ncall at 10:30');
  });

  test('keeps the backslashes of a vCard 2.1 note', () => {
    const file = encodeUtf8(createVersionedCard('2.1', 'FN:Ada', 'NOTE:C:\\new'));
    expect(parseVCardFile(file).cards[0].contact.note).toBe('C:\\new');
  });

  test("reads CATEGORIES without Google's system category", () => {
    const card = parseCard('FN:Ada', 'CATEGORIES:myContacts,Family,Smith\\, Jones');
    expect(card.groupNames).toEqual(['Family', 'Smith, Jones']);
  });
});

describe('birthdays', () => {
  test.each([
    ['BDAY:1990-03-09', 1990],
    ['BDAY:19900309', 1990],
    ['BDAY:1990/3/9', 1990],
    ['BDAY:1990-03-09T23:30:00-08:00', 1990],
    ['BDAY:19900309T000000Z', 1990],
    ['BDAY:--0309', null],
    ['BDAY:--03-09', null],
    ['BDAY:0000-03-09', null],
    ['BDAY:1604-03-09', null],
    ['BDAY;X-APPLE-OMIT-YEAR=1900:1900-03-09', null],
  ])('reads %s', (line, year) => {
    expect(parseContact('FN:Ada', line).birthday).toEqual({ year, month: 3, day: 9 });
  });

  test.each(['03/09/1990', '1990-02-29', '1990-13-01', '1990'])('flags %s', (value) => {
    expect(parseCard('FN:Ada', `BDAY:${value}`)).toMatchObject({
      contact: { birthday: null },
      hasUnreadableBirthday: true,
    });
  });
});

describe('photos', () => {
  test.each([
    ['indented lines', 'PHOTO;ENCODING=b:AQID\r\n  BAU='],
    ['unindented lines', 'PHOTO;BASE64;JPEG:\r\nAQID\r\nBAU=\r\n'],
    ['missing padding', 'PHOTO;ENCODING=BASE64:AQIDBAU'],
    ['a data URI', 'PHOTO:data:image/jpeg;base64,AQID\r\n BAU='],
  ])('reads base64 with %s', (_, lines) => {
    const { photoBase64 } = parseCard(lines, 'FN:Ada');
    expect([...decodePhoto(photoBase64)]).toEqual([1, 2, 3, 4, 5]);
  });

  test('ignores a photo URL', () => {
    const card = parseCard('FN:Ada', 'PHOTO;VALUE=uri:https://example.com/ada.jpg');
    expect(card).toMatchObject({ photoBase64: null, contact: { imageUri: null } });
  });
});

test("reads Outlook's additional numbers", () => {
  const { phones } = parseContact('FN:Ada', 'X-MS-TEL;VOICE;ASSISTANT:555-0100');
  expect(phones.map((phone) => phone.number)).toEqual(['555-0100']);
});

test.each([
  ['text beside a plain separator', 'R=3BD;Sales', 'R;D'],
  ['a separator when none is plain', 'Acme=3BSales', 'Acme'],
])('a quoted-printable semicolon is %s', (_, value, company) => {
  const contact = parseContact(`ORG;ENCODING=QUOTED-PRINTABLE:${value}`);
  expect(contact).toMatchObject({ company, department: 'Sales' });
});
