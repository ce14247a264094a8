import fc from 'fast-check';
import { getCountries, getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import examples from 'libphonenumber-js/examples.mobile.json';

import { formatPhoneNumber, getPhoneKey } from '../../../src/services/contacts/phoneNumber';

describe('getPhoneKey', () => {
  it.each([
    ['CN', '139 1234 5678', '+8613912345678'],
    ['CN', '8613912345678', '0086 139-1234-5678'],
    ['CN', '（０２１）６１２３４５６７', '+86 21 6123 4567'],
    ['CN', '\u202a+86 021 6123 4567\u202c', '021-61234567'],
    ['CN', '021-61234567 转 801', '02161234567,801'],
    ['US', '1 (415) 555-0142', '415.555.0142'],
    ['US', '011 44 20 7946 0958', '+44 (0)20 7946 0958'],
    ['IT', '06 6988 1234', '+39 06 6988 1234'],
    ['US', '1-800-FLOWERS', '+1 800 356 9377'],
    ['', '555-0142', '5550142'],
  ])('in %s, equates %s and %s', (region, left, right) => {
    expect(getPhoneKey(left, region)).toBe(getPhoneKey(right, region));
  });

  it.each([
    ['10086', '13800010086'],
    ['+1 415 555 0142', '415 555 0142'],
    ['021-61234567,801', '021-61234567,802'],
    ['*123#', '123'],
    ['021-61234567', '010-61234567'],
  ])('tells %s from %s', (left, right) => {
    expect(getPhoneKey(left, 'CN')).not.toBe(getPhoneKey(right, 'CN'));
  });

  it.each(['', 'unknown', '+', '*#'])('is empty for "%s"', (number) => {
    expect(getPhoneKey(number, 'CN')).toBe('');
  });

  it('equates the national and international form of a mobile number in every region', () => {
    const mismatchedRegions = getCountries().filter((region) => {
      const example = getExampleNumber(region, examples);
      return getPhoneKey(example.formatNational(), region) !== getPhoneKey(example.number, region);
    });
    expect(mismatchedRegions).toEqual([]);
  });
});

describe('formatPhoneNumber', () => {
  it.each([
    ['CN', '02161234567', '021 6123 4567'],
    ['CN', '+442079460958', '+44 20 7946 0958'],
    ['CN', '*123#', '*123#'],
    ['CN', '13912345678,,8', '13912345678,,8'],
    ['CN', '008613912345678', '008613912345678'],
    ['', '5550142', '5550142'],
  ])('in %s, shows %s as %s', (region, number, expected) => {
    expect(formatPhoneNumber(number, region)).toBe(expected);
  });

  it.each([
    ['CN', '139', 8],
    ['US', '+86186', 8],
    ['US', '415555', 4],
    ['CN', '+1206555', 4],
  ])('in %s, formats numbers from %s as libphonenumber-js does', (region, prefix, digitCount) => {
    fc.assert(
      fc.property(fc.nat(10 ** digitCount - 1), (suffix) => {
        const number = prefix + String(suffix).padStart(digitCount, '0');
        const parsed = parsePhoneNumberFromString(number, region);
        const expected = parsed.format(number.startsWith('+') ? 'INTERNATIONAL' : 'NATIONAL');
        expect(formatPhoneNumber(number, region)).toBe(expected);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
