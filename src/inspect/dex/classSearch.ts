import { parseClassQuery } from './classQuery';
import { classRow, isWithin, type ClassRow } from './classRows';
import type { ClassTree, NameBlock } from './classTree';
import type { DexFile } from '../model';

// Bounds the work before the first hit.
const MAX_HELD_BACK = 1000;

/** A text to look for in one block. Slashes in it pin it to the start or the end of a name. */
type Probe = [block: NameBlock, needle: string];

/**
 * Classes that match, best first: the whole simple name, its start, any part of it, then the package.
 * It searches only as far as it is read.
 */
export function* searchClasses(
  tree: ClassTree,
  files: DexFile[],
  input: string,
  ownPath: string | null,
): Generator<ClassRow> {
  let found = false;
  // A line can name several classes, such as an exception of Java's and the class that it is about.
  for (const query of parseClassQuery(input)) {
    for (const record of rankedMatches(tree, query, ownPath)) {
      found = true;
      yield classRow(tree, files, record);
    }
    if (found) return;
  }
}

function* rankedMatches(tree: ClassTree, query: string, ownPath: string | null): Generator<number> {
  const seen = new Set<number>();
  for (const probes of tiers(tree.nameBlocks.slice(), query)) {
    const isOwn = ([{ node }]: Probe) => ownPath !== null && isWithin(node.path, ownPath);
    const own = probes.filter(isOwn);
    // A DEX lists Main$1 before Main, but Main is more often the one that is meant.
    const inner: number[] = [];
    for (const [block, needle] of own.length > 0 ? own.concat(probes) : probes) {
      for (const record of matchesIn(block, needle)) {
        if (seen.has(record)) continue;
        seen.add(record);
        if (tree.names[record].includes('$') && inner.length < MAX_HELD_BACK) inner.push(record);
        else yield record;
      }
    }
    yield* inner;
  }
}

function* tiers(blocks: NameBlock[], query: string): Generator<Probe[]> {
  const named = blocks.filter((block) => block.text.includes(query));
  const qualified = qualifiedMatches(blocks, query);
  const inNames = (needle: string) =>
    named.filter((block) => block.text.includes(needle)).map((block): Probe => [block, needle]);
  const inPackages = (end: string) => qualified.map(([block, rest]): Probe => [block, `/${rest}${end}`]);

  yield inPackages('/').concat(inNames(`/${query}/`));
  // An inner class goes by its own name too.
  yield inNames(`.${query}/`);
  yield inPackages('').concat(inNames(`/${query}`));
  yield inNames(`.${query}`);
  yield named.map((block) => [block, query]);
  yield blocks.filter(({ node }) => `${node.searchPath}.`.includes(query)).map((block) => [block, '/']);
}

/** Blocks whose package ends with the query's first parts, each with the rest of the query. Whole packages first. */
function qualifiedMatches(blocks: NameBlock[], query: string): Probe[] {
  const whole: Probe[] = [];
  const partial: Probe[] = [];
  const parts = query.split('.');
  const namedParts = new Set(parts.slice(0, -1));
  if (namedParts.size === 0) return whole;
  for (const block of blocks) {
    const { searchName, searchPath } = block.node;
    if (!namedParts.has(searchName)) continue;
    for (let count = 1; count < parts.length; count++) {
      if (parts[count - 1] !== searchName) continue;
      const packagePart = parts.slice(0, count).join('.');
      const probe: Probe = [block, parts.slice(count).join('.')];
      if (searchPath === packagePart) whole.push(probe);
      else if (searchPath.endsWith(packagePart)) partial.push(probe);
    }
  }
  return whole.concat(partial);
}

function* matchesIn({ text, firstRecord }: NameBlock, needle: string): Generator<number> {
  let record = firstRecord;
  let nameEnd = text.indexOf('/', 1);
  for (let at = text.indexOf(needle); at !== -1 && at < text.length - 1; at = text.indexOf(needle, nameEnd)) {
    for (; nameEnd <= at; record++) nameEnd = text.indexOf('/', nameEnd + 1);
    yield record;
  }
}
