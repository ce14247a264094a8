import { createKeywordPattern } from './cardText';

/** What the text beside a number says it is. `phone` is a telephone of no stated kind. */
export type NumberLabel = 'mobile' | 'work' | 'faxWork' | 'home' | 'phone' | 'notPhone';

const IDENTIFIER_PATTERN = createKeywordPattern(
  `邮编 郵編 邮政 郵政 郵遞 账号 帐号 賬號 帳號 账户 帐户 帳戶 卡号 卡號 开户 開戶 税号 稅號 识别号
   代码 代碼 注册 註冊 登记 登記 编号 編號 统编 統編 证号 證號 执业 執業 执照 许可 工号 备案 群号 日期`,
  `qq zip postcode postal box account acct a/c iban swift routing bank tax vat gst ein tin abn acn uen
   reg registration registered company_no company_number license licence lic nmls dre npi bar_no crd
   id isbn icp duns charity permit serial order_no siret siren cnpj gstin org\\.?_?nr`,
);

/** In order of precedence: "Tel/Fax" is a telephone, and "手机/微信" is a mobile. */
const LABEL_PATTERNS: [NumberLabel, RegExp][] = [
  ['phone', /(?:tel|phone|电话|電話|\bt) ?[/&] ?(?:fax|传真|傳真|f\b)/i],
  ['faxWork', createKeywordPattern('传真 傳真', 'fax facsimile telefax')],
  [
    'mobile',
    createKeywordPattern(
      '手机 手機 移动电话 行動 行动电话 手提 流動',
      'mobile mobil móvil mob cell cellular celular cellphone mp hp whatsapp',
    ),
  ],
  ['home', createKeywordPattern('住宅 宅电', 'home residence')],
  [
    'work',
    createKeywordPattern(
      '座机 座機 办公 辦公 直线 直線 总机 總機 固话 热线 熱線 专线 專線 客服',
      'office work direct main desk hotline toll ddi switchboard',
    ),
  ],
  ['phone', createKeywordPattern('电话 電話', 'tel tél telephone telefon phone ph call')],
  ['notPhone', IDENTIFIER_PATTERN],
  ['notPhone', createKeywordPattern('微信', 'wechat skype')],
];

const LABEL_BY_LETTER: Partial<Record<string, NumberLabel>> = {
  m: 'mobile',
  c: 'mobile',
  f: 'faxWork',
  o: 'work',
  d: 'work',
  w: 'work',
  h: 'home',
  t: 'phone',
  p: 'phone',
};

/** A longer label would reach into an address or a company name on the same line. */
const MAX_LABEL_LENGTH = 24;

function findLabel(text: string, letter: string | undefined): NumberLabel | null {
  const wordLabel = LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return wordLabel ?? LABEL_BY_LETTER[letter?.toLowerCase() ?? ''] ?? null;
}

/** Reads the label at the end of `text`, which precedes a number. */
export function findLeadingLabel(text: string): NumberLabel | null {
  const letter = /(?:^|[^a-z.])([a-z])[\s.:)|/-]*$/i.exec(text)?.[1];
  const labelText = text.replace(/^.*\d/, '').slice(-MAX_LABEL_LENGTH);
  return findLabel(labelText, letter);
}

/** Reads the label at the start of `text`, which follows a number. */
export function findTrailingLabel(text: string): NumberLabel | null {
  const labelText = /^[\s(-]*([^|/,;:)\d]*)(?![^|/,;)\d]*:)/.exec(text)?.[1]?.trim() ?? '';
  const label = findLabel(labelText, labelText);
  // "微信同号" after a number says that the phone is also a WeChat id.
  return label === 'notPhone' ? null : label;
}
