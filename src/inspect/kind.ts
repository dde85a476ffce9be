import { FormatError } from '../formats/errors';
import type { ZipArchive } from '../formats/zip/zipArchive';
import type { ZipEntry } from '../formats/zip/zipDirectory';
import type { PackageKind } from './model';

export const MANIFEST_PATH = 'AndroidManifest.xml';
export const XAPK_MANIFEST_PATH = 'manifest.json';

// A zip made on a Mac shadows each file with a "._" one that holds its attributes.
const isMacShadow = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

export const isApkEntry = ({ path }: ZipEntry): boolean => /\.apk$/i.test(path) && !isMacShadow(path);
export const isObbEntry = ({ path }: ZipEntry): boolean => /\.obb$/i.test(path) && !isMacShadow(path);

/** The contents decide; the file's extension is not looked at. */
export async function detectKind({ directory, job }: ZipArchive): Promise<PackageKind> {
  if (directory.find(MANIFEST_PATH)) return 'apk';
  if (directory.find(`base/manifest/${MANIFEST_PATH}`) || directory.find('BundleConfig.pb')) {
    throw new FormatError('it is an Android App Bundle (.aab), which is for publishing; build APKs from it first');
  }
  if (!(await directory.allEntries(job)).some(isApkEntry)) {
    throw new FormatError(`it is a zip with no ${MANIFEST_PATH} and no APK inside`);
  }
  return directory.find(XAPK_MANIFEST_PATH) ? 'xapk' : 'apks';
}
