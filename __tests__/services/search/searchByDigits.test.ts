import { describeCandidate, searchByDigits } from '../../../src/services/search/searchByDigits';
import { buildSearchIndex } from '../../../src/services/search/searchIndex';
import { bracketRanges } from '../../support/bracketRanges';
import { createPerson } from '../../support/createPerson';

const NUMBER = '100-0001';

function searchContacts(contacts, digits, options = {}) {
  return searchByDigits(buildSearchIndex(contacts, { defaultRegion: 'CN' }), digits, options);
}
const findTitles = (...parameters) =>
  searchContacts(...parameters).candidates.map(
    (candidate) => describeCandidate(candidate).title.text,
  );
const findCandidate = (contact, digits) =>
  describeCandidate(searchContacts([contact], digits).candidates[0]);

describe('ranking', () => {
  it('orders the kinds of match', () => {
    const contacts = [
      createPerson('Dan Owen Moss', NUMBER),
      createPerson('Dominic', NUMBER),
      createPerson('Al Donovan', NUMBER),
      createPerson('Ivy', '555-0366'),
      createPerson('Eve Nash Moore Jr', NUMBER),
      createPerson('Fay Nolan', NUMBER),
      createPerson('Guy', NUMBER, { nickname: 'Doodle' }),
      createPerson('Bea', NUMBER, { company: 'Food Hall' }),
      createPerson('Adonis', NUMBER),
    ];
    expect(findTitles([...contacts].reverse(), '366')).toEqual(
      contacts.map((contact) => `${contact.givenName} ${contact.familyName}`.trim()),
    );
  });

  it('puts the most called first within a rank, then name order', () => {
    const contacts = ['Cy Lee', 'Bo Lee', 'Ava Lee'].map((id) => createPerson(id, NUMBER, { id }));
    const callCounts = new Map([['Cy Lee', 2]]);
    expect(findTitles(contacts, '25', { callCounts })).toEqual(['Cy Lee', 'Ava Lee', 'Bo Lee']);
  });

  it('does not lift a called contact above a better rank', () => {
    const contacts = ['Alma', 'Bo Lee'].map((id) => createPerson(id, NUMBER, { id }));
    const callCounts = new Map([['Alma', 9]]);
    expect(findTitles(contacts, '25', { callCounts })).toEqual(['Bo Lee', 'Alma']);
  });

  it('puts initials that also spell the start of the name after other initials', () => {
    const contacts = [createPerson('Al King', NUMBER), createPerson('Bo Lee', NUMBER)];
    expect(findTitles(contacts, '25')).toEqual(['Bo Lee', 'Al King']);
  });

  it('returns 50 candidates and counts every match', () => {
    const contacts = Array.from({ length: 60 }, () => createPerson('Bo Lee', NUMBER));
    const { candidates, matchCount } = searchContacts(contacts, '2');
    expect([candidates.length, matchCount]).toEqual([50, 60]);
  });

  it('leaves out contacts without a number', () => {
    expect(
      searchContacts([createPerson('Bo Lee'), createPerson('Bo Lee', ' ')], '25').matchCount,
    ).toBe(0);
  });
});

describe('name highlights', () => {
  it.each([
    ['Zack Taylor', '98', '[Z]ack [T]aylor'],
    ['Zack Taylor', '92258', '[Zack] [T]aylor'],
    ['Zack Taylor', '9829', '[Z]ack [Tay]lor'],
    ['Zack Taylor', '9567', 'Zack Ta[ylor]'],
    ['Zoe Tess Adams', '96232', '[Zo]e Tess [Ada]ms'],
    ['Cæsar', '2237', '[Cæs]ar'],
    ['Жанна', '942', '[Жа]нна'],
    ['O’Neil', '663', '[O’Ne]il'],
    ['Ame\u0301lie', '263', '[Ame\u0301]lie'],
    ['🌟Mia', '64', '🌟[Mi]a'],
    ['王小明', '96', '王[小明]'],
  ])('marks %s for %s', (name, digits, expected) => {
    expect(bracketRanges(findCandidate(createPerson(name, NUMBER), digits).title)).toBe(expected);
  });

  it.each([
    ['曾乐', '99', '[z]eng [y]ue'],
    ['曾乐', '23645', '[ceng] [l]e'],
    ['Bo', '26', null],
  ])('shows the pinyin of %s that %s matched', (name, digits, expected) => {
    expect(bracketRanges(findCandidate(createPerson(name, NUMBER), digits).spelling)).toBe(
      expected,
    );
  });
});

describe('nickname and company', () => {
  it('finds the words that the user typed, without the tags', () => {
    const contact = createPerson('Zack Taylor', NUMBER, { nickname: 'Coach ZT 98 zacktaylor' });
    expect(bracketRanges(findCandidate(contact, '2622').detail)).toBe('[Coac]h');
  });

  it('finds a Chinese company by its initials', () => {
    const contact = createPerson('Ivy', NUMBER, { company: '重庆银行' });
    expect(bracketRanges(findCandidate(contact, '279').detail)).toBe('[重庆银]行');
  });
});

describe('numbers', () => {
  it.each([
    ['13912345678', '2345', '139 1[234 5]678'],
    ['13912345678', '86139', '[139] 1234 5678'],
    ['13912345678', '+861391', '[139 1]234 5678'],
    ['13912345678', '0086139', '[139] 1234 5678'],
    ['+86 21 6123 4567', '0216', '+86 [21 6]123 4567'],
    ['+86 21 6123 4567', '+8621', '[+86 21] 6123 4567'],
    ['*100#', '*10', '[*10]0#'],
    ['5550100,801', '801', '5550100,[801]'],
    ['5550100', '5550100,,8;9', '[5550100]'],
  ])('marks %s for %s', (number, digits, expected) => {
    expect(bracketRanges(findCandidate(createPerson('Ivy', number), digits).number)).toBe(expected);
  });

  it.each(['', '+', ',', '86', '0139', '4#', '+489'])('matches nothing for "%s"', (digits) => {
    expect(searchContacts([createPerson('Ivy', '13912345678')], digits).matchCount).toBe(0);
  });

  it('calls the number that matched', () => {
    const phones = [NUMBER, '555-0777'].map((number) => ({ label: 'work', number }));
    expect(findCandidate(createPerson('Ivy', null, { phones }), '0777').phone).toBe(phones[1]);
  });

  it('searches by the first 20 digits only', () => {
    const number = '1'.repeat(20);
    expect(searchContacts([createPerson('Ivy', number)], `${number}999`).matchCount).toBe(1);
  });
});
