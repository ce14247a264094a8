import type { CardFields } from '../../src/services/cardScan/cardFields';

export type CardLayoutName = 'stacked' | 'centered' | 'columns' | 'largeBrand' | 'personFirst';

/**
 * An invented business card. The first line of `brand` and of `person` is set large, and text after
 * a tab is set small beside it.
 */
export interface CardContent {
  layout: CardLayoutName;
  brand: string[];
  person: string[];
  details: string[];
}

export interface SampleCard extends CardContent {
  expected: CardFields;
}

/** Each of `phones` is a label, a space and the digits: `mobile 13800004321`. */
export function createExpectedFields(
  name: string,
  company: string,
  emails: string[],
  phones: string[],
): CardFields {
  const labeledPhones = phones.map((phone) => {
    const [label = '', number = ''] = phone.split(' ');
    return { label, number };
  });
  return { name, company, emails, phones: labeledPhones };
}
