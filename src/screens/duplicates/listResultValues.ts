import type { Contact } from '../../services/contacts/contact';
import {
  areBirthdaysEqual,
  getRowValues,
  LIST_FIELDS,
  type ContactRow,
} from '../../services/contacts/contactFields';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import { findMissingRows } from '../../services/duplicates/mergeRows';
import type { Translator } from '../../services/i18n/translator';

export interface ResultValue {
  label: string;
  text: string;
  /** Whether the merge added this value or added to it. */
  isAdded: boolean;
}

const DETAIL_FIELDS = [
  'company',
  'department',
  'jobTitle',
  'namePrefix',
  'nameSuffix',
  'phoneticGiven',
  'phoneticFamily',
  'nickname',
  'note',
] as const;

/** Lists every value of the merged contact `after`, except its name and photo, for display. */
export function listResultValues(
  before: Contact,
  after: Contact,
  { t, formatLabel, formatBirthday }: Translator,
  defaultRegion: string,
): ResultValue[] {
  const rowValues = LIST_FIELDS.flatMap((field) => {
    const addedRows = findMissingRows<ContactRow>(before[field], after[field], defaultRegion);
    return after[field].map((row) => ({
      label: `${t(`fields.${field}`)} · ${formatLabel(row.label)}`,
      text:
        'number' in row
          ? formatPhoneNumber(row.number, defaultRegion)
          : getRowValues(row).filter(Boolean).join(', '),
      isAdded: addedRows.includes(row),
    }));
  });
  const birthdayValue = {
    label: t('fields.birthday'),
    text: after.birthday ? formatBirthday(after.birthday) : '',
    isAdded: !areBirthdaysEqual(before.birthday, after.birthday),
  };
  const detailValues = DETAIL_FIELDS.map((field) => ({
    label: t(`fields.${field}`),
    text: after[field] ?? '',
    isAdded: after[field] !== before[field],
  }));
  return [...rowValues, birthdayValue, ...detailValues].filter(({ text }) => text.trim() !== '');
}
