import { splitPhoneNumber } from '../contacts/phoneNumber';
import {
  findNameIndex,
  loadChinaTable,
  loadNorthAmericaTable,
  type RegionTable,
} from './regionTable';

export type RegionLanguage = 'en' | 'zh';

const CHINA_MOBILE_NUMBER = /^1[3-9]\d{9}$/;
const CHINA_LANDLINE_NUMBER = /^(10|[2-9]\d)\d{7,9}$/;
const NORTH_AMERICA_NUMBER = /^[2-9]\d\d[2-9]\d{6}$/;

/**
 * Returns the short name of the place where `number` was issued, or null when it is unknown.
 * Covers mainland China and North America; North American names are in English only.
 */
export function getHomeRegion(
  number: string,
  defaultRegion: string,
  language: RegionLanguage,
): string | null {
  const { plan, digits, nationalNumber } = splitPhoneNumber(number, defaultRegion);
  if (plan?.callingCode === '86') {
    // Without a trunk prefix or a calling code, a landline's first digits are not an area code.
    const isLandline = digits !== nationalNumber && CHINA_LANDLINE_NUMBER.test(nationalNumber);
    if (isLandline || CHINA_MOBILE_NUMBER.test(nationalNumber)) {
      return findPlaceName(loadChinaTable(), nationalNumber, language);
    }
  }
  if (plan?.callingCode === '1' && NORTH_AMERICA_NUMBER.test(nationalNumber)) {
    return findPlaceName(loadNorthAmericaTable(), nationalNumber, language);
  }
  return null;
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
