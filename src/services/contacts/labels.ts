export const PHONE_LABELS = [
  'mobile',
  'home',
  'work',
  'main',
  'faxWork',
  'faxHome',
  'pager',
  'other',
] as const;
export const EMAIL_LABELS = ['home', 'work', 'other'] as const;
export const ADDRESS_LABELS = ['home', 'work', 'other'] as const;
export const WEBSITE_LABELS = ['homepage', 'home', 'work', 'other'] as const;
