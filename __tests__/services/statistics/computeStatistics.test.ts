import { createContact } from '../../../src/services/contacts/contact';
import { computeStatistics } from '../../../src/services/statistics/computeStatistics';

function computeFromFields(fieldsList, language = 'en') {
  const contacts = fieldsList.map((fields, index) => createContact({ ...fields, id: `${index}` }));
  return computeStatistics(contacts, { defaultRegion: 'CN', language });
}

const createAddress = (city, region = '') => ({
  label: 'home',
  street: '',
  city,
  region,
  postalCode: '',
  country: '',
});
const createCityFields = (city) => ({ addresses: [createAddress(city)] });
const BEIJING_PHONE = { label: 'mobile', number: '138 0013 8000' };

test('an empty address book has no counts and no bars', async () => {
  expect(await computeFromFields([])).toEqual({
    totalCount: 0,
    withPhoneCount: 0,
    withEmailCount: 0,
    withCompanyCount: 0,
    topLocations: [],
    topCompanies: [],
  });
});

test('each counter counts a contact once and ignores blank values', async () => {
  const statistics = await computeFromFields([
    { phones: [BEIJING_PHONE, BEIJING_PHONE], company: 'Harbor' },
    { emails: [{ label: 'work', address: 'a@example.com' }] },
    { phones: [{ label: 'home', number: ' ' }], company: ' ' },
  ]);
  expect(statistics).toMatchObject({
    totalCount: 3,
    withPhoneCount: 1,
    withEmailCount: 1,
    withCompanyCount: 1,
  });
});

test.each([
  ['a city', [createAddress('', 'Oregon'), createAddress('Austin', 'TX')], 'Austin'],
  ['a region', [createAddress(' ', 'Oregon')], 'Oregon'],
  ['a home region', [createAddress('')], 'Beijing'],
])('the one location of a contact can be %s', async (_, addresses, label) => {
  const { topLocations } = await computeFromFields([{ addresses, phones: [BEIJING_PHONE] }]);
  expect(topLocations).toEqual([{ label, contactIds: ['0'] }]);
});

test.each([
  ['en', 'Beijing'],
  ['zh', '北京'],
])('spellings of a Chinese city count together in %s', async (language, label) => {
  const { topLocations } = await computeFromFields(
    [
      createCityFields('北京'),
      createCityFields('北京市'),
      createCityFields('BEIJING'),
      { phones: [BEIJING_PHONE] },
    ],
    language,
  );
  expect(topLocations).toEqual([{ label, contactIds: ['0', '1', '2', '3'] }]);
});

test.each([
  ['广东省深圳市', '深圳'],
  ['广东省', '广东'],
  ['广西壮族自治区', '广西'],
  ['内蒙古自治区', '内蒙古'],
  ['新疆维吾尔自治区乌鲁木齐市', '乌鲁木齐'],
  ['沙市', '沙市'],
])('%s is shown as %s', async (city, label) => {
  expect((await computeFromFields([createCityFields(city)], 'zh')).topLocations[0].label).toBe(
    label,
  );
});

test('spellings of a company count together under the most frequent one', async () => {
  const companies = ['harbor  inc', 'Harbor Inc.', 'Harbor Inc.'];
  const { topCompanies } = await computeFromFields(companies.map((company) => ({ company })));
  expect(topCompanies).toEqual([{ label: 'Harbor Inc.', contactIds: ['1', '2', '0'] }]);
});

test('a chart has the ten largest entries, with ties in label order', async () => {
  const { topCompanies } = await computeFromFields(
    [...'LKJIHGFEDCBAL'].map((company) => ({ company })),
  );
  expect(topCompanies.map((entry) => entry.label).join('')).toBe('LABCDEFGHI');
});
