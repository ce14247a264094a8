import type { Birthday } from '../../contacts/contact';

/** Apple writes this year for a birthday that has none. */
export const APPLE_OMITTED_YEAR = 1604;

/** `19900309` and `--0309`. */
const BASIC_DATE = /^(\d{4}|--)(\d\d)(\d\d)(?!\d)/;
/** `1990-03-09`, `--03-09`, `1990/3/9` and `1990年3月9日`. */
const SEPARATED_DATE = /^(\d{4}|-)[-/.年](\d\d?)[-/.月](\d\d?)(?!\d)/;
const LEAP_YEAR_MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/**
 * Takes the date as written and ignores any time and zone after it, so the day never shifts.
 * Returns null for an impossible date and for an ambiguous one such as `03/09/1990`.
 *
 * @param omittedYear the X-APPLE-OMIT-YEAR parameter
 */
export function parseBirthday(text: string, omittedYear: string | undefined): Birthday | null {
  const match = SEPARATED_DATE.exec(text) ?? BASIC_DATE.exec(text);
  if (!match) return null;
  const writtenYear = Number(match[1]);
  const month = Number(match[2]);
  const day = Number(match[3]);
  const hasYear = writtenYear > 0 && writtenYear !== APPLE_OMITTED_YEAR && match[1] !== omittedYear;
  const year = hasYear ? writtenYear : null;
  return day >= 1 && day <= getMonthLength(year, month) ? { year, month, day } : null;
}

/** Returns 0 when `month` is outside 1 to 12. */
function getMonthLength(year: number | null, month: number): number {
  if (month === 2 && year !== null) return new Date(Date.UTC(year, 2, 0)).getUTCDate();
  return LEAP_YEAR_MONTH_LENGTHS[month - 1] ?? 0;
}
