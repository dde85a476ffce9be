import type { DexTypes } from '../../formats/dex/dexTypes';
import type { Job } from '../../formats/job';
import { enforce, LIMITS } from '../../formats/limits';
import { binaryName, looksRenamed, splitName } from './javaNames';

export interface Totals {
  classes: number;
  methods: number;
  codeBytes: number;
  /** Method references, whether or not the method is defined here. */
  references: number;
  /** Classes that are defined or named. */
  types: number;
}

export const noTotals = (): Totals => ({ classes: 0, methods: 0, codeBytes: 0, references: 0, types: 0 });

function addTotals(sum: Totals, more: Totals): void {
  sum.classes += more.classes;
  sum.methods += more.methods;
  sum.codeBytes += more.codeBytes;
  sum.references += more.references;
  sum.types += more.types;
}

export const searchable = (name: string): string => name.toLowerCase().split('$').join('.');

export class PackageNode {
  readonly children: PackageNode[] = [];
  readonly defined: number[] = [];
  readonly referenced: number[] = [];
  /** The record that stands for each name: its first definition, or else its first reference. */
  readonly byName = new Map<string, number>();
  /** With everything below, over all files and for each. */
  readonly totals = noTotals();
  readonly fileTotals = new Map<number, Totals>();
  readonly searchPath: string;
  readonly searchName: string;

  constructor(
    readonly id: number,
    readonly name: string,
    readonly path: string,
    readonly parent: PackageNode | null,
  ) {
    this.searchPath = searchable(path);
    this.searchName = splitName(this.searchPath).simpleName;
  }
}

/** A record is one type in one DEX. These are its numbers' places in the table. */
export const Column = {
  node: 0,
  file: 1,
  /** Which DEX of a container. */
  part: 2,
  classDef: 3,
  methods: 4,
  codeBytes: 5,
  references: 6,
  /** References over all files. NONE for a reference that another record stands for. */
  allReferences: 7,
  /** The next definition of the same name. */
  twin: 8,
} as const;
export const RECORD_WIDTH = 9;
export const NONE = -1;

/** Definitions of one package with consecutive records, and their names as one text to search. */
export interface NameBlock {
  node: PackageNode;
  firstRecord: number;
  /** In lower case, with `$` as a dot, and around each a slash, which no simple name can hold. */
  text: string;
}

const BATCH = 256;
const MIN_RENAMED_CLASSES = 5;
const MIN_RENAMED_SHARE = 0.2;

/** Every class that the DEX files define or name, by package. */
export class ClassTree {
  readonly root = new PackageNode(0, '', '', null);
  readonly nodes = [this.root];
  readonly names: string[] = [];
  readonly nameBlocks: NameBlock[] = [];
  table = new Int32Array(0);
  private readonly nodesByPath = new Map<string, PackageNode>();
  private renamedClasses = 0;

  get looksObfuscated(): boolean {
    return this.renamedClasses >= Math.max(MIN_RENAMED_CLASSES, this.root.totals.classes * MIN_RENAMED_SHARE);
  }

  cell(record: number, column: number): number {
    return this.table[record * RECORD_WIDTH + column];
  }

  /** The empty path is the unnamed package, which is a child of the root like any other. */
  packageAt(path: string): PackageNode | undefined {
    return this.nodesByPath.get(path);
  }

  /** Every record that defines this name, such as `org.example.Outer$Inner`. */
  definitionsOf(name: string): number[] {
    const { packagePath, simpleName } = splitName(name);
    return this.definitionsIn(this.packageAt(packagePath), simpleName);
  }

  definitionsIn(node: PackageNode | undefined, simpleName: string): number[] {
    const records: number[] = [];
    let record = node?.byName.get(simpleName) ?? NONE;
    for (; record !== NONE && this.cell(record, Column.classDef) !== NONE; record = this.cell(record, Column.twin)) {
      // Only a hostile file defines a class more often than there can be files.
      if (records.push(record) === LIMITS.dexFiles.max) break;
    }
    return records;
  }

