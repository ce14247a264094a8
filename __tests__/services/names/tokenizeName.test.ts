import { createContact } from '../../../src/services/contacts/contact';
import { tokenizeName } from '../../../src/services/names/tokenizeName';

const getTokens = (fields) => tokenizeName(createContact(fields)).tokens;
const getSpelling = (fields) =>
  getTokens(fields)
    .map((token) => token.spelling)
    .join(' ');

function getFamilyText(fields) {
  const { displayName, tokens } = tokenizeName(createContact(fields));
  return tokens
    .filter((token) => token.part === 'family')
    .map((token) => displayName.slice(token.start, token.end))
    .join('');
}

describe('words', () => {
  it.each([
    ['a hyphen splits', 'Jean-Luc', 'jean luc'],
    ['an apostrophe does not split', "O'Neil O’Hara", 'oneil ohara'],
    ['CamelCase stays one word', 'DeShawn', 'deshawn'],
    ['digits are kept', 'Room 12B', 'room 12b'],
    ['punctuation is ignored', '[Kim], Jr.', 'kim jr'],
    ['joined emoji are ignored', '👩‍👩‍👧Mia❤️ 1️⃣ ℹ️', 'mia'],
    ['decomposed accents fold', 'Ame\u0301lie', 'amelie'],
    ['full-width forms fold', 'Ｔｏｍ　１２', 'tom 12'],
    ['special Latin letters fold', 'Đặng Weiß Bjørn', 'dang weiss bjorn'],
    ['Cyrillic is transliterated', 'Ольга Жукова', 'olga zhukova'],
    ['Greek is transliterated', 'Ελένη', 'eleni'],
    ['Hangul is transliterated', '민수', 'minsu'],
    ['small kana join their neighbour', 'しょうた キョウコ はっとり', 'shouta kyouko hattori'],
    ['Arabic is transliterated', 'كريم', 'krym'],
    ['an astral Han character is one token', '𠮷田', 'ji tian'],
    ['the iteration mark repeats a reading', '佐々木', 'zuo zuo mu'],
    ['a blank name has no tokens', '  ', ''],
  ])('%s', (_, givenName, expected) => {
    expect(getSpelling({ givenName })).toBe(expected);
  });

  it('gives each token its range in the display name', () => {
    const { displayName, tokens } = tokenizeName(createContact({ givenName: '🎉Zoë𠮷' }));
    expect(tokens.map(({ start, end }) => displayName.slice(start, end))).toEqual(['Zoë', '𠮷']);
  });
});

describe('Chinese surnames', () => {
  it.each([
    [{ familyName: '仇', givenName: '英' }, 'qiu ying'],
    [{ familyName: '區', givenName: '瑞強' }, 'ou rui qiang'],
    [{ familyName: '樂', givenName: '樂' }, 'yue le'],
    [{ givenName: '查良' }, 'zha liang'],
    [{ familyName: '万俟', givenName: '雪' }, 'mo qi xue'],
    [{ givenName: '長孫無忌' }, 'zhang sun wu ji'],
    [{ familyName: '尉', givenName: '迟恭' }, 'yu chi gong'],
    [{ givenName: '小区' }, 'xiao ou'],
    [{ givenName: '小单' }, 'xiao shan'],
    [{ familyName: '阿', givenName: '區' }, 'a ou'],
    [{ givenName: '快递小单' }, 'kuai di xiao shan'],
    [{ givenName: '销售-解明' }, 'xiao shou xie ming'],
    [{ familyName: '单', givenName: '元' }, 'shan yuan'],
    [{ givenName: '客户曾总' }, 'ke hu zeng zong'],
    [{ givenName: '單' }, 'shan'],
    [{ givenName: '单', middleName: '伟' }, 'shan wei'],
    [{ givenName: 'Kevin 解' }, 'kevin xie'],
    [{ familyName: '朴', givenName: 'Mina' }, 'piao mina'],
  ])('reads the surname of %j', (fields, expected) => {
    expect(getSpelling(fields)).toBe(expected);
  });

  it.each([
    [{ familyName: '李', givenName: '小乐' }, 'li xiao le'],
    [{ familyName: 'Chen', givenName: '乐' }, 'chen le'],
    [{ givenName: '欧阳小乐' }, 'ou yang xiao le'],
    [{ givenName: '乐' }, 'le'],
    [{ givenName: '乐乐' }, 'le le'],
    [{ givenName: '杜鵑' }, 'du juan'],
    [{ givenName: '王解放' }, 'wang jie fang'],
  ])('keeps the ordinary reading for the given name of %j', (fields, expected) => {
    expect(getSpelling(fields)).toBe(expected);
  });

  it.each([
    [{ givenName: '歐陽修' }, '歐陽'],
    [{ familyName: '刘德华' }, '刘'],
    [{ familyName: '欧', givenName: '阳修' }, '欧阳'],
    [{ givenName: '老周' }, '周'],
    [{ familyName: '张王', givenName: '芳' }, '张王'],
  ])('marks the family part of %j', (fields, expected) => {
    expect(getFamilyText(fields)).toBe(expected);
  });
});

