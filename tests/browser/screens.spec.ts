import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { textOf } from '../../support/engine';
import { writeApk, writeSplit } from '../../support/writers/apk';
import { element } from '../../support/writers/binaryXml';
import { writeElf } from '../../support/writers/elf';
import { writeZip } from '../../support/writers/zip';
import { expect, test } from './fixtures';

const asFile = (bytes: Uint8Array, name = 'app.apk') => ({ name, bytes });

test('a manifest that cannot be decoded leaves the other screens working, and is no all-clear', async ({ app }) => {
  await app.open(
    asFile(
      writeZip([
        { path: 'AndroidManifest.xml', data: 'junk' },
        { path: 'lib/x86_64/liba.so', data: writeElf() },
      ]),
      'broken.apk',
    ),
  );
  await expect(app.text('broken.apk').first()).toBeVisible();
  for (const [card, sign] of [
    ['Permissions, Unknown', 'Manifest could not be decoded'],
    ['Components, Unknown', 'Manifest could not be decoded'],
    ['16KB, OK', 'liba.so'],
    ['DEX files, 0', 'No code'],
  ]) {
    await app.tap(card);
    await expect(app.text(sign)).toBeVisible();
    await app.back();
  }
});

test('a lone split says that it is only part of an app', async ({ app }) => {
  await app.open(asFile(writeSplit('config.en')));
  await expect(app.text(/^Only part of an app: this is the split “config.en”/)).toBeVisible();
  await expect(app.button('Parse warnings')).toHaveCount(0);
  await app.tap('16KB, –, Only part of an app');
  await expect(app.text('No native libraries')).toBeVisible();
});

test('a bundle whose manifest.json disagrees with its APK gives both', async ({ app }) => {
  await app.open(
    asFile(
      writeZip([
        { path: 'manifest.json', data: '{"package_name":"org.bank"}' },
        { path: 'a.apk', data: writeApk() },
      ]),
    ),
  );
  await expect(
    app.text('Package: manifest.json says org.bank, but the APK inside says org.example.app.'),
  ).toBeVisible();
});

test('permissions name the powers that are not requests, and can be searched', async ({ app }) => {
  const components = [
    element('service', { name: '.Watcher', permission: 'android.permission.BIND_ACCESSIBILITY_SERVICE' }),
  ];
  await app.open(asFile(writeApk({ components, permissions: ['SYSTEM_ALERT_WINDOW', 'ACCESS_FINE_LOCATION'] })));
  await app.tap('Permissions, 2, 1 sensitive, 2 special');
  for (const text of ['Accessibility service', 'org.example.app.Watcher', 'special access'])
    await expect(app.text(text)).toBeVisible();
  await app.field('Search permissions').fill('fine loc');
  await expect(app.text('special access')).toHaveCount(0);
  await expect(app.text('android.permission.ACCESS_FINE_LOCATION')).toBeVisible();
  await app.field('Search permissions').fill('zebra');
  await expect(app.text('No matches')).toBeVisible();
});

test('text from a package stays text, and cannot disguise a name', async ({ app, page }) => {
  const bytes = writeApk({
    application: { label: '<b>Bank</b>\u202e' },
    files: [{ path: 'photo\u202egpj.apk', data: 'x' }],
  });
  await app.open(asFile(bytes, 'my\u202e.apk'));
  await expect(app.text('<b>Bank</b>\\u202E').first()).toBeVisible();
  await app.tap(/^Files,/);
  await expect(app.text('photo\\u202Egpj.apk')).toBeVisible();
  expect(await page.content()).not.toContain('\u202e');
});

test('the XML view is cut at 2 MB, says so, and draws only what is in view', async ({ app, page }) => {
  const components = Array.from({ length: 4000 }, (_, i) =>
    element('activity', { name: `A${i}`, label: 'x'.repeat(600) }),
  );
  await app.open(asFile(writeApk({ components })));
  await app.tap(/^Components,/, 'XML');
  await expect(app.text(/truncated/)).toBeVisible();
  expect(await page.getByText('<activity').count()).toBeLessThan(60);
});

test('the XML view scrolls to the end of a long manifest', async ({ app, page }) => {
  const components = Array.from({ length: 700 }, (_, i) => element('activity', { name: `A${i}` }));
  await app.open(asFile(writeApk({ components })));
  await app.tap(/^Components,/, 'XML');
  await page.mouse.move(200, 600);
  const scrollAndLook = () => page.mouse.wheel(0, 100_000).then(() => app.text('</manifest>').count());
  await expect.poll(scrollAndLook, { intervals: [100] }).toBe(1);
});

test('back leaves the selection, then goes up, then leaves the browser', async ({ app, page }) => {
  const files = Array.from({ length: 20_000 }, (_, i) => ({ path: `assets/${i}.txt`, data: '', stored: true }));
  await app.open(asFile(writeApk({ files })));
  await app.tap(/^Files,/, /^assets/, 'Select all');
  await expect(app.text(/^20,000 files selected/)).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
  for (const sign of ['0.txt', 'AndroidManifest.xml', 'Version code']) {
    await app.back();
    await expect(app.text(sign)).toBeVisible();
    await expect(app.text(/selected/)).toHaveCount(0);
  }
});

test('with no folder picker, one file is downloaded as it is and several as a zip', async ({ app, page }) => {
  await app.open(asFile(writeApk({ files: ['a', 'b'].map((name) => ({ path: `assets/${name}.txt`, data: name })) })));
  await page.evaluate('window.showDirectoryPicker = undefined');
  async function extract(name: string) {
    await page.getByRole('checkbox', { name }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap(/^Extract$/, 'Choose folder')]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }
  await app.tap(/^Files,/, /^assets/);
  const one = await extract('Select a.txt');
  expect([one.name, textOf(one.bytes)]).toEqual(['a.txt', 'a']);
  const both = unzipSync((await extract('Select b.txt')).bytes);
  expect(Object.entries(both).map(([path, bytes]) => [path, textOf(bytes)])).toEqual([
    ['assets/a.txt', 'a'],
    ['assets/b.txt', 'b'],
  ]);
});

test('history and its switch outlast a reload, after which a picked file is no longer available', async ({
  app,
  page,
}) => {
  await app.open(asFile(writeApk()));
  await app.back();
  await app.tap(/^app\.apk/);
  await app.back();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Keep history' }).click();
  await page.reload();
  await app.tap('Try a sample');
  await app.back();
  await expect(app.text(/\.x?apk$/)).toHaveText(['app.apk']);
  await app.tap(/^app\.apk/);
  await expect(app.text('File no longer available')).toBeVisible();
});
