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
    郇: 'huan',
    藏: 'zang',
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

/** Alone in the given name field, these are still surnames. Any other character is a given name. */
const UNAMBIGUOUS_SURNAMES = '曾单解仇区朴查盖缪翟覃';

/** Ordinary words that people save as a name, and whose first character is then no surname. */
const COMMON_WORDS = new Set(
  (
    '小区 单位 单车 单元 单县 区域 区委 区政 区长 解放 查号 查询 乐器 乐队 乐团 乐园 秘书 员工 ' +
    '种子 盖章 折扣 洗车 洗衣 洗浴 洗头 洗脚'
  ).split(' '),
);

/** Common words that are a person's name when they stand alone. */
const AMBIGUOUS_WORDS = ['小区', '解放'];

/** Forms of address that precede a surname, as in 老王. */
const FAMILIAR_PREFIXES = '老小阿';

function getSimplifiedText(displayName: string, token: NameToken | undefined): string {
  return token?.isHan ? toSimplified(displayName.slice(token.start, token.end)) : '';
}

/** 单元 in one field is a word; 单 and 元 in two fields are a name. */
function isCommonWord(displayName: string, tokens: readonly NameToken[], index: number): boolean {
  const first = tokens[index];
  const second = tokens[index + 1];
  if (!first || first.part !== second?.part) return false;
  const word = toSimplified(displayName.slice(first.start, second.end));
  return COMMON_WORDS.has(word) && (tokens.length > 2 || !AMBIGUOUS_WORDS.includes(word));
}

function hasFamiliarPrefix(
  displayName: string,
  tokens: readonly NameToken[],
  index: number,
): boolean {
  const prefix = tokens[index];
  if (!prefix || !tokens[index + 1]?.isHan) return false;
  return FAMILIAR_PREFIXES.includes(displayName.charAt(prefix.start));
}

/** True for a description followed by a form of address, as in 快递小单, but not for 欧阳小乐. */
function endsWithFormOfAddress(displayName: string, tokens: readonly NameToken[]): boolean {
  return (
    tokens.length >= 4 &&
    tokens.every((token) => token.part === tokens[0]?.part) &&
    hasFamiliarPrefix(displayName, tokens, tokens.length - 2) &&
    !isCommonWord(displayName, tokens, tokens.length - 2) &&
    !COMPOUND_SURNAMES.has(toSimplified(displayName.slice(0, 2)))
  );
}

/** The index of the surname in a description, a separator and a name, as in 销售-解明, or -1. */
function findSurnameAfterSeparator(displayName: string, tokens: readonly NameToken[]): number {
  return tokens.findIndex(
    (token, index) =>
      index >= 2 &&
      token.start !== tokens[index - 1]?.end &&
      token.part === tokens[0]?.part &&
      token.isHan &&
      UNAMBIGUOUS_SURNAMES.includes(getSimplifiedText(displayName, token)) &&
      !isCommonWord(displayName, tokens, index),
  );
}

/** The index of the surname's first token, or -1 when the name has no Chinese surname. */
function findSurnameIndex(displayName: string, tokens: readonly NameToken[]): number {
  if (endsWithFormOfAddress(displayName, tokens)) return tokens.length - 1;
  const separatedIndex = tokens.length >= 4 ? findSurnameAfterSeparator(displayName, tokens) : -1;
  if (separatedIndex !== -1) return separatedIndex;
  const firstHanIndex = tokens.findIndex((token) => token.isHan);
  if (isCommonWord(displayName, tokens, firstHanIndex)) return -1;
  const index = firstHanIndex + (hasFamiliarPrefix(displayName, tokens, firstHanIndex) ? 1 : 0);
  if (tokens[firstHanIndex]?.part === 'family') return index;
  // The surname is already in the family field, in another script.
  if (tokens[0]?.part === 'family') return -1;

  const character = getSimplifiedText(displayName, tokens[index]);
  if (tokens.length === 1) return UNAMBIGUOUS_SURNAMES.includes(character) ? 0 : -1;
  // A doubled character, as in 乐乐 and 小乐乐, is a given name.
  return character === getSimplifiedText(displayName, tokens[index + 1]) ? -1 : index;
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
