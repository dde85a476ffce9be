import { describeSdk, effectiveExport } from '../../src/inspect/manifest/androidVersions';
import { inspectPackage } from '../../src/inspect/inspectPackage';
import { countingSource, newJob, reportOf } from '../../support/engine';
import { plainRefusal } from '../../support/plainReport';
import { apkFiles, intentFilter, writeApk, writeSplit, type ApkSpec } from '../../support/writers/apk';
import { element, writeBinaryXml } from '../../support/writers/binaryXml';
import { noise, utf8 } from '../../support/writers/byteWriter';
import { writeDex } from '../../support/writers/dex';
import { writeElf } from '../../support/writers/elf';
import { writePng } from '../../support/writers/png';
import { reference, writeResourceTable, type Resource } from '../../support/writers/resources';
import { writeZip, type ZipFile } from '../../support/writers/zip';

const inspect = (spec: ApkSpec) => reportOf(writeApk(spec));
const tableFile = (resources: Resource[]) => ({
  path: 'resources.arsc',
  data: writeResourceTable(resources).bytes,
  stored: true,
});

describe('what is not a package', () => {
  test.each([
    ['The file is empty', new Uint8Array(0)],
    ['It is not a zip archive', utf8('a renamed text file')],
    ['cut short', writeApk().subarray(0, 300)],
    ['no AndroidManifest.xml and no APK', writeZip([{ path: 'notes.txt', data: 'x' }])],
    ['Android App Bundle', writeZip([{ path: 'base/manifest/AndroidManifest.xml', data: 'x' }])],
  ])('is refused with "%s"', async (cause, bytes) => {
    const { error } = await reportOf(bytes).catch(plainRefusal);
    expect(error).toMatch(new RegExp(`^Not a valid package.*${cause}`));
  });

  test('names the encryption of old APKM files', async () => {
    await expect(reportOf(noise(99), 'old.apkm')).rejects.toThrow('encrypted');
  });
});

describe('details', () => {
  test('come from the manifest, through references where it has them', async () => {
    const resources: Resource[] = [
      { type: 'string', name: 'label', value: 'Named' },
      { type: 'string', name: 'version', value: '3.0' },
      { type: 'integer', name: 'min', value: 23 },
      { type: 'bool', name: 'debug', value: true },
    ];
    const report = await inspect({
      manifest: { versionName: reference(0x7f010001), compileSdkVersion: 36 },
      sdk: { minSdkVersion: reference(0x7f020000), targetSdkVersion: 34 },
      application: { label: reference(0x7f010000), debuggable: reference(0x7f030000) },
      files: [tableFile(resources)],
    });
    expect(report).toMatchObject({
      kind: 'apk',
      label: 'Named',
      versionName: '3.0',
      versionCode: 21,
      compileSdk: 36,
      debuggable: true,
      warnings: [],
    });
    expect([describeSdk(report, 'min'), describeSdk(report, 'target')]).toEqual(['23 (Android 6)', '34 (Android 14)']);
  });

  test('have no label, and an id for a version, where the table is missing', async () => {
    const report = await inspect({
      manifest: { versionName: reference(0x7f010001) },
      application: { label: reference(0x7f010000) },
    });
    expect(report).toMatchObject({ label: null, versionName: '@0x7f010001', icon: null, warnings: [] });
  });

  test('keep a version code with a major part exact', async () => {
    expect((await inspect({ manifest: { versionCodeMajor: 0x7fffffff } })).versionCodeText).toBe('9223372032559808533');
  });

  test.each<[ApkSpec, string, string]>([
    [{ sdk: {} }, '1 (not declared)', '1 (not declared)'],
    [{ sdk: { minSdkVersion: 30 } }, '30 (Android 11)', '30 (not declared)'],
    [{ sdk: { minSdkVersion: 'Baklava', targetSdkVersion: 99 } }, 'Baklava (preview)', '99'],
    [{ sdk: {}, manifest: { ':split': 'config.en' } }, 'Not declared', 'Not declared'],
  ])('say what Android assumes of SDK levels: %j', async (spec, min, target) => {
    const report = await inspect(spec);
    expect([describeSdk(report, 'min'), describeSdk(report, 'target')]).toEqual([min, target]);
  });

  test('say when the package is only part of an app', async () => {
    const playFlag = element('meta-data', { name: 'com.android.vending.splits.required', value: true });
    const apks = [
      writeApk(),
      writeSplit('config.en'),
      writeApk({ manifest: { requiredSplitTypes: 'base__abi' } }),
      writeApk({ components: [playFlag] }),
    ];
    const reports = await Promise.all(apks.map((apk) => reportOf(apk)));
    expect(reports.map((report) => report.partial)).toEqual([null, 'split', 'needsSplits', 'needsSplits']);
  });
});

