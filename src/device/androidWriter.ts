import type { File } from 'expo-file-system';
import { messageOf } from '../formats/errors';
import { StorageError, type FileWriter, type StorageProblem } from '../inspect/open/storage';

/** Low storage has no error code of its own. */
export const isOutOfSpace = (error: unknown): boolean => /ENOSPC|EDQUOT|No space left/i.test(messageOf(error));

export function writing<T>(write: () => T): T {
  try {
    return write();
  } catch (error) {
    throw new StorageError(isOutOfSpace(error) ? 'full' : 'unwritable');
  }
}

/** Holds no handle: one on a chosen folder's file could be closed by the garbage collector. */
export function writerTo(file: File, whenShort: StorageProblem): FileWriter {
  let written = 0;
  return {
    async write(bytes) {
      writing(() => file.write(bytes, { append: written > 0 }));
      written += bytes.length;
    },
    async close() {
      // A last write can fall short without an error, and a provider can ignore "append".
      const { size } = file;
      if (size && size < written) throw new StorageError(whenShort);
    },
  };
}
