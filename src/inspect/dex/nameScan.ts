import { lastAtMost } from './bisect';
import type { TreeVersion } from './classRows';
import type { Shard } from './classTree';
import { searchable } from './javaNames';
import { isWithin, type Namespace } from './namespace';

/** Comes between records, so that a scan with few hits can still be paused. */
export const BREATH = -1;
export type Scan = Generator<number>;

const NAMESPACE_BATCH = 1024;

/** A stretch of a shard's searchable names, and where in them it starts. */
interface Span {
  shard: Shard;
  text: string;
  offset: number;
}

/** Finds records by their simple names and namespaces, in searchable form. */
export class NameScanner {
  private readonly everywhere: Span[];
  private own: Span[] | undefined;
  private paths: string[] | undefined;

  constructor(private readonly version: TreeVersion) {
    const { tree, size } = version;
    this.everywhere = tree.shards
      .filter(({ end }) => end <= size)
      .map((shard) => ({ shard, text: shard.text, offset: 0 }));
  }

  /** Slashes in the needle pin it to the start or the end of a name. The app's own classes come first, and again. */
  *named(needle: string): Scan {
    const { tree, ownPath } = this.version;
    const below = (namespace: Namespace): Namespace[] => [namespace, ...namespace.children.flatMap(below)];
    const top = ownPath === null ? undefined : tree.namespaceAt(ownPath);
    this.own ??= top ? below(top).flatMap((namespace) => this.spansOf(namespace)) : [];
    yield* matches(this.own, needle);
    yield* matches(this.everywhere, needle);
  }

  /** Where the query's first parts end a namespace and the rest starts a name. Whole namespaces come first. */
  *qualified(query: string, end: '/' | ''): Scan {
    const parts = query.split('.');
    for (let count = parts.length - 1; count > 0; count--) {
      const path = parts.slice(0, count).join('.');
      const needle = `/${parts.slice(count).join('.')}${end}`;
      if (path !== '') yield* this.inNamespaces(`${path}./`, needle);
    }
  }

  /** The matches in each namespace whose path, closed with `./`, has this text. */
  *inNamespaces(text: string, needle: string): Scan {
    const { namespaces } = this.version.tree;
    const paths = (this.paths ??= []);
    const found: Namespace[] = [];
    for (let i = 0; i < namespaces.length; i++) {
      if ((paths[i] ??= `${searchable(namespaces[i].path)}./`).includes(text)) found.push(namespaces[i]);
      if (i % NAMESPACE_BATCH === 0) yield BREATH;
    }
    const { ownPath } = this.version;
    const isFirst = ({ path }: Namespace) =>
      path.length + 2 === text.length || (ownPath !== null && isWithin(path, ownPath));
    for (const namespace of found.filter(isFirst).concat(found.filter((each) => !isFirst(each)))) {
      yield* matches(this.spansOf(namespace), needle);
    }
  }

  private spansOf({ runs }: Namespace): Span[] {
    return runs
      .filter(({ from }) => from < this.version.size)
      .map(({ shard, from, to }) => {
        const offset = shard.slashes[from - shard.first];
        return { shard, offset, text: shard.text.slice(offset, shard.slashes[to - shard.first] + 1) };
      });
  }
}

function* matches(spans: Span[], needle: string): Scan {
  for (let i = 0; i < spans.length; i++) {
    const { shard, text, offset } = spans[i];
    const { slashes } = shard;
    const slashAt = (place: number) => slashes[place];
    for (let at = text.indexOf(needle); at !== -1 && at < text.length - 1;) {
      const place = lastAtMost(slashes.length, slashAt, offset + at);
      // A type that is not listed has an empty name.
      if (slashes[place + 1] > slashes[place] + 1) yield shard.first + place;
      at = text.indexOf(needle, slashes[place + 1] - offset);
    }
    yield BREATH;
  }
}
