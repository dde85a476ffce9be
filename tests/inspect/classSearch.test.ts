import { Cancelled } from '../../src/formats/errors';
import { Job } from '../../src/formats/job';
import { MAX_HITS, type SearchResults } from '../../src/inspect/dex/classSearch';
import type { IndexView } from '../../src/inspect/dex/indexView';
import { dexOf, indexOf } from '../../support/dexFixtures';
import { newJob } from '../../support/engine';

const WRITTEN = [
  'a.PreView',
  'a.ViewHolder',
  'a.ViewHolder$1',
  'a.Outer$View',
  'b.ui.View',
  'c.view.Plain',
  'b.ui.MyError',
  'org.example.app.Steps',
  'org.example.app.-$$Lambda$Steps$x-1',
  'org.my_lib.Native$Peer',
  'ü.Größe',
  'ü.İş',
  'ü.类😀',
];
// As R8 and ProGuard name them: alike but for their case, like words of a trace, or like another's method.
const RENAMED = ['e0.P', 'e0.p', 'e0.p$a', 'e0.p.a', 'E0.p', 'at', 'a', 'E', 'be', 'kt', 'q7', 'Lq7', 'e0.kt', 'e0'];

let written: IndexView;
let renamed: IndexView;
beforeAll(async () => {
  const calls = [
    'Landroid/view/View;->draw()V',
    'Ljava/lang/ClassNotFoundException;-><init>()V',
    'Ljava/lang/System;->gc()V',
  ];
  written = (await indexOf({ 'classes.dex': dexOf(WRITTEN, calls) })).view;
  renamed = (await indexOf({ 'classes.dex': dexOf(RENAMED, calls) })).view;
});

const hitsOf = async (view: IndexView, text: string) => [...(await view.search(text, newJob())).hits];
const namesOf = async (view: IndexView, text: string) => (await hitsOf(view, text)).map((hit) => hit.className);

describe('a typed name', () => {
  test('ranks the whole simple name, then its start, any part, and the namespace', async () => {
    expect(await namesOf(written, 'view')).toEqual([
      'b.ui.View',
      'a.Outer$View',
      'android.view.View',
      'a.ViewHolder',
      'a.ViewHolder$1',
      'a.PreView',
      'c.view.Plain',
    ]);
  });

  test('puts the app’s own classes first among equals', async () => {
    expect((await namesOf(written, 'p')).slice(0, 1)).toEqual(['a.PreView']);
    expect((await namesOf(written, 'ep'))[0]).toBe('org.example.app.Steps');
  });

  test('puts the exact letter case first', async () => {
    expect((await namesOf(renamed, 'e0.p')).slice(0, 3)).toEqual(['e0.p', 'E0.p', 'e0.P']);
    expect((await namesOf(renamed, 'P'))[0]).toBe('e0.P');
  });

  test.each([
    ['  VIEWHOLDER ', 'a.ViewHolder'],
    ['b.ui.View', 'b.ui.View'],
    ['ui.Vi', 'b.ui.View'],
    ['c.view.', 'c.view.Plain'],
    ['Outer.View', 'a.Outer$View'],
    ['a.Outer.View', 'a.Outer$View'],
    ['Outer$View', 'a.Outer$View'],
    ['Lb/ui/Vi', 'b.ui.View'],
    ['b/ui/View.class', 'b.ui.View'],
    ['PreView.kt:12', 'a.PreView'],
    ['PreView.draw', 'a.PreView'],
    ['at PreView.draw(PreView.kt:3)', 'a.PreView'],
    ['GRÖßE', 'ü.Größe'],
    ['iş', 'ü.İş'],
    ['类😀', 'ü.类😀'],
  ])('finds %j first as %s', async (text, name) => {
    expect((await namesOf(written, text))[0]).toBe(name);
  });

  test.each(['', 'nothing', 'view/a', '(*', 'at b.ui.view.draw(View.java:1)', 'at x.a.PreView.draw(PreView.java:1)'])(
    'has no hit for %j',
    async (text) => {
      expect(await namesOf(written, text)).toEqual([]);
    },
  );
});

