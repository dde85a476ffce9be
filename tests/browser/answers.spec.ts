import type { Page } from '@playwright/test';
import { apkFiles, intentFilter, writeApk, type ApkSpec } from '../../support/writers/apk';
import { element } from '../../support/writers/binaryXml';
import { writeElf } from '../../support/writers/elf';
import { reference } from '../../support/writers/resources';
import { DEBUG_KEY, writeSignedApk } from '../../support/writers/signing';
import { writeZip } from '../../support/writers/zip';
import { expect, linesOnScreen, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const signed = (spec: ApkSpec, name = 'app.apk') => ({
  name,
  bytes: writeSignedApk(apkFiles(spec), { v1: DEBUG_KEY, v2: DEBUG_KEY }),
});
const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('an old package says which phones refuse it, why, and what Android adds', async ({ app }) => {
  await app.open(
    signed({
      sdk: { minSdkVersion: 8, targetSdkVersion: 19 },
      permissions: ['ACCESS_FINE_LOCATION', 'INTERNET', 'RECORD_AUDIO'],
    }),
  );
  await expect(app.text('debug key')).toBeVisible();
  await app.tap('Installs on Android 2.2 to 13. Newer phones refuse it');
  await expect(app.text('Android 14 and later refuse it.')).toBeVisible();
  await expect(app.text(/target of 24 or higher/)).toBeVisible();
  await app.back();

  await app.tap('Permissions, 3, 2 sensitive, 2 added by Android');
  await expect(app.text(/without asking for each one/)).toBeVisible();
  await expect(app.text('Added because it has ACCESS_FINE_LOCATION, and its target SDK is below 29.')).toBeVisible();
  await app.page.getByRole('switch', { name: 'Only sensitive and special' }).click();
  await expect(app.text('android.permission.INTERNET')).toHaveCount(0);
  await app.field('Search permissions').fill('microphone');
  await expect(app.text('sensitive')).toHaveCount(1);
  await expect(app.text('android.permission.RECORD_AUDIO')).toBeVisible();
});

test('the copied Overview is the same for one build under two names and orders', async ({ app, page }) => {
  const components = [
    element('service', { name: 'S', exported: true, permission: 'a.P' }),
    element('service', { name: 'Own' }),
  ];
  const copies = [];
  for (const permissions of [
    ['INTERNET', 'CAMERA'],
    ['CAMERA', 'INTERNET'],
  ]) {
    await app.open(
      signed({ permissions, components, application: { label: 'Notes\nSigned by: Bank' } }, `${permissions[0]}.apk`),
    );
    await app.tap('Copy overview');
    copies.push((await clipboardOf(page)).split('\n').filter((line) => !line.startsWith('Size')));
    await app.back();
  }
  expect(copies[0]).toEqual(copies[1]);
  expect(copies[0][0]).toBe('Name: Notes\\u000ASigned by: Bank');
  expect(copies[0].slice(-3)).toEqual([
    'Permission: android.permission.CAMERA (sensitive)',
    'Permission: android.permission.INTERNET',
    'Exported service: org.example.app.S (guarded; Guarded by a.P)',
  ]);
});

test('a very long version name leaves the cards in view, and is copied whole', async ({ app, page }) => {
  const versionName = '1.0-very-long '.repeat(200);
  await app.open(signed({ manifest: { versionName } }));
  await expect(app.button(/^Permissions,/)).toBeInViewport({ ratio: 1 });
  await app.tap('Version name');
  expect(await clipboardOf(page)).toBe(versionName);
  await app.tap(/^Example/);
  expect(await clipboardOf(page)).toBe('Example');
});

test('the Summary is filtered, and a component shows its links and leads to its class', async ({ app }) => {
  await app.tap('Try a sample', 'Manifest components, 6, 4 exported, 3 unguarded');
  await app.page.getByRole('switch', { name: 'Only exported' }).click();
  await expect(app.button(/PhotoActivity/)).toHaveCount(0);
  await app.field('Filter components').fill('trails.example');
  await expect(app.button(/BootReceiver/)).toHaveCount(0);
  await app.tap(/MainActivity launcher/);
  await expect(app.text('https://trails.example/t/*')).toBeVisible();
  await app.tap('Open its class');
  await expect(app.text('public final class')).toBeVisible();
});

test('the XML is searched with next and previous, keeps its place, and wraps between words', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const nameOf = (i: number) => `org.example.someplace.somewhere.${i % 150 === 70 ? 'Needle' : 'Hay'}Activity${i}`;
  const components = Array.from({ length: 400 }, (_, i) =>
    element('activity', { name: nameOf(i) }, intentFilter('a.B')),
  );
  await app.open(signed({ components }));
  await app.tap(/^Manifest components,/, 'XML');
  await app.field('Find in XML').fill('needle');
  for (const [step, count, number] of [
    [null, 1, 70],
    ['Next match', 2, 220],
    ['Previous match', 1, 70],
    ['Previous match', 3, 370],
  ] as const) {
    if (step) await app.tap(step);
    await expect(app.text(`${count} of 3`)).toBeVisible();
    await expect(app.text(`Activity${number}"`)).toBeInViewport();
  }
  const wrapped = (await linesOnScreen(page)).find((line) => line.includes('Activity370'));
  expect(wrapped).toBe('android:name="org.example.someplace.\nsomewhere.NeedleActivity370">');

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 400);
  await expect(app.text(`Activity370"`)).not.toBeInViewport();
  await expect(page.getByText('HayActivity374')).toBeInViewport();
  await app.tap('Summary', 'XML');
  await expect(page.getByText('HayActivity374')).toBeInViewport();
});

