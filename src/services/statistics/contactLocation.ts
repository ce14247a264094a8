import type { ContactSummary } from '../contacts/contact';
import { getTextKey } from '../duplicates/matchKeys';
import { shortenChinesePlaceName } from './chinesePlaceName';
import { getHomeRegion, type RegionLanguage } from './homeRegion';
import { loadChinaTable } from './regionTable';

export interface LocationOptions {
  defaultRegion: string;
  language: RegionLanguage;
}

/**
 * Returns a function that gives a contact's one location: a city, else a region, else the home
 * region of a number, else null. Chinese cities are named in `language` however they were typed.
 */
export function createLocationResolver({
  defaultRegion,
  language,
}: LocationOptions): (contact: ContactSummary) => string | null {
  const cityNamesByKey = indexChineseCityNames(language);

  return ({ addresses, phones }) => {
    const placeName =
      addresses.find((address) => address.city.trim() !== '')?.city ??
      addresses.find((address) => address.region.trim() !== '')?.region;
    if (placeName !== undefined) {
      const shortName = shortenChinesePlaceName(placeName.trim());
      return cityNamesByKey.get(getCityKey(shortName)) ?? shortName;
    }
    for (const { number } of phones) {
      const homeRegion = getHomeRegion(number, defaultRegion, language);
      if (homeRegion) return homeRegion;
    }
    return null;
  };
}

function getCityKey(cityName: string): string {
  return getTextKey(cityName).replace("'", '');
}

/** Maps both names of each city to the one in `language`. */
function indexChineseCityNames(language: RegionLanguage): Map<string, string> {
  const { en: englishNames, zh: chineseNames } = loadChinaTable().names;
  const cityNamesByKey = new Map<string, string>();
  englishNames.forEach((englishName, index) => {
    const chineseName = chineseNames?.[index] ?? englishName;
    const cityName = language === 'zh' ? chineseName : englishName;
    cityNamesByKey.set(chineseName, cityName);
    // Suzhou is both 苏州 and 宿州, so that spelling identifies neither.
    const isAmbiguous = englishNames.indexOf(englishName) !== englishNames.lastIndexOf(englishName);
    if (!isAmbiguous) cityNamesByKey.set(getCityKey(englishName), cityName);
  });
  return cityNamesByKey;
}
