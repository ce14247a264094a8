import { drawCardPhoto } from './drawCardPhoto';
import type { CardContent } from './sampleCard';

export const ENGLISH_CARD: CardContent = {
  layout: 'stacked',
  brand: ['Juniper Freight Inc.'],
  person: ['Maya Collins', 'Account Director'],
  details: ['Mobile: (628) 555-0136', 'Fax: (628) 555-0137', 'maya@example.com'],
};

const CHINESE_CARD: CardContent = {
  layout: 'centered',
  brand: ['杭州星河网络科技有限公司'],
  person: ['周文静', '市场经理'],
  details: ['手机：139 0000 2266', '电话：0571-5555 0120', '邮箱：zhou@example.com'],
};

const LARGE_BRAND_CARD: CardContent = {
  layout: 'largeBrand',
  brand: ['LANTERN STUDIO'],
  person: ['Victor Ramos', 'Creative Director'],
  details: ['T 312 555 0171', 'victor@example.org', '48 Canal Street, Chicago, IL 60606'],
};

/** What the preview's camera sees, in turn, as SVG. */
export const CAMERA_CARD_PHOTOS = [ENGLISH_CARD, CHINESE_CARD, LARGE_BRAND_CARD].map(drawCardPhoto);
