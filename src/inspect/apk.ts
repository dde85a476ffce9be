import { parseBinaryXml, type XmlElement } from '../formats/resources/binaryXml';
import { FormatError } from '../formats/errors';
import { ResourceTable } from '../formats/resources/resourceTable';
import { isReference } from '../formats/resources/resourceValue';
import type { ZipArchive } from '../formats/zip/zipArchive';
import type { ZipDirectory } from '../formats/zip/zipDirectory';
import { NO_DETAILS, readAppDetails } from './manifest/appDetails';
import { AttributeReader } from './manifest/attributeReader';
import { dexEntries, inLoadOrder, readDexFile } from './dex/dexFiles';
import { findIcon, type ResourceHolder } from './icon/icon';
import { MANIFEST_PATH } from './kind';
import type { AppDetails, DecodedManifest, DexFile, InnerApk, NativeLib, PackageIcon } from './model';
import { libraryEntries, readNativeLib } from './native/nativeLibs';
import { nameSome } from './text';
import type { Warnings } from './warnings';

const TABLE_PATH = 'resources.arsc';

export interface ApkManifest {
  details: AppDetails;
  manifest: DecodedManifest | null;
  manifestFault: string | null;
}

export interface ApkCode {
  dexFiles: DexFile[];
  nativeLibs: NativeLib[];
  /** The libraries were too many to read. */
  libsUnread: boolean;
}

const hasReference = (element: XmlElement): boolean =>
  element.attributes.some(isReference) || element.children.some(hasReference);

export function warnOfIrregularZip(directory: ZipDirectory, warnings: Warnings): void {
  const duplicates = directory.duplicatePaths();
  if (duplicates.length > 0) {
    warnings.add(`Android rejects an archive with duplicate names: ${nameSome(duplicates)}.`);
  }
  if (directory.irregular.length > 0) {
    const paths = directory.irregular.map((index) => directory.entry(index).path);
    warnings.add(`Marked as encrypted or with an unusual compression method: ${nameSome(paths)}.`);
  }
}

export async function readResources(archive: ZipArchive, warnings: Warnings): Promise<ResourceTable | null> {
  const entry = archive.directory.find(TABLE_PATH);
  if (!entry) return null;
  return warnings.attempt(TABLE_PATH, async () => new ResourceTable(await archive.readWhole(entry, 'tableBytes')));
}

/** Details, permissions, components and label. */
export async function readApkManifest(archive: ZipArchive, warnings: Warnings): Promise<ApkManifest> {
  try {
    const entry = archive.directory.find(MANIFEST_PATH);
    if (!entry) throw new FormatError('it is missing');
    const document = parseBinaryXml(await archive.readWhole(entry, 'xmlBytes'));
    const resources = hasReference(document.root) ? await readResources(archive, warnings) : null;
    const details = readAppDetails(document.root, new AttributeReader(resources, warnings));
    return { details, manifest: { document, resources }, manifestFault: null };
  } catch (error) {
    return { details: NO_DETAILS, manifest: null, manifestFault: warnings.failed(MANIFEST_PATH, error) };
  }
}

/** `splits` are searched too, where the bitmap may have moved to one of them. */
export async function readApkIcon(
  archive: ZipArchive,
  manifest: DecodedManifest | null,
  warnings: Warnings,
  splits: ResourceHolder[] = [],
): Promise<PackageIcon | null> {
  if (!manifest?.resources) return null;
  const { document, resources } = manifest;
  return warnings.attempt('The icon', () => findIcon(document.root, [{ archive, resources }, ...splits]));
}

/** The headers of every DEX file and library. */
export async function readApkCode(archive: ZipArchive, inner: InnerApk | null, warnings: Warnings): Promise<ApkCode> {
  const { directory } = archive;
  const dex = await warnings.attempt('The DEX files', async () => dexEntries(directory));
  const libs = await warnings.attempt('The native libraries', async () => libraryEntries(directory));
  const entries = [...(dex ?? []), ...(libs ?? [])];
  const dexFiles: DexFile[] = [];
  const nativeLibs: NativeLib[] = [];
  // In file order, a deflated inner APK takes one pass.
  for (const entry of entries.sort((a, b) => a.headerOffset - b.headerOffset)) {
    if (entry.path.endsWith('.so')) nativeLibs.push(await readNativeLib(archive, entry, inner, warnings));
    else dexFiles.push(await readDexFile(archive, entry, inner, warnings));
  }
  return { dexFiles: inLoadOrder(dexFiles), nativeLibs, libsUnread: !libs };
}
