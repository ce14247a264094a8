import type { ContactPatch as NativePatch } from 'expo-contacts';

import type { ContactPatch, ContactSummary, LabeledRow } from '../../contacts/contact';
import {
  TEXT_FIELDS,
  toNativeAddress,
  toNativeEmail,
  toNativePhone,
  toNativeWebsite,
} from './contactRecords';

/**
 * Builds the argument of the native `patch`. `current` must be freshly read, because it decides
 * which row ids are valid. The birthday is left out: patching it crashes iOS.
 */
export function toPatchRecord(patch: ContactPatch, current: ContactSummary): NativePatch {
  const record: NativePatch = {};
  for (const [key, field] of TEXT_FIELDS) {
    if (patch[key] !== undefined) record[field] = patch[key] || null;
  }

  const { phones, emails, addresses, websites } = patch;
  if (phones) record.phones = toRowPatches(phones, current.phones, toNativePhone, 'number');
  if (emails) record.emails = toRowPatches(emails, current.emails, toNativeEmail, 'address');
  if (websites) {
    record.urlAddresses = toRowPatches(websites, current.websites, toNativeWebsite, 'url');
  }
  if (addresses) {
    // Android rebuilds the formatted address when any part is written, so the label is resent.
    record.addresses = toRowPatches(addresses, current.addresses, toNativeAddress, 'label');
  }
  return record;
}

/**
 * An existing row carries only its changed columns, since some labels do not survive being
 * written back. It always carries `requiredColumn`, since Android rejects an empty update.
 *
 * A row whose id is not in `currentRows`, or is repeated, is sent as new. With such an id, Android
 * would overwrite another contact's row, and iOS would drop the row or crash.
 */
function toRowPatches<Row extends LabeledRow, NativeRow extends object>(
  rows: readonly Row[],
  currentRows: readonly Row[],
  toNativeRow: (row: Row) => NativeRow,
  requiredColumn: keyof NativeRow,
): Partial<NativeRow>[] {
  const unclaimedRows = new Map(currentRows.map((row) => [row.id, toNativeRow(row)]));

  return rows.map((row) => {
    const nativeRow = toNativeRow(row);
    const currentRow = unclaimedRows.get(row.id);
    if (!currentRow) return nativeRow;
    unclaimedRows.delete(row.id);

    const columns: Partial<NativeRow> = {};
    for (const column of Object.keys(nativeRow) as (keyof NativeRow)[]) {
      if (column === requiredColumn || nativeRow[column] !== currentRow[column]) {
        columns[column] = nativeRow[column];
      }
    }
    return { ...columns, id: row.id };
  });
}
