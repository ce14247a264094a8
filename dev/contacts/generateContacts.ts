import { createContact, type Contact } from '../../src/services/contacts/contact';
import { createRandom, type Random } from './random';
import * as vocabulary from './vocabulary';

const DUPLICATE_PROBABILITY = 0.01;

/** Invented contacts, half Chinese and half in Latin letters, about one in 100 a duplicate. */
export function generateContacts(count: number, seed: number): Contact[] {
  const random = createRandom(seed);
  const contacts: Contact[] = [];
  for (let index = 0; index < count; index++) {
    const isDuplicate = index > 0 && random.nextBoolean(DUPLICATE_PROBABILITY);
    const generateFields = random.nextBoolean(0.5) ? generateChineseFields : generateLatinFields;
    const fields = isDuplicate
      ? generateDuplicateFields(random.pickItem(contacts), index)
      : generateFields(random, index);
    contacts.push(createContact({ ...fields, id: `generated-${index + 1}` }));
  }
  return contacts;
}

function generateChineseFields(random: Random, index: number): Partial<Contact> {
  const surname = random.pickItem(vocabulary.CHINESE_SURNAMES);
  const givenName = createItems(random.nextBoolean(0.75) ? 2 : 1, () =>
    random.pickItem(vocabulary.CHINESE_GIVEN_CHARACTERS),
  ).join('');
  const isInOneField = random.nextBoolean(0.3);
  const isEmployed = random.nextBoolean(0.45);
  const generateNumber = (): string =>
    `+86 ${random.pickItem(vocabulary.CHINESE_MOBILE_PREFIXES)} ${random.nextDigits(4)} ${random.nextDigits(4)}`;

  return {
    familyName: isInOneField ? '' : surname,
    givenName: isInOneField ? surname + givenName : givenName,
    nickname: random.nextBoolean(0.06) ? random.pickItem(vocabulary.CHINESE_NICKNAMES) : null,
    company: isEmployed ? random.pickItem(vocabulary.CHINESE_COMPANIES) : '',
    jobTitle: isEmployed ? random.pickItem(vocabulary.CHINESE_JOB_TITLES) : '',
    phones: generatePhones(random, generateNumber),
    emails: generateEmails(random, `${random.nextDigits(5)}${index}@example.cn`),
    addresses: createItems(Number(random.nextBoolean(0.2)), () => ({
      label: 'work',
      street: `${random.pickItem(vocabulary.CHINESE_STREETS)}${random.nextInteger(300) + 1}号`,
      city: random.pickItem(vocabulary.CHINESE_CITIES),
      region: '',
      postalCode: '',
      country: '中国',
    })),
  };
}

function generateLatinFields(random: Random, index: number): Partial<Contact> {
  const givenName = random.pickItem(vocabulary.LATIN_GIVEN_NAMES);
  const familyName = random.pickItem(vocabulary.LATIN_FAMILY_NAMES);
  const mailbox = `${givenName}.${familyName}`.toLowerCase().replace(/[^a-z.]/g, '');
  const isEmployed = random.nextBoolean(0.45);
  const generateNumber = (): string =>
    `+1 ${random.pickItem(vocabulary.US_AREA_CODES)} 555 ${random.nextDigits(4)}`;

  return {
    givenName,
    familyName,
    nickname: random.nextBoolean(0.06) ? random.pickItem(vocabulary.LATIN_NICKNAMES) : null,
    company: isEmployed ? random.pickItem(vocabulary.LATIN_COMPANIES) : '',
    jobTitle: isEmployed ? random.pickItem(vocabulary.LATIN_JOB_TITLES) : '',
    phones: generatePhones(random, generateNumber),
    emails: generateEmails(random, `${mailbox}${index}@example.com`),
    addresses: createItems(Number(random.nextBoolean(0.2)), () => ({
      label: 'home',
      street: `${random.nextInteger(900) + 1} ${random.pickItem(vocabulary.US_STREETS)}`,
      city: random.pickItem(vocabulary.US_CITIES),
      region: '',
      postalCode: '',
      country: 'United States',
    })),
    birthday: random.nextBoolean(0.15)
      ? { year: null, month: random.nextInteger(12) + 1, day: random.nextInteger(28) + 1 }
      : null,
  };
}

function generateDuplicateFields(original: Contact, index: number): Partial<Contact> {
  return {
    givenName: original.givenName,
    familyName: original.familyName,
    phones: original.phones.map((phone) => ({ ...phone, number: phone.number.replace(/ /g, '') })),
    emails: [{ label: 'home', address: `contact${index}@example.org` }],
  };
}

function generatePhones(random: Random, generateNumber: () => string): Contact['phones'] {
  if (random.nextBoolean(0.02)) return [];
  const labels = random.nextBoolean(0.22) ? ['mobile', 'work'] : ['mobile'];
  return labels.map((label) => ({ label, number: generateNumber() }));
}

function generateEmails(random: Random, address: string): Contact['emails'] {
  return random.nextBoolean(0.4) ? [{ label: 'work', address }] : [];
}

function createItems<Item>(count: number, createItem: () => Item): Item[] {
  return Array.from({ length: count }, createItem);
}
