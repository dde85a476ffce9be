import { writeSamplePackage } from './samplePackage';
import { apkFiles, buildRecordFiles, intentFilter } from './writers/apk';
import { element, writeBinaryXml } from './writers/binaryXml';
import { writeDex, writeDexContainer } from './writers/dex';
import { EVERY_DRAWABLE_ICON } from './writers/drawables';
import { writeElf } from './writers/elf';
import { reference, writeResourceTable } from './writers/resources';
import { RELEASE_KEY, writeSignedApk } from './writers/signing';
import type { ZipFile } from './writers/zip';

/** The entries of a small APK that uses every parser. */
export function soundFiles(): ZipFile[] {
  const table = writeResourceTable(
    [
      { type: 'string', name: 'label', value: 'Größe' },
      { type: 'xml', name: 'network', value: 'res/network.xml' },
      ...EVERY_DRAWABLE_ICON.resources,
    ],
    'sparse',
  );
  const resource = (name: string) => reference(table.idOf(name));
  const members = [{ signature: 'n:I' }, { signature: 'run(ILa/Ü;)V', codeBytes: 20 }];
  const spec = {
    classes: [
      { descriptor: 'La/Ü;', members, interfaces: ['La/I;'] },
      { descriptor: 'LB;', members },
    ],
    strings: ['~~R8{"version":"8"}'],
  };
  return apkFiles({
    permissions: ['CAMERA'],
    application: {
      label: resource('string/label'),
      icon: resource('mipmap/ic_launcher'),
      networkSecurityConfig: resource('xml/network'),
    },
    components: [
      element('activity', { name: '.Main', configChanges: 0xa0, exported: true }, intentFilter('a.B', 'a.C')),
    ],
    xml: { utf8: true },
    files: [
      { path: 'resources.arsc', data: table.bytes, stored: true },
      ...EVERY_DRAWABLE_ICON.files(resource),
      {
        path: 'res/network.xml',
        data: writeBinaryXml(
          element('network-security-config', {}, element('domain-config', { ':cleartextTrafficPermitted': true })),
        ),
      },
      ...buildRecordFiles('8.7.3', '2.1.0', 'c0ffee'),
      { path: 'classes.dex', data: writeDex(spec) },
      { path: 'classes2.dex', data: writeDexContainer([spec, spec]) },
      { path: 'lib/x86_64/liba.so', data: writeElf({ writable: [[0x9010, 0xa000]], relro: [0x9010, 0xa000] }) },
      { path: 'lib/x86/liba.so', data: writeElf({ is64bit: false }) },
    ],
  });
}

/** Small packages that between them use every parser and its rarer forms. */
export function soundPackages(): Record<string, Uint8Array> {
  const files = soundFiles();
  return {
    'plain.apk': writeSignedApk(files, { v1: RELEASE_KEY, v2: RELEASE_KEY, v3: RELEASE_KEY }),
    'zip64.apk': writeSignedApk(files, { v1: RELEASE_KEY }, { zip64: true, dataDescriptors: true }),
    'sample.xapk': writeSamplePackage(),
  };
}
