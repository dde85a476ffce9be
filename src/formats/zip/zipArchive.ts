import { readRange, readWhole, viewOf, windowOn, type ByteSource } from '../bytes';
import { crc32Of } from '../checksums';
import { FormatError } from '../errors';
import { InflatingSource } from './inflate';
import type { Job } from '../job';
import { enforce, MB, type Limit } from '../limits';
import { DEFLATED, STORED, ZipDirectory, type ZipEntry } from './zipDirectory';
import { LOCAL_SIGNATURE } from './zipEnd';

const LOCAL_HEADER_BYTES = 30;
// Enough to step back from the end of a deflated inner archive to its directory without a second pass.
const INNER_ARCHIVE_KEEP_BYTES = 4 * MB;

export interface OpenEntry {
  data: ByteSource;
  /** Where the entry's bytes begin in the archive. */
  dataOffset: number;
  stored: boolean;
}

/** A zip as one job reads it. */
export class ZipArchive {
  static async read(source: ByteSource, job: Job): Promise<ZipArchive> {
    return new ZipArchive(source, await ZipDirectory.read(source, job), job);
  }

  constructor(
    private readonly source: ByteSource,
    readonly directory: ZipDirectory,
    readonly job: Job,
  ) {}

  async open(entry: ZipEntry, keepBehind = 0): Promise<OpenEntry> {
    const { source, job } = this;
    if (job.due) await job.checkpoint();
    const header = viewOf(await readRange(source, entry.headerOffset, LOCAL_HEADER_BYTES));
    if (header.getUint32(0, true) !== LOCAL_SIGNATURE) throw new FormatError('its zip header is damaged');
    // Alignment padding is only in the local extra field, and sizes are only reliable in the directory.
    const dataOffset =
      entry.headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
    const openAs = (stored: boolean): OpenEntry => ({
      stored,
      dataOffset,
      data: stored
        ? windowOn(source, dataOffset, entry.sizeBytes)
        : new InflatingSource(windowOn(source, dataOffset, entry.compressedBytes), entry.sizeBytes, job, keepBehind),
    });
    if (!entry.markedEncrypted && (entry.method === STORED || entry.method === DEFLATED)) {
      return openAs(entry.method === STORED);
    }

    // Android installs APKs whose flag or method is false, so the CRC decides how the bytes are really kept.
    for (const stored of [false, true]) {
      try {
        if ((await crc32Of(openAs(stored).data, job)) === entry.crc) return openAs(stored);
      } catch (error) {
        if (!(error instanceof FormatError)) throw error;
      }
    }
    throw new FormatError(
      entry.markedEncrypted ? 'it is encrypted' : `it uses compression method ${entry.method}, which is not supported`,
    );
  }

  async readWhole(entry: ZipEntry, limit: Limit): Promise<Uint8Array> {
    enforce(limit, entry.sizeBytes);
    return readWhole((await this.open(entry)).data, limit, this.job);
  }

  /** Streams an entry to `write`, and throws at the end if the bytes are not what the directory promised. */
  async copy(entry: ZipEntry, write: (chunk: Uint8Array) => Promise<void>): Promise<void> {
    const crc = await crc32Of((await this.open(entry)).data, this.job, write);
    if (crc !== entry.crc) throw new FormatError('its contents do not match its CRC');
  }

  /** Reads an archive inside this one in place. Pass its directory, once known, to save a pass over it. */
  async openInner(entry: ZipEntry, directory?: ZipDirectory): Promise<ZipArchive> {
    const { data } = await this.open(entry, INNER_ARCHIVE_KEEP_BYTES);
    return directory ? new ZipArchive(data, directory, this.job) : ZipArchive.read(data, this.job);
  }
}
