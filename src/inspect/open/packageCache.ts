import { forEachChunk, type ByteSource } from '../../formats/bytes';
import { FormatError } from '../../formats/errors';
import type { Job } from '../../formats/job';
import { isStorageProblem, type Cache, type CachedSource, type FileWriter } from './storage';

/** The cache files and handles of one open package. Their names begin with its id. */
export class PackageCache {
  private readonly names: string[] = [];
  private readonly handles: CachedSource[] = [];
  private closed = false;

  constructor(
    private readonly cache: Cache,
    readonly id: string,
  ) {}

  owns(name: string): boolean {
    return name.startsWith(`${this.id}.`);
  }

  async importFile(uri: string): Promise<ByteSource> {
    const name = this.nextName();
    await this.cache.importFile(uri, name);
    return this.open(name);
  }

  async write(fill: (writer: FileWriter) => Promise<void>): Promise<ByteSource> {
    return this.open(await this.create(fill));
  }

  /** The copy gets a handle only if it is ever read, since a package can have hundreds of DEX files. */
  async spill(source: ByteSource, job: Job): Promise<ByteSource> {
    const name = await this.create((writer) => forEachChunk(source, job, (chunk) => writer.write(chunk))).catch(
      (error) => {
        throw isStorageProblem(error, 'full')
          ? new FormatError('there is not enough storage to unpack its DEX file')
          : error;
      },
    );
    let copy: ByteSource | undefined;
    return { size: source.size, read: async (offset, length) => (copy ??= this.open(name)).read(offset, length) };
  }

  close(): void {
    this.closed = true;
    for (const handle of this.handles.splice(0)) handle.close();
    for (const name of this.names.splice(0)) {
      try {
        this.cache.remove(name);
      } catch {
        // It is left for Clear cache, or for the sweep at the next start.
      }
    }
  }

  private nextName(): string {
    const name = `${this.id}.${this.names.length}`;
    this.names.push(name);
    return name;
  }

  private open(name: string): ByteSource {
    if (this.closed) throw new FormatError('the package has been closed');
    const handle = this.cache.open(name);
    this.handles.push(handle);
    return handle;
  }

  private async create(fill: (writer: FileWriter) => Promise<void>): Promise<string> {
    const name = this.nextName();
    const writer = this.cache.create(name);
    let whole = false;
    try {
      // Closing can fail too: it is where a short last write is noticed.
      await fill(writer).finally(() => writer.close());
      whole = true;
    } finally {
      if (!whole || this.closed) this.cache.remove(name);
    }
    return name;
  }
}
