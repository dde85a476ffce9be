import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from './ui/ActionButton';
import { AppText } from './ui/AppText';
import { Breadcrumb } from './ui/Breadcrumb';
import { EmptyState } from './ui/EmptyState';
import { FileBrowserRow } from './FileBrowserRow';
import { useBackStep, useLoaded } from './ui/Hooks';
import {
  folderRows,
  selectionState,
  toggled,
  type FileNode,
  type FileTree,
  type Selection,
} from './inspect/files/fileTree';
import { sumOf } from './inspect/lists';
import { countOf, formatSize, sentence } from './inspect/text';
import { PackageScreen, usePackage } from './PackageScreen';
import { Progress } from './ui/Progress';
import { useStack } from './Routes';
import { RowList } from './ui/RowList';
import { HeaderAction } from './ui/Screen';
import { themedStyles } from './Theme';

export function FileBrowser() {
  const { opened } = usePackage();
  const tree = useLoaded(useMemo(() => () => opened.fileTree(), [opened]));
  if (tree?.value) return <Folders tree={tree.value} />;
  return (
    <PackageScreen title="Files">
      {tree ? (
        <EmptyState icon="file-exclamation" title="Files could not be listed" hint={sentence(tree.fault)} />
      ) : (
        <Progress label="Listing files" fraction={null} />
      )}
    </PackageScreen>
  );
}

function Folders({ tree }: { tree: FileTree }) {
  const styles = useStyles();
  const navigation = useStack();
  const { packageId } = usePackage();
  const { bottom } = useSafeAreaInsets();
  const nothing = useMemo<Selection>(() => new Uint8Array(tree.files.length), [tree]);
  const [selection, setSelection] = useState(nothing);
  const [trail, setTrail] = useState<FileNode[]>([]);
  const folder = trail[trail.length - 1] ?? tree.root;
  const rows = useMemo(() => folderRows(folder), [folder]);
  const selected = useMemo(
    () => (selection.includes(1) ? tree.files.filter((_, i) => selection[i]) : []),
    [tree, selection],
  );
  const isSelecting = selected.length > 0;

  const goUp = trail.length > 0 ? () => setTrail(trail.slice(0, -1)) : null;
  useBackStep(isSelecting ? () => setSelection(nothing) : goUp);

  const toggle = (node: FileNode) => setSelection(toggled(selection, node));
  const isAll = selectionState(selection, folder) === 'checked';
  return (
    <PackageScreen
      title="Files"
      actions={
        <HeaderAction
          icon={isAll ? 'minus-square' : 'check-square'}
          label={isAll ? 'Select none' : 'Select all'}
          onPress={() => toggle(folder)}
        />
      }
    >
      <Breadcrumb
        steps={['Root', ...trail.map((step) => step.name)]}
        onPress={(step) => setTrail(trail.slice(0, step))}
      />
      <RowList
        place={folder}
        rows={rows}
        empty={<EmptyState icon="folder-open" title="Empty folder" hint="Go back to see the rest." />}
        renderRow={(node) => (
          <FileBrowserRow
            node={node}
            state={selectionState(selection, node)}
            onToggle={() => toggle(node)}
            onPress={() => (node.children ? setTrail([...trail, node]) : toggle(node))}
          />
        )}
      />
      {isSelecting && (
        <View style={[styles.bar, { paddingBottom: bottom + 8 }]}>
          <AppText variant="title" style={styles.count}>
            {countOf(selected.length, 'file')} selected · {formatSize(sumOf(selected, (entry) => entry.sizeBytes))}
          </AppText>
          <ActionButton
            mode="contained"
            onPress={() => navigation.navigate('Extract', { packageId, entries: selected.map((entry) => entry.index) })}
          >
            Extract
          </ActionButton>
        </View>
      )}
    </PackageScreen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingTop: 8,
    backgroundColor: colors.elevation.level3,
  },
  count: { flex: 1 },
}));
