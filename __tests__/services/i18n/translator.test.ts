import { en } from '../../../src/services/i18n/en';
import { createTranslator } from '../../../src/services/i18n/translator';
import { zh } from '../../../src/services/i18n/zh';

const english = createTranslator('en', false);
const chinese = createTranslator('zh');

/** Lists each message's key with its placeholders. Chinese has no singular form. */
function listPlaceholders(node, keyPath = '') {
  if (typeof node === 'string')
    return [`${keyPath} ${[...new Set(node.match(/%\{\w+\}/g))].sort()}`];
  return Object.entries(node)
    .filter(([key]) => key !== 'one')
    .flatMap(([key, child]) => listPlaceholders(child, `${keyPath}.${key}`));
}

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(zh).sort()).toEqual(listPlaceholders(en).sort());
});

test.each([
  [english, 1, '1 contact'],
  [english, 5000, '5,000 contacts'],
  [chinese, 1, '1 位联系人'],
])('a count selects the plural form (%#)', (translator, count, expected) => {
  expect(translator.t('common.contactCount', { count })).toBe(expected);
});

test('a parameter that looks like a placeholder stays text', () => {
  expect(english.t('groups.deleteTitle', { name: '%{name} $&' })).toBe('Delete “%{name} $&”?');
});

test.each([
  ['faxWork', '工作传真'],
  ['_$!<Mobile>!$_', '手机'],
  ['Summer house', 'Summer house'],
  ['', '其他'],
])('the label "%s" is shown as "%s"', (label, expected) => {
  expect(chinese.formatLabel(label)).toBe(expected);
});

test('February 29 is formatted without a year', () => {
  expect(english.formatBirthday({ year: null, month: 2, day: 29 })).toBe('February 29');
});

test('a time follows the clock setting of the device', () => {
  const afternoon = new Date(2026, 0, 5, 15, 4).getTime();

  expect([english.formatTime(afternoon), chinese.formatTime(afternoon)]).toEqual([
    '3:04 PM',
    '15:04',
  ]);
});