  /** The totals add up at every checkpoint, so the tree can be shown while this runs. */
  async add(types: DexTypes, file: number, part: number, job: Job): Promise<void> {
    const { descriptors, classDefs, references } = types;
    enforce('indexedTypes', this.names.length + descriptors.length);
    this.reserve(descriptors.length);
    const definitions = new Map<string, Batch>();
    const mentions = new Map<string, Batch>();

    for (let type = 0; type < descriptors.length; type++) {
      if (type % BATCH === 0 && job.due) await job.checkpoint();
      let descriptor = descriptors[type];
      const defined = classDefs[type] !== NONE;
      if (descriptor[0] !== 'L') {
        // An array is listed only where a method such as clone() is called on it.
        if (references[type] === 0 && !defined) continue;
        descriptor = `L${binaryName(descriptor).replace(/\./g, '/')};`;
      }
      const nameStart = descriptor.lastIndexOf('/') + 1 || 1;
      const folder = descriptor.slice(0, nameStart);
      const batches = defined ? definitions : mentions;
      let batch = batches.get(folder);
      if (!batch) {
        batch = { path: folder.slice(1, -1).replace(/\//g, '.'), defined, types: [], names: [] };
        batches.set(folder, batch);
      }
      batch.types.push(type);
      if (batch.names.push(descriptor.slice(nameStart, -1)) === BATCH) {
        batches.delete(folder);
        this.addBatch(batch, types, file, part);
      }
    }
    for (const batch of [...definitions.values(), ...mentions.values()]) {
      this.addBatch(batch, types, file, part);
      if (job.due) await job.checkpoint();
    }
  }

  private reserve(records: number): void {
    const needed = (this.names.length + records) * RECORD_WIDTH;
    if (needed <= this.table.length) return;
    const larger = new Int32Array(Math.max(needed, Math.ceil(this.table.length * 1.5)));
    larger.set(this.table);
    this.table = larger;
  }

  private ensurePackage(path: string, depth = 1): PackageNode {
    let node = this.nodesByPath.get(path);
    if (!node) {
      enforce('packageDepth', depth);
      const { packagePath, simpleName } = splitName(path);
      const parent = packagePath ? this.ensurePackage(packagePath, depth + 1) : this.root;
      enforce('indexedPackages', this.nodes.length);
      node = new PackageNode(this.nodes.length, simpleName, path, parent);
      this.nodes.push(node);
      this.nodesByPath.set(path, node);
      parent.children.push(node);
    }
    return node;
  }

  private addBatch(batch: Batch, types: DexTypes, file: number, part: number): void {
    const node = this.ensurePackage(batch.path);
    const { table, names } = this;
    const { classDefs, methods, codeBytes, references } = types;
    const { byName } = node;
    const totals = noTotals();
    const firstRecord = names.length;
    for (let i = 0; i < batch.types.length; i++) {
      const type = batch.types[i];
      const name = batch.names[i];
      const record = firstRecord + i;
      const at = record * RECORD_WIDTH;
      names[record] = name;
      table[at + Column.node] = node.id;
      table[at + Column.file] = file;
      table[at + Column.part] = part;
      table[at + Column.classDef] = classDefs[type];
      table[at + Column.twin] = NONE;
      totals.methods += table[at + Column.methods] = methods[type];
      totals.codeBytes += table[at + Column.codeBytes] = codeBytes[type] & 0x7fffffff;
      totals.references += table[at + Column.references] = table[at + Column.allReferences] = references[type];
      (batch.defined ? node.defined : node.referenced).push(record);
      const known = byName.get(name);
      if (known === undefined) byName.set(name, record);
      else this.join(node, known, record);
    }
    totals.types = batch.types.length;
    if (batch.defined) {
      totals.classes = totals.types;
      this.renamedClasses += batch.names.filter(looksRenamed).length;
      this.nameBlocks.push({ node, firstRecord, text: searchable(`/${batch.names.join('/')}/`) });
    }
    for (let above: PackageNode | null = node; above; above = above.parent) {
      addTotals(above.totals, totals);
      const ofFile = above.fileTotals.get(file);
      if (ofFile) addTotals(ofFile, totals);
      else above.fileTotals.set(file, { ...totals });
    }
  }

  /** Relates a new record to the one that already stands for its name. */
  private join(node: PackageNode, known: number, record: number): void {
    const { table } = this;
    const knownAt = known * RECORD_WIDTH;
    const recordAt = record * RECORD_WIDTH;
    const defines = table[recordAt + Column.classDef] !== NONE;
    if (defines && table[knownAt + Column.classDef] !== NONE) {
      table[recordAt + Column.twin] = table[knownAt + Column.twin];
      table[knownAt + Column.twin] = record;
      return;
    }
    if (defines) node.byName.set(this.names[record], record);
    const standing = (defines ? recordAt : knownAt) + Column.allReferences;
    const hidden = (defines ? knownAt : recordAt) + Column.allReferences;
    table[standing] += table[hidden];
    table[hidden] = NONE;
  }
}

/** Types of one package, all defined or all only referenced, waiting to be added together. */
interface Batch {
  path: string;
  defined: boolean;
  types: number[];
  names: string[];
}
