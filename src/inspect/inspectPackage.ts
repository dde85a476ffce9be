import type { ByteSource } from '../formats/bytes';
import { FormatError } from '../formats/errors';
import type { Job } from '../formats/job';
import { ZipArchive } from '../formats/zip/zipArchive';
import type { ZipDirectory } from '../formats/zip/zipDirectory';
import { readApkCode, readApkIcon, readApkManifest, warnOfIrregularZip } from './apk';
import { inspectBundle } from './bundle/bundle';
import { partialState } from './bundle/bundleRoles';
import { detectKind } from './kind';
import type { PackageReport } from './model';
import { overallVerdict } from './native/nativeLibs';
import { Refusal } from './refusal';
import { Warnings } from './warnings';

const MAX_FILE_BYTES = 2 ** 32;

export interface Inspection {
  directory: ZipDirectory;
  report: PackageReport;
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal({ code: 'tooLarge', sizeBytes });
}

/** Resolves to the full report, or throws a Refusal. A slow bundle sends earlier, incomplete ones to `publish`. */
export async function inspectPackage(
  source: ByteSource,
  fileName: string,
  job: Job,
  publish: (early: Inspection) => void = () => {},
): Promise<Inspection> {
  checkFileSize(source.size);
  try {
    const archive = await ZipArchive.read(source, job);
    const { directory } = archive;
    const shell = { kind: await detectKind(archive), sizeBytes: source.size, fileCount: directory.fileCount };
    const warnings = new Warnings();
    warnOfIrregularZip(directory, warnings);
    if (shell.kind !== 'apk') {
      const report = await inspectBundle(archive, shell, warnings, (early) => publish({ directory, report: early }));
      return { directory, report };
    }

    const { details, manifest, manifestFault } = await readApkManifest(archive, warnings);
    const icon = await readApkIcon(archive, manifest, warnings);
    const { dexFiles, nativeLibs, libsUnread } = await readApkCode(archive, null, warnings);
    const report: PackageReport = {
      ...details,
      ...shell,
      declared: details,
      apkBytes: source.size,
      manifest,
      manifestFault,
      icon,
      partial: partialState(details, []),
      nativeLibs,
      pageSizeVerdict: overallVerdict(nativeLibs, libsUnread),
      dexFiles,
      items: null,
      conflicts: [],
      warnings: warnings.list,
      complete: true,
    };
    return { directory, report };
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    const hint = /\.apkm$/i.test(fileName) ? '. Older APKM files are encrypted, and are not supported' : '';
    throw new Refusal({ code: 'invalid', cause: error.message + hint });
  }
}
