import { toBase64 } from '@exodus/bytes/base64.js';

/** File contents by URI, shared with the expo-contacts and expo-image-manipulator doubles. */
export const files = new Map();

export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get exists() {
    return files.has(this.uri);
  }

  write(bytes) {
    files.set(this.uri, bytes);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri);
  }

  async base64() {
    return toBase64(await this.bytes());
  }
}
