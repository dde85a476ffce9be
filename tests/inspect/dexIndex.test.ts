import { MemoryDevice } from '../../src/device/memory';
import {
  classRow,
  ownPackagePath,
  qualifiedName,
  totalsOf,
  treeRows,
  type TreeView,
} from '../../src/inspect/dex/classRows';
import { searchClasses } from '../../src/inspect/dex/classSearch';
import type { PackageNode } from '../../src/inspect/dex/classTree';
import { flagsOf } from '../../src/DexFileFlags';
import { countIn } from '../../src/inspect/dex/dexFiles';
import type { DexIndex } from '../../src/inspect/dex/dexIndex';
import { classKind, fieldSignature, methodSignature } from '../../src/inspect/dex/javaNames';
import { sumOf } from '../../src/inspect/lists';
import { flatReportOf, indexed, newJob, openInMemory, patched, reportOf, until } from '../../support/engine';
import { writeApk } from '../../support/writers/apk';
import { noise } from '../../support/writers/byteWriter';
import { writeDex, writeDexContainer, type DexSpec } from '../../support/writers/dex';

/** Each class gets as many methods as its place in the list. */
const specOf = (names: string[], calls: string[] = []): DexSpec => ({
  calls,
  classes: names.map((name, i) => ({
    descriptor: `L${name.replace(/\./g, '/')};`,
    members: Array.from({ length: (i % 7) + 1 }, (_, m) => ({ signature: `m${m}()V`, codeBytes: 20 })),
  })),
});
const dexOf = (names: string[], calls?: string[]) => writeDex(specOf(names, calls));
const apkOf = (files: Record<string, Uint8Array>) =>
  writeApk({ files: Object.entries(files).map(([path, data]) => ({ path, data })) });

async function indexOf(files: Record<string, Uint8Array>, device?: MemoryDevice) {
  const { opened } = await openInMemory(apkOf(files), device);
  const index = opened.dexIndex()!;
  await indexed(index);
  return index;
}

const ALL: TreeView = { file: null, withReferenced: false, sort: 'name' };
const rowsOf = ({ tree, files }: DexIndex, node: PackageNode, view = ALL) => [...treeRows(tree, files, node, view)];
const labelsOf = (index: DexIndex, path: string | null, view?: Partial<TreeView>) =>
  rowsOf(index, path === null ? index.tree.root : index.tree.packageAt(path)!, { ...ALL, ...view }).map((row) =>
    row.kind === 'package' ? row.label : row.name,
  );
const hitsOf = ({ tree, files }: DexIndex, query: string, ownPath: string | null = null) => [
  ...searchClasses(tree, files, query, ownPath),
];

const TWO_FILES = {
  'classes.dex': dexOf(
    ['org.example.app.Main', 'org.example.app.ui.Row', 'com.lib.deep.Util', 'Bare', 'org.example.app.Shared'],
    ['Landroid/util/Log;->d()V', 'Landroid/util/Log;->e()V', 'Lcom/other/Late;->m0()V', '[I->clone()V'],
  ),
  'classes2.dex': dexOf(
    ['com.other.Late', 'org.example.app.Shared'],
    ['Landroid/util/Log;->d()V', 'Lorg/example/app/Main;->m0()V', '[Lcom/other/Late;->clone()V'],
  ),
};

