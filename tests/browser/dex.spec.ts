import { writeApk } from '../../support/writers/apk';
import { element } from '../../support/writers/binaryXml';
import { noise } from '../../support/writers/byteWriter';
import { writeDex } from '../../support/writers/dex';
import { expect, linesOnScreen, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const dexOf = (names: string[], version?: string) =>
  writeDex({ version, classes: names.map((name) => ({ descriptor: `L${name};` })) });

test('goes from Overview to a package, a class and its superclass, and finds a class by search', async ({
  app,
  page,
}) => {
  await app.tap('Try a sample', /^DEX files,/, /^Packages/, /^org\.example\.trailnotes.*this app/, /^MainActivity/);
  await expect(app.text('protected void onCreate(Bundle)')).toBeVisible();
  await app.tap(/BaseActivity/);
  await expect(app.text('public abstract class')).toBeVisible();
  await expect(app.text('Not in this package')).toBeVisible();
  await app.tap('Copy class name');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('org.example.trailnotes.BaseActivity');

  await app.back(3);
  await expect(app.button(/^com\.example\.charts/)).toBeVisible();
  await page.getByRole('switch', { name: 'Show referenced classes' }).click();
  await expect(app.button(/^android 3 method refs Referenced only/)).toBeVisible();

  await app.back();
  await app.field('Search classes').fill('\tat org.example.trailnotes.map.Terrain.slope(Terrain.java:40)');
  await app.tap(/^Terrain org\.example\.trailnotes\.map classes\.dex/);
  await expect(app.text('public static native float heightAt(double, double)')).toBeVisible();
  await expect(app.text('native')).toBeVisible();
});

test('explains each file that is amiss, sorts the rows and copies the listing', async ({ app, page }) => {
  const files = {
    'classes.dex': dexOf(['a/Twice']),
    'classes2.dex': noise(200),
    'classes3.dex': dexOf(['a/Twice', 'a/B'], '039'),
    'classes5.dex': dexOf([]),
  };
  await app.open({
    name: 'app.apk',
    bytes: writeApk({ files: Object.entries(files).map(([path, data]) => ({ path, data })) }),
  });
  await app.tap('Parse warnings');
  await expect(app.text(/^classes2.dex could not be read/)).toBeVisible();
  await app.back();
  await app.tap(/^DEX files,/);
  await page.setViewportSize({ width: 390, height: 1200 });
  for (const row of [
    /^classes2.*Unknown Bad header: it does not start/,
    /^classes3.*needs Android 9/,
    /^classes5.*Not loaded.*classes4.dex is missing/,
  ]) {
    await expect(app.button(row)).toBeVisible();
  }
  await app.indexed();
  await app.tap('Sort');
  await page.getByRole('menuitem', { name: 'Classes' }).click();
  await expect
    .poll(async () => (await linesOnScreen(page)).filter((line) => /^classes\d*\.dex$/.test(line)))
    .toEqual(['classes3.dex', 'classes.dex', 'classes5.dex', 'classes2.dex']);
  await app.tap('Copy listing');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '\nclasses2.dex\t200\tUnknown\tUnknown\tUnknown\tUnknown\tUnknown\n',
  );

  await app.field('Search classes').fill('twice');
  await expect(app.button(/classes.dex Android uses this one. duplicate/)).toBeVisible();
  await expect(app.button(/classes3.dex Android uses the one in classes.dex/)).toBeVisible();
});

test('scrolls to the end of thousands of renamed classes, and says that names may be changed', async ({
  app,
  page,
}) => {
  const names = Array.from({ length: 3000 }, (_, i) => `a${i.toString(36).padStart(2, '0')}`.slice(-3)).map(
    (name, i) => (i < 2999 ? name : 'zzz'),
  );
  const components = [element('activity', { name: '.Gone' })];
  await app.open({
    name: 'app.apk',
    bytes: writeApk({ components, files: [{ path: 'classes.dex', data: dexOf([...new Set(names)]) }] }),
  });
  await app.tap(/^Components,/, /Gone/);
  await expect(app.text(/^No DEX file here defines org.example.app.Gone.*renamed/)).toBeVisible();
  await app.back(2);
  await app.tap(/^DEX files,/, /^Packages/);
  await expect(app.text(/may have been renamed/)).toBeVisible();
  await app.tap(/^\(unnamed package\)/);
  await page.mouse.move(200, 600);
  await expect
    .poll(() => page.mouse.wheel(0, 100_000).then(() => app.text('zzz').count()), { intervals: [100] })
    .toBe(1);

  // A covered list keeps its place, and draws no more rows than before.
  await app.tap(/^zzz/);
  await expect(app.text('Superclass')).toBeVisible();
  await app.back();
  await expect(app.text('zzz')).toBeInViewport();
  expect(await page.locator('button').count()).toBeLessThan(150);
});
