import { checkSurvives, damagedPackage } from '../../support/damage';
import { soundPackages } from '../../support/soundPackages';

const SEEDS = 400;
const packages = soundPackages();

test.each(Object.keys(packages))('every damaged form of %s ends in a report or a clear refusal', async (name) => {
  const sound = (await checkSurvives(packages[name]))!;
  expect(sound.warnings).toEqual([]);
  const outcomes = new Set<string>();
  for (let seed = 0; seed < SEEDS; seed++) {
    const { bytes, part } = await damagedPackage(packages[name], seed);
    const report = await checkSurvives(bytes).catch((error) =>
      Promise.reject(new Error(`Seed ${seed}: ${error.stack}`)),
    );
    outcomes.add(report ? (report.warnings.length > 0 ? 'warned' : 'read') : 'refused');
    if (part === null || sound.kind !== 'apk') continue;
    // One bad part never takes the others with it.
    if (part !== 'AndroidManifest.xml') expect(report?.permissions).toEqual(sound.permissions);
    if (!part.endsWith('.dex')) expect(report?.dexFiles.map((file) => file.classCount)).toEqual([2, 4]);
    if (!/signing block|^META-INF\/CERT/.test(part)) expect(report?.signers).toEqual(sound.signers);
    if (!/ic_launcher|Manifest|arsc/.test(part)) expect(report?.iconPath).toBe(sound.iconPath);
    if (!part.endsWith('.so')) expect(report?.pageSizeVerdict).toBe('ok');
  }
  expect([...outcomes].sort()).toEqual(['read', 'refused', 'warned']);
});

test('an APK that is cut short anywhere is refused', async () => {
  const whole = packages['plain.apk'];
  for (let length = 0; length < whole.length; length += 7)
    expect(await checkSurvives(whole.subarray(0, length))).toBeNull();
});
