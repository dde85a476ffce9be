import type { Artifact } from '../src/inspect/libraries/artifacts';
import { findLibraries, type FoundLibrary, type NamespaceAmount } from '../src/inspect/libraries/findLibraries';
import { libraryClues } from '../src/inspect/libraries/libraryClues';
import { largestFirst, prefixesOf, versionsOf } from '../src/inspect/libraries/libraryGroups';
import type { PackageReport } from '../src/inspect/model';

const pathsOf = (rows: { path: string }[]) => rows.map(({ path }) => path).sort();

function plainLibrary(library: FoundLibrary) {
  const { name, family, kind, classes, codeBytes, prefixes, artifacts, components, nativeFiles } = library;
  return {
    name,
    family,
    kind,
    versions: versionsOf(library),
    classes,
    codeBytes,
    packages: pathsOf(prefixes.filter(({ deep }) => deep)),
    // These count without the namespaces below them.
    exactPackages: pathsOf(prefixes.filter(({ deep }) => !deep)),
    artifacts: artifacts.map(({ id }) => id),
    components,
    nativeFiles,
  };
}

/** What Libraries would show, with each part of a family as a row of its own. */
export function plainLibraries(report: PackageReport, artifacts: Artifact[], namespaces: readonly NamespaceAmount[]) {
  const { libraries, own, renamed, unknown } = findLibraries(libraryClues(report, artifacts, namespaces));
  const versionFiles = artifacts.filter(({ path }) => path.endsWith('.version'));
  return {
    artifacts: Object.fromEntries(versionFiles.map(({ id, version }) => [id, version])),
    libraries: libraries.sort(largestFirst).map(plainLibrary),
    otherCode: {
      own: { classes: own.classes, codeBytes: own.codeBytes, packages: pathsOf(own.prefixes) },
      renamed: { classes: renamed.classes, codeBytes: renamed.codeBytes },
      unknown: { classes: unknown.classes, codeBytes: unknown.codeBytes, packages: pathsOf(prefixesOf(unknown)) },
    },
  };
}