describe('the files', () => {
  test('are in numeric order, and not loaded after a gap or under an ignored name', async () => {
    const names = [
      'classes10.dex',
      'classes02.dex',
      'classes2.dex',
      'classes.dex',
      'classes1.dex',
      'classes4.dex',
      'assets/classes3.dex',
    ];
    const { dexFiles } = await flatReportOf(apkOf(Object.fromEntries(names.map((name) => [name, dexOf([])]))));
    const [gap, ignored] = [expect.stringContaining('classes3.dex is missing'), expect.stringContaining('loads only')];
    expect(dexFiles.map((file) => [file.name, file.notLoaded])).toEqual([
      ['classes.dex', null],
      ['classes2.dex', null],
      ['classes4.dex', gap],
      ['classes10.dex', gap],
      ['classes02.dex', ignored],
      ['classes1.dex', ignored],
    ]);
  });

  test.each([
    ['037', null],
    ['039', 'DEX 039 needs Android 9, but the package installs from Android 7.0.'],
    ['036', 'No known Android loads DEX version 036.'],
  ])('of version %s, with a minimum SDK of 24', async (version, problem) => {
    const report = await reportOf(apkOf({ 'classes.dex': writeDex({ classes: [], version }) }));
    expect(flagsOf(report.dexFiles.found[0], report, undefined)[0]?.explanation ?? null).toBe(problem);
  });

  test('count every DEX of a container', async () => {
    const index = await indexOf({
      'classes.dex': writeDexContainer([specOf(['a.One']), specOf(['a.Two', 'b.Three'])]),
    });
    const [file] = index.files;
    expect([file.version, countIn(file, 'classes').value, countIn(file, 'methods').value]).toEqual(['041', 3, 4]);
    expect((await index.readClass(index.tree.definitionsOf('b.Three')[0])).methods).toHaveLength(2);
    expect(await index.checksumHolds(index.files[0], newJob())).toBe(true);
  });

  test('each report their own damage, and hide no other', async () => {
    const good = dexOf(['a.Good']);
    const classDefs = new DataView(good.buffer).getUint32(0x64, true);
    const index = await indexOf({
      'classes.dex': noise(300),
      'classes2.dex': good.subarray(0, -8),
      'classes3.dex': patched(good, classDefs + 24, 0x7fffffff),
      'classes4.dex': patched(patched(good, 8, 0), 0x34, 2),
    });
    const results = index.files.map((file) => index.state.getState().results.get(file.id));
    expect(results.map((result) => result?.fault)).toEqual([
      'it does not start with the DEX signature',
      'it is shorter than its header says',
      'it is cut short',
      undefined,
    ]);
    expect(results[3]?.summary).toMatchObject({ definedMethods: 1, sections: null });
    expect(index.tree.root.totals.classes).toBe(1);
    expect(await index.checksumHolds(index.files[3], newJob())).toBe(false);
  });
});