describe('word readings', () => {
  it.each([
    ['厦门银行', 'xia men yin hang'],
    ['重慶銀行', 'chong qing yin hang'],
    ['廈門音樂廳', 'xia men yin yue ting'],
    ['长沙琴行', 'chang sha qin hang'],
    ['乐高', 'le gao'],
    ['樂清電器', 'yue qing dian qi'],
    ['𠮷单县', 'ji shan xian'],
    ['律師行', 'lv shi hang'],
    ['乾坤', 'qian kun'],
    ['单车旅行', 'dan che lv xing'],
  ])('reads the company %s without a surname', (company, expected) => {
    expect(getSpelling({ company })).toBe(expected);
  });

  it.each([
    ['小区物业', 'xiao qu wu ye'],
    ['阳光小区', 'yang guang xiao qu'],
    ['洗车', 'xi che'],
    ['秘書', 'mi shu'],
    ['王明 单位', 'wang ming dan wei'],
  ])('reads the ordinary word in the name %s without a surname reading', (givenName, expected) => {
    expect(getSpelling({ givenName })).toBe(expected);
  });

  it('reads a job title after a surname', () => {
    expect(getSpelling({ givenName: '李行长' })).toBe('li hang zhang');
  });

  it('keeps the other common readings for search', () => {
    expect(getTokens({ familyName: '单' })[0].readings).toEqual(['shan', 'dan', 'chan']);
  });

  it('leaves out archaic readings', () => {
    expect(getTokens({ familyName: '孙' })[0].readings).toEqual(['sun']);
  });

  it('spells ü as v and accepts u', () => {
    expect(getTokens({ familyName: '吕' })[0].readings).toEqual(['lv', 'lu']);
  });
});

describe('phonetic fields', () => {
  const name = { familyName: '陈', givenName: '乐行' };

  it.each([
    ['spaces', { ...name, phoneticFamily: 'Chen', phoneticGiven: 'Yue Hang' }, 'chen yue hang'],
    ['no spaces', { ...name, phoneticFamily: 'Chen', phoneticGiven: 'Yuehang' }, 'chen yue hang'],
    ['tone marks', { ...name, phoneticGiven: 'yuèháng' }, 'chen yue hang'],
    ['tone numbers', { ...name, phoneticGiven: 'yue4hang2' }, 'chen yue hang'],
    ['the whole name in one', { ...name, phoneticFamily: 'chenyuehang' }, 'chen yue hang'],
    ['a reading outside the dictionary', { ...name, phoneticGiven: 'luoxing' }, 'chen luo xing'],
    ['Cantonese', { ...name, phoneticFamily: 'Chan', phoneticGiven: 'Lok Hang' }, 'chan lok hang'],
    ['an umlaut', { familyName: '律', phoneticFamily: 'Lǜ' }, 'lv'],
    ['Han characters', { ...name, phoneticGiven: '乐行' }, 'chen le xing'],
    ['Bopomofo', { ...name, phoneticFamily: 'ㄔㄣˊ' }, 'chen le xing'],
    ['a name in one field', { givenName: '陈乐', phoneticGiven: 'chenyue' }, 'chen yue'],
    ['a Latin name', { givenName: 'Siobhan', phoneticGiven: 'shivawn' }, 'siobhan'],
  ])('handles %s', (_, fields, expected) => {
    expect(getSpelling(fields)).toBe(expected);
  });

  it.each([
    [
      { familyName: '山田', givenName: '太郎', phoneticFamily: 'やまだ', phoneticGiven: 'たろう' },
      'yamada tarou',
    ],
    [
      { familyName: '加藤', givenName: '美香', phoneticFamily: 'カトウ', phoneticGiven: 'ミカ' },
      'katou mika',
    ],
    [{ givenName: '山田太郎', phoneticGiven: 'やまだ たろう' }, 'yamadatarou'],
  ])('reads kana as whole words in %j', (fields, expected) => {
    expect(getSpelling(fields)).toBe(expected);
  });
});
