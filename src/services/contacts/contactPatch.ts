import type { Contact, ContactPatch } from './contact';
import {
  areBirthdaysEqual,
  areRowsEqual,
  LIST_FIELDS,
  omitRowId,
  TEXT_FIELDS,
  type ContactRow,
} from './contactFields';

/** Returns the fields of `after` that differ from `before`. Rows keep their ids. */
export function createContactPatch(before: Contact, after: Contact): ContactPatch {
  const changedFields = [
    ...TEXT_FIELDS.filter((field) => before[field] !== after[field]),
    ...LIST_FIELDS.filter((field) => !areListsEqual(before[field], after[field])),
    ...(areBirthdaysEqual(before.birthday, after.birthday) ? [] : (['birthday'] as const)),
  ];
  return Object.fromEntries(changedFields.map((field) => [field, after[field]]));
}

export function isPatchEmpty(patch: ContactPatch): boolean {
  return Object.keys(patch).length === 0;
}

/**
 * A three-way merge: applies the changes from `original` to `edited` onto `current`, so that
 * changes made outside the app since `original` was read survive. In a conflict `edited` wins.
 */
export function applyContactEdits(original: Contact, edited: Contact, current: Contact): Contact {
  return {
    ...current,
    ...createContactPatch(original, edited),
    phones: applyRowEdits(original.phones, edited.phones, current.phones),
    emails: applyRowEdits(original.emails, edited.emails, current.emails),
    addresses: applyRowEdits(original.addresses, edited.addresses, current.addresses),
    websites: applyRowEdits(original.websites, edited.websites, current.websites),
  };
}

function areListsEqual(left: readonly ContactRow[], right: readonly ContactRow[]): boolean {
  return (
    left.length === right.length &&
    left.every((row, index) => right[index] !== undefined && areRowsEqual(row, right[index]))
  );
}

function applyRowEdits<Row extends ContactRow>(
  original: Row[],
  edited: Row[],
  current: Row[],
): Row[] {
  const originalByEdited = pairRows(edited, original);
  const originalByCurrent = pairRows(current, original);
  const editedByOriginal = new Map([...originalByEdited].map(([row, base]) => [base, row]));

  const keptRows = current.flatMap((currentRow) => {
    const originalRow = originalByCurrent.get(currentRow);
    if (!originalRow) return [currentRow];
    const editedRow = editedByOriginal.get(originalRow);
    if (editedRow) return [{ ...currentRow, ...getChangedValues(originalRow, editedRow) }];
    // A removed row that was changed outside holds a value that the user has never seen.
    return areRowsEqual(originalRow, currentRow) ? [] : [currentRow];
  });

  const survivingOriginals = new Set(originalByCurrent.values());
  const addedRows = edited.filter((row) => {
    const originalRow = originalByEdited.get(row);
    if (!originalRow) return true;
    return !survivingOriginals.has(originalRow) && !areRowsEqual(originalRow, row);
  });
  const newRows = addedRows.filter((row) => !keptRows.some((kept) => areRowsEqual(kept, row)));
  return [...keptRows, ...newRows.map(omitRowId)];
}

/** Pairs rows one to one by id, then by content, because a sync can replace row ids. */
function pairRows<Row extends ContactRow>(rows: Row[], originalRows: Row[]): Map<Row, Row> {
  const haveSameId = (left: Row, right: Row): boolean => !!left.id && left.id === right.id;
  const pairs = new Map<Row, Row>();
  const unpairedRows = new Set(originalRows);
  for (const isMatch of [haveSameId, areRowsEqual]) {
    for (const row of rows.filter((candidate) => !pairs.has(candidate))) {
      const originalRow = [...unpairedRows].find((candidate) => isMatch(row, candidate));
      if (!originalRow) continue;
      pairs.set(row, originalRow);
      unpairedRows.delete(originalRow);
    }
  }
  return pairs;
}

function getChangedValues<Row extends ContactRow>(before: Row, after: Row): Partial<Row> {
  const changedValues: Partial<Row> = {};
  for (const key in after) {
    if (key !== 'id' && after[key] !== before[key]) changedValues[key] = after[key];
  }
  return changedValues;
}
