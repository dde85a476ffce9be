import type { Component, PackageReport } from '../model';
import { baseName } from '../text';
import type { Artifact } from './artifacts';
import type { LibraryClues, NamespaceAmount } from './findLibraries';

const classOf = ({ aliasOf, name }: Component) => aliasOf ?? name;

/** The build records Kotlin's plugin, whose version its standard library shares unless the app picks another. */
function kotlinRecord({ build }: PackageReport): Artifact[] {
  const version = build.kotlin.value;
  const id = 'org.jetbrains.kotlin:kotlin-gradle-plugin';
  return version ? [{ id, version, path: 'kotlin-tooling-metadata.json', fault: null }] : [];
}

export function libraryClues(
  report: PackageReport,
  artifacts: Artifact[],
  namespaces: readonly NamespaceAmount[],
): LibraryClues {
  const components = report.components.found;
  const launchers = components.filter(({ reach }) => reach.value === 'launcher').map(classOf);
  return {
    packageName: report.details.packageName.value ?? '',
    entryClasses: launchers.concat(report.details.applicationClass.value ?? []),
    components: components.map(classOf),
    nativeFiles: report.nativeLibs.found.map(({ entry }) => baseName(entry.path)),
    artifacts: [...artifacts, ...kotlinRecord(report)],
    namespaces,
  };
}
