import { buf as adler32 } from 'adler-32';
import { ByteWriter, modifiedUtf8, noise, utf8 } from './byteWriter';

export interface MemberSpec {
  /** "count:I" or "run(IJ)V". */
  signature: string;
  flags?: number;
  /** An even number. A method without it has no code. */
  codeBytes?: number;
}

export interface ClassSpec {
  descriptor: string;
  flags?: number;
  superclass?: string | null;
  interfaces?: string[];
  sourceFile?: string;
  members?: MemberSpec[];
}

export interface DexSpec {
  classes: ClassSpec[];
  /** Methods that are only referenced, as "Lowner;->name()V". */
  calls?: string[];
  strings?: string[];
  version?: string;
}

const NONE = 0xffffffff;
const [PRIVATE, STATIC] = [0x2, 0x8];
const FILLER = noise(1 << 17, 7, 12);

function parseMember(owner: string, { signature, flags = 1, codeBytes }: MemberSpec) {
  const [, name, list, type] = /^([^(:]+)(?::|\((.*)\))(.+)$/.exec(signature)!;
  const parameters = list === undefined ? null : (list.match(/\[*(L[^;]+;|.)/g) ?? ([] as string[]));
  const isFirstList = (flags & STATIC) !== 0 || (parameters !== null && ((flags & PRIVATE) !== 0 || name === '<init>'));
  const prototype = [type, ...(parameters ?? [])].join('\0');
  return {
    owner,
    name,
    type,
    parameters,
    flags,
    codeBytes,
    isFirstList,
    prototype,
    key: `${owner}\0${name}\0${prototype}`,
  };
}
type Member = ReturnType<typeof parseMember>;

/** Sorted and numbered, as every id table must be. */
const idTable = (keys: string[]) => new Map([...new Set(keys)].sort().map((key, id) => [key, id]));

const shorty = (types: string[]) => types.map((type) => (type.length > 1 ? 'L' : type)).join('');

/** Method bodies are filler of the right length. `container` places the DEX inside a version 041 file. */
export function writeDex(spec: DexSpec, container?: { start: number; size: number }): Uint8Array {
  const classes = spec.classes.map(({ members = [], superclass = 'Ljava/lang/Object;', interfaces = [], ...rest }) => ({
    ...rest,
    superclass,
    interfaces,
    members: members.map((member) => parseMember(rest.descriptor, member)),
  }));
  const called = (spec.calls ?? []).map((call) => parseMember(call.split('->')[0], { signature: call.split('->')[1] }));
  const members = [...classes.flatMap((each) => each.members), ...called];
  const memberOf = new Map(members.map((member) => [member.key, member]));
  const fieldIds = idTable(members.filter((member) => !member.parameters).map((member) => member.key));
  const methodIds = idTable(members.filter((member) => member.parameters).map((member) => member.key));
  const prototypes = idTable(members.filter((member) => member.parameters).map((member) => member.prototype));
  const types = idTable([
    ...classes.flatMap((each) => [each.descriptor, ...(each.superclass ? [each.superclass] : []), ...each.interfaces]),
    ...members.flatMap((member) => [member.owner, member.type, ...(member.parameters ?? [])]),
  ]);
  const strings = idTable([
    ...types.keys(),
    ...members.map((member) => member.name),
    ...[...prototypes.keys()].map((prototype) => shorty(prototype.split('\0'))),
    ...classes.flatMap((each) => each.sourceFile ?? []),
    ...(spec.strings ?? []),
  ]);
  const typeId = (type: string) => types.get(type)!;
  const stringId = (text: string) => strings.get(text)!;

  const start = container?.start ?? 0;
  const headerBytes = container ? 0x78 : 0x70;
  const map = [[0, 1, start]];
  let dataStart = start + headerBytes;
  const counts = [strings.size, types.size, prototypes.size, fieldIds.size, methodIds.size, classes.length];
  const tables = [4, 4, 12, 8, 8, 32].flatMap((itemBytes, i) => {
    const offset = counts[i] && dataStart;
    if (counts[i]) map.push([i + 1, counts[i], offset]);
    dataStart += counts[i] * itemBytes;
    return [counts[i], offset];
  });

  const data = new ByteWriter();
  function section<T>(type: number, items: T[], alignment: number, write: (item: T) => void): Map<T, number> {
    if (items.length > 0) map.push([type, items.length, dataStart + data.align(alignment).length]);
    return new Map(
      items.map((item) => {
        const offset = dataStart + data.align(alignment).length;
        write(item);
        return [item, offset];
      }),
    );
  }
  const code = section(
    0x2001,
    members.filter((member) => member.codeBytes),
    4,
    ({ codeBytes = 0 }) => {
      const from = (data.length * 31) % (FILLER.length / 2);
      data
        .u16(1, 1, 0, 0)
        .u32(0, codeBytes / 2)
        .raw(FILLER.subarray(from, from + codeBytes));
    },
  );
  const listOf = (names: string[]) => names.join('\0');
  const lists = [...prototypes.keys()].map((key) => listOf(key.split('\0').slice(1)));
  const allLists = [...new Set([...lists, ...classes.map((each) => listOf(each.interfaces))])].filter(Boolean);
  const typeLists = section(0x1001, allLists, 4, (list) =>
    data.u32(list.split('\0').length).u16(...list.split('\0').map(typeId)),
  );
  const stringData = section(0x2002, [...strings.keys()], 1, (text) =>
    data.uleb(text.length).raw(modifiedUtf8(text)).u8(0),
  );
  const classData = section(
    0x2000,
    classes.filter((each) => each.members.length > 0),
    1,
    (each) => {
      const idOf = (member: Member) => (member.parameters ? methodIds : fieldIds).get(member.key)!;
      const groups = [0, 1, 2, 3].map((group) =>
        each.members
          .filter((member) => (member.parameters ? 2 : 0) + (member.isFirstList ? 0 : 1) === group)
          .sort((a, b) => idOf(a) - idOf(b)),
      );
      data.uleb(...groups.map((group) => group.length));
      for (const group of groups) {
        group.forEach((member, i) => {
          data.uleb(idOf(member) - (i > 0 ? idOf(group[i - 1]) : 0), member.flags);
          if (member.parameters) data.uleb(code.get(member) ?? 0);
        });
      }
    },
  );
  const mapOffset = section(0x1000, [map], 4, () => data.u32(map.length, ...map.flat())).get(map)!;

  const out = new ByteWriter().raw(utf8(`dex\n${container ? '041' : (spec.version ?? '035')}\0`)).zeros(24);
  out.u32(dataStart - start + data.length, headerBytes, 0x12345678, 0, 0, mapOffset, ...tables, data.length, dataStart);
  if (container) out.u32(container.size, start);
  for (const offset of stringData.values()) out.u32(offset);
  for (const type of types.keys()) out.u32(stringId(type));
  for (const key of prototypes.keys()) {
    const [returned, ...parameters] = key.split('\0');
    out.u32(stringId(shorty([returned, ...parameters])), typeId(returned), typeLists.get(listOf(parameters)) ?? 0);
  }
  for (const key of [...fieldIds.keys(), ...methodIds.keys()]) {
    const { owner, name, type, parameters, prototype } = memberOf.get(key)!;
    out.u16(typeId(owner), parameters ? prototypes.get(prototype)! : typeId(type)).u32(stringId(name));
  }
  for (const each of classes) {
    const { descriptor, flags = 1, superclass, interfaces, sourceFile } = each;
    out.u32(typeId(descriptor), flags, superclass ? typeId(superclass) : NONE, typeLists.get(listOf(interfaces)) ?? 0);
    out.u32(sourceFile ? stringId(sourceFile) : NONE, 0, classData.get(each) ?? 0, 0);
  }
  const bytes = out.raw(data.bytes()).bytes();
  new DataView(bytes.buffer).setInt32(8, adler32(bytes.subarray(12)), true);
  return bytes;
}

export function writeDexContainer(specs: DexSpec[]): Uint8Array {
  const size = specs.reduce((sum, spec) => sum + writeDex(spec, { start: 0, size: 0 }).length, 0);
  const out = new ByteWriter();
  for (const spec of specs) out.raw(writeDex(spec, { start: out.length, size }));
  return out.bytes();
}