describe('a pasted line', () => {
  const slashed = (name: string) => name.replaceAll('.', '/');
  const jni = (name: string) =>
    name
      .replaceAll('_', '_1')
      .replace(/[^\w.]/g, (c) => `_0${c.charCodeAt(0).toString(16).padStart(4, '0')}`)
      .replaceAll('.', '_');
  const FRAMES: Record<string, (name: string) => string> = {
    logcat: (k) => `\tat ${k}.run(Main.java:60)`,
    'Play Console': (k) => `  at ${k}.run (Main.java:60)`,
    'R8’s source file': (k) => `at ${k}.run(r8-map-id-0acff751:12)`,
    'an unknown source': (k) => `01-06 10:00:00.1 123 123 E AndroidRuntime: \tat app//${k}.run(Unknown Source:2)`,
    'a dotted tag': (k) => `W System.err: \tat ${k}.run(SourceFile:1)`,
    'a tag that is a class': (k) => `E/a.PreView( 123): at ${k}.run(View.java:1)`,
    Javadoc: (k) => `${k}#run`,
    'a method reference': (k) => `${k}::run`,
    smali: (k) => `invoke-virtual {v0}, L${slashed(k)};->run(La/PreView;)V`,
    'a native crash': (k) => `#05 pc 0001a2b4  /data/app/~~a==/org.example.app-b==/oat/arm64/base.odex (${k}.run+124)`,
    'a JNI symbol': (k) => `#00 pc 00000c30  /data/app/x/lib/arm64/libx.so (Java_${jni(k)}_run+12) (BuildId: 1f)`,
  };
  const MESSAGES: Record<string, (name: string) => string> = {
    'a missing class': (k) => `java.lang.ClassNotFoundException: ${k}`,
    'a quoted class': (k) => `java.lang.ClassNotFoundException: Didn't find class "${k}" on path`,
    'a descriptor': (k) => `java.lang.NoClassDefFoundError: Failed resolution of: L${slashed(k)};`,
    'a cast': (k) => `java.lang.String cannot be cast to ${k}`,
    'a cast to what could be a member': (k) => `${k} cannot be cast to q7.Gone`,
    'a lock': (k) => `  - locked <0x0abc> (a ${k})`,
    'a cause': (k) => `Caused by: ${k}: it broke`,
  };
  const everyClass = async (check: (view: IndexView, name: string) => Promise<void>) => {
    for (const name of WRITTEN) await check(written, name);
    for (const name of RENAMED) await check(renamed, name);
  };

  test.each(Object.keys(FRAMES))('finds every class and its method from %s', (form) =>
    everyClass(async (view, name) => {
      expect((await hitsOf(view, FRAMES[form](name)))[0]).toMatchObject({ className: name, members: ['run'] });
    }),
  );

  test.each(Object.keys(MESSAGES))('finds every class from %s', (form) =>
    everyClass(async (view, name) => expect((await namesOf(view, MESSAGES[form](name)))[0]).toBe(name)),
  );

  test.each([
    ['b.ui.View.draw', 'draw'],
    ['at b.ui.View.<init>(View.java:1)', '<init>'],
    ['at b.ui.View.kt(View.java:1)', 'kt'],
    ['at b.ui.View.draw-impl$default(View.kt:1)', 'draw-impl$default'],
    ['ComponentInfo{b.ui/.View}: Java_b_ui_View_draw_1now__I', 'draw_now'],
  ])('%j names the member %s', async (text, member) => {
    expect((await hitsOf(written, text))[0]).toMatchObject({ className: 'b.ui.View', members: [member] });
  });

  test('takes no word of a trace for a renamed class', async () => {
    expect(await namesOf(renamed, 'E AndroidRuntime: at x.Gone.run(kt.java:1) must be a class')).toEqual([]);
    expect(await namesOf(renamed, 'q7 cannot be cast to e0')).toEqual(['q7', 'e0']);
  });
});

test.each(['\n', ' ', ''])('a whole trace, with %j between its lines, lists its classes in order', async (lineEnd) => {
  const trace = [
    'b.ui.MyError: no file "x.txt"',
    '\tat c.view.Plain.open(Plain.java:1)',
    '\tat android.view.View.draw(View.java:2)',
    '\tat a.ViewHolder$1.run(ViewHolder.java:3)',
    '\tat c.view.Plain.main(Plain.java:4)',
    '\tat com.android.internal.os.ZygoteInit.main(ZygoteInit.java:5)',
  ];
  expect(await hitsOf(written, trace.join(lineEnd))).toMatchObject([
    { className: 'b.ui.MyError', members: [] },
    { className: 'c.view.Plain', members: ['open', 'main'] },
    { className: 'a.ViewHolder$1', members: ['run'] },
    { className: 'android.view.View', members: ['draw'], defined: false },
  ]);
});

test('lists each copy of a class, the one that Android uses first, and a referenced class once', async () => {
  const data = dexOf(['a.Twice'], ['Lb/Absent;->run()V']);
  const { view } = await indexOf({ 'classes2.dex': data, 'classes.dex': data });
  const hits = await hitsOf(view, 'a.Twice cannot be cast to b.Absent');
  expect(hits.map(({ name, file }) => `${name} ${file.entry.path}`)).toEqual([
    'Twice classes.dex',
    'Twice classes2.dex',
    'Absent classes.dex',
  ]);
  expect(await namesOf(view, 'abse')).toEqual(['b.Absent']);
});

test('shows the first hits early, stops at its limit, and can be cancelled', async () => {
  const { view } = await indexOf({
    'classes.dex': dexOf(Array.from({ length: MAX_HITS + 1 }, (_, i) => `p.Many${i}`)),
  });
  const early: SearchResults[] = [];
  expect(await view.search('many', newJob(), (results) => early.push(results))).toMatchObject({
    count: MAX_HITS,
    state: 'full',
  });
  expect([...early[early.length - 1].hits]).toHaveLength(200);
  const job = new Job(async () => {});
  await expect(view.search('many', job, () => job.cancel())).rejects.toThrow(Cancelled);
});
