import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import type { CachedSource } from '../src/inspect/open/storage';

/** A file on disk as a byte source that counts what is read from it. */
export function openFileSource(path: string): CachedSource & { bytesRead: number } {
  const descriptor = openSync(path, 'r');
  return {
    size: fstatSync(descriptor).size,
    bytesRead: 0,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      this.bytesRead += readSync(descriptor, bytes, 0, length, offset);
      return bytes;
    },
    close: () => closeSync(descriptor),
  };
}
