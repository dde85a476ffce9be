import { dexLayoutFault, readDexHeaders, type DexHeader, type DexTableName } from '../../formats/dex/dexHeader';
import { enforce } from '../../formats/limits';
import type { ZipArchive } from '../../formats/zip/zipArchive';
import type { ZipDirectory, ZipEntry } from '../../formats/zip/zipDirectory';
import { androidRelease, effectiveSdk } from '../manifest/androidVersions';
import { sumOf } from '../lists';
import type { AppDetails, DexFile, InnerApk } from '../model';
import { compareText } from '../text';
import type { Warnings } from '../warnings';

/** One DEX can refer to this many methods, and as many fields and types. */
export const REFERENCE_LIMIT = 65536;

const API_LEVEL_OF_VERSION: Partial<Record<string, number>> = {
  '035': 1,
  '037': 24,
  '038': 26,
  '039': 28,
  '040': 29,
  '041': 36,
};

const nameOfNumber = (number: number) => `classes${number === 1 ? '' : number}.dex`;

/** Infinity for a name that Android never looks for, such as classes1.dex or classes02.dex. */
function numberOf(name: string): number {
  const number = Number(name.slice('classes'.length, -'.dex'.length) || 1);
  return Number.isInteger(number) && number > 0 && nameOfNumber(number) === name ? number : Infinity;
}

export function dexEntries(directory: ZipDirectory): ZipEntry[] {
  const entries = directory.startingWith('classes').filter(({ path }) => /^classes[^/]*\.dex$/.test(path));
  enforce('dexFiles', entries.length);
  return entries;
}

export async function readDexFile(
  archive: ZipArchive,
  entry: ZipEntry,
  inner: InnerApk | null,
  warnings: Warnings,
): Promise<DexFile> {
  let headers: DexHeader[] = [];
  let fault: string | null;
  try {
    headers = await readDexHeaders((await archive.open(entry)).data);
    fault = dexLayoutFault(headers, entry.sizeBytes);
    if (fault) warnings.add(`${entry.path} is damaged: ${fault}.`);
  } catch (error) {
    fault = warnings.failed(entry.path, error);
  }
  const count = (table: DexTableName) => (headers.length > 0 ? totalCount(headers, table) : null);
  return {
    id: `${inner?.entry.index ?? ''}/${entry.index}`,
    name: entry.path,
    inner,
    entry,
    sizeBytes: entry.sizeBytes,
    headers,
    version: headers[0]?.version ?? null,
    classCount: count('classes'),
    methodCount: count('methods'),
    fieldCount: count('fields'),
    stringCount: count('strings'),
    fault,
    notLoaded: null,
  };
}

/** Puts one APK's files in numeric order, and marks those that Android passes over. */
export function inLoadOrder(files: DexFile[]): DexFile[] {
  let next = 1;
  return [...files]
    .sort((a, b) => numberOf(a.name) - numberOf(b.name) || compareText(a.name, b.name))
    .map((file) => {
      const number = numberOf(file.name);
      if (number === next) {
        next++;
        return file;
      }
      let notLoaded = `Android stops at the first gap in the numbering, and ${nameOfNumber(next)} is missing.`;
      if (number < next) notLoaded = 'Another file has the same name.';
      if (number === Infinity) notLoaded = 'Android loads only classes.dex, classes2.dex, classes3.dex and so on.';
      return { ...file, notLoaded };
    });
}

export const totalCount = (headers: DexHeader[], table: DexTableName): number =>
  sumOf(headers, (header) => header[table].count);

/** The count that the limit applies to: in a container, that of its fullest DEX. */
export const fullestCount = (headers: DexHeader[], table: DexTableName): number =>
  headers.reduce((most, header) => Math.max(most, header[table].count), 0);

export function androidNeededFor(version: string): string {
  const apiLevel = API_LEVEL_OF_VERSION[version];
  if (apiLevel === undefined) return 'No known Android loads it';
  return apiLevel === 1 ? 'Any Android' : `${androidRelease(apiLevel)} or later`;
}

/** Says so where a phone that can install the package cannot load this file. */
export function versionProblem({ version }: DexFile, app: AppDetails): string | null {
  if (version === null) return null;
  const apiLevel = API_LEVEL_OF_VERSION[version];
  if (apiLevel === undefined) return `No known Android loads DEX version ${version}.`;
  const { min } = effectiveSdk(app);
  if (min === null || apiLevel <= min) return null;
  return `DEX ${version} needs ${androidRelease(apiLevel)}, but the package installs from ${androidRelease(min) ?? `API ${min}`}.`;
}