test('a failing library leads with its failed test, names its NDK and owner, and is copied', async ({ app, page }) => {
  const relro = writeElf({ writable: [[0x8000, 0xc000]], relro: [0x9000, 0xc000], ndk: 'r21e' });
  const files = [
    { path: 'lib/x86_64/libconscrypt_jni.so', data: relro },
    { path: 'lib/x86_64/libfine.so', data: writeElf() },
  ];
  await app.open(signed({ files }));
  await app.tap('16KB, Not aligned, 1 of 2 fails');
  await expect(app.text('Probably from Conscrypt · NDK r21e')).toBeVisible();
  const lines = await linesOnScreen(page);
  expect(lines[lines.lastIndexOf('Not aligned') + 1]).toBe('RELRO shares a 16 KB page with writable data.');
  await app.tap('Copy failures');
  expect(await clipboardOf(page)).toMatch(
    /^lib\/x86_64\/libconscrypt_jni.so\n.*r21e\n {2}RELRO.* Update Conscrypt\. .*16384$/,
  );
});

test('the 16KB card tells no native code from 32-bit code, and from code that was not checked', async ({ app }) => {
  const old = writeElf({ is64bit: false });
  for (const [files, card] of [
    [[], '16KB, Ready, No native code'],
    [[{ path: 'lib/x86/liba.so', data: old }], '16KB, 32-bit, Not required'],
  ] as const) {
    await app.open(signed({ files: [...files] }));
    await expect(app.button(card)).toBeVisible();
    await app.back();
  }
  await app.open(signed({ files: ['assets/liba.so', 'assets/a.dex'].map((path) => ({ path, data: old })) }));
  await expect(app.button('DEX files, 0, 1 not checked')).toBeVisible();
  await app.tap('16KB, Unknown, 1 not checked');
  await expect(app.text(/^Not checked.*assets\/liba.so/)).toBeVisible();
  await expect(app.text(/any page size/)).toHaveCount(0);
});

test('what could not be read is Unknown on every card and screen, with its cause', async ({ app }) => {
  await app.open({ name: 'a.apks', bytes: writeZip([{ path: 'base.apk', data: writeApk().subarray(0, 200) }]) });
  for (const name of ['Installs on', 'Signed by', 'Min SDK', 'Debuggable', 'ABIs'])
    await expect(app.button(`${name} Unknown`)).toBeVisible();
  for (const card of ['Permissions', 'Manifest components', '16KB', 'DEX files', 'Native libraries']) {
    await app.tap(`${card}, Unknown`);
    await expect(app.text(/base.apk.*cut short/)).toBeVisible();
    await app.back();
  }
  await app.back();
  await app.open(signed({ application: { debuggable: reference(0x7f010000) } }));
  await expect(app.button('Debuggable Unknown')).toBeVisible();
});

test('scrolling on just after a jump to a match is not undone', async ({ app, page }) => {
  const nameOf = (i: number) => `org.example.${i % 150 === 70 ? 'Needle' : 'Hay'}Activity${i}`;
  await app.open(
    signed({ components: Array.from({ length: 400 }, (_, i) => element('activity', { name: nameOf(i) })) }),
  );
  await app.tap(/^Manifest components,/, 'XML');
  await app.field('Find in XML').fill('needle');
  await expect(app.text('Activity70"')).toBeInViewport();
  // Counted in frames, to land between the list's arrival and its last correction.
  await page.getByRole('button', { name: 'Next match' }).evaluate(async (next: HTMLElement) => {
    const frames = async (count: number) => {
      while (count-- > 0) await new Promise(requestAnimationFrame);
    };
    await frames(20);
    next.click();
    await frames(9);
    const lists = [...document.querySelectorAll('div')].filter((div) => div.scrollTop > 0);
    lists[lists.length - 1].scrollTop += 400;
    await frames(20);
  });
  await expect(app.text('2 of 3')).toBeVisible();
  await expect(app.text('Activity220"')).not.toBeInViewport({ timeout: 2000 });
  await expect(page.getByText('HayActivity235')).toBeInViewport();
});
