import { cutShort, fromCodeUnits, fromModifiedUtf8, halvesOf, viewOf } from '../bytes';
import { FormatError } from '../errors';
import { LIMITS, overLimit } from '../limits';

export const STRING_POOL = 0x0001;
export const CHUNK_HEADER_BYTES = 8;
const UTF8_FLAG = 0x100;
const POOL = { count: 8, flags: 16, strings: 20 };

/** The unit that binary XML and the resource table are both made of. Offsets count from the start of the file. */
export interface Chunk {
  type: number;
  start: number;
  /** Where the header ends. */
  body: number;
  end: number;
}

export function chunkAt(view: DataView, start: number, parentEnd: number): Chunk {
  if (start + CHUNK_HEADER_BYTES > parentEnd) throw cutShort();
  const typeAndHeader = view.getUint32(start, true);
  const headerBytes = typeAndHeader >>> 16;
  const size = view.getUint32(start + 4, true);
  if (headerBytes < CHUNK_HEADER_BYTES || size < headerBytes) throw new FormatError('a chunk has an impossible size');
  if (start + size > parentEnd) throw cutShort();
  return { type: typeAndHeader & 0xffff, start, body: start + headerBytes, end: start + size };
}

/** Each chunk is checked only when `visit` has asked for it, by returning true for the one before. */
export function visitChunks(view: DataView, parent: Chunk, visit: (chunk: Chunk) => boolean): void {
  const { end } = parent;
  // Some tools pad the end with zeros.
  for (
    let at = parent.body, left = LIMITS.chunks.max;
    at + CHUNK_HEADER_BYTES <= end && view.getUint32(at + 4) !== 0;
  ) {
    if (left-- === 0) throw overLimit('chunks');
    const chunk = chunkAt(view, at, end);
    if (!visit(chunk)) return;
    at = chunk.end;
  }
}

export function childChunks(view: DataView, parent: Chunk): Chunk[] {
  const chunks: Chunk[] = [];
  visitChunks(view, parent, (chunk) => chunks.push(chunk) > 0);
  return chunks;
}

/** Decodes each string when it is first asked for. */
export class StringPool {
  private readonly view: DataView;
  private readonly count: number;
  private readonly utf8: boolean;
  private readonly stringsStart: number;
  private readonly decoded = new Map<number, string | null>();
  private units: Uint16Array | undefined;
  private charactersLeft = LIMITS.poolCharacters.max;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly chunk: Chunk,
  ) {
    const view = (this.view = viewOf(bytes));
    this.utf8 = (view.getUint32(chunk.start + POOL.flags, true) & UTF8_FLAG) !== 0;
    this.stringsStart = chunk.start + view.getUint32(chunk.start + POOL.strings, true);
    // A false count is a known trick against inspectors, and Android puts up with it.
    this.count = Math.min(view.getUint32(chunk.start + POOL.count, true), (chunk.end - chunk.body) >>> 2);
  }

  /** Null for a damaged string, and for an index that the pool lacks, such as the 0xFFFFFFFF that stands for none. */
  get(index: number): string | null {
    if (index < 0 || index >= this.count) return null;
    let text = this.decoded.get(index);
    if (text === undefined) {
      const at = this.stringsStart + this.view.getUint32(this.chunk.body + index * 4, true);
      text = this.utf8 ? this.decodeUtf8(at) : this.decodeUtf16(at);
      this.decoded.set(index, text);
    }
    // Repeats count too: one long string named many times is how a small file becomes a huge report.
    if (text !== null && (this.charactersLeft -= text.length) < 0) throw overLimit('poolCharacters');
    return text;
  }

  private decodeUtf8(start: number): string | null {
    const { bytes } = this;
    // The length in characters comes first, and is not needed.
    let at = start + (bytes[start] & 0x80 ? 2 : 1);
    let length = bytes[at++];
    if (length & 0x80) length = ((length & 0x7f) << 8) | bytes[at++];
    return at + length <= this.chunk.end ? fromModifiedUtf8(bytes.subarray(at, at + length)) : null;
  }

  private decodeUtf16(start: number): string | null {
    const units = (this.units ??= halvesOf(this.bytes));
    let at = Math.floor(start / 2);
    let length = units[at++];
    if (length & 0x8000) length = (length & 0x7fff) * 0x10000 + units[at++];
    return (at + length) * 2 <= this.chunk.end ? fromCodeUnits(units.subarray(at, at + length)) : null;
  }
}
