import { isCallable } from '../../../src/services/search/searchSection';

it.each([
  ['*123#', true],
  ['１１０', true],
  [' ', false],
  ['n/a', false],
])('isCallable for the number "%s" is %s', (number, expected) => {
  expect(isCallable({ label: 'mobile', number })).toBe(expected);
});
