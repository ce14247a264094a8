import {
  createMailtoUrl,
  createSmsUrl,
  createTelUrl,
} from '../../../src/services/calls/contactUrls';

test.each([
  ['*123#', 'tel:*123%23'],
  ['5550100,,8;9', 'tel:5550100,,8;9'],
  ['+14155550142', 'tel:+14155550142'],
])('%s survives in a tel: URL', (dialString, expected) => {
  expect(createTelUrl(dialString)).toBe(expected);
});

test('an extension does not become a second text recipient', () => {
  expect(createSmsUrl('4155550142,12')).toBe('sms:4155550142');
});

test('an ordinary email address stays readable', () => {
  expect(createMailtoUrl(' zack@example.com ')).toBe('mailto:zack@example.com');
});

test('punctuation in an email address adds no header', () => {
  const address = 'zack+a@example.com?bcc=eve@example.com&body=#1';

  const url = new URL(createMailtoUrl(address));

  expect(decodeURIComponent(url.pathname)).toBe(address);
});
