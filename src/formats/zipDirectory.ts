import { strFromU8, strToU8 } from 'fflate';
import { readWhole, uint64At, viewOf, windowOn, type ByteSource } from './bytes';
import { FormatError } from './errors';
import type { Job } from './job';
import { enforce } from './limits';
import { locateDirectory, MISSING_DIRECTORY } from './zipEnd';

export const STORED = 0;
export const DEFLATED = 8;
const CENTRAL_SIGNATURE = 0x02014b50;
const RECORD_BYTES = 46;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA = 1;
const IN_ZIP64 = 0xffffffff;
const SLASH = 0x2f;

export interface ZipEntry {
  /** Its place in the directory, which tells apart two entries of one name. */
  index: number;
  path: string;
  isDir: boolean;
  sizeBytes: number;
  compressedBytes: number;
  method: number;
  markedEncrypted: boolean;
  crc: number;
  headerOffset: number;
}

/** A cheap stand-in for a name. Two names can share one, so a match is always confirmed. */
function fingerprint(view: DataView, start: number, length: number): number {
  if (length < 8) return length;
  const end = start + length;
  const middle = view.getInt32(start + (length >> 1) - 2) ^ (view.getInt32(start + (length >> 2)) << 3);
  return ((view.getInt32(end - 4) * 31 + view.getInt32(end - 8) * 1021 + middle * 7 + length) | 0) >> 1;
}

/** A zip's central directory. It stays as bytes, and a name becomes text only when it is asked for. */
export class ZipDirectory {
  /** Entries that are not folders. */
  readonly fileCount: number;
  /** Entries that are marked as encrypted, or use a method other than stored and deflated. */
  readonly irregular: number[] = [];
  readonly duplicatePaths = new Set<string>();
  private readonly view: DataView;
  private readonly records: number[] = [];
  private readonly byFingerprint = new Map<number, number>();
  /** Only entries that share a fingerprint. */
  private readonly byPath = new Map<string, number>();

  static async read(source: ByteSource, job: Job): Promise<ZipDirectory> {
    const { offset, size } = await locateDirectory(source);
    return new ZipDirectory(await readWhole(windowOn(source, offset, size), 'directoryBytes', job), source.size);
  }

  private constructor(
    private readonly bytes: Uint8Array,
    archiveBytes: number,
  ) {
    const { records, byFingerprint } = this;
    const view = (this.view = viewOf(bytes));
    const sharing = new Set<number>();
    let folders = 0;
    let deflatedBytes = 0;
    // The end record's count wraps at 65,536, so the records themselves are counted.
    for (let at = 0, last = bytes.length - RECORD_BYTES; at <= last;) {
      const nameStart = at + RECORD_BYTES;
      const nameLength = view.getUint16(at + 28, true);
      if (view.getInt32(at, true) !== CENTRAL_SIGNATURE || nameStart + nameLength > bytes.length) {
        throw new FormatError(MISSING_DIRECTORY);
      }
      const index = records.push(at) - 1;
      const flagsAndMethod = view.getInt32(at + 8, true);
      const method = flagsAndMethod >>> 16;
      if (flagsAndMethod & ENCRYPTED_FLAG || (method !== STORED && method !== DEFLATED)) this.irregular.push(index);
      if (method === DEFLATED) {
        const compressedBytes = view.getUint32(at + 20, true);
        if (compressedBytes < archiveBytes) deflatedBytes += compressedBytes;
      }
      if (bytes[nameStart + nameLength - 1] === SLASH) folders++;

      const print = fingerprint(view, nameStart, nameLength);
      const first = byFingerprint.get(print);
      if (first === undefined) byFingerprint.set(print, index);
      else sharing.add(first).add(index);

      const extraAndComment = view.getInt32(at + 30, true);
      at = nameStart + nameLength + (extraAndComment & 0xffff) + (extraAndComment >>> 16);
    }
    enforce('entries', records.length);
    if (deflatedBytes > 4 * archiveBytes) throw new FormatError('its entries overlap, as in a zip bomb');
    this.fileCount = records.length - folders;
    for (const index of sharing) {
      const path = this.pathOf(index);
      if (this.byPath.has(path)) this.duplicatePaths.add(path);
      else this.byPath.set(path, index);
    }
  }

  get count(): number {
    return this.records.length;
  }

  /** The first entry with this path. */
  find(path: string): ZipEntry | undefined {
    const name = strToU8(path);
    const index = this.byPath.get(path) ?? this.byFingerprint.get(fingerprint(viewOf(name), 0, name.length));
    const entry = index === undefined ? undefined : this.entry(index);
    return entry?.path === path ? entry : undefined;
  }

  /** `prefix` is ASCII. Other names are passed over without being decoded. */
  startingWith(prefix: string): ZipEntry[] {
    const { bytes, records } = this;
    const wanted = strToU8(prefix);
    const first = wanted[0];
    const found: ZipEntry[] = [];
    for (let index = 0; index < records.length; index++) {
      const nameStart = records[index] + RECORD_BYTES;
      if (bytes[nameStart] !== first) continue;
      let matched = 1;
      while (matched < wanted.length && bytes[nameStart + matched] === wanted[matched]) matched++;
      if (matched === wanted.length) found.push(this.entry(index));
    }
    return found;
  }

  async allEntries(job: Job): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    for (let index = 0; index < this.count; index++) {
      entries.push(this.entry(index));
      if (index % 256 === 255 && job.due) await job.checkpoint();
    }
    return entries;
  }

  entry(index: number): ZipEntry {
    const { view } = this;
    const at = this.records[index];
    const path = this.pathOf(index);
    const entry: ZipEntry = {
      index,
      path,
      isDir: path.endsWith('/'),
      sizeBytes: view.getUint32(at + 24, true),
      compressedBytes: view.getUint32(at + 20, true),
      method: view.getUint16(at + 10, true),
      markedEncrypted: (view.getUint16(at + 8, true) & ENCRYPTED_FLAG) !== 0,
      crc: view.getUint32(at + 16, true),
      headerOffset: view.getUint32(at + 42, true),
    };
    if (Math.max(entry.sizeBytes, entry.compressedBytes, entry.headerOffset) === IN_ZIP64) this.applyZip64(entry, at);
    return entry;
  }

  private pathOf(index: number): string {
    const at = this.records[index];
    const nameStart = at + RECORD_BYTES;
    return strFromU8(this.bytes.subarray(nameStart, nameStart + this.view.getUint16(at + 28, true)));
  }

  /** The extra holds only the fields that overflowed. One that is missing fails when the entry is opened. */
  private applyZip64(entry: ZipEntry, record: number): void {
    const { view } = this;
    let at = record + RECORD_BYTES + view.getUint16(record + 28, true);
    const end = Math.min(view.byteLength, at + view.getUint16(record + 30, true));
    while (at + 4 <= end && view.getUint16(at, true) !== ZIP64_EXTRA) at += 4 + view.getUint16(at + 2, true);
    at += 4;
    for (const field of ['sizeBytes', 'compressedBytes', 'headerOffset'] as const) {
      if (entry[field] !== IN_ZIP64 || at + 8 > end) continue;
      entry[field] = uint64At(view, at);
      at += 8;
    }
  }
}
