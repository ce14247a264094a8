import fc from 'fast-check';

import { createContact } from '../../../src/services/contacts/contact';
import { toKeypadDigits } from '../../../src/services/names/keypad';
import { tokenizeName } from '../../../src/services/names/tokenizeName';
import { MatchRank } from '../../../src/services/search/criteria';
import { describeCandidate, searchByDigits } from '../../../src/services/search/searchByDigits';
import { describeTextMatch, searchByText } from '../../../src/services/search/searchByText';
import { buildSearchIndex } from '../../../src/services/search/searchIndex';

const OPTIONS = { defaultRegion: 'CN' };

// Few distinct keys, so that random queries reach every kind of match.
const latinWord = fc.stringOf(fc.constantFrom(...'adgx'), { minLength: 1, maxLength: 4 });
const latinName = fc
  .array(latinWord, { minLength: 1, maxLength: 4 })
  .map((words) => words.join(' '));
const hanName = fc.stringOf(fc.constantFrom(...'阿大何西蔡行长'), { minLength: 1, maxLength: 3 });
const createKeysArbitrary = (minLength, maxLength) =>
  fc.stringOf(fc.constantFrom(...'2349'), { minLength, maxLength });
const addressBook = fc
  .array(fc.tuple(fc.oneof(latinName, hanName), createKeysArbitrary(2, 4)), {
    maxLength: 30,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([givenName, digits], position) =>
      createContact({
        id: `${position}`,
        givenName,
        phones: [{ label: 'mobile', number: digits }],
      }),
    ),
  );

function matchesTokenPrefixes(words, query) {
  if (query === '') return true;
  const [word = '', ...laterWords] = words;
  return [...word].some(
    (_, index) =>
      query.startsWith(word.slice(0, index + 1)) &&
      matchesTokenPrefixes(laterWords, query.slice(index + 1)),
  );
}

function getReferenceRank(contact, query) {
  const { tokens } = tokenizeName(contact);
  const readings = tokens.reduce(
    (names, token) =>
      names.flatMap((words) =>
        token.readings.map((reading) => [...words, toKeypadDigits(reading)]),
      ),
    [[]],
  );
  const getInitials = (words) => words.map((word) => word[0]).join('');
  const getSuffixes = (words) => words.map((_, index) => words.slice(index));
  const getPrefixesWithLastWord = (words) =>
    words.map((_, index) => [...words.slice(0, index), words.at(-1)]);
  const rules = [
    [MatchRank.ExactInitials, (words) => getInitials(words) === query],
    [MatchRank.NamePrefix, (words) => words.join('').startsWith(query)],
    [
      MatchRank.LaterTokenPrefix,
      (words) => getSuffixes(words).some((suffix) => suffix.join('').startsWith(query)),
    ],
    [MatchRank.Number, () => contact.phones[0].number.includes(query)],
    [MatchRank.InitialsPrefix, (words) => getInitials(words).startsWith(query)],
    [
      MatchRank.PartialTokens,
      (words) =>
        getSuffixes(words)
          .flatMap(getPrefixesWithLastWord)
          .some((sequence) => matchesTokenPrefixes(sequence, query)),
    ],
    [MatchRank.MidWord, (words) => query.length >= 3 && words.join('').includes(query)],
  ];
  return rules.find(([, matches]) => readings.some(matches))?.[0];
}

it('finds the same contacts, with the same ranks, as a reference matcher', () => {
  fc.assert(
    fc.property(addressBook, createKeysArbitrary(1, 5), (contacts, query) => {
      const { candidates } = searchByDigits(buildSearchIndex(contacts, OPTIONS), query);
      const expectedRanks = contacts
        .map((contact) => [contact.id, getReferenceRank(contact, query)])
        .filter(([, rank]) => rank !== undefined);
      expect(
        new Map(candidates.map(({ contact, criterion }) => [contact.id, criterion.rank])),
      ).toEqual(new Map(expectedRanks));
    }),
    { seed: 9, numRuns: 200 },
  );
});

it('highlights exactly the characters that spell the query', () => {
  fc.assert(
    fc.property(addressBook, createKeysArbitrary(1, 5), (contacts, query) => {
      for (const candidate of searchByDigits(buildSearchIndex(contacts, OPTIONS), query)
        .candidates) {
        const { rank } = candidate.criterion;
        const { number, spelling, title } = describeCandidate(candidate);
        const { text, ranges } = rank === MatchRank.Number ? number : (spelling ?? title);
        const highlighted = ranges.map(({ start, end }) => text.slice(start, end)).join('');
        expect(toKeypadDigits(highlighted)).toBe(query);
      }
    }),
    { seed: 10, numRuns: 200 },
  );
});

it('finds any name by its own text, with highlights inside the title', () => {
  const anyName = fc.oneof(fc.fullUnicodeString(), fc.unicodeString(), fc.string());
  fc.assert(
    fc.property(anyName, (text) => {
      const givenName = `Kim ${text}`;
      const index = buildSearchIndex([createContact({ givenName })], OPTIONS);
      const [match] = searchByText(index, givenName);
      const { title } = describeTextMatch(match);
      expect(title.ranges.every(({ start, end }) => start < end && end <= title.text.length)).toBe(
        true,
      );
    }),
    { seed: 11, numRuns: 300 },
  );
});
