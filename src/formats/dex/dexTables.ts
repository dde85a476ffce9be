import { aligned, checkRange, fromCodeUnits, fromModifiedUtf8, halvesOf } from '../bytes';
import { DEX_ITEM_BYTES, type DexHeader, type DexTableName } from './dexHeader';
import { FormatError } from '../errors';
import { LIMITS } from '../limits';

export const NO_INDEX = 0xffffffff;
export const MAX_ULEB_BYTES = 5;
export const CODE_HEADER_BYTES = 16;

/** Word positions in a class definition. */
export const ClassDef = { type: 0, flags: 1, superclass: 2, interfaces: 3, sourceFile: 4, data: 6 } as const;

/** The four list lengths of a class's members, and the numbers that follow them. */
export interface ClassData {
  staticFields: number;
  fields: number;
  directMethods: number;
  methods: number;
  /** Index step and flags for each field, then index step, flags and code offset for each method. */
  values: number[];
}

/** Reads the tables of one DEX from its bytes. Check the header with `dexLayoutFault` first. */
export class DexTables {
  readonly bytes: Uint8Array;
  /** The same bytes as aligned numbers: without a JIT, indexing is four times faster than DataView. */
  readonly words: Uint32Array;
  readonly halves: Uint16Array;
  private readonly size: number;
  private position = 0;
  private readonly values: number[] = [];

  constructor(
    bytes: Uint8Array,
    readonly header: DexHeader,
  ) {
    this.bytes = aligned(bytes);
    this.size = bytes.length;
    this.words = new Uint32Array(this.bytes.buffer, this.bytes.byteOffset, bytes.length >>> 2);
    this.halves = halvesOf(this.bytes);
  }

  itemOffset(table: DexTableName, index: number): number {
    const { count, offset } = this.header[table];
    if (!(index < count)) throw new FormatError(`it points past its table of ${table}`);
    return offset + index * DEX_ITEM_BYTES[table];
  }

  /** The 32-bit number at this word position of a table's item. */
  word(table: DexTableName, index: number, position = 0): number {
    return this.words[(this.itemOffset(table, index) >>> 2) + position];
  }

  half(table: DexTableName, index: number, position: number): number {
    return this.halves[(this.itemOffset(table, index) >>> 1) + position];
  }

  /** A 32-bit number outside the id tables. */
  wordAt(offset: number): number {
    const value = this.words[offset / 4];
    if (value === undefined) throw new FormatError('it points to a place that is misaligned or past its end');
    return value;
  }

  /** A string's length in UTF-16 units, which its data begins with. */
  stringLength(index: number): number {
    this.position = this.word('strings', index);
    return this.readUlebs(1)[0];
  }

  /** Only names are read, so a string is cut just past their limit, which its reader can then enforce. */
  string(index: number): string {
    const { bytes } = this;
    const length = Math.min(this.stringLength(index), LIMITS.nameLength.max + 1);
    const at = this.position;
    // One byte for each unit means that it is all ASCII.
    if (bytes[at + length] === 0) return fromCodeUnits(bytes.subarray(at, at + length));
    checkRange(at, length + 1, this.size);
    return fromModifiedUtf8(bytes.subarray(at, at + length * 3)).slice(0, length);
  }

  /** The type indexes of an interface or parameter list. Offset 0 is the empty list. */
  typeList(offset: number): number[] {
    if (offset === 0) return [];
    const count = this.wordAt(offset);
    checkRange(offset + 4, count * 2, this.bytes.length);
    return Array.from(this.halves.subarray(offset / 2 + 2, offset / 2 + 2 + count));
  }

  /** The result's `values` last until the next read. Offset 0 is a class without members. */
  classData(offset: number): ClassData {
    if (offset === 0) return { staticFields: 0, fields: 0, directMethods: 0, methods: 0, values: this.values };
    this.position = offset;
    const counts = this.readUlebs(4);
    const staticFields = counts[0];
    const directMethods = counts[2];
    const fields = staticFields + counts[1];
    const methods = directMethods + counts[3];
    if (fields > this.header.fields.count || methods > this.header.methods.count) {
      throw new FormatError('a class has more members than the file has ids');
    }
    return { staticFields, fields, directMethods, methods, values: this.readUlebs(fields * 2 + methods * 3) };
  }

  /** The length of a method's instructions, from the header before them. The instructions are never read. */
  codeBytes(codeOffset: number): number {
    const length = this.words[(codeOffset >>> 2) + 3] * 2;
    // Past the end, the length is not a number and the comparison fails too.
    if (codeOffset & 3 || !(codeOffset + length <= this.size))
      throw new FormatError('a method does not fit in the file');
    return length;
  }

  /** Unrolled, since an index spends most of its time here. */
  private readUlebs(count: number): number[] {
    const { bytes, values } = this;
    let at = this.position;
    for (let i = 0; i < count; i++) {
      let value = bytes[at++];
      if (value > 0x7f) {
        value = (value & 0x7f) | (bytes[at++] << 7);
        if (value > 0x3fff) {
          value = (value & 0x3fff) | (bytes[at++] << 14);
          if (value > 0x1fffff) {
            value = (value & 0x1fffff) | (bytes[at++] << 21);
            if (value > 0xfffffff) value = ((value & 0xfffffff) | (bytes[at++] << 28)) >>> 0;
          }
        }
      }
      values[i] = value;
    }
    if (at > this.size) throw new FormatError('it is cut short');
    this.position = at;
    return values;
  }
}
