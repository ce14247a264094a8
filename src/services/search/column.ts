/**
 * One row of text per entry, joined into one string. Hermes has no JIT, so one native scan of the
 * joined text is many times faster than a loop over the entries.
 */
export interface Column {
  text: string;
  /** The offset after each row, including the line break that ends it. */
  rowEnds: readonly number[];
}

/** Rows without a match are skipped this many at a time. */
const ROW_STRIDE = 8;

export function createColumn<Item>(items: readonly Item[], getRow: (item: Item) => string): Column {
  const rowCount = items.length;
  const rows = new Array<string>(rowCount);
  const rowEnds = new Array<number>(rowCount);
  let offset = 0;
  for (let index = 0; index < rowCount; index++) {
    const row = getRow(items[index] as Item);
    rows[index] = row;
    offset += row.length + 1;
    rowEnds[index] = offset;
  }
  return { text: rows.join('\n'), rowEnds };
}

/** An offset inside the first match at or after `start`, or -1. */
function findPattern(text: string, pattern: RegExp, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(text) ? pattern.lastIndex - 1 : -1;
}

/**
 * Appends to `matches` the item of each row that contains `pattern` and whose `isExcluded` flag is
 * 0, then sets that flag. A regular expression must have the `g` flag.
 */
export function collectRows<Item>(
  { text, rowEnds }: Column,
  pattern: string | RegExp,
  items: readonly Item[],
  isExcluded: Uint8Array,
  matches: Item[],
): void {
  let row = 0;
  let start = 0;
  while (start < text.length) {
    const offset =
      typeof pattern === 'string'
        ? text.indexOf(pattern, start)
        : findPattern(text, pattern, start);
    if (offset === -1) return;
    while ((rowEnds[row + ROW_STRIDE] ?? offset + 1) <= offset) row += ROW_STRIDE;
    while ((rowEnds[row] as number) <= offset) row++;
    if (isExcluded[row] === 0) {
      isExcluded[row] = 1;
      matches[matches.length] = items[row] as Item;
    }
    start = rowEnds[row++] as number;
  }
}
