import { type NameToken, setMainReading } from './nameToken';
import { toSimplified } from './simplifiedForms';

/** Surnames that are read differently from the same characters elsewhere. */
const SURNAME_READINGS = new Map<string, string>(
  Object.entries({
    曾: 'zeng',
    单: 'shan',
    解: 'xie',
    仇: 'qiu',
    区: 'ou',
    朴: 'piao',
    查: 'zha',
    査: 'zha',
    乐: 'yue',
    盖: 'ge',
    缪: 'miao',
    翟: 'zhai',
    覃: 'qin',
    尉: 'wei',
    种: 'chong',
    秘: 'bi',
    繁: 'po',
    员: 'yun',
    句: 'gou',
    折: 'she',
    召: 'shao',
    都: 'du',
    薄: 'bo',
    牟: 'mou',
    郗: 'xi',
    郄: 'qie',
    於: 'yu',
    能: 'nai',
    祭: 'zhai',
    贲: 'ben',
    啜: 'chuai',
    洗: 'xian',
    万俟: 'mo qi',
    尉迟: 'yu chi',
    长孙: 'zhang sun',
    澹台: 'tan tai',
    单于: 'chan yu',
    乐正: 'yue zheng',
    子车: 'zi ju',
  }),
);

const COMPOUND_SURNAMES = new Set(
  (
    '万俟 尉迟 长孙 澹台 单于 乐正 子车 欧阳 司马 上官 夏侯 诸葛 闻人 东方 赫连 皇甫 公羊 公冶 宗政 ' +
    '濮阳 淳于 太叔 申屠 公孙 仲孙 轩辕 令狐 钟离 宇文 慕容 鲜于 闾丘 司徒 司空 亓官 司寇 颛孙 端木 ' +
    '巫马 公西 漆雕 拓跋 百里 东郭 呼延 羊舌 左丘 西门 南宫 第五 独孤 完颜'
  ).split(' '),
);

/** Forms of address that precede a surname, as in 老王. */
const FAMILIAR_PREFIXES = '老小阿';

function getSimplifiedText(displayName: string, token: NameToken | undefined): string {
  return token?.isHan ? toSimplified(displayName.slice(token.start, token.end)) : '';
}

/** The index of the surname's first token, or -1 when the name has no Chinese surname. */
function findSurnameIndex(displayName: string, tokens: readonly NameToken[]): number {
  const index = tokens.findIndex((token) => token.isHan);
  const first = tokens[index];
  if (!first) return -1;
  const second = tokens[index + 1];
  const hasPrefix = second?.isHan && FAMILIAR_PREFIXES.includes(displayName.charAt(first.start));
  if (first.part === 'family') return hasPrefix ? index + 1 : index;

  // The surname is already in the family field, in another script.
  if (tokens[0]?.part === 'family') return -1;
  // A lone character, or a doubled one as in 乐乐 and 小乐乐, is a given name.
  const surnameIndex = hasPrefix ? index + 1 : index;
  const character = getSimplifiedText(displayName, tokens[surnameIndex]);
  const isDoubled = character === getSimplifiedText(displayName, tokens[surnameIndex + 1]);
  return tokens.length === 1 || isDoubled ? -1 : surnameIndex;
}

/**
 * Gives the Chinese surname its surname reading and the part 'family', however the name is split
 * across fields.
 */
export function applySurname(displayName: string, tokens: readonly NameToken[]): void {
  const index = findSurnameIndex(displayName, tokens);
  if (index === -1) return;

  const character = getSimplifiedText(displayName, tokens[index]);
  const pair = character + getSimplifiedText(displayName, tokens[index + 1]);
  const surname = COMPOUND_SURNAMES.has(pair) ? pair : character;
  const surnameEnd = index + (surname === character ? 1 : 2);
  const readings = SURNAME_READINGS.get(surname)?.split(' ');
  const isWholeNameInFamilyField = tokens[tokens.length - 1]?.part === 'family';

  tokens.forEach((token, tokenIndex) => {
    if (tokenIndex < index) {
      if (isWholeNameInFamilyField) token.part = 'given';
    } else if (tokenIndex < surnameEnd) {
      token.part = 'family';
      const reading = readings?.[tokenIndex - index];
      if (reading) setMainReading(token, reading);
    } else if (isWholeNameInFamilyField || (token.isHan && token.part === 'middle')) {
      token.part = 'given';
    }
  });
}
