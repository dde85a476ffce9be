import { Zip, type ZipInputFile } from 'fflate';
import type { ByteSource } from '../bytes';
import { MB } from '../limits';
import { DEFLATED, type ZipEntry } from './zipDirectory';

/** Writes a new zip that has an entry's deflated bytes, as they are, under another name. */
export async function writeOneEntryZip(
  deflated: ByteSource,
  { sizeBytes, crc }: ZipEntry,
  filename: string,
  write: (piece: Uint8Array) => Promise<void>,
): Promise<void> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  const file: ZipInputFile = { filename, size: sizeBytes, crc, compression: DEFLATED };
  zip.add(file);
  for (let offset = 0; offset < deflated.size; offset += MB) {
    const isLast = offset + MB >= deflated.size;
    const chunk = await deflated.read(offset, Math.min(MB, deflated.size - offset));
    file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isLast);
    if (isLast) zip.end();
    for (const piece of pieces.splice(0)) await write(piece);
  }
}
