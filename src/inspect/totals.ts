import { countIn } from './dex/dexFiles';
import { onceEach } from './lists';
import { isGuarded } from './manifest/reach';
import type { PackageReport } from './model';
import { totalOf, withParts } from './part';

/** Every count that the screens give of a report. */
export function reportTotals({ permissions, addedPermissions, components, dexFiles, nativeLibs }: PackageReport) {
  const powers = onceEach(components.found, ({ capability }) => capability).filter(({ capability }) => capability);
  const special = [...permissions.found.filter(({ specialAccess }) => specialAccess), ...powers];
  return {
    permissions: totalOf(permissions),
    sensitive: totalOf(permissions, ({ sensitive }) => sensitive),
    addedSensitive: totalOf(addedPermissions, ({ sensitive }) => sensitive),
    /** Special access, and the powers that need no permission. */
    special: totalOf({ found: special, gaps: permissions.gaps }),
    components: totalOf(components),
    exported: totalOf(components, ({ isExported }) => isExported),
    unguarded: totalOf(
      components,
      ({ isExported, guards }) =>
        isExported.value !== false && withParts([isExported, guards], (_, list) => !isGuarded(list)),
    ),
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
