/**
 * Writes the table that `toSimplified` reads, from the Hant-Hans transform of Unicode CLDR
 * (Unicode License, copyright Unicode, Inc.). It needs ICU's `uconv` command on the PATH.
 */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../../src/services/names/simplifiedForms.generated.json');
const FIRST_CODE_POINT = 0x4e00;
const LAST_CODE_POINT = 0x9fff;
/** Simplified Chinese still uses these, some with another reading: 乾坤 is not 干坤. */
const UNCHANGED_CHARACTERS = '乾俱吒夥姊後徵摺於箝苎菸著藉跤阪麽';

const characters = Array.from({ length: LAST_CODE_POINT - FIRST_CODE_POINT + 1 }, (_, index) =>
  String.fromCharCode(FIRST_CODE_POINT + index),
);
const simplifiedCharacters = execFileSync(
  'uconv',
  ['-f', 'utf-8', '-t', 'utf-8', '-x', 'Hant-Hans'],
  { input: characters.join('\n'), encoding: 'utf8' },
).split('\n');

const table = { traditional: '', simplified: '' };
characters.forEach((character, index) => {
  const simplified = simplifiedCharacters[index];
  const isChanged = simplified?.length === 1 && simplified !== character;
  if (!isChanged || UNCHANGED_CHARACTERS.includes(character)) return;
  table.traditional += character;
  table.simplified += simplified;
});
writeFileSync(OUTPUT_PATH, JSON.stringify(table));
