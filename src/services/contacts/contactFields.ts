import type { Birthday, Contact, LabeledRow } from './contact';

/** The parts of a personal name, which a merge and its undo treat as one value. */
export const NAME_PART_FIELDS = [
  'namePrefix',
  'givenName',
  'middleName',
  'familyName',
  'nameSuffix',
  'phoneticGiven',
  'phoneticFamily',
] as const;

/** The single-value text fields that a `ContactPatch` can hold. */
export const TEXT_FIELDS = [
  ...NAME_PART_FIELDS,
  'company',
  'department',
  'jobTitle',
  'note',
] as const;

export const LIST_FIELDS = ['phones', 'emails', 'addresses', 'websites'] as const;

export type TextField = (typeof TEXT_FIELDS)[number];
export type ListField = (typeof LIST_FIELDS)[number];
export type ContactRow = Contact[ListField][number];

/** Returns the row's values without its id and label, in a fixed order. */
export function getRowValues(row: ContactRow): string[] {
  if ('number' in row) return [row.number];
  if ('address' in row) return [row.address];
  if ('url' in row) return [row.url];
  return [row.street, row.city, row.region, row.postalCode, row.country];
}

export function isRowBlank(row: ContactRow): boolean {
  return getRowValues(row).every((value) => value.trim() === '');
}

/** Compares labels and values. Row ids are ignored. */
export function areRowsEqual(left: ContactRow, right: ContactRow): boolean {
  const rightValues = getRowValues(right);
  return (
    left.label === right.label &&
    getRowValues(left).every((value, index) => value === rightValues[index])
  );
}

export function omitRowId<Row extends LabeledRow>(row: Row): Row {
  const copy = { ...row };
  delete copy.id;
  return copy;
}

export function areBirthdaysEqual(left: Birthday | null, right: Birthday | null): boolean {
  return left?.year === right?.year && left?.month === right?.month && left?.day === right?.day;
}
