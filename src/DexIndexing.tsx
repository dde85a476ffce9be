import { useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Callout } from './ui/Callout';
import { useLive } from './ui/Hooks';
import { ownPackagePath } from './inspect/dex/classRows';
import type { DexIndex, DexResult } from './inspect/dex/dexIndex';
import { countOf, formatCount, nameSome } from './inspect/text';
import { describeUnchecked, NothingFound } from './PackageGaps';
import { usePackage } from './PackageScreen';
import { Progress } from './ui/Progress';

export interface Indexing {
  /** Null until a bundle's DEX files are all known. */
  index: DexIndex | null;
  /** Changes each time that a file is done, so lists can be rebuilt on it. */
  results: ReadonlyMap<string, DexResult>;
  complete: boolean;
  ownPath: string | null;
}

const NO_RESULTS: Indexing['results'] = new Map();
const noUpdates = () => () => {};

export const RENAMED_HINT = 'Many names here look obfuscated, so a class may have been renamed.';

/** The package's class index. Using it is what starts it. */
export function useIndexing(): Indexing {
  const { opened, report } = usePackage();
  const index = opened.dexIndex();
  const packageName = report.details.packageName.value ?? '';
  const results = useSyncExternalStore(
    index?.state.subscribe ?? noUpdates,
    () => index?.state.getState().results ?? NO_RESULTS,
  );
  return useMemo(
    () => ({
      index,
      results,
      complete: results.size === index?.files.length,
      ownPath: index && ownPackagePath(index.tree, packageName),
    }),
    [index, results, packageName],
  );
}

/** Goes at the foot of a screen, so that nothing moves under the finger when it is done. */
export function IndexProgress({ index }: { index: DexIndex }) {
  const { progress, results } = useLive(index.state);
  const { bottom } = useSafeAreaInsets();
  if (results.size === index.files.length) return null;
  const done = `${formatCount(results.size)} of ${countOf(index.files.length, 'file')}`;
  return (
    <View style={{ paddingBottom: bottom }}>
      <Progress label={`Indexing classes: ${done} done. Results are partial.`} fraction={progress} />
    </View>
  );
}

/** Names the files whose classes are missing from a tree or a search. */
export function UnindexedFiles({ indexing: { index, results } }: { indexing: Indexing }) {
  const names = index?.files.filter((file) => results.get(file.id)?.fault).map((file) => file.entry.path) ?? [];
  return names.length > 0 ? (
    <Callout caution text={`Left out, because they could not be read: ${nameSome(names)}.`} />
  ) : null;
}

export function NoCode() {
  const { report } = usePackage();
  const hint = report.partial ? 'This part of the app has no DEX files.' : 'This package has no DEX files.';
  const unchecked = describeUnchecked(report.unchecked.dexFiles);
  return (
    <NothingFound
      listing={report.dexFiles}
      unreadTitle="DEX files could not be read"
      icon="code"
      title={unchecked ? 'No classes.dex' : 'No code'}
      hint={unchecked ?? hint}
    />
  );
}
