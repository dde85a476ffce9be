import { enforce, MB, type Limit } from '../formats/limits';
import { firstWithin, inOnePass, type Visit } from '../formats/zip/onePass';
import type { ZipArchive, ZipReader } from '../formats/zip/zipArchive';
import { bytesInArchive, type ZipDirectory, type ZipEntry } from '../formats/zip/zipDirectory';
import { inLoadOrder, isDexFile, readDexFile } from './dex/dexFiles';
import { MANIFEST_PATH } from './kind';
import { artifactEntries, readArtifacts, type Artifact } from './libraries/artifacts';
import { groupBy } from './lists';
import type { ManifestFacts } from './manifest/manifestFacts';
import { readManifest, TABLE_PATH, type DecodedManifest } from './manifest/readManifest';
import type { DexFile, NativeLib, PackageReport, Place } from './model';
import { isNativeLib, readNativeLib } from './native/nativeLibs';
import { mapPart, type Gap, type Part } from './part';
import type { Warning, Warnings } from './warnings';

const RESOURCE_FILE_BYTES = 16 * MB;

/** Everything that one APK says, as plain data. */
export interface ApkReading {
  /** Its entry in a bundle. */
  entry: ZipEntry | null;
  manifest: Part<ManifestFacts>;
  dexFiles: Part<DexFile[]>;
  nativeLibs: Part<NativeLib[]>;
  unchecked: PackageReport['unchecked'];
  /** Null where they can be read later without another pass. A large app records hundreds. */
  artifacts: Artifact[] | null;
  warnings: Warning[];
}

/** What the icon and the XML are later read with. It can be large, so few are kept. */
export interface ApkParsers {
  archive: ZipArchive;
  manifest: DecodedManifest | null;
}

export function unreadApk(entry: ZipEntry | null, gap: Gap, warnings: Warning[] = []): ApkReading {
  const unread = { unread: gap };
  const unchecked = { dexFiles: [], nativeLibs: [] };
  return { entry, manifest: unread, dexFiles: unread, nativeLibs: unread, unchecked, artifacts: [], warnings };
}

export function warnOfIrregularZip(directory: ZipDirectory, warnings: Warnings): void {
  const duplicates = directory.duplicatePaths();
  const irregular = directory.irregular.map((index) => directory.entry(index).path);
  if (duplicates.length > 0) warnings.add({ code: 'duplicateNames', paths: duplicates });
  if (irregular.length > 0) warnings.add({ code: 'irregularEntries', paths: irregular });
}

/** Which files a manifest leads to is known only after the pass, so the likeliest and then the smallest are held. */
async function resourceFiles({ directory, job }: ZipArchive): Promise<ZipEntry[]> {
  const files = (await directory.allEntries(job)).filter(({ path }) => !/^(assets|lib|META-INF)\/|\.dex$/.test(path));
  const bySize = files.sort((a, b) => bytesInArchive(a) - bytesInArchive(b));
  const likely = groupBy(bySize, ({ path }) => /mipmap|launcher|\.xml$/.test(path));
  return firstWithin(
    [true, false].flatMap((isLikely) => likely.get(isLikely) ?? []),
    RESOURCE_FILE_BYTES,
  );
}

/** Reads an APK, alone or in a bundle, in one pass over its entries. */
export async function readApk(
  zip: ZipArchive,
  apk: ZipEntry | null,
  warnings: Warnings,
): Promise<{ reading: ApkReading; parsers: ApkParsers }> {
  const { directory } = zip;
  const visits: Visit[] = [];

  /** Plans a visit to each file that Android loads. The rows fill in during the pass. */
  async function planCode<T>(
    part: string,
    limit: Limit,
    entries: ZipEntry[],
    isLoaded: (entry: ZipEntry) => boolean,
    readRow: (reader: ZipReader, place: Place, warnings: Warnings) => Promise<T>,
  ) {
    const loaded = entries.filter(isLoaded);
    const rows = await warnings.attempt(part, () => {
      enforce(limit, loaded.length);
      const read: T[] = [];
      for (const entry of loaded) {
        visits.push({ entry, read: async (reader) => void read.push(await readRow(reader, { entry, apk }, warnings)) });
      }
      return read;
    });
    return { rows, elsewhere: entries.filter((entry) => !isLoaded(entry)).map(({ path }) => path) };
  }

  warnOfIrregularZip(directory, warnings);
  const dex = await planCode('The DEX files', 'dexFiles', directory.endingWith('.dex'), isDexFile, readDexFile);
  const libs = await planCode(
    'The native libraries',
    'libraries',
    directory.endingWith('.so'),
    isNativeLib,
    readNativeLib,
  );
  const archive = await inOnePass(zip, visits, async () => [
    ...[MANIFEST_PATH, TABLE_PATH].flatMap((path) => directory.find(path) ?? []),
    ...artifactEntries(directory),
    ...(await resourceFiles(zip)),
  ]);
  const manifest = await readManifest(archive, warnings);
  return {
    reading: {
      entry: apk,
      manifest: mapPart(manifest, ({ facts }) => facts),
      dexFiles: mapPart(dex.rows, inLoadOrder),
      nativeLibs: libs.rows,
      unchecked: { dexFiles: dex.elsewhere, nativeLibs: libs.elsewhere },
      artifacts: zip.source.sequential ? await readArtifacts(archive) : null,
      warnings: warnings.list,
    },
    parsers: { archive, manifest: manifest.value?.decoded ?? null },
  };
}