describe('the tree', () => {
  test.each([null, 0, 1].flatMap((file) => [false, true].map((withReferenced) => ({ file, withReferenced }))))(
    'adds up to its parents and to the files: %j',
    async (options) => {
      const index = await indexOf(TWO_FILES);
      const view = { ...ALL, ...options };
      const measures = ['classes', 'methods', 'codeBytes', ...(view.withReferenced ? ['references'] : [])];
      (function check(node: PackageNode) {
        const rows = rowsOf(index, node, view);
        const parts = rows.map((row) =>
          row.kind === 'package' ? row.totals : { ...row, classes: Number(row.defined) },
        );
        for (const measure of measures)
          expect(sumOf(parts, (part) => part[measure])).toBe(totalsOf(node, view.file)[measure]);
        for (const row of rows) if (row.kind === 'package') check(row.node);
      })(index.tree.root);

      const files = index.files.filter((_, i) => view.file === null || i === view.file);
      expect(totalsOf(index.tree.root, view.file)).toMatchObject({
        classes: sumOf(files, (file) => countIn(file, 'classes').value!),
        references: sumOf(files, (file) => countIn(file, 'methods').value!),
        methods: sumOf(files, (file) => index.state.getState().results.get(file.id)!.summary!.definedMethods),
      });
    },
  );

  test('folds chains, sorts, and adds what is only referenced', async () => {
    const index = await indexOf(TWO_FILES);
    expect(labelsOf(index, null)).toEqual(['(unnamed package)', 'com', 'org.example.app']);
    expect(labelsOf(index, null, { sort: 'size' })).toEqual(['org.example.app', 'com', '(unnamed package)']);
    expect(labelsOf(index, null, { file: 1 })).toEqual(['com.other', 'org.example.app']);
    expect(labelsOf(index, null, { withReferenced: true })).toEqual([
      '(unnamed package)',
      'android.util',
      'com',
      'java.lang',
      'org.example.app',
    ]);
    expect(labelsOf(index, 'org.example.app', { sort: 'methods' })).toEqual(['ui', 'Shared', 'Shared', 'Main']);
    expect(rowsOf(index, index.tree.packageAt('android.util')!, { ...ALL, withReferenced: true })).toMatchObject([
      { name: 'Log', defined: false, references: 3 },
    ]);
  });

  test('marks a class that two files define with the one that Android uses, whichever is read first', async () => {
    const { opened } = await openInMemory(apkOf({ ...TWO_FILES, 'classes9.dex': TWO_FILES['classes2.dex'] }));
    const index = opened.dexIndex()!;
    index.prefer(index.files[2]);
    await indexed(index);
    expect([...index.state.getState().results.keys()][0]).toBe(index.files[2].id);
    const used = (name: string) =>
      index.tree
        .definitionsOf(name)
        .map((record) => classRow(index.tree, index.files, record).duplicate?.used?.entry.path);
    expect(used('org.example.app.Shared')).toEqual(['classes.dex', 'classes.dex', 'classes.dex']);
    expect(used('com.other.Late')).toEqual(['classes2.dex', 'classes2.dex']);
    expect(used('org.example.app.Main')).toEqual([undefined]);
  });

  test('gives thousands of renamed classes one row, and notices them', async () => {
    const index = await indexOf({ 'classes.dex': dexOf(Array.from({ length: 3000 }, (_, i) => `a${i.toString(36)}`)) });
    expect([labelsOf(index, null), labelsOf(index, '').length, index.tree.looksObfuscated]).toEqual([
      ['(unnamed package)'],
      3000,
      true,
    ]);
    expect(hitsOf(index, 'AZZ').map(qualifiedName)).toEqual(['azz']);
    expect((await indexOf(TWO_FILES)).tree.looksObfuscated).toBe(false);
  });

  test('finds the app’s own package, also under a variant’s suffix', async () => {
    const { tree } = await indexOf(TWO_FILES);
    const names = ['org.example.app', 'org.example.app.debug', 'org.example.other', ''];
    expect(names.map((name) => ownPackagePath(tree, name))).toEqual(['org.example.app', 'org.example.app', null, null]);
  });
});

describe('search', () => {
  const NAMES = [
    'a.PreView',
    'a.ViewHolder',
    'a.ViewHolder$1',
    'a.Outer$View',
    'b.ui.View',
    'c.view.Plain',
    'b.ui.MyError',
    'ü.Größe',
    'ü.İş',
    'ü.类😀',
  ];
  let index: DexIndex;
  beforeAll(async () => {
    index = await indexOf({ 'classes.dex': dexOf(NAMES) });
  });

  test('ranks the whole simple name, then its start, any part, and the package', () => {
    expect(hitsOf(index, 'view').map(qualifiedName)).toEqual([
      'b.ui.View',
      'a.Outer$View',
      'a.ViewHolder',
      'a.ViewHolder$1',
      'a.PreView',
      'c.view.Plain',
    ]);
  });

  test('puts the app’s own classes first among equals', () => {
    expect(hitsOf(index, 'e', 'ü')[0].name).toBe('Größe');
  });

  test.each([
    ['  VIEWHOLDER ', 'a.ViewHolder'],
    ['b.ui.View', 'b.ui.View'],
    ['ui.Vi', 'b.ui.View'],
    ['c.view.', 'c.view.Plain'],
    ['Outer.View', 'a.Outer$View'],
    ['a.Outer.View', 'a.Outer$View'],
    ['Outer$View', 'a.Outer$View'],
    ['Lb/ui/View;', 'b.ui.View'],
    ['Lb/ui/Vi', 'b.ui.View'],
    ['[Lb/ui/View;->draw(La/PreView;)V', 'b.ui.View'],
    ['b/ui/View.class', 'b.ui.View'],
    ['PreView.kt:12', 'a.PreView'],
    ['\tat a.ViewHolder$1.run(ViewHolder.java:12)', 'a.ViewHolder$1'],
    ['01-06 10:00:00.1 E AndroidRuntime: \tat app//b.ui.View.<init>(Unknown Source:2)', 'b.ui.View'],
    ['Caused by: b.ui.MyError: it broke', 'b.ui.MyError'],
    ['Caused by: b.ui.MyError: no file "x.txt" in a.B.c()', 'b.ui.MyError'],
    ['java.lang.ClassNotFoundException: Didn\'t find class "a.PreView" on path', 'a.PreView'],
    ['java.lang.NoClassDefFoundError: Failed resolution of: La/PreView;', 'a.PreView'],
    ['GRÖßE', 'ü.Größe'],
    ['类😀', 'ü.类😀'],
  ])('finds %j first as %s', (query, name) => {
    expect(hitsOf(index, query).map(qualifiedName)[0]).toBe(name);
  });

  test.each(['', 'nothing', 'Object', 'view/a', '(*'])('has no hit for %j', (query) => {
    expect(hitsOf(index, query)).toEqual([]);
  });
});

