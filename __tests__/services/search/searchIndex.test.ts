import { searchByDigits } from '../../../src/services/search/searchByDigits';
import { buildSearchIndex, updateSearchIndex } from '../../../src/services/search/searchIndex';
import { createPerson } from '../../support/createPerson';

const buildIndex = (contacts) => buildSearchIndex(contacts, { defaultRegion: 'CN' });
const getNames = (index) => index.entries.map((entry) => entry.name.displayName);

it('interleaves Chinese and Latin names, with other names last', () => {
  const names = ['安琪', 'Anna', '白露', 'Ben', 'Émile', '曾平', '7-Eleven', '🌟'];
  expect(getNames(buildIndex([...names].reverse().map((name) => createPerson(name))))).toEqual(
    names,
  );
});

it('files each entry under the first letter of its spelling', () => {
  const index = buildIndex(['Émile', '曾平', '7-Eleven', ''].map((name) => createPerson(name)));
  expect(index.entries.map((entry) => entry.sectionLetter)).toEqual(['E', 'Z', '#', '#']);
});

describe('updateSearchIndex', () => {
  const [ada, amy, ben] = ['Ada', 'Amy', 'Ben'].map((name) => createPerson(name, '100-0001'));
  const index = buildIndex([ada, amy, ben]);

  it('reuses the entry of an unchanged contact', async () => {
    const updated = await updateSearchIndex(index, [ada, { ...amy }, ben]);
    expect(updated.entries[0]).toBe(index.entries[0]);
  });

  it('finds a renamed contact by its new name', async () => {
    const updated = await updateSearchIndex(index, [ada, { ...amy, givenName: 'Zoe' }, ben]);
    expect(searchByDigits(updated, '963').matchCount).toBe(1);
  });

  it('drops a removed contact', async () => {
    expect(getNames(await updateSearchIndex(index, [amy, ben]))).toEqual(['Amy', 'Ben']);
  });

  it('leaves the previous index as it was', async () => {
    await updateSearchIndex(index, []);
    expect(getNames(index)).toEqual(['Ada', 'Amy', 'Ben']);
  });
});
