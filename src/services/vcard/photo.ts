import { fromBase64 } from '@exodus/bytes/base64.js';

/** Returns null when `photoBase64` is not valid base64. */
export function decodePhoto(photoBase64: string): Uint8Array | null {
  try {
    // Exporters indent continuation lines by any amount, and some write the wrong padding.
    const photo = fromBase64(photoBase64.replace(/[\s=]+/g, ''));
    return photo.length > 0 ? photo : null;
  } catch {
    return null;
  }
}