describe('components', () => {
  test('are qualified, and exported as Android would have it', async () => {
    const report = await inspect({
      sdk: { targetSdkVersion: 16 },
      elements: [element('queries', {}, element('provider', { authorities: 'other' }))],
      components: [
        element('activity', { name: '.Main' }, intentFilter('android.intent.action.MAIN')),
        element('activity-alias', { name: 'Alias', targetActivity: '.Main', exported: false }),
        element('service', { name: 'other.Sync' }),
        element('provider', { name: '.Data' }),
      ],
    });
    expect(
      report.components.map((c) => [c.type, c.name, c.className, c.exported, effectiveExport(c, report).exported]),
    ).toEqual([
      ['activity', 'org.example.app.Main', 'org.example.app.Main', null, true],
      ['activity', 'org.example.app.Alias', 'org.example.app.Main', false, false],
      ['service', 'other.Sync', 'other.Sync', null, false],
      ['provider', 'org.example.app.Data', 'org.example.app.Data', null, true],
    ]);
  });

  test('show the powers that need no permission request', async () => {
    const { components } = await inspect({
      components: [
        element('service', { name: 'A', permission: 'android.permission.BIND_ACCESSIBILITY_SERVICE' }),
        element('service', { name: 'B', permission: 'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE' }),
        element('service', { name: 'C' }, intentFilter('android.view.InputMethod')),
        element('service', { name: 'D', permission: 'android.permission.BIND_VPN_SERVICE' }),
        element('receiver', { name: 'E', permission: 'android.permission.BIND_DEVICE_ADMIN' }),
        element('service', { name: 'F', permission: 'android.permission.BIND_JOB_SERVICE' }),
      ],
    });
    expect(components.map((c) => c.capability)).toEqual([
      'accessibility',
      'notifications',
      'keyboard',
      'vpn',
      'deviceAdmin',
      null,
    ]);
  });
});

describe('the icon', () => {
  const iconOf = async (resources: Resource[], files: ZipFile[]) =>
    (await inspect({ application: { icon: reference(0x7f010000) }, files: [tableFile(resources), ...files] })).icon;
  const variant = (value: string, density: number): Resource => ({ type: 'mipmap', name: 'icon', value, density });
  const adaptive = (foreground: number) => ({
    path: 'any.xml',
    data: writeBinaryXml(
      element(
        'adaptive-icon',
        {},
        element('background', { drawable: reference(0x7f020000) }),
        element('foreground', {}, element('inset', { drawable: reference(foreground) })),
      ),
    ),
  });

  test('is the densest bitmap, whatever its name', async () => {
    const files = [{ path: 'a', data: writePng(2) }, { path: 'b', data: writePng(4) }, adaptive(0)];
    const icon = await iconOf(
      [variant('a', 160), variant('any.xml', 0xfffe), variant('b', 480), variant('gone', 640)],
      files,
    );
    expect(icon).toMatchObject({
      path: 'b',
      adaptive: false,
      uri: `data:image/png;base64,${Buffer.from(writePng(4)).toString('base64')}`,
    });
  });

  test('is found behind an adaptive icon, with its background', async () => {
    const resources = [
      variant('any.xml', 0xfffe),
      { type: 'color', name: 'back', value: { type: 0x1d, data: 0xff112233 } },
      { type: 'drawable', name: 'front', value: 'front' },
    ];
    const icon = await iconOf(resources, [adaptive(0x7f030000), { path: 'front', data: writePng(2) }]);
    expect(icon).toMatchObject({ path: 'front', adaptive: true, backgroundColor: '#112233ff' });
  });

  test('is absent for a vector, and for a drawable that names itself', async () => {
    expect(
      await iconOf([variant('v.xml', 0)], [{ path: 'v.xml', data: writeBinaryXml(element('vector')) }]),
    ).toBeNull();
    expect(await iconOf([variant('any.xml', 0)], [adaptive(0x7f010000)])).toBeNull();
  });
});

describe('a bad part', () => {
  const code = [
    { path: 'classes.dex', data: writeDex({ classes: [{ descriptor: 'LA;' }] }) },
    { path: 'lib/x86_64/liba.so', data: writeElf() },
  ];

  test('in the manifest leaves the code', async () => {
    const report = await reportOf(writeZip([{ path: 'AndroidManifest.xml', data: '<manifest/>' }, ...code]));
    expect(report).toMatchObject({
      packageName: '',
      manifest: null,
      pageSizeVerdict: 'ok',
      dexFiles: [{ classCount: 1 }],
    });
    expect(report.warnings).toEqual(['AndroidManifest.xml could not be read: it is not compiled Android XML.']);
  });

  test('in the table leaves the manifest', async () => {
    const report = await inspect({
      application: { label: reference(0x7f010000) },
      files: [{ path: 'resources.arsc', data: noise(99) }],
    });
    expect(report).toMatchObject({
      packageName: 'org.example.app',
      label: null,
      warnings: [expect.stringContaining('resources.arsc')],
    });
  });

  test('past a limit is refused at once, naming the limit', async () => {
    const [manifest] = apkFiles();
    const { warnings } = await reportOf(writeZip([{ ...manifest, claims: { size: 2 ** 30 } }]));
    expect(warnings).toEqual(['AndroidManifest.xml could not be read: it is over the limit of 16 MB for an XML file.']);
  });

  test('in the zip itself is a warning', async () => {
    const { warnings } = await inspect({ files: [...code, code[0], { path: 'x', data: 'x', claims: { flags: 1 } }] });
    expect(warnings).toEqual([
      expect.stringMatching(/duplicate names: classes.dex/),
      expect.stringMatching(/encrypted.*: x/),
    ]);
  });
});

test('reads only the start of large DEX files and libraries', async () => {
  const padded = (head: Uint8Array) => Buffer.concat([head, noise(2_000_000, 1, 64)]);
  const files = [
    { path: 'classes.dex', data: padded(writeDex({ classes: [] })) },
    { path: 'lib/x86_64/liba.so', data: padded(writeElf()) },
  ];
  const source = countingSource(writeApk({ files }));
  expect((await inspectPackage(source, 'app.apk', newJob())).report.pageSizeVerdict).toBe('ok');
  expect(source.bytesRead).toBeLessThan(10_000);
});
