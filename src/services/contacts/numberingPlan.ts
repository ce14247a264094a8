import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  Metadata,
} from 'libphonenumber-js';

/** The dialling rules of a region, for comparing numbers without a full parse. */
export interface NumberingPlan {
  callingCode: string;
  /** Dialled before an area code within the region; '' when there is none. */
  trunkPrefix: string;
  /** Matches the prefix that starts an international call, such as 00 or 011. */
  exitPrefix: RegExp;
  nationalLengths: readonly number[];
}

const MAX_CALLING_CODE_LENGTH = 3;
const DEFAULT_TRUNK_PREFIX = '0';

/** libphonenumber-js has no public accessor for these. Under '', a leading 0 is significant. */
const TRUNK_PREFIX_BY_CALLING_CODE: Record<string, string> = {
  1: '1',
  7: '8',
  36: '06',
  39: '',
  225: '',
  229: '',
  241: '',
  242: '',
  375: '80',
  378: '',
  993: '8',
};

const plansByRegion = new Map<string, NumberingPlan | null>();
let regionsByCallingCode: Map<string, string> | undefined;

function loadNumberingPlan(region: string): NumberingPlan | null {
  if (!isSupportedCountry(region)) return null;
  const metadata = new Metadata();
  metadata.selectNumberingPlan(region);
  const callingCode = getCountryCallingCode(region);
  const exitPattern = metadata.numberingPlan?.IDDPrefix() ?? '00';
  return {
    callingCode,
    trunkPrefix: TRUNK_PREFIX_BY_CALLING_CODE[callingCode] ?? DEFAULT_TRUNK_PREFIX,
    exitPrefix: new RegExp(`^(?:${exitPattern})(?=[1-9])`),
    nationalLengths: metadata.numberingPlan?.possibleLengths() ?? [],
  };
}

/** Returns null for an unknown `region`. */
export function getNumberingPlan(region: string): NumberingPlan | null {
  let plan = plansByRegion.get(region);
  if (plan === undefined) {
    plan = loadNumberingPlan(region.toUpperCase());
    plansByRegion.set(region, plan);
  }
  return plan;
}

/** The plan whose calling code starts `internationalDigits`, or null. */
export function findNumberingPlan(internationalDigits: string): NumberingPlan | null {
  regionsByCallingCode ??= new Map(
    getCountries().map((region) => [getCountryCallingCode(region), region]),
  );
  for (let length = 1; length <= MAX_CALLING_CODE_LENGTH; length++) {
    const region = regionsByCallingCode.get(internationalDigits.slice(0, length));
    if (region) return getNumberingPlan(region);
  }
  return null;
}
