import { closeSync, mkdirSync, mkdtempSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { OutputFolder } from '../src/inspect/open/storage';

export async function inScratchFolder<T>(work: (path: string) => Promise<T>): Promise<T> {
  const path = mkdtempSync(join(tmpdir(), 'inspector-'));
  try {
    return await work(path);
  } finally {
    rmSync(path, { recursive: true });
  }
}

/** An empty folder on disk, to extract into. */
export function diskFolder(path: string): OutputFolder {
  return {
    list: async () => [],
    async createFolder(name) {
      mkdirSync(join(path, name));
      return diskFolder(join(path, name));
    },
    async createFile(name) {
      const descriptor = openSync(join(path, name), 'wx');
      const close = async () => closeSync(descriptor);
      return {
        name,
        close,
        write: async (bytes) => writeFileSync(descriptor, bytes),
        discard: () => close().then(() => rmSync(join(path, name))),
      };
    },
  };
}
