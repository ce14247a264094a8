import { createContact, type Contact } from '../../src/services/contacts/contact';
import { generateContacts } from './generateContacts';

const DEMO_SEED = 20_270_109;

function createMobile(number: string): Contact['phones'] {
  return [{ label: 'mobile', number }];
}

/** Fixed contacts that the docs, the end-to-end tests and the screenshots refer to. */
const FEATURED_CONTACTS: Partial<Contact>[] = [
  {
    id: 'zack',
    givenName: 'Zack',
    familyName: 'Taylor',
    nickname: 'Zack',
    company: 'Harbor Logistics',
    jobTitle: 'Head of Sales',
    phones: [
      { label: 'mobile', number: '+1 415 555 0142' },
      { label: 'work', number: '+1 415 555 0177' },
    ],
    emails: [{ label: 'work', address: 'zack@example.com' }],
    addresses: [
      {
        label: 'work',
        street: '12 Pier Street',
        city: 'San Francisco',
        region: 'CA',
        postalCode: '94111',
        country: 'United States',
      },
    ],
    websites: [{ label: 'homepage', url: 'harbor.example.com' }],
    birthday: { year: null, month: 3, day: 9 },
    note: 'Met at the Oakland freight expo. Prefers mornings.',
  },
  {
    id: 'wangTao',
    givenName: '涛',
    familyName: '王',
    company: '远航物流',
    phones: [...createMobile('+86 138 0000 4321'), { label: 'work', number: '+86 10 5555 0100' }],
  },
  {
    id: 'wangTaoDuplicate',
    givenName: 'Wang',
    familyName: 'Tao',
    phones: createMobile('+8613800004321'),
    emails: [{ label: 'work', address: 'wang.tao@example.com' }],
  },
  {
    id: 'anna',
    givenName: 'Anna',
    familyName: 'Berg',
    company: 'Northwind Studio',
    phones: createMobile('+1 312 555 0198'),
  },
  {
    id: 'annaNamesake',
    givenName: 'Anna',
    familyName: 'Berg',
    phones: createMobile('+1 503 555 0104'),
  },
  {
    id: 'ben',
    givenName: 'Ben',
    familyName: 'Okafor',
    company: 'Harbor Logistics',
    phones: createMobile('+1 646 555 0120'),
  },
  {
    id: 'benDuplicate',
    givenName: 'Ben',
    familyName: 'Okafor',
    phones: createMobile('+1 (646) 555-0120'),
    emails: [{ label: 'home', address: 'ben.okafor@example.com' }],
  },
  {
    id: 'chloe',
    givenName: 'Chloé',
    familyName: 'Dubois',
    nickname: 'Coco',
    company: 'Atelier Nord',
    phones: createMobile('+33 6 39 98 12 34'),
  },
  { id: 'yuki', givenName: 'Yuki', familyName: 'Vance', phones: createMobile('+1 206 555 0117') },
  { id: 'lena', givenName: 'Lena', familyName: 'Zuber', phones: createMobile('+1 617 555 0163') },
  { id: 'zengPing', givenName: '平', familyName: '曾', phones: createMobile('+86 186 0000 7788') },
  { id: 'zhangShan', givenName: '山', familyName: '张', phones: createMobile('+86 139 0000 1122') },
  { id: 'ouyangNa', givenName: '欧阳娜', phones: createMobile('+86 135 0000 3456') },
  { id: 'bank', company: '重庆银行', phones: [{ label: 'main', number: '+86 23 5555 0188' }] },
  {
    id: 'longName',
    givenName: 'Maximiliana Wilhelmina',
    familyName: 'Featherstonehaugh-Cholmondeley',
    company: 'International Consolidated Shipping and Warehousing Partners',
    jobTitle: 'Senior Vice President of Strategic Partnerships',
    phones: [{ label: 'Summer house by the lake', number: '+44 20 7946 0958' }],
    emails: [{ label: 'work', address: 'maximiliana.featherstonehaugh@shipping.example.com' }],
  },
];

export function createDemoContacts(count: number): Contact[] {
  const generatedCount = Math.max(0, count - FEATURED_CONTACTS.length);
  const featuredContacts = FEATURED_CONTACTS.slice(0, count).map(createContact);
  return [...featuredContacts, ...generateContacts(generatedCount, DEMO_SEED)];
}
