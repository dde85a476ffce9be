import { countIn } from './dex/dexFiles';
import { onceEach } from './lists';
import { effectiveExport } from './manifest/androidVersions';
import type { PackageReport } from './model';
import { mapPart, totalOf } from './part';

/** Every count that the screens give of a report. */
export function reportTotals({ details, permissions, components, dexFiles, nativeLibs }: PackageReport) {
  const powers = onceEach(components.found, ({ capability }) => capability).filter(({ capability }) => capability);
  const special = [...permissions.found.filter(({ specialAccess }) => specialAccess), ...powers];
  return {
    permissions: totalOf(permissions),
    sensitive: totalOf(permissions, ({ sensitive }) => sensitive),
    /** Special access, and the powers that need no permission. */
    special: totalOf({ found: special, gaps: permissions.gaps }),
    components: totalOf(components),
    exported: totalOf(components, (component) => mapPart(effectiveExport(component, details), Boolean)),
    dexFiles: totalOf(dexFiles),
    classes: totalOf(dexFiles, (file) => countIn(file, 'classes')),
    methodReferences: totalOf(dexFiles, (file) => countIn(file, 'methods')),
    dexBytes: totalOf(dexFiles, ({ entry }) => ({ value: entry.sizeBytes })),
    dexCompressedBytes: totalOf(dexFiles, ({ entry }) => ({ value: entry.compressedBytes })),
    nativeLibs: totalOf(nativeLibs),
    assessedLibs: totalOf(nativeLibs, ({ verdict }) => verdict !== 'not_required'),
    failingLibs: totalOf(nativeLibs, ({ verdict }) => verdict === 'not_aligned'),
  };
}

export const abisOf = ({ nativeLibs }: PackageReport): string[] =>
  [...new Set(nativeLibs.found.map(({ abi }) => abi))].sort();
