import { getRowValues, isRowBlank, type ContactRow } from '../contacts/contactFields';
import { getPhoneKey } from '../contacts/phoneNumber';
import { foldText, getEmailKey } from './matchKeys';

/**
 * Returns the `rows` whose value `existingRows` lacks, each once. Labels and formatting are ignored,
 * and an address that only repeats part of an existing one counts as present.
 */
export function findMissingRows<Row extends ContactRow>(
  existingRows: readonly Row[],
  rows: readonly Row[],
  defaultRegion: string,
): Row[] {
  const knownKeys = existingRows.map((row) => getValueKeys(row, defaultRegion));
  return rows.filter((row) => {
    const keys = getValueKeys(row, defaultRegion);
    const isPresent = knownKeys.some((known) =>
      keys.every((key, index) => key === '' || key === known[index]),
    );
    if (isPresent || isRowBlank(row)) return false;
    knownKeys.push(keys);
    return true;
  });
}

function getValueKeys(row: ContactRow, defaultRegion: string): string[] {
  if ('number' in row) return [getNumberKey(row.number, defaultRegion)];
  if ('address' in row) return [getEmailKey(row.address)];
  if ('url' in row) return [getUrlKey(row.url)];
  // Hyphens and inner spaces stay, because 1-12 and 11-2 are different doors.
  return getRowValues(row).map((value) =>
    foldText(value)
      .replace(/[\s.,]+/g, ' ')
      .trim(),
  );
}

/** Letters are part of the key, because the phone key drops the words in "1-800-FLOWERS". */
function getNumberKey(number: string, defaultRegion: string): string {
  const letters = number.toLowerCase().replace(/[^a-z\u3400-\u9fff]/g, '');
  return getPhoneKey(number, defaultRegion) + letters || number.trim();
}

/** Only the host ignores case: a path is case-sensitive. */
function getUrlKey(url: string): string {
  return url
    .trim()
    .replace(/^(https?:\/\/)?(www\.)?|\/$/gi, '')
    .replace(/^[^/]+/, (host) => host.toLowerCase());
}