test('a class reads as Java would write it', async () => {
  const members = [
    { signature: 'MAX:[[J', flags: 0x19 },
    { signature: 'state:Ljava/util/Map$Entry;', flags: 0x42 },
    { signature: '<init>(Lp/a;)V', flags: 0x10001 },
    { signature: '<clinit>()V', flags: 0x10008 },
    { signature: 'log(I[Ljava/lang/String;)Z', flags: 0x20084 },
    { signature: 'peek()D', flags: 0x109 },
  ];
  const index = await indexOf({
    'classes.dex': writeDex({ classes: [{ descriptor: 'Lp/Shape;', flags: 0x401, members }] }),
  });
  const found = await index.readClass(index.tree.definitionsOf('p.Shape')[0]);
  const signatures = [
    ...found.fields.map(fieldSignature),
    ...found.methods.map((method) => methodSignature(method, found)),
  ];
  expect(signatures.map(({ before, name, after }) => before + name + after)).toEqual([
    'public static final long[][] MAX',
    'private volatile Map.Entry state',
    'static { }',
    'public Shape(p.a)',
    'public static native double peek()',
    'protected synchronized boolean log(int, String...)',
  ]);
  expect([0x401, 0x601, 0x2601, 0x4011].map((flags) => classKind({ ...found, flags }))).toEqual([
    'public abstract class',
    'public interface',
    'public @interface',
    'public enum',
  ]);
});

describe('the index’s storage', () => {
  test('spills to the cache, is built once, and is gone when the package closes', async () => {
    const { device, opened } = await openInMemory(apkOf(TWO_FILES));
    expect(device.cached.size).toBe(1);
    await indexed(opened.dexIndex()!);
    expect([device.cached.size, opened.dexIndex()]).toEqual([3, opened.dexIndex()]);
    await opened.dexIndex()!.readClass(0);
    opened.release();
    expect([device.cached.size, device.openHandles]).toEqual([0, 0]);
  });

  test('stops when the package is closed', async () => {
    const { device, opened } = await openInMemory(apkOf(TWO_FILES));
    const index = opened.dexIndex()!;
    index.state.subscribe(({ results }) => results.size === 1 && opened.release());
    await until(index.state, ({ results }) => results.size === 1);
    for (let i = 0; i < 10; i++) await device.pause();
    expect([index.state.getState().results.size, device.cached.size]).toEqual([1, 0]);
  });

  test('still gives the tree when there is no room to spill, and a class says why it cannot be read', async () => {
    const device = Object.assign(new MemoryDevice(), { cacheCapacity: apkOf(TWO_FILES).length + 10 });
    const index = await indexOf(TWO_FILES, device);
    expect([index.tree.root.totals.classes, device.cached.size]).toEqual([7, 1]);
    await expect(index.readClass(0)).rejects.toThrow('not enough storage');
  });
});
