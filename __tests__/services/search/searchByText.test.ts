import { describeTextMatch, searchByText } from '../../../src/services/search/searchByText';
import { buildSearchIndex } from '../../../src/services/search/searchIndex';
import { bracketRanges } from '../../support/bracketRanges';
import { createPerson } from '../../support/createPerson';

const index = buildSearchIndex(
  [
    createPerson('Chloé Dubois', '(415) 555-0142', {
      nickname: 'Pixie',
      company: 'Atelier Nord',
      emails: [{ label: 'work', address: 'Studio.One@example.org' }],
    }),
    createPerson('吕小明', '139 1234 5678', { company: '星河科技', nickname: '班长' }),
    createPerson('Ольга'),
  ],
  { defaultRegion: 'CN' },
);

function describeMatches(query) {
  return searchByText(index, query)
    .map(describeTextMatch)
    .map(({ title, detail }) => [title, detail].filter(Boolean).map(bracketRanges).join(' / '));
}

it.each([
  ['initials', 'CD', '[C]hloé [D]ubois'],
  ['a name with extra spaces', '  CHLOE   dub ', '[Chloé] [Dub]ois'],
  ['a name with accents', 'chlöé', '[Chloé] Dubois'],
  ['words in any order', 'dubois chl', '[Chl]oé [Dubois]'],
  ['words from two fields', 'chloe nord', '[Chloé] Dubois / Atelier [Nord]'],
  ['a nickname', 'pix', 'Chloé Dubois / [Pix]ie'],
  ['an email', 'one@EX', 'Chloé Dubois / Studio.[One@ex]ample.org'],
  ['a formatted number', '(415) 555', 'Chloé Dubois / ([415) 555]-0142'],
  ['an international number', '+86 139', '吕小明 / [139] 1234 5678'],
  ['pinyin with v', 'lvxiao', '[吕小]明'],
  ['pinyin with ü', 'lü xm', '[吕小明]'],
  ['Chinese characters', '小 明', '吕[小明]'],
  ['Chinese characters and pinyin', '吕ming', '[吕]小[明]'],
  ['a simplified name by traditional characters', '呂小', '[吕小]明'],
  ['the first and last syllable', 'lvming', '[吕]小[明]'],
  ['a Chinese company', '科技', '吕小明 / 星河[科技]'],
  ['a Chinese nickname', '班', '吕小明 / [班]长'],
  ['a contact without a number', 'оль', '[Ол]ьга'],
])('finds %s', (_, query, expected) => {
  expect(describeMatches(query)).toEqual([expected]);
});

it.each([
  ['letters that spell phone digits', 'jkl'],
  ['digits that spell a name', '24563'],
  ['a homophone', '铭'],
  ['one word of two', 'chloe smith'],
  ['punctuation', '(['],
  ['an emoji', '🌟'],
])('finds nothing for %s', (_, query) => {
  expect(describeMatches(query)).toEqual([]);
});

it('lists every contact for a blank query', () => {
  expect(describeMatches(' ')).toEqual(['Chloé Dubois', '吕小明', 'Ольга']);
});

it('finds a traditional name by simplified characters', () => {
  const traditionalIndex = buildSearchIndex([createPerson('張學友')], { defaultRegion: 'CN' });
  const [match] = searchByText(traditionalIndex, '张学');
  expect(bracketRanges(describeTextMatch(match).title)).toBe('[張學]友');
});

it('ranks a name above a company', () => {
  const contacts = [createPerson('Al', null, { company: 'Nord' }), createPerson('Nora')];
  const matches = searchByText(buildSearchIndex(contacts, { defaultRegion: 'CN' }), 'nor');
  expect(matches.map((match) => match.contact.givenName)).toEqual(['Nora', 'Al']);
});
