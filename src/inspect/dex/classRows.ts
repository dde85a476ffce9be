import { Column, NONE, noTotals, RECORD_WIDTH, type ClassTree, type PackageNode, type Totals } from './classTree';
import { inOrder } from '../lists';
import type { DexFile } from '../model';
import { compareText } from '../text';

export type TreeSort = 'name' | 'methods' | 'size';

export interface TreeView {
  /** A position in the package's DEX files, or null for all of them. */
  file: number | null;
  withReferenced: boolean;
  sort: TreeSort;
}

export interface ClassRow {
  kind: 'class';
  record: number;
  name: string;
  packagePath: string;
  file: DexFile;
  defined: boolean;
  methods: number;
  codeBytes: number;
  references: number;
  /** Set where several files define the class: the one that Android uses, if it loads any of them. */
  duplicate: { used: DexFile | null } | null;
}

export interface PackageRow {
  kind: 'package';
  /** The end of a folded chain. */
  node: PackageNode;
  label: string;
  totals: Totals;
}

export type TreeRow = ClassRow | PackageRow;

export const UNNAMED_PACKAGE = '(unnamed package)';

export const qualifiedName = ({ packagePath, name }: ClassRow): string =>
  packagePath ? `${packagePath}.${name}` : name;

export const totalsOf = (node: PackageNode, file: number | null): Totals =>
  file === null ? node.totals : (node.fileTotals.get(file) ?? noTotals());

/** Android takes a class from the first file that it loads, and `files` is in that order. */
export function inOrderOfUse(tree: ClassTree, files: DexFile[], records: number[]): number[] {
  const rank = (record: number) => {
    const file = tree.cell(record, Column.file);
    return files[file].notLoaded ? files.length + file : file;
  };
  return records.sort((a, b) => rank(a) - rank(b) || a - b);
}

export function classRow(tree: ClassTree, files: DexFile[], record: number, inOneFile = false): ClassRow {
  const node = tree.nodes[tree.cell(record, Column.node)];
  const name = tree.names[record];
  const fileOf = (of: number) => files[tree.cell(of, Column.file)];
  const defined = tree.cell(record, Column.classDef) !== NONE;
  const definitions = defined ? tree.definitionsIn(node, name) : [];
  const first = definitions.length > 1 ? fileOf(inOrderOfUse(tree, files, definitions)[0]) : null;
  return {
    kind: 'class',
    record,
    name,
    packagePath: node.path,
    file: fileOf(record),
    defined,
    methods: tree.cell(record, Column.methods),
    codeBytes: tree.cell(record, Column.codeBytes),
    references: tree.cell(record, inOneFile ? Column.references : Column.allReferences),
    duplicate: first && { used: first.notLoaded ? null : first },
  };
}

const visibleTypes = (node: PackageNode, { file, withReferenced }: TreeView) =>
  totalsOf(node, file)[withReferenced ? 'types' : 'classes'];

/** A package whose whole content is one subpackage shares a row with it. */
function packageRow(first: PackageNode, view: TreeView): PackageRow {
  const count = visibleTypes(first, view);
  let node = first;
  let label = first.path === '' ? UNNAMED_PACKAGE : first.name;
  for (let only; (only = node.children.find((child) => visibleTypes(child, view) === count)); node = only) {
    label += `.${only.name}`;
  }
  return { kind: 'package', node, label, totals: { ...totalsOf(node, view.file) } };
}

function visibleRecords({ table }: ClassTree, node: PackageNode, { file, withReferenced }: TreeView): number[] {
  const records = node.defined.concat(withReferenced ? node.referenced : []);
  if (file !== null) return records.filter((record) => table[record * RECORD_WIDTH + Column.file] === file);
  return withReferenced
    ? records.filter((record) => table[record * RECORD_WIDTH + Column.allReferences] !== NONE)
    : records;
}

/** A package's subpackages, then its classes. */
export function* treeRows(tree: ClassTree, files: DexFile[], node: PackageNode, view: TreeView): Generator<TreeRow> {
  const { file, sort } = view;
  const { table, names } = tree;
  const records = visibleRecords(tree, node, view);
  const measure = sort === 'size' ? 'codeBytes' : 'methods';

  const packages = node.children
    .filter((child) => visibleTypes(child, view) > 0)
    .map((child) => ({ child, totals: totalsOf(child, file) }));
  type Package = (typeof packages)[number];
  const comparePackages = (a: Package, b: Package) =>
    (sort !== 'name' && (b.totals[measure] - a.totals[measure] || b.totals.references - a.totals.references)) ||
    compareText(a.child.name, b.child.name);
  for (const { child } of inOrder(packages, comparePackages)) yield packageRow(child, view);

  const measured = Column[measure];
  const references = file === null ? Column.allReferences : Column.references;
  const byName = (a: number, b: number) => (names[a] < names[b] ? -1 : names[a] > names[b] ? 1 : a - b);
  const byMeasure = (a: number, b: number) =>
    table[b * RECORD_WIDTH + measured] - table[a * RECORD_WIDTH + measured] ||
    table[b * RECORD_WIDTH + references] - table[a * RECORD_WIDTH + references] ||
    a - b;
  for (const record of inOrder(records, sort === 'name' ? byName : byMeasure)) {
    yield classRow(tree, files, record, file !== null);
  }
}

/** Where the app's own code is. A build variant often adds a last part to the package name, such as ".debug". */
export function ownPackagePath(tree: ClassTree, packageName: string): string | null {
  if (packageName && tree.packageAt(packageName)?.totals.classes) return packageName;
  const parent = packageName.slice(0, Math.max(0, packageName.lastIndexOf('.')));
  return parent.includes('.') && tree.packageAt(parent)?.defined.length ? parent : null;
}

export const isWithin = (path: string, ancestor: string): boolean =>
  path === ancestor || path.startsWith(`${ancestor}.`);
