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
    ['Manifest components, Unknown', 'Manifest could not be decoded'],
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
  await app.tap('16KB, Unknown, Only part of an app');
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
  await app.tap('Permissions, 2, 1 sensitive, 1 added by Android, 2 special');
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
  await app.tap(/^Manifest components,/, 'XML');
  await expect(app.text(/truncated/)).toBeVisible();
  expect(await page.getByText('<activity').count()).toBeLessThan(60);
});

test('the XML view scrolls to the end of a long manifest', async ({ app, page }) => {
  const components = Array.from({ length: 700 }, (_, i) => element('activity', { name: `A${i}` }));
  await app.open(asFile(writeApk({ components })));
  await app.tap(/^Manifest components,/, 'XML');
  await page.mouse.move(200, 600);
  const scrollAndLook = () => page.mouse.wheel(0, 100_000).then(() => app.text('</manifest>').count());
  await expect.poll(scrollAndLook, { intervals: [100] }).toBe(1);
});
