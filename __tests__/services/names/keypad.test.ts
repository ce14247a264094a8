import { toKeypadDigits } from '../../../src/services/names/keypad';

it('maps every letter to its key', () => {
  expect(toKeypadDigits('abcDEFghiJKLmnoPQRStuvWXYZ')).toBe('22233344455566677778889999');
});

it('keeps digits, folds accents and drops punctuation', () => {
  expect(toKeypadDigits('Zoë-10 🌟')).toBe('96310');
});
