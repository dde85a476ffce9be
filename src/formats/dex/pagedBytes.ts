import type { ByteSource } from '../bytes';

const PAGE_BYTES = 16 * 1024;

/** A file's bytes at their own offsets, of which only the pages that were asked for are filled in. */
export class PagedBytes {
  readonly bytes: Uint8Array;
  private readonly loaded: Uint8Array;
  private readonly wanted = new Set<number>();

  constructor(private readonly source: ByteSource) {
    this.bytes = new Uint8Array(source.size);
    this.loaded = new Uint8Array(Math.ceil(source.size / PAGE_BYTES));
  }

  /** Notes a range for the next `load`. What lies past the end is left out. */
  want(offset: number, length: number): void {
    const last = Math.min(this.loaded.length - 1, Math.floor((offset + length - 1) / PAGE_BYTES));
    for (let page = Math.floor(offset / PAGE_BYTES); page <= last; page++) {
      if (!this.loaded[page]) this.wanted.add(page);
    }
  }

  /** Reads the wanted pages, neighbours in one range. */
  async load(): Promise<void> {
    const reads: Promise<void>[] = [];
    for (const first of this.wanted) {
      if (this.wanted.has(first - 1)) continue;
      let end = first + 1;
      while (this.wanted.has(end)) end++;
      reads.push(this.readPages(first, end));
    }
    this.wanted.clear();
    await Promise.all(reads);
  }

  private async readPages(first: number, end: number): Promise<void> {
    const offset = first * PAGE_BYTES;
    this.bytes.set(await this.source.read(offset, Math.min(this.bytes.length, end * PAGE_BYTES) - offset), offset);
    this.loaded.fill(1, first, end);
  }
}
