import { enforce } from '../formats/limits';
import type { ZipArchive } from '../formats/zip/zipArchive';
import type { ZipEntry } from '../formats/zip/zipDirectory';
import { warnOfIrregularZip } from './apk';
import { readClaims } from './bundle/xapkManifest';
import { readIconFile } from './icon/icon';
import { detectKind, isApkEntry, isObbEntry } from './kind';
import type { PackageReport } from './model';
import { baseName } from './text';
import { Warnings } from './warnings';

/** What is known of the file around its APKs. */
export interface Wrapping extends Pick<
  PackageReport,
  'kind' | 'sizeBytes' | 'fileCount' | 'claims' | 'icon' | 'warnings'
> {
  /** In the order to read them. Null is the file itself. */
  apks: (ZipEntry | null)[];
  obbs: ZipEntry[];
}

// Names only set the order of reading, so that the base's fields show first.
const looksLikeSplit = ({ path }: ZipEntry) => /^(split_|config\.|base-(?!master))/.test(baseName(path));

export async function readWrapping(archive: ZipArchive): Promise<Wrapping> {
  const { source, directory, job } = archive;
  const file = { kind: await detectKind(archive), sizeBytes: source.size, fileCount: directory.fileCount };
  if (file.kind === 'apk') return { ...file, claims: {}, icon: null, warnings: [], apks: [null], obbs: [] };

  const entries = await directory.allEntries(job);
  const apks = entries.filter(isApkEntry).sort((a, b) => Number(looksLikeSplit(a)) - Number(looksLikeSplit(b)));
  enforce('innerApks', apks.length);
  const warnings = new Warnings();
  warnOfIrregularZip(directory, warnings);
  const claims = await readClaims(archive, warnings);
  const { iconPath } = claims;
  const icon = iconPath ? (await warnings.attempt(iconPath, () => readIconFile(archive, iconPath))).value : null;
  return { ...file, claims, icon: icon ?? null, warnings: warnings.list, apks, obbs: entries.filter(isObbEntry) };
}
