import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Breadcrumb } from './ui/Breadcrumb';
import { Callout } from './ui/Callout';
import { placeOf } from './DexFileFlags';
import { IndexProgress, NoCode, RENAMED_HINT, UnindexedFiles, useIndexing } from './DexIndexing';
import { DexTreeRow } from './DexTreeRow';
import { EmptyState } from './ui/EmptyState';
import { Figures } from './ui/Figures';
import { useBackStep } from './ui/Hooks';
import { totalsOf, treeRows, type PackageRow, type TreeSort } from './inspect/dex/classRows';
import type { DexIndex } from './inspect/dex/dexIndex';
import { formatCount, formatSize } from './inspect/text';
import { PackageScreen, usePackage } from './PackageScreen';
import { useStack, type ScreenProps } from './Routes';
import { RowList } from './ui/RowList';
import { HeaderAction } from './ui/Screen';
import { SortMenu } from './ui/SortMenu';
import { SwitchItem } from './ui/SwitchItem';

const SORTS: Record<TreeSort, string> = { size: 'Size', methods: 'Methods', name: 'Name' };

export function DexPackages({ route }: ScreenProps<'DexPackages'>) {
  const { index } = useIndexing();
  if (index?.files.length) return <PackageTree index={index} fileId={route.params.fileId} />;
  return (
    <PackageScreen title="Packages">
      <NoCode />
    </PackageScreen>
  );
}

function PackageTree({ index, fileId }: { index: DexIndex; fileId: string | undefined }) {
  const navigation = useStack();
  const { packageId } = usePackage();
  const indexing = useIndexing();
  const [trail, setTrail] = useState<PackageRow[]>([]);
  const [sort, setSort] = useState<TreeSort>('size');
  const [withReferenced, setWithReferenced] = useState(false);
  const { tree, files } = index;
  const onlyFile = files.find((file) => file.id === fileId);
  const node = trail[trail.length - 1]?.node ?? tree.root;

  useEffect(() => onlyFile && index.prefer(onlyFile), [index, onlyFile]);
  useBackStep(trail.length > 0 ? () => setTrail(trail.slice(0, -1)) : null);

  const view = useMemo(
    () => ({ file: onlyFile ? files.indexOf(onlyFile) : null, sort, withReferenced }),
    [files, onlyFile, sort, withReferenced],
  );
  // The tree grows in place, so `results` is what says that the rows are out of date.
  const { results, ownPath } = indexing;
  const { rows, totals } = useMemo(
    () => ({ results, rows: treeRows(tree, files, node, view), totals: { ...totalsOf(node, view.file) } }),
    [results, tree, files, node, view],
  );
  const isDone = onlyFile ? results.has(onlyFile.id) : indexing.complete;
  const references = withReferenced ? `${formatCount(totals.references)} references` : null;

  const header = (
    <View>
      <Figures
        figures={[
          { label: 'Classes', value: formatCount(totals.classes) },
          { label: 'Methods', value: formatCount(totals.methods), note: references },
          { label: 'Code size', value: formatSize(totals.codeBytes) },
        ]}
      />
      {node === tree.root && tree.looksObfuscated && <Callout text={RENAMED_HINT} />}
      {!onlyFile && <UnindexedFiles indexing={indexing} />}
      <SwitchItem
        title="Show referenced classes"
        style={styles.switch}
        value={withReferenced}
        onChange={setWithReferenced}
      />
    </View>
  );
  const empty = isDone ? (
    <EmptyState icon="inbox" title="No classes" hint="Nothing is defined here." />
  ) : (
    <EmptyState icon="hourglass" title="Indexing" hint="Packages appear as each file is read." />
  );
  const actions = (
    <>
      <HeaderAction
        icon="search"
        label="Search classes"
        onPress={() => navigation.navigate('DexSearch', { packageId })}
      />
      <SortMenu labels={SORTS} value={sort} onChange={setSort} />
    </>
  );

  return (
    <PackageScreen title="Packages" actions={actions}>
      <Breadcrumb
        steps={[onlyFile ? placeOf(onlyFile) : 'All DEX files', ...trail.map((step) => step.label)]}
        onPress={(step) => setTrail(trail.slice(0, step))}
      />
      <RowList
        startOverOn={`${node.id} ${sort}`}
        rows={rows}
        header={header}
        empty={empty}
        renderRow={(row) => (
          <DexTreeRow
            row={row}
            view={view}
            whole={totals}
            ownPath={ownPath}
            onEnter={(entered) => setTrail([...trail, entered])}
          />
        )}
      />
      {!isDone && <IndexProgress index={index} />}
    </PackageScreen>
  );
}

const styles = StyleSheet.create({
  switch: { minHeight: 48, paddingVertical: 6, paddingRight: 16, marginLeft: -4 },
});
