import fc from 'fast-check';

import {
  extractPastedNumber,
  formatDialString,
  toDialString,
} from '../../../src/services/calls/dialString';

const dialStrings = fc.stringOf(fc.constantFrom(...'0123456789+*#,;'), { maxLength: 30 });

describe('toDialString', () => {
  test.each([
    ['formatting', '+1 (415) 555-0142', '+14155550142'],
    ['a bracketed country code', '(+86) 138 0000 4321', '+8613800004321'],
    ['full-width characters', '＋８６　１３８－００００－４３２１', '+8613800004321'],
    ['Arabic digits', '٠٥٠١٢٣٤٥٦٧', '0501234567'],
    ['direction marks and Unicode dashes', '\u202a415\u2011555\u20130142\u202c', '4155550142'],
    ['a label', '电话：138 0000 4321（微信同号）', '13800004321'],
    ['a sentence', 'Room 301: call 415.555.0142, thanks.', '4155550142'],
    ['an upper-case label after the number', '555-0100 FAX', '5550100'],
    ['a word after an emergency number', '911 EMERGENCY', '911'],
    ['two numbers', '138 0000 4321 / 139 0000 1122', '13800004321'],
    ['two lines', '415 555 0142\n206 555 0117', '4155550142'],
    ['a slash after the area code', '030/1234567', '0301234567'],
    ['an optional trunk prefix', '+44 (0)20 7946 0000', '+442079460000'],
    ['an English extension', '(415) 555-0142 ext. 12', '4155550142,12'],
    ['a short extension marker', '415-555-0142x12', '4155550142,12'],
    ['a Chinese extension', '010-5555 0100 转 801', '01055550100,801'],
    ['a tel: URL', 'tel:%2B1-415-555-0142;ext=12', '+14155550142,12'],
    ['pauses and waits', '555-0100,,8;9#', '5550100,,8;9#'],
    [
      'a long run of pauses',
      '+1 646 555 0100,,123456789#,,,,,,0#',
      '+16465550100,,123456789#,,,,,,0#',
    ],
    ['pause and wait letters', '555-0100pp8w9', '5550100,,8;9'],
    ['two numbers with a space between them', '13800004321 13900001122', '13800004321'],
    [
      'a forwarding code with an international number',
      '**21*+14155550142#\n',
      '**21*+14155550142#',
    ],
    ['a service code', ' *123# ', '*123#'],
    ['vanity letters', '1-800-FLOWERS', '18003569377'],
    ['vanity letters after a local exchange', '212-555-HELP', '2125554357'],
    ['vanity words', '+1 (800) got junk', '+18004685865'],
    ['a vanity word with a spare letter', '1-800-MATTRESS', '18006288737'],
    ['a partly vanity number', '1-888-555-HELP', '18885554357'],
    ['text with no number', 'See you soon', ''],
  ])('handles %s', (_kind, text, expected) => {
    expect(toDialString(text)).toBe(expected);
  });

  test('leaves a typed dial string unchanged', () => {
    fc.assert(
      fc.property(dialStrings, (dialString) => expect(toDialString(dialString)).toBe(dialString)),
      { seed: 1 },
    );
  });

  test('returns only dial characters for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.fullUnicodeString()), (text) =>
        expect(toDialString(text)).toMatch(/^[\d+*#,;]*$/),
      ),
      { seed: 1 },
    );
  });
});

describe('extractPastedNumber', () => {
  test.each([
    ['a list', '415-555-0142, (206) 555-0117', '4155550142'],
    ['a Chinese list', '13800004321，13900001122', '13800004321'],
    ['a room number and a comma', 'Room 301, 415 555 0142', '4155550142'],
    ['a date', '2026-03-09 missed call from 415 555 0142', '4155550142'],
    ['opening hours', '138 0000 4321 (9:00-18:00)', '13800004321'],
    ['an hour', 'Call 415 555 0142 9am to 5pm', '4155550142'],
    ['an extension after a comma', '415-555-0142, 12', '4155550142,12'],
    ['an access code after a comma', '415-555-0142, 123456789#', '4155550142,123456789#'],
    ['a calling card number', '8005550100,,4155550142', '8005550100,,4155550142'],
  ])('handles %s', (_kind, text, expected) => {
    expect(extractPastedNumber(text)).toBe(expected);
  });
});

describe('formatDialString', () => {
  test.each([
    ['988', 'US', '988'],
    ['41555', 'US', '(415) 55'],
    ['4155550142', 'US', '(415) 555-0142'],
    ['13800004321', 'CN', '138 0000 4321'],
    ['+8613800004321', 'US', '+86 138 0000 4321'],
    ['4155550142,,8;9', 'US', '(415) 555-0142,,8;9'],
    ['*21*4155550142#', 'US', '*21*4155550142#'],
    ['4155550142', 'ZZ', '4155550142'],
  ])('formats %s in %s as %s', (dialString, region, expected) => {
    expect(formatDialString(dialString, region)).toBe(expected);
  });

  test('shows exactly the characters that will be dialled', () => {
    fc.assert(
      fc.property(dialStrings, fc.constantFrom('US', 'CN', 'AR', 'GB'), (dialString, region) =>
        expect(formatDialString(dialString, region).replace(/[ ().-]/g, '')).toBe(dialString),
      ),
      { seed: 1 },
    );
  });
});
