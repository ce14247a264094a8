import type { PostalAddress } from '../../contacts/contact';
import type { Property } from './propertyParser';

const TEL_SCHEME = /^tel:/i;
const MAILTO_SCHEME = /^mailto:/i;
const BASE64_DATA_URI_PREFIX = /^\s*data\\?:[^,]*;base64\\?,/i;

/** Converts a `tel:` URI to a dialable number, with its extension after a wait (`;`). */
export function parsePhoneNumber(text: string): string {
  if (!text.includes(':') || !TEL_SCHEME.test(text)) return text;
  const uri = text
    .replace(TEL_SCHEME, '')
    .replace(/%([2-7][0-9A-F])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const number = uri.replace(/;[a-z-]+=[^;]*/gi, '').trim();
  const prefix = number.startsWith('+') ? '' : /;phone-context=(\+[^;]+)/i.exec(uri)?.[1];
  const extension = /;ext=([^;]+)/i.exec(uri)?.[1];
  return (prefix ? `${prefix} ` : '') + number + (extension ? `;${extension}` : '');
}

export function parseEmailAddress(text: string): string {
  return text.includes(':') ? text.replace(MAILTO_SCHEME, '') : text;
}

/**
 * Returns null when every component is empty. The post office box and the extended address have
 * no field of their own, and become lines of the street.
 */
export function parseAddress(label: string, components: readonly string[]): PostalAddress | null {
  if (!components.some(Boolean)) return null;
  return {
    label,
    street: components.slice(0, 3).filter(Boolean).join('\n'),
    city: components[3] ?? '',
    region: components[4] ?? '',
    postalCode: components[5] ?? '',
    country: components.slice(6).filter(Boolean).join(', '),
  };
}

/** Returns the base64 text of an embedded photo, or null for a URL, which is never requested. */
export function parsePhoto({ header, rawValue }: Property): string | null {
  const dataUriPrefix = BASE64_DATA_URI_PREFIX.exec(rawValue.slice(0, 100))?.[0];
  if (dataUriPrefix) return rawValue.slice(dataUriPrefix.length);
  return header.isBase64 ? rawValue : null;
}
