import { Bar } from './ui/Bar';
import { describeDuplicate } from './DexDuplicates';
import { isWithin, qualifiedName, type PackageRow, type TreeRow, type TreeView } from './inspect/dex/classRows';
import type { Totals } from './inspect/dex/classTree';
import { countOf, formatShare, formatSize } from './inspect/text';
import { usePackage } from './PackageScreen';
import type { PillSpec } from './ui/Pill';
import { useStack } from './Routes';
import { Row } from './ui/Row';

interface Props {
  row: TreeRow;
  view: TreeView;
  /** The totals of the package that the row is in. */
  whole: Totals;
  ownPath: string | null;
  onEnter: (row: PackageRow) => void;
}

function ownPill({ node, label }: PackageRow, ownPath: string | null): PillSpec | null {
  if (ownPath === null || node.path === '') return null;
  // A folded row stands for every package from its first part to its last.
  const firstPath = node.path.slice(0, node.path.length - label.length) + label.split('.')[0];
  if (!isWithin(ownPath, firstPath)) return null;
  if (isWithin(node.path, ownPath)) return { text: 'this app', tone: 'accent' };
  return isWithin(ownPath, node.path) ? { text: 'holds this app', tone: 'accent' } : null;
}

export function DexTreeRow({ row, view, whole, ownPath, onEnter }: Props) {
  const navigation = useStack();
  const { packageId } = usePackage();
  const isPackage = row.kind === 'package';
  const counts = isPackage ? row.totals : row;
  const references = countOf(counts.references, 'method ref');
  const title = isPackage ? row.label : row.name;
  const icon = isPackage ? 'folder' : 'file-text';

  if (isPackage ? row.totals.classes === 0 : !row.defined) {
    const onPress = isPackage ? () => onEnter(row) : undefined;
    return <Row icon={icon} title={title} value={references} details={['Referenced only']} onPress={onPress} />;
  }

  const measure = view.sort === 'methods' ? 'methods' : 'codeBytes';
  const summary = [
    isPackage && countOf(row.totals.classes, 'class', 'classes'),
    countOf(counts.methods, 'method'),
    view.withReferenced && references,
    `${formatShare(counts[measure], whole[measure])} of ${measure === 'methods' ? 'methods' : 'code'}`,
  ];
  const duplicate = isPackage ? null : describeDuplicate(row);
  return (
    <Row
      icon={icon}
      title={title}
      tone="accent"
      value={formatSize(counts.codeBytes)}
      details={[summary.filter(Boolean).join(' · '), duplicate?.explanation]}
      pills={[isPackage ? ownPill(row, ownPath) : duplicate?.pill]}
      onPress={() =>
        isPackage
          ? onEnter(row)
          : navigation.navigate('DexClass', { packageId, className: qualifiedName(row), fileId: row.file.id })
      }
    >
      <Bar share={counts[measure] / whole[measure]} />
    </Row>
  );
}
