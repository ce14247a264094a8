import { getNetworkNumber } from './dialString';

/** An unencoded `#` would start the URL's fragment and cut the number short. */
function encodeDialString(dialString: string): string {
  return dialString.replace(/#/g, '%23');
}

export function createTelUrl(dialString: string): string {
  return `tel:${encodeDialString(dialString)}`;
}

/** Leaves out pauses and extensions: in an `sms:` URL a comma adds a second recipient. */
export function createSmsUrl(dialString: string): string {
  return `sms:${encodeDialString(getNetworkNumber(dialString))}`;
}

/** Encodes `address`, so that a `?`, `&` or `,` in it adds no header and no recipient. */
export function createMailtoUrl(address: string): string {
  return `mailto:${address.trim().split('@').map(encodeURIComponent).join('@')}`;
}
