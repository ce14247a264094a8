import type { Directory, File } from 'expo-file-system';

/** `extension` includes its dot. */
export function createUniqueName(extension: string): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}${extension}`;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
