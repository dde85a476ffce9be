import { checkRange, viewOf } from '../bytes';
import { FormatError } from '../errors';
import { enforce } from '../limits';
import { childChunks, chunkAt, STRING_POOL, StringPool, type Chunk } from './resourceChunks';
import { isReference, ValueType, type ResourceValue } from './resourceValue';

const TABLE = 0x0002;
const PACKAGE = 0x0200;
const TYPE = 0x0201;
const SPARSE_INDEX = 0x01;
const SHORT_INDEX = 0x02;
const MAP_ENTRY = 0x01;
const COMPACT_ENTRY = 0x08;
const CONFIG = 20;
const CONFIG_BYTES = 64;
const ENGLISH = 0x6e65;

/** What one configuration holds for a resource. */
export interface ResourceVariant {
  density: number;
  value: ResourceValue;
}

interface ResourceType {
  owner: Chunk;
  configs: Chunk[];
}

/** resources.arsc. Opening it notes where each type's chunks are; an entry is read when it is looked up. */
export class ResourceTable {
  private readonly view: DataView;
  private readonly strings: StringPool | undefined;
  /** By the upper half of a resource id, which is its package and type. */
  private readonly types = new Map<number, ResourceType>();
  private readonly namePools = new Map<number, StringPool>();
  private configsSearched = 0;

  constructor(private readonly bytes: Uint8Array) {
    const view = (this.view = viewOf(bytes));
    if (view.getUint16(0, true) !== TABLE) throw new FormatError('it is not a resource table');
    for (const chunk of childChunks(view, chunkAt(view, 0, bytes.length))) {
      if (chunk.type === STRING_POOL) this.strings ??= new StringPool(bytes, chunk);
      else if (chunk.type === PACKAGE) this.notePackage(chunk);
    }
  }

  /** Follows references in the default language. Null where one leads out of the table or to a style or array. */
  resolve(value: ResourceValue): ResourceValue | null {
    let current: ResourceValue | null = value;
    for (let hops = 1; current && isReference(current); hops++) {
      enforce('referenceChain', hops);
      const entry = this.defaultEntry(current.data);
      current = entry === null ? null : this.valueAt(entry);
    }
    return current;
  }

  variants(id: number): ResourceVariant[] {
    return (this.types.get(id >>> 16)?.configs ?? []).flatMap((config) => {
      const entry = this.entryIn(config, id);
      const value = entry === null ? null : this.valueAt(entry);
      return value ? [{ density: this.view.getUint16(config.start + CONFIG + 14, true), value }] : [];
    });
  }

  /** Such as `{ type: 'mipmap', name: 'ic_launcher' }`. */
  nameOf(id: number): { type: string; name: string } | null {
    const { view } = this;
    const entry = this.defaultEntry(id);
    const owner = this.types.get(id >>> 16)?.owner;
    if (entry === null || !owner) return null;
    const poolAt = (field: number) => {
      const start = owner.start + view.getUint32(owner.start + field, true);
      const pool = this.namePools.get(start) ?? new StringPool(this.bytes, chunkAt(view, start, owner.end));
      this.namePools.set(start, pool);
      return pool;
    };
    const typeIdOffset = owner.body - owner.start >= 288 ? view.getUint32(owner.start + 284, true) : 0;
    const compact = view.getUint16(entry + 2, true) & COMPACT_ENTRY;
    const type = poolAt(268).get(((id >>> 16) & 0xff) - 1 - typeIdOffset);
    const name = poolAt(276).get(compact ? view.getUint16(entry, true) : view.getUint32(entry + 4, true));
    return type && name ? { type, name } : null;
  }

  private notePackage(owner: Chunk): void {
    const packageId = this.view.getUint8(owner.start + 8);
    for (const chunk of childChunks(this.view, owner)) {
      if (chunk.type !== TYPE) continue;
      const key = (packageId << 8) | this.bytes[chunk.start + 8];
      const known = this.types.get(key);
      if (known) known.configs.push(chunk);
      else this.types.set(key, { owner, configs: [chunk] });
    }
  }

  /** Prefers the configuration with no qualifiers, then no language, then English, then any. */
  private defaultEntry(id: number): number | null {
    let best: number | null = null;
    let bestRank = -1;
    for (const config of this.types.get(id >>> 16)?.configs ?? []) {
      const entry = this.entryIn(config, id);
      if (entry === null) continue;
      const qualifiers = this.bytes.subarray(
        config.start + CONFIG + 4,
        Math.min(config.body, config.start + CONFIG + CONFIG_BYTES),
      );
      if (qualifiers.every((byte) => byte === 0)) return entry;
      const language = this.view.getUint16(config.start + CONFIG + 8, true);
      const rank = language === 0 ? 2 : Number(language === ENGLISH);
      if (rank > bestRank) [best, bestRank] = [entry, rank];
    }
    return best;
  }

  private entryIn(config: Chunk, id: number): number | null {
    enforce('configsSearched', ++this.configsSearched);
    const offset = this.indexedOffset(config, id & 0xffff);
    if (offset === null) return null;
    const entry = config.start + this.view.getUint32(config.start + 16, true) + offset;
    checkRange(entry, 8, config.end);
    return entry;
  }

  private indexedOffset({ start, body }: Chunk, index: number): number | null {
    const { view } = this;
    const flags = this.bytes[start + 9];
    const count = view.getUint32(start + 12, true);
    if (flags & SPARSE_INDEX) {
      for (let low = 0, high = count - 1; low <= high;) {
        const middle = Math.floor((low + high) / 2);
        const found = view.getUint16(body + middle * 4, true);
        if (found === index) return view.getUint16(body + middle * 4 + 2, true) * 4;
        if (found < index) low = middle + 1;
        else high = middle - 1;
      }
      return null;
    }
    if (index >= count) return null;
    if (flags & SHORT_INDEX) {
      const words = view.getUint16(body + index * 2, true);
      return words === 0xffff ? null : words * 4;
    }
    const offset = view.getUint32(body + index * 4, true);
    return offset === 0xffffffff ? null : offset;
  }

  private valueAt(entry: number): ResourceValue | null {
    const { view } = this;
    const flags = view.getUint16(entry + 2, true);
    const compact = (flags & COMPACT_ENTRY) !== 0;
    if (!compact && flags & MAP_ENTRY) return null;
    // A compact entry has its type and data where a value would have them.
    const at = compact ? entry : entry + view.getUint16(entry, true);
    const type = view.getUint8(at + 3);
    const data = view.getUint32(at + 4, true);
    return { type, data, text: type === ValueType.string ? (this.strings?.get(data) ?? null) : null };
  }
}
