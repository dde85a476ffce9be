import type { ByteSource } from '../bytes';
import { misplaced } from './dexEncoding';

const PAGE_BITS = 14;
const PAGE_BYTES = 1 << PAGE_BITS;

/** A file of which only the pages that were asked for are held. Want a range and load it, and then read it. */
export class PagedBytes {
  readonly size: number;
  private readonly pages: Uint8Array[] = [];
  private readonly wanted = new Set<number>();

  constructor(private readonly source: ByteSource) {
    this.size = source.size;
  }

  /** Notes a range for the next `load`. What lies past the end is left out. */
  want(offset: number, length: number): void {
    const end = Math.min(this.size, offset + length);
    for (let page = offset >>> PAGE_BITS; page * PAGE_BYTES < end; page++) {
      if (!this.pages[page]) this.wanted.add(page);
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

  /** An aligned number never crosses a page. */
  half(offset: number): number {
    if (offset & 1 || offset + 2 > this.size) throw misplaced();
    const page = this.pages[offset >>> PAGE_BITS];
    const at = offset & (PAGE_BYTES - 1);
    return page[at] | (page[at + 1] << 8);
  }

  word(offset: number): number {
    if (offset & 3) throw misplaced();
    return this.half(offset) + this.half(offset + 2) * 0x10000;
  }

  /** Shorter than `length` at the file's end. */
  range(offset: number, length: number): Uint8Array {
    if (offset >= this.size) throw misplaced();
    const at = offset & (PAGE_BYTES - 1);
    const head = this.pages[offset >>> PAGE_BITS].subarray(at, at + length);
    const total = Math.min(length, this.size - offset);
    if (head.length === total) return head;
    const whole = new Uint8Array(total);
    whole.set(head);
    for (let done = head.length; done < total; done += PAGE_BYTES) {
      whole.set(this.pages[(offset + done) >>> PAGE_BITS].subarray(0, total - done), done);
    }
    return whole;
  }

  private async readPages(first: number, end: number): Promise<void> {
    const offset = first * PAGE_BYTES;
    const bytes = await this.source.read(offset, Math.min(this.size, end * PAGE_BYTES) - offset);
    for (let page = first, at = 0; page < end; page++, at += PAGE_BYTES) {
      this.pages[page] = bytes.subarray(at, at + PAGE_BYTES);
    }
  }
}
