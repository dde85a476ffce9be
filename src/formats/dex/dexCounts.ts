import { FormatError } from '../errors';
import type { Job } from '../job';
import { ClassDef, CODE_LENGTH_OFFSET, readUlebs } from './dexEncoding';
import { DEX_ITEM_BYTES } from './dexHeader';
import type { DexTables } from './dexTables';

export const NOT_DEFINED = -1;

/** What a DEX holds for each of its types, by type index. */
export interface TypeColumns {
  /** The index of its class definition, or NOT_DEFINED where the type is only referenced. */
  classDefs: Int32Array;
  methods: Int32Array;
  /** The length of its methods' instructions, from the headers before them. The instructions are never read. */
  codeBytes: Int32Array;
  /** Entries of the method id table that belong to it. */
  references: Int32Array;
}

export interface DexCounts extends TypeColumns {
  definedMethods: number;
  definedFields: number;
}

// Looking at the clock costs as much as reading a small class.
const CLASS_BATCH = 128;
const METHOD_BATCH = 16_384;
const MAX_INT32 = 0x7fffffff;

export async function countTypes(dex: DexTables, job: Job): Promise<DexCounts> {
  const { types, classes, methods } = dex.header;
  const column = () => new Int32Array(types.count);
  const counts: DexCounts = {
    classDefs: column().fill(NOT_DEFINED),
    methods: column(),
    codeBytes: column(),
    references: column(),
    definedMethods: 0,
    definedFields: 0,
  };
  for (const [total, batch, count] of [
    [classes.count, CLASS_BATCH, countMembers],
    [methods.count, METHOD_BATCH, countReferences],
  ] as const) {
    for (let from = 0; from < total; from += batch) {
      count(dex, from, Math.min(total, from + batch), counts);
      if (job.due) await job.checkpoint();
    }
  }
  return counts;
}

/** An index spends most of its time here, so a member costs no call, and numbers that are not needed are stepped over. */
function countMembers({ header, bytes, words }: DexTables, from: number, to: number, counts: DexCounts): void {
  const { classDefs, methods: methodsOf, codeBytes: codeBytesOf } = counts;
  const size = bytes.length;
  const lengthWord = CODE_LENGTH_OFFSET >>> 2;
  const read = [0, 0, 0, 0];
  for (let classDef = from; classDef < to; classDef++) {
    const definition = (header.classes.offset + classDef * DEX_ITEM_BYTES.classes) >>> 2;
    const type = words[definition + ClassDef.type];
    if (classDefs[type] !== NOT_DEFINED) throw new FormatError('a class is defined twice, or has no type');
    classDefs[type] = classDef;
    let at = words[definition + ClassDef.data];
    if (at === 0) continue;
    at = readUlebs(bytes, at, 4, read);
    const fields = read[0] + read[1];
    const methods = read[2] + read[3];
    // Each member has an id of its own, which also bounds the work on a hostile file.
    if (
      (counts.definedFields += fields) > header.fields.count ||
      (counts.definedMethods += methods) > header.methods.count
    ) {
      throw new FormatError('its classes have more members than the file has ids');
    }
    // A field is an id step and flags. A method is those, and the offset of its code.
    for (let left = 2 * fields; left > 0; left--) {
      if (bytes[at++] > 0x7f && bytes[at++] > 0x7f && bytes[at++] > 0x7f && bytes[at++] > 0x7f) at++;
    }
    let codeBytes = 0;
    for (let left = methods; left > 0; left--) {
      if (bytes[at++] > 0x7f && bytes[at++] > 0x7f && bytes[at++] > 0x7f && bytes[at++] > 0x7f) at++;
      if (bytes[at++] > 0x7f && bytes[at++] > 0x7f && bytes[at++] > 0x7f && bytes[at++] > 0x7f) at++;
      let code = bytes[at++];
      if (code > 0x7f) code = (code & 0x7f) | (bytes[at++] << 7);
      if (code > 0x3fff) code = (code & 0x3fff) | (bytes[at++] << 14);
      if (code > 0x1fffff) code = (code & 0x1fffff) | (bytes[at++] << 21);
      if (code > 0xfffffff) code = ((code & 0xfffffff) | (bytes[at++] << 28)) >>> 0;
      if (code === 0) continue;
      const length = words[(code >>> 2) + lengthWord] * 2;
      // Past the end, the length is not a number and the comparison fails too.
      if (code & 3 || !(code + length <= size)) throw new FormatError('a method does not fit in the file');
      codeBytes += length;
    }
    if (at > size) throw new FormatError('it is cut short');
    if (codeBytes > MAX_INT32) throw new FormatError('its methods overlap');
    methodsOf[type] = methods;
    codeBytesOf[type] = codeBytes;
  }
}

function countReferences({ header, halves }: DexTables, from: number, to: number, { references }: DexCounts): void {
  const stride = DEX_ITEM_BYTES.methods >>> 1;
  const first = header.methods.offset >>> 1;
  // Ids are sorted by their type, so each type's are counted together.
  for (let at = first + from * stride, end = first + to * stride; at < end;) {
    const start = at;
    const type = halves[at];
    do at += stride;
    while (at < end && halves[at] === type);
    if (type >= header.types.count) throw new FormatError('it points past its table of types');
    references[type] += (at - start) / stride;
  }
}
