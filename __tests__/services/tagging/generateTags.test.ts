import { createContact } from '../../../src/services/contacts/contact';
import { generateTags } from '../../../src/services/tagging/generateTags';
import { createPerson } from '../../support/createPerson';

const COMBO = ['initials', 'fullSpelling', 'givenSpelling'];

describe('generateTags', () => {
  it.each([
    ['Zack Taylor', ['initials'], ['ZT']],
    ['Zack Taylor', ['digits'], ['98']],
    ['Zack Taylor', COMBO, ['ZT', 'zacktaylor', 'zack']],
    ['Zack Taylor', ['partialWord'], ['zack', 'taylor']],
    ['Anne-Marie Roy', COMBO, ['AMR', 'annemarieroy', 'annemarie']],
    ['🌟Bo Eva', ['initials', 'digits'], ['BE', '23']],
  ])('generates for %s with %j the tags %j', (name, components, expectedTags) => {
    expect(generateTags(createPerson(name), components)).toEqual(expectedTags);
  });

  it.each([
    [{ familyName: '王', givenName: '芳' }, COMBO, ['WF', 'wangfang', 'fang']],
    [{ givenName: '王芳' }, COMBO, ['WF', 'wangfang', 'fang']],
    [{ familyName: '单', givenName: '乐' }, ['fullSpelling'], ['shanle']],
    [{ familyName: '單', givenName: '立文' }, ['initials'], ['SLW']],
    [{ givenName: '老曾' }, ['initials'], ['LZ']],
    [{ company: '重庆银行' }, ['fullSpelling'], ['chongqingyinhang']],
    [{ familyName: '张', givenName: '乐', phoneticGiven: 'Yue' }, ['fullSpelling'], ['zhangyue']],
  ])('reads the Chinese name %j', (fields, components, expectedTags) => {
    expect(generateTags(createContact(fields), components)).toEqual(expectedTags);
  });

  it('uses four digits of the spelling when two tokens share an initial', () => {
    expect(generateTags(createPerson('Zack Zimmer'), ['digits'])).toEqual(['9225']);
  });

  it('keeps the initial digits when different letters share a key', () => {
    expect(generateTags(createPerson('Zack Young'), ['digits'])).toEqual(['99']);
  });

  it('leaves single letters out of the partial words', () => {
    expect(generateTags(createPerson('J Edgar'), ['partialWord'])).toEqual(['edgar']);
  });

  it('lists a tag once when two components generate it', () => {
    expect(generateTags(createPerson('Eva'), ['fullSpelling', 'givenSpelling'])).toEqual(['eva']);
  });

  it('puts custom tags at the position of their component', () => {
    const tags = generateTags(createPerson('Zack Taylor'), ['custom', 'initials'], ['boss']);
    expect(tags).toEqual(['boss', 'ZT']);
  });

  it('generates nothing for a contact without a name', () => {
    expect(generateTags(createContact({}), [...COMBO, 'digits', 'partialWord'])).toEqual([]);
  });
});
