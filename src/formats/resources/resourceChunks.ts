import { strFromU8 } from 'fflate';
import { checkRange, fromCodeUnits, halvesOf, viewOf } from '../bytes';
import { FormatError } from '../errors';
import { enforce } from '../limits';

export const STRING_POOL = 0x0001;
export const CHUNK_HEADER_BYTES = 8;
const UTF8_FLAG = 0x100;

/** The unit that binary XML and the resource table are both made of. Offsets count from the start of the file. */
export interface Chunk {
  type: number;
  start: number;
  /** Where the header ends. */
  body: number;
  end: number;
}

export function chunkAt(view: DataView, start: number, parentEnd: number): Chunk {
  checkRange(start, CHUNK_HEADER_BYTES, parentEnd);
  const headerBytes = view.getUint16(start + 2, true);
  const size = view.getUint32(start + 4, true);
  if (headerBytes < CHUNK_HEADER_BYTES || size < headerBytes) throw new FormatError('a chunk has an impossible size');
  checkRange(start, size, parentEnd);
  return { type: view.getUint16(start, true), start, body: start + headerBytes, end: start + size };
}

export function childChunks(view: DataView, parent: Chunk): Chunk[] {
  const chunks: Chunk[] = [];
  let at = parent.body;
  // Some tools pad the end with zeros.
  while (at + CHUNK_HEADER_BYTES <= parent.end && view.getUint32(at + 4, true) !== 0) {
    const chunk = chunkAt(view, at, parent.end);
    enforce('chunks', chunks.push(chunk));
    at = chunk.end;
  }
  return chunks;
}

/** Decodes each string when it is first asked for. */
export class StringPool {
  private readonly view: DataView;
  private readonly count: number;
  private readonly utf8: boolean;
  private readonly stringsStart: number;
  private readonly decoded = new Map<number, string>();
  private units: Uint16Array | undefined;
  private charactersRead = 0;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly chunk: Chunk,
  ) {
    const view = (this.view = viewOf(bytes));
    this.utf8 = (view.getUint32(chunk.start + 16, true) & UTF8_FLAG) !== 0;
    this.stringsStart = chunk.start + view.getUint32(chunk.start + 20, true);
    // A false count is a known trick against inspectors, and Android puts up with it.
    this.count = Math.min(view.getUint32(chunk.start + 8, true), (chunk.end - chunk.body) >>> 2);
  }

  /** Null for an index that the pool lacks, such as the 0xFFFFFFFF that stands for no string. */
  get(index: number): string | null {
    if (index < 0 || index >= this.count) return null;
    let text = this.decoded.get(index);
    if (text === undefined) {
      const at = this.stringsStart + this.view.getUint32(this.chunk.body + index * 4, true);
      text = this.utf8 ? this.decodeUtf8(at) : this.decodeUtf16(at);
      this.decoded.set(index, text);
    }
    // Repeats count too: one long string named many times is how a small file becomes a huge report.
    enforce('poolCharacters', (this.charactersRead += text.length));
    return text;
  }

  private decodeUtf8(start: number): string {
    const { bytes } = this;
    // The length in characters comes first, and is not needed.
    let at = start + (bytes[start] & 0x80 ? 2 : 1);
    let length = bytes[at++];
    if (length & 0x80) length = ((length & 0x7f) << 8) | bytes[at++];
    checkRange(at, length, this.chunk.end);
    return strFromU8(bytes.subarray(at, at + length));
  }

  private decodeUtf16(start: number): string {
    const units = (this.units ??= halvesOf(this.bytes));
    let at = Math.floor(start / 2);
    let length = units[at++];
    if (length & 0x8000) length = (length & 0x7fff) * 0x10000 + units[at++];
    checkRange(at * 2, length * 2, this.chunk.end);
    return fromCodeUnits(units.subarray(at, at + length));
  }
}
