import { groupBy, sumOf } from '../lists';
import { compareText } from '../text';
import type { Amount, FoundLibrary, Prefix, Unowned } from './findLibraries';
import type { LibraryKind } from './kinds';
import { libraryTable } from './libraryTable';
import { productOf } from './ownNamespaces';

/** A library, or a family of which several were found. */
export interface LibraryGroup extends Amount {
  name: string;
  kind: LibraryKind | null;
  /** From the lowest. Several where its artifacts differ and none is the main one. */
  versions: string[];
  /** The largest first. What belongs to a family and to none of its parts has the family's name. */
  members: FoundLibrary[];
}

const sumAmounts = (amounts: Amount[]): Amount => ({
  classes: sumOf(amounts, ({ classes }) => classes),
  codeBytes: sumOf(amounts, ({ codeBytes }) => codeBytes),
});

export const largestFirst = (a: Amount, b: Amount): number => b.codeBytes - a.codeBytes || b.classes - a.classes;

const bySizeThenName = (a: Amount & { name: string }, b: Amount & { name: string }) =>
  largestFirst(a, b) || compareText(a.name.toLowerCase(), b.name.toLowerCase());

// 1.10.0 follows 1.9.0, and a release follows its own alpha.
const versionKey = (version: string) => `${version.replace(/\d+/g, (digits) => digits.padStart(12, '0'))}.`;

/** An artifact whose id begins all the others' speaks for them, as `core` does for `core-ktx` and `core-viewtree`. */
export function versionsOf({ artifacts }: FoundLibrary): string[] {
  const main = artifacts.find(({ id, version }) => version && artifacts.every((other) => other.id.startsWith(id)));
  const versions = (main ? [main] : artifacts).flatMap(({ version }) => version ?? []);
  return [...new Set(versions)].sort((a, b) => compareText(versionKey(a), versionKey(b)));
}

export function groupOfOne(library: FoundLibrary): LibraryGroup {
  const { name, kind, classes, codeBytes } = library;
  return { name, kind, classes, codeBytes, versions: versionsOf(library), members: [library] };
}

function familyOf(name: string, members: FoundLibrary[]): LibraryGroup {
  const versions = members.flatMap(versionsOf);
  // Most families release each part by itself, so one part's version says nothing of the rest.
  const isShared = versions.length > 1 && versions.every((version) => version === versions[0]);
  return {
    name,
    kind: libraryTable().libraries.get(name)?.kind ?? null,
    ...sumAmounts(members),
    versions: isShared ? [versions[0]] : [],
    members: members.sort(bySizeThenName),
  };
}

/** The largest first. */
export function groupLibraries(libraries: FoundLibrary[]): LibraryGroup[] {
  return [...groupBy(libraries, ({ name, family }) => family ?? name)]
    .map(([name, members]) => (members.length > 1 ? familyOf(name, members) : groupOfOne(members[0])))
    .sort(bySizeThenName);
}

/** Code with no owner, by the product that each namespace seems to be of. */
export function prefixesOf({ namespaces }: Unowned): Prefix[] {
  return [...groupBy(namespaces, ({ path }) => productOf(path))].map(([product, members]) => ({
    path: members.length > 1 ? product : members[0].path,
    deep: members.length > 1,
    ...sumAmounts(members),
  }));
}

/** Looks at names, kinds, namespaces and native files. A family gives way to those of its parts that match. */
export function searchLibraries(
  groups: LibraryGroup[],
  query: string,
  kindName: (kind: LibraryKind | null) => string,
): LibraryGroup[] {
  const matches = (text: string) => text.toLowerCase().includes(query.toLowerCase());
  const isWanted = ({ name, kind, prefixes, nativeFiles }: FoundLibrary) =>
    [name, kindName(kind), ...prefixes.map(({ path }) => path), ...nativeFiles].some(matches);
  return groups.flatMap((group) => (matches(group.name) ? [group] : group.members.filter(isWanted).map(groupOfOne)));
}
