import { ByteWriter, modifiedUtf8, utf8 } from './byteWriter';

/** `typed` and `raw` make a string whose two forms differ. */
export type Value = string | number | boolean | { type: number; data: number } | { typed: string; raw: string };

/** "surrogates" is UTF-8 as aapt2 writes it. */
export type PoolEncoding = boolean | 'surrogates';

export const reference = (id: number): Value => ({ type: 1, data: id });

export function chunk(type: number, header: ByteWriter, ...body: Uint8Array[]): Uint8Array {
  const content = Buffer.concat([header.bytes(), ...body]);
  return new ByteWriter()
    .u16(type, 8 + header.length)
    .u32(8 + content.length)
    .raw(content)
    .bytes();
}

export class PoolWriter {
  private readonly strings: string[] = [];
  private readonly indexes = new Map<string, number>();

  /** `key` keeps apart two uses of one text. */
  add(text: string, key = text): number {
    if (!this.indexes.has(key)) this.indexes.set(key, this.strings.push(text) - 1);
    return this.indexes.get(key)!;
  }

  encode(value: Value): { type: number; data: number } {
    if (typeof value === 'string') return { type: 3, data: this.add(value) };
    if (typeof value === 'boolean') return { type: 0x12, data: value ? 0xffffffff : 0 };
    if (typeof value === 'number') return { type: 0x10, data: value };
    return 'typed' in value ? this.encode(value.typed) : value;
  }

  chunk(asUtf8: PoolEncoding): Uint8Array {
    const offsets = new ByteWriter();
    const data = new ByteWriter();
    for (const text of this.strings) {
      offsets.u32(data.length);
      if (asUtf8) {
        const bytes = asUtf8 === 'surrogates' ? modifiedUtf8(text) : utf8(text);
        for (const length of [text.length, bytes.length])
          data.u8(...(length > 0x7f ? [0x80 | (length >> 8), length] : [length]));
        data.raw(bytes).u8(0);
      } else {
        data.u16(...(text.length > 0x7fff ? [0x8000 | (text.length >> 16), text.length] : [text.length]));
        data.raw(Buffer.from(text, 'utf16le')).u16(0);
      }
    }
    const header = new ByteWriter().u32(this.strings.length, 0, asUtf8 ? 0x100 : 0, 28 + offsets.length, 0);
    return chunk(0x0001, header, offsets.bytes(), data.align(4).bytes());
  }
}

export interface Resource {
  type: string;
  name: string;
  /** Null makes a style. */
  value: Value | null;
  language?: string;
  density?: number;
  apiLevel?: number;
  night?: boolean;
}

export type IndexForm = 'plain' | 'sparse' | 'short' | 'compact';

/** Ids go by first appearance: types from 1, entries from 0. */
export function writeResourceTable(resources: Resource[], form: IndexForm = 'plain') {
  const [values, typeNames, keys] = [new PoolWriter(), new PoolWriter(), new PoolWriter()];
  const ids = new Map<string, number>();
  const entryCounts: number[] = [];
  const configs = new Map<string, Resource[]>();
  for (const resource of resources) {
    const { type, name, language, density, apiLevel, night } = resource;
    const typeId = typeNames.add(type) + 1;
    entryCounts[typeId] ??= 0;
    if (!ids.has(`${type}/${name}`)) ids.set(`${type}/${name}`, 0x7f000000 + (typeId << 16) + entryCounts[typeId]++);
    const key = `${type} ${language} ${density} ${apiLevel} ${night}`;
    if (!configs.has(key)) configs.set(key, []);
    configs.get(key)!.push(resource);
  }
  const idOf = (name: string) => ids.get(name)!;

  const typeChunks = [...configs.values()].map((members) => {
    const { type, language = '\0\0', density = 0, apiLevel = 0, night } = members[0];
    const typeId = typeNames.add(type) + 1;
    const entries = new ByteWriter();
    const offsets = new Map<number, number>();
    for (const { name, value } of members) {
      offsets.set(idOf(`${type}/${name}`) & 0xffff, entries.length);
      const encoded = value === null ? null : values.encode(value);
      if (!encoded) entries.u16(16, 1).u32(keys.add(name), 0, 0);
      else if (form === 'compact') entries.u16(keys.add(name), 8 | (encoded.type << 8)).u32(encoded.data);
      else entries.u16(8, 0).u32(keys.add(name)).u16(8).u8(0, encoded.type).u32(encoded.data);
    }
    const index = new ByteWriter();
    for (let i = 0; i < entryCounts[typeId]; i++) {
      const offset = offsets.get(i);
      if (form === 'short') index.u16(offset === undefined ? 0xffff : offset / 4);
      else if (form !== 'sparse') index.u32(offset ?? 0xffffffff);
      else if (offset !== undefined) index.u16(i, offset / 4);
    }
    const header = new ByteWriter().u8(typeId, { sparse: 1, short: 2, plain: 0, compact: 0 }[form], 0, 0);
    header.u32(form === 'sparse' ? offsets.size : entryCounts[typeId], 84 + index.align(4).length);
    header.u32(64, 0).raw(utf8(language)).u16(0, 0, density).zeros(8);
    header
      .u16(apiLevel, 0)
      .u8(0, night ? 0x20 : 0)
      .zeros(34);
    return chunk(0x0201, header, index.bytes(), entries.bytes());
  });

  const [typePool, keyPool] = [typeNames.chunk(false), keys.chunk(true)];
  const packageHeader = new ByteWriter()
    .u32(0x7f)
    .zeros(256)
    .u32(288, 0, 288 + typePool.length, 0, 0);
  const owner = chunk(0x0200, packageHeader, typePool, keyPool, ...typeChunks);
  return { bytes: chunk(0x0002, new ByteWriter().u32(1), values.chunk('surrogates'), owner), idOf };
}
