import { DEX_ITEM_BYTES, type DexHeader, type DexTableName } from './dexHeader';
import { ClassDef, CODE_HEADER_BYTES, DexTables, MAX_ULEB_BYTES, NO_INDEX } from './dexTables';
import { FormatError } from '../errors';
import { enforce } from '../limits';
import type { PagedBytes } from './pagedBytes';

// A Java method has at most 255 parameters.
const MAX_PARAMETERS = 255;

export interface DexField {
  name: string;
  flags: number;
  type: string;
}

export interface DexMethod {
  name: string;
  flags: number;
  parameters: string[];
  returnType: string;
  /** Null for an abstract or native method. */
  codeBytes: number | null;
}

/** Types are descriptors, such as `Ljava/lang/String;`. */
export interface DexClass {
  descriptor: string;
  flags: number;
  superclass: string | null;
  interfaces: string[];
  sourceFile: string | null;
  fields: DexField[];
  methods: DexMethod[];
}

/**
 * Reads one class without holding its file. Each table points into the next, so the reading goes in
 * rounds: all the ranges of a round are loaded together, and then parsed.
 */
export async function readDexClass(pages: PagedBytes, header: DexHeader, classDef: number): Promise<DexClass> {
  const dex = new DexTables(pages.bytes, header);
  const wantItem = (table: DexTableName, index: number) =>
    pages.want(dex.itemOffset(table, index), DEX_ITEM_BYTES[table]);
  const round = <T>(items: Iterable<T>, want: (item: T) => void) => {
    for (const item of items) want(item);
    return pages.load();
  };

  await round([classDef], (index) => wantItem('classes', index));
  const definition = (position: number) => dex.word('classes', classDef, position);
  const dataOffset = definition(ClassDef.data);
  const interfacesOffset = definition(ClassDef.interfaces);

  pages.want(interfacesOffset, 4);
  await round([dataOffset], (offset) => pages.want(offset, 4 * MAX_ULEB_BYTES));
  // The counts are right by now, though the members after them may not be loaded yet.
  const counts = dex.classData(dataOffset);
  pages.want(dataOffset, (4 + counts.fields * 2 + counts.methods * 3) * MAX_ULEB_BYTES);
  await round([interfacesOffset], (offset) => pages.want(offset, 4 + (offset && dex.wordAt(offset) * 2)));
  const { fields, methods } = listMembers(dex, dataOffset);

  for (const field of fields) wantItem('fields', field.id);
  await round(methods, ({ id, codeOffset }) => {
    wantItem('methods', id);
    pages.want(codeOffset, CODE_HEADER_BYTES);
  });
  const prototypeOf = (method: Member) => dex.half('methods', method.id, 1);
  const prototypes = new Set(methods.map(prototypeOf));
  await round(prototypes, (prototype) => wantItem('prototypes', prototype));
  await round(prototypes, (prototype) => pages.want(dex.word('prototypes', prototype, 2), 4 + MAX_PARAMETERS * 2));

  const signatures = new Map<number, number[]>();
  const types = new Set([
    definition(ClassDef.type),
    definition(ClassDef.superclass),
    ...dex.typeList(interfacesOffset),
  ]);
  for (const prototype of prototypes) {
    const parameters = dex.typeList(dex.word('prototypes', prototype, 2));
    if (parameters.length > MAX_PARAMETERS) throw new FormatError('a method has more parameters than Java allows');
    const signature = [dex.word('prototypes', prototype, 1), ...parameters];
    signatures.set(prototype, signature);
    signature.forEach((type) => types.add(type));
  }
  const fieldType = (field: Member) => dex.half('fields', field.id, 1);
  fields.forEach((field) => types.add(fieldType(field)));
  types.delete(NO_INDEX);
  await round(types, (type) => wantItem('types', type));

  const strings = new Set([definition(ClassDef.sourceFile)]);
  types.forEach((type) => strings.add(dex.word('types', type)));
  fields.forEach(({ id }) => strings.add(dex.word('fields', id, 1)));
  methods.forEach(({ id }) => strings.add(dex.word('methods', id, 1)));
  strings.delete(NO_INDEX);
  await round(strings, (index) => wantItem('strings', index));
  await round(strings, (index) => pages.want(dex.word('strings', index), MAX_ULEB_BYTES));
  await round(strings, (index) => {
    const length = dex.stringLength(index);
    enforce('nameLength', length);
    pages.want(dex.word('strings', index), MAX_ULEB_BYTES + length * 3 + 1);
  });

  const texts = new Map([...strings].map((index) => [index, dex.string(index)]));
  const text = (index: number) => texts.get(index) ?? '';
  const descriptor = (type: number) => text(dex.word('types', type));
  const superclass = definition(ClassDef.superclass);
  return {
    descriptor: descriptor(definition(ClassDef.type)),
    flags: definition(ClassDef.flags),
    superclass: superclass === NO_INDEX ? null : descriptor(superclass),
    interfaces: dex.typeList(interfacesOffset).map(descriptor),
    sourceFile: texts.get(definition(ClassDef.sourceFile)) ?? null,
    fields: fields.map((field) => ({
      name: text(dex.word('fields', field.id, 1)),
      flags: field.flags,
      type: descriptor(fieldType(field)),
    })),
    methods: methods.map((method) => {
      const [returnType, ...parameters] = (signatures.get(prototypeOf(method)) ?? []).map(descriptor);
      return {
        name: text(dex.word('methods', method.id, 1)),
        flags: method.flags,
        parameters,
        returnType,
        codeBytes: method.codeOffset === 0 ? null : dex.codeBytes(method.codeOffset),
      };
    }),
  };
}

interface Member {
  id: number;
  flags: number;
  codeOffset: number;
}

function listMembers(dex: DexTables, dataOffset: number): { fields: Member[]; methods: Member[] } {
  const { staticFields, fields, directMethods, methods, values } = dex.classData(dataOffset);
  const list = (start: number, stride: number, count: number, secondList: number) => {
    const members: Member[] = [];
    for (let i = 0, id = 0, at = start; i < count; i++, at += stride) {
      // Ids are steps from the one before, and start again in the second list.
      id = (i === secondList ? 0 : id) + values[at];
      members.push({ id, flags: values[at + 1], codeOffset: stride === 3 ? values[at + 2] : 0 });
    }
    return members;
  };
  return { fields: list(0, 2, fields, staticFields), methods: list(fields * 2, 3, methods, directMethods) };
}
