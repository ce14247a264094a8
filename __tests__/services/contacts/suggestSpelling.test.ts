import { createContact } from '../../../src/services/contacts/contact';
import { suggestSpelling } from '../../../src/services/contacts/suggestSpelling';

test.each([
  [{ familyName: '曾', givenName: '小平' }, 'Zeng', 'Xiao Ping'],
  [{ givenName: '欧阳娜' }, 'Ou Yang', 'Na'],
  [{ familyName: '王', givenName: '涛', phoneticGiven: 'Tou' }, 'Wang', 'Tao'],
])('suggests the pinyin of %j', (fields, phoneticFamily, phoneticGiven) => {
  expect(suggestSpelling(createContact(fields))).toEqual({ phoneticFamily, phoneticGiven });
});

test.each([{ givenName: 'Zack' }, { company: '远航物流' }])('suggests nothing for %j', (fields) => {
  expect(suggestSpelling(createContact(fields))).toBeNull();
});
