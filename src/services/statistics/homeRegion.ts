import {
  findNameIndex,
  loadChinaTable,
  loadNorthAmericaTable,
  type RegionTable,
} from './regionTable';

export type RegionLanguage = 'en' | 'zh';

const CHINA_NUMBER = /^\+86(1[3-9]\d{9}|(?:10|[2-9]\d)\d{7,9})$/;
const NORTH_AMERICA_NUMBER = /^\+1([2-9]\d\d[2-9]\d{6})$/;

/**
 * Returns the short name of the place where `number` was issued, or null when it is unknown.
 * Covers mainland China and North America; North American names are in English only.
 */
export function getHomeRegion(
  number: string,
  defaultRegion: string,
  language: RegionLanguage,
): string | null {
  const internationalNumber = toInternationalNumber(number, defaultRegion);

  const chinaNumber = CHINA_NUMBER.exec(internationalNumber)?.[1];
  if (chinaNumber) return findPlaceName(loadChinaTable(), chinaNumber, language);

  const northAmericaNumber = NORTH_AMERICA_NUMBER.exec(internationalNumber)?.[1];
  if (northAmericaNumber) {
    return findPlaceName(loadNorthAmericaTable(), northAmericaNumber, language);
  }
  return null;
}

function toInternationalNumber(number: string, defaultRegion: string): string {
  const digits = number.replace(/[,;x].*|[^\d+]/gi, '').replace(/^00/, '+');
  if (digits.startsWith('+')) return digits;
  if (defaultRegion === 'CN') return /^(0|1[3-9])/.test(digits) ? digits.replace(/^0?/, '+86') : '';
  return ['US', 'CA'].includes(defaultRegion) ? digits.replace(/^1?/, '+1') : '';
}

function findPlaceName(
  table: RegionTable,
  nationalNumber: string,
  language: RegionLanguage,
): string | null {
  const nameIndex = findNameIndex(table, nationalNumber);
  if (nameIndex === null) return null;
  return (table.names[language] ?? table.names.en)[nameIndex] ?? null;
}
