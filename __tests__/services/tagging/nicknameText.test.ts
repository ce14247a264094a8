import { appendTags, removeTags } from '../../../src/services/tagging/nicknameText';

describe('appendTags', () => {
  it('starts an empty nickname without a separator', () => {
    expect(appendTags(null, ['ZT', '98']).nickname).toBe('ZT 98');
  });

  it('keeps the spacing and line breaks of the existing text', () => {
    expect(appendTags(' Big\n\nZ  ', ['ZT']).nickname).toBe(' Big\n\nZ   ZT');
  });

  it('skips a tag that is present in another case', () => {
    expect(appendTags('Zack', ['zack', 'ZT']).addedTags).toEqual(['ZT']);
  });

  it('adds a tag that is only part of a word', () => {
    expect(appendTags('ZTE', ['ZT']).nickname).toBe('ZTE ZT');
  });

  it('fills the nickname to exactly 255 characters', () => {
    expect(appendTags('x'.repeat(252), ['ZT']).isTruncated).toBe(false);
  });

  it('adds only the whole tags that fit', () => {
    const result = appendTags('x'.repeat(247), ['ZT', 'zacktaylor', 'zack']);
    expect(result).toMatchObject({ addedTags: ['ZT', 'zack'], isTruncated: true });
  });
});

describe('removeTags', () => {
  it.each([
    ['Zack ZT', 'Zack'],
    ['ZT Zack', 'Zack'],
    ['Zack ZT Boss', 'Zack Boss'],
    ['Zack  ZT', 'Zack '],
    ['ZT', null],
    ['zt ZTE', 'zt ZTE'],
    ['ZT Boss ZT', 'ZT Boss'],
  ])('removes ZT from %j, leaving %j', (nickname, expected) => {
    expect(removeTags(nickname, ['ZT'])).toBe(expected);
  });
});
