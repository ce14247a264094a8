/**
 * Maps the leading digits of a national number to a place name.
 *
 * The tables are derived from the geocoding data of Google's libphonenumber (Apache License 2.0,
 * copyright The Libphonenumber Authors). `npm run generate:regions` rebuilds them.
 */
export interface RegionTable {
  /** Parallel lists of place names. `zh` is null where the source data has no Chinese names. */
  names: { en: string[]; zh: string[] | null };
  /** The name index of each area code, for numbers that no longer prefix covers. */
  areaCodes: Record<string, number>;
  /** The number of leading digits that select a block. */
  blockKeyLength: number;
  /** The width of the name field in a range record. */
  nameFieldWidth: number;
  /**
   * Each block is a sorted sequence of fixed-width, base-36 range records: the first offset of the
   * range, then its name index plus one (zero when unassigned). Lookups search the text in place,
   * so loading a table decodes nothing.
   */
  blocks: Record<string, string>;
}

export const RECORD_RADIX = 36;
/** The number of digits, after the block key, that give the offset within a block. */
export const OFFSET_DIGIT_COUNT = 3;
export const OFFSET_FIELD_WIDTH = 2;
export const MAX_AREA_CODE_LENGTH = 3;

// Each table is required on first use, because an `import` would evaluate it at start-up.

export function loadChinaTable(): RegionTable {
  return require('./chinaRegions.generated.json');
}

export function loadNorthAmericaTable(): RegionTable {
  return require('./northAmericaRegions.generated.json');
}

/** Returns the index into `table.names` for `nationalNumber`, or null for an unknown prefix. */
export function findNameIndex(table: RegionTable, nationalNumber: string): number | null {
  return (
    findInBlock(table, nationalNumber) ??
    table.areaCodes[nationalNumber.slice(0, MAX_AREA_CODE_LENGTH)] ??
    table.areaCodes[nationalNumber.slice(0, MAX_AREA_CODE_LENGTH - 1)] ??
    null
  );
}

function findInBlock(table: RegionTable, nationalNumber: string): number | null {
  const { blockKeyLength, nameFieldWidth } = table;
  const block = table.blocks[nationalNumber.slice(0, blockKeyLength)];
  if (block === undefined) return null;

  const offset = Number(nationalNumber.slice(blockKeyLength, blockKeyLength + OFFSET_DIGIT_COUNT));
  const recordWidth = OFFSET_FIELD_WIDTH + nameFieldWidth;
  // Binary search for the last range that starts at or before `offset`. The first starts at zero.
  let lowIndex = 0;
  let highIndex = block.length / recordWidth - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    const rangeStart = readField(block, middleIndex * recordWidth, OFFSET_FIELD_WIDTH);
    if (rangeStart <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }

  const nameField = readField(block, lowIndex * recordWidth + OFFSET_FIELD_WIDTH, nameFieldWidth);
  return nameField === 0 ? null : nameField - 1;
}

function readField(block: string, start: number, width: number): number {
  return parseInt(block.slice(start, start + width), RECORD_RADIX);
}
