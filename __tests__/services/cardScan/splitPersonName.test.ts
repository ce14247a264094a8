import { splitPersonName } from '../../../src/services/cardScan/splitPersonName';

test.each([
  ['王涛', { familyName: '王', givenName: '涛' }],
  ['王 小 明', { familyName: '王', givenName: '小明' }],
  ['欧阳明', { familyName: '欧阳', givenName: '明' }],
  ['歐陽娜娜', { familyName: '歐陽', givenName: '娜娜' }],
  ['阿依古丽·买买提', { givenName: '阿依古丽·买买提' }],
  ['Cher', { givenName: 'Cher', familyName: '' }],
  ['Zack Taylor', { givenName: 'Zack', middleName: '', familyName: 'Taylor' }],
  ['Robert J. Hale', { givenName: 'Robert', middleName: 'J.', familyName: 'Hale' }],
  ['Miguel de la Cruz', { givenName: 'Miguel', middleName: '', familyName: 'de la Cruz' }],
  [
    'Dr. Ann Lee, Jr.',
    { namePrefix: 'Dr.', givenName: 'Ann', familyName: 'Lee', nameSuffix: 'Jr.' },
  ],
])('%s is split into its parts', (name, expectedParts) => {
  expect(splitPersonName(name)).toMatchObject(expectedParts);
});
