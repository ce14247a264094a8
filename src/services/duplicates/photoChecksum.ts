/** Tells photos apart without storing them. It is not a cryptographic hash. */
export function getPhotoChecksum(photo: Uint8Array): string {
  const hash = photo.reduce((sum, byte) => (Math.imul(sum, 31) + byte) | 0, 0);
  return `${photo.length}:${hash}`;
}
