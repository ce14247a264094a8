import { createContact } from '../../../src/services/contacts/contact';
import {
  formatAddress,
  formatFullName,
  formatSpelling,
  toWebsiteUrl,
} from '../../../src/services/contacts/contactText';
import { createCompleteContact } from '../../support/createCompleteContact';

const BLANK_ADDRESS = {
  label: 'home',
  street: '',
  city: '',
  region: '',
  postalCode: '',
  country: '',
};

test('the full name includes the prefix and the suffix', () => {
  expect(formatFullName(createCompleteContact())).toBe('Dr. Zack Lee Taylor Jr.');
});

test('the spelling of a Chinese name starts with the family name', () => {
  const contact = createContact({
    familyName: '曾',
    givenName: '平',
    phoneticFamily: 'Zeng',
    phoneticGiven: 'Ping',
  });

  expect(formatSpelling(contact)).toBe('Zeng Ping');
});

test.each([
  [createCompleteContact().addresses[0], '12 Pier Street\nSan Francisco, CA 94111\nUSA'],
  [{ city: 'Lyon' }, 'Lyon'],
  [
    { street: '科技路 8 号', city: '深圳', region: '广东', country: '中国' },
    '中国 广东 深圳\n科技路 8 号',
  ],
  [{ city: '上海', region: '上海' }, '上海'],
])('formats the address %j', (parts, expectedText) => {
  expect(formatAddress({ ...BLANK_ADDRESS, ...parts })).toBe(expectedText);
});

test.each([
  ['example.com/zack', 'https://example.com/zack'],
  [' HTTP://example.com ', 'HTTP://example.com'],
  ['tel:911', 'https://tel:911'],
])('the website "%s" opens %s', (text, expectedUrl) => {
  expect(toWebsiteUrl(text)).toBe(expectedUrl);
});
