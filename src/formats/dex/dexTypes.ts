import { DEX_ITEM_BYTES } from './dexHeader';
import { ClassDef, type DexTables } from './dexTables';
import { FormatError } from '../errors';
import type { Job } from '../job';
import { enforce } from '../limits';

/** What a DEX holds for each of its types, by type index. */
export interface DexTypes {
  descriptors: string[];
  /** The index of its class definition, or -1 where the type is only referenced. */
  classDefs: Int32Array;
  methods: Uint32Array;
  codeBytes: Uint32Array;
  /** Entries of the method id table that belong to it. */
  references: Uint32Array;
  definedMethods: number;
  definedFields: number;
  nameCharacters: number;
}

// Looking at the clock costs as much as reading a small class.
const BATCH = 128;

export async function readDexTypes(dex: DexTables, job: Job): Promise<DexTypes> {
  const { types, classes, methods } = dex.header;

  const found: DexTypes = {
    descriptors: [],
    classDefs: new Int32Array(types.count).fill(-1),
    methods: new Uint32Array(types.count),
    codeBytes: new Uint32Array(types.count),
    references: new Uint32Array(types.count),
    definedMethods: 0,
    definedFields: 0,
    nameCharacters: 0,
  };
  const inBatches = async (count: number, batch: number, run: (from: number, to: number) => void) => {
    for (let from = 0; from < count; from += batch) {
      run(from, Math.min(count, from + batch));
      if (job.due) await job.checkpoint();
    }
  };

  await inBatches(types.count, BATCH, (from, to) => {
    const { descriptors } = found;
    const first = types.offset >>> 2;
    let longest = 0;
    for (let type = from; type < to; type++) {
      const { length } = (descriptors[type] = dex.string(dex.words[first + type]));
      if (length > longest) longest = length;
      found.nameCharacters += length;
    }
    enforce('nameLength', longest);
    if (found.nameCharacters > dex.bytes.length) throw new FormatError('its type names overlap');
  });
  await inBatches(classes.count, BATCH, (from, to) => {
    for (let classDef = from; classDef < to; classDef++) countClass(dex, classDef, found);
  });
  await inBatches(methods.count, BATCH * 64, (from, to) => countReferences(dex, from, to, found.references));
  return found;
}

function countClass(dex: DexTables, classDef: number, found: DexTypes): void {
  const { header, words } = dex;
  const at = (header.classes.offset + classDef * DEX_ITEM_BYTES.classes) >>> 2;
  const type = words[at + ClassDef.type];
  if (found.classDefs[type] !== -1) throw new FormatError('a class is defined twice, or has no type');
  const { fields, methods, values } = dex.classData(words[at + ClassDef.data]);
  let codeBytes = 0;
  for (let i = fields * 2 + 2, end = i + methods * 3; i < end; i += 3) {
    const codeOffset = values[i];
    if (codeOffset !== 0) codeBytes += dex.codeBytes(codeOffset);
  }
  found.classDefs[type] = classDef;
  found.methods[type] = methods;
  found.codeBytes[type] = codeBytes;
  found.definedMethods += methods;
  found.definedFields += fields;
  // Each member has an id of its own, which also bounds the work on a hostile file.
  if (found.definedMethods > header.methods.count || found.definedFields > header.fields.count) {
    throw new FormatError('its classes have more members than the file has ids');
  }
}

function countReferences({ header, halves }: DexTables, from: number, to: number, references: Uint32Array): void {
  const stride = DEX_ITEM_BYTES.methods >>> 1;
  const first = header.methods.offset >>> 1;
  const typeCount = references.length;
  for (let at = first + from * stride, end = first + to * stride; at < end; at += stride) {
    const type = halves[at];
    if (type >= typeCount) throw new FormatError('it points past its table of types');
    references[type]++;
  }
}
