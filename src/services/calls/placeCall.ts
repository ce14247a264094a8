import type { Telephony } from '../platform/telephony';
import { createTelUrl } from './contactUrls';
import { getNetworkNumber, hasServiceCharacters, isShortNumber } from './dialString';

export type CallOutcome =
  'opened' | 'cancelled' | 'unavailable' | 'serviceCodeRefused' | 'invalidNumber';

export interface CallResult {
  outcome: CallOutcome;
  /** True when `recordCall` threw. The call was still requested. */
  hasRecordFailed: boolean;
}

interface CallDependencies {
  telephony: Telephony;
  recordCall: () => void;
}

/** Records the call, then hands it to the system. Never rejects. */
export async function placeCall(
  { telephony, recordCall }: CallDependencies,
  dialString: string,
): Promise<CallResult> {
  if (!/\d/.test(getNetworkNumber(dialString))) {
    return { outcome: 'invalidNumber', hasRecordFailed: false };
  }
  if (hasServiceCharacters(dialString) && !telephony.acceptsServiceCodes) {
    return { outcome: 'serviceCodeRefused', hasRecordFailed: false };
  }

  let hasRecordFailed = false;
  try {
    recordCall();
  } catch {
    // A full disk must not stand between the user and an emergency call.
    hasRecordFailed = true;
  }
  return { outcome: await requestCall(telephony, dialString), hasRecordFailed };
}

async function requestCall(telephony: Telephony, dialString: string): Promise<CallOutcome> {
  const telUrl = createTelUrl(dialString);
  // Android lets only the system dialer call emergency numbers and run service codes.
  const needsPrompt =
    isShortNumber(dialString) || hasServiceCharacters(getNetworkNumber(dialString));
  if (!needsPrompt && (await tryDirectCall(telephony, telUrl))) return 'opened';
  return telephony.openCallPrompt(telUrl).catch(() => 'unavailable');
}

async function tryDirectCall(telephony: Telephony, telUrl: string): Promise<boolean> {
  try {
    if (!(await telephony.requestDirectCallPermission())) return false;
    await telephony.startDirectCall(telUrl);
    return true;
  } catch {
    return false;
  }
}
