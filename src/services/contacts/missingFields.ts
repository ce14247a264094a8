import type { Contact, ContactPatch, ContactSummary } from './contact';
import { getRowValues, isRowBlank, omitRowId, TEXT_FIELDS, type ContactRow } from './contactFields';
import { createContactPatch } from './contactPatch';

/**
 * Returns the patch that adds to `actual` whatever `expected` has and `actual` lacks. It overwrites
 * nothing, and ignores labels and formatting, which an address book may normalize.
 */
export function createMissingFieldsPatch(expected: Contact, actual: Contact): ContactPatch {
  const emptyFields = TEXT_FIELDS.filter((field) => !actual[field] && expected[field].trim());
  return createContactPatch(actual, {
    ...actual,
    ...Object.fromEntries(emptyFields.map((field) => [field, expected[field]])),
    phones: appendMissingRows(expected.phones, actual.phones),
    emails: appendMissingRows(expected.emails, actual.emails),
    addresses: appendMissingRows(expected.addresses, actual.addresses),
    websites: appendMissingRows(expected.websites, actual.websites),
    birthday: actual.birthday ?? expected.birthday,
  });
}

/** Whether both have the same text and rows, apart from ids, labels, row order and formatting. */
export function haveSameContent(left: ContactSummary, right: ContactSummary): boolean {
  return getContentKey(left) === getContentKey(right);
}

function appendMissingRows<Row extends ContactRow>(expected: Row[], actual: Row[]): Row[] {
  const actualKeys = new Set(actual.map(getRowKey));
  const missingRows = expected.filter((row) => !isRowBlank(row) && !actualKeys.has(getRowKey(row)));
  return [...actual, ...missingRows.map(omitRowId)];
}

function getContentKey(contact: ContactSummary): string {
  const rows = [...contact.phones, ...contact.emails, ...contact.addresses, ...contact.websites];
  const rowKeys = new Set(rows.filter((row) => !isRowBlank(row)).map(getRowKey));
  const texts = [...TEXT_FIELDS.map((field) => contact[field]), contact.nickname ?? ''];
  return JSON.stringify([texts.map(removeWhitespace), [...rowKeys].sort()]);
}

function getRowKey(row: ContactRow): string {
  const text = removeWhitespace(getRowValues(row).join(''));
  return 'number' in row ? text.replace(/[-().]/g, '') : text;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}
