// An APK reads the same wherever it is, and a deflated one costs two passes.
import { deflateRawSync } from 'node:zlib';
import * as fc from 'fast-check';
import { Job } from '../../src/formats/job';
import { inspectPackage } from '../../src/inspect/inspectPackage';
import { Refusal } from '../../src/inspect/refusal';
import { damagedPackage } from '../../support/damage';
import { countingSource, reportOf } from '../../support/engine';
import { soundFiles, soundPackages } from '../../support/soundPackages';
import { noise } from '../../support/writers/byteWriter';
import { writeZip, type ZipFile } from '../../support/writers/zip';

const inBundle = (data: Uint8Array, stored: boolean) =>
  writeZip([{ path: 'base.apk', data, stored, deflated: deflateRawSync(data, { level: 1 }) }]);

/** All of a report that is about the APK, and not about the file that it came in. */
async function factsOf(bytes: Uint8Array) {
  const { kind, sizeBytes, fileCount, items, warnings, ...facts } = await reportOf(bytes);
  const ofApk = warnings
    .filter(({ code }) => code !== 'noBase')
    .map((warning) => JSON.stringify({ ...warning, apk: null }));
  function withoutPlace(key: string, value: unknown) {
    if (Array.isArray(value)) return value.filter((item) => item !== null && item !== 'base.apk');
    return key === 'apk' || key === 'id' ? undefined : value;
  }
  return JSON.parse(JSON.stringify({ ...facts, warnings: ofApk.sort() }, withoutPlace));
}

test('an APK gives the same report alone, stored in a bundle and deflated in one, damaged or not', () => {
  const { 'plain.apk': plain, 'zip64.apk': zip64 } = soundPackages();
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(plain, zip64), fc.option(fc.nat(), { freq: 20 }), async (sound, seed) => {
      const apk = seed === null ? sound : (await damagedPackage(sound, seed)).bytes;
      const alone = await factsOf(apk).catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
      const [stored, deflated] = [await factsOf(inBundle(apk, true)), await factsOf(inBundle(apk, false))];
      expect(deflated).toEqual(stored);
      if (alone) expect(stored).toEqual(alone);
      else expect(stored.details.packageName.unread).toBeDefined();
    }),
    { seed: 8, numRuns: 250 },
  );
});

test('a report is plain data', async () => {
  for (const bytes of Object.values(soundPackages())) {
    const report = await reportOf(bytes);
    expect(JSON.parse(JSON.stringify(report))).toEqual(report);
  }
});

test.each<[string, (files: ZipFile[]) => ZipFile[]]>([
  ['as built', (files) => files],
  ['reversed', (files) => [...files].reverse()],
  ['by name', (files) => [...files].sort((a, b) => a.path.localeCompare(b.path))],
])('a large deflated APK takes two passes, and its bar keeps pace: entries %s', async (_, order) => {
  const filler = noise(Math.ceil(24_000_000 / soundFiles().length), 1, 60);
  const files = order(soundFiles()).flatMap((file, i) => [{ path: `assets/${i}`, data: filler, stored: true }, file]);
  const apk = writeZip(files);
  const source = countingSource(inBundle(apk, false));
  const bar: [fraction: number, bytesRead: number][] = [];
  const job = new Job(
    async () => {},
    (fraction) => bar.push([fraction, source.bytesRead]),
  );
  const { report } = await inspectPackage(source, 'a.apks', job);

  expect([report.warnings, report.icon]).toEqual([[], (await reportOf(apk)).icon]);
  expect(source.bytesRead / source.size).toBeCloseTo(2, 1);
  for (const [fraction, bytesRead] of bar) expect(fraction).toBeCloseTo(bytesRead / source.bytesRead, 1);
});
