import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './ui/AppText';
import { Callout } from './ui/Callout';
import { describeDuplicate } from './DexDuplicates';
import { describeNotLoaded, placeOf } from './DexFileFlags';
import { IndexProgress, RENAMED_HINT, UnindexedFiles, useIndexing, type Indexing } from './DexIndexing';
import { DexMemberRow } from './DexMemberRow';
import { EmptyState } from './ui/EmptyState';
import { Facts } from './ui/Facts';
import type { DexClass as ClassContents, DexField, DexMethod } from './formats/dex/dexClass';
import { useLoaded } from './ui/Hooks';
import { classRow, inOrderOfUse, UNNAMED_PACKAGE, type ClassRow } from './inspect/dex/classRows';
import { binaryName, classKind, isSynthetic, splitName } from './inspect/dex/javaNames';
import { formatSize, sentence } from './inspect/text';
import { copyValue } from './ui/Notices';
import { describePartial, PackageScreen, usePackage } from './PackageScreen';
import { Page } from './ui/Page';
import { Pill } from './ui/Pill';
import { QualifiedName } from './ui/QualifiedName';
import { useStack, type ScreenProps } from './Routes';
import { Row } from './ui/Row';
import { RowList, section } from './ui/RowList';
import { HeaderAction } from './ui/Screen';

interface Supertype {
  supertype: string;
}

function findClass({ index }: Indexing, className: string, fileId: string | undefined): ClassRow | undefined {
  if (!index) return undefined;
  const { tree, files } = index;
  const rows = inOrderOfUse(tree, files, tree.definitionsOf(className)).map((record) => classRow(tree, files, record));
  return rows.find((row) => row.file.id === fileId) ?? rows[0];
}

function SupertypeRow({ name }: { name: string }) {
  const navigation = useStack();
  const { packageId } = usePackage();
  const indexing = useIndexing();
  const title = <QualifiedName name={name} />;
  if (findClass(indexing, name, undefined)) {
    return <Row opens title={title} onPress={() => navigation.push('DexClass', { packageId, className: name })} />;
  }
  return <Row title={title} details={[indexing.complete ? 'Not in this package' : 'Not found so far']} />;
}

function ClassHeader({ row, contents }: { row: ClassRow; contents: ClassContents }) {
  const duplicate = describeDuplicate(row);
  return (
    <View>
      <View style={styles.identity}>
        <AppText variant="title" tone="accent" style={styles.name}>
          {row.name}
        </AppText>
        <AppText>{row.packagePath || UNNAMED_PACKAGE}</AppText>
        <View style={styles.pills}>
          <Pill text={classKind(contents)} tone="accent" />
          {isSynthetic(contents) && <Pill text="synthetic" tone="neutral" />}
          {duplicate && <Pill {...duplicate.pill} />}
        </View>
      </View>
      {duplicate && <Callout caution text={`More than one DEX file defines this class. ${duplicate.explanation}`} />}
      {row.file.notLoaded && (
        <Callout caution text={`Its file is not loaded. ${describeNotLoaded(row.file.notLoaded)}`} />
      )}
      <Facts
        facts={[
          { label: 'Source file', value: contents.sourceFile || 'Not recorded' },
          { label: 'Code size', value: formatSize(row.codeBytes) },
          { label: 'DEX file', value: placeOf(row.file), long: true },
        ]}
      />
    </View>
  );
}

function ClassMembers({ row, contents }: { row: ClassRow; contents: ClassContents }) {
  const rows = useMemo(() => {
    const supertypes = (descriptors: string[]) =>
      descriptors.map((descriptor) => ({ supertype: binaryName(descriptor) }));
    return [
      ...section<Supertype | DexField | DexMethod>(
        'Superclass',
        supertypes(contents.superclass ? [contents.superclass] : []),
      ),
      ...section('Interfaces', supertypes(contents.interfaces)),
      ...section('Fields', contents.fields),
      ...section('Methods', contents.methods),
    ];
  }, [contents]);
  return (
    <RowList
      rows={rows}
      header={<ClassHeader row={row} contents={contents} />}
      renderRow={(item) =>
        'supertype' in item ? <SupertypeRow name={item.supertype} /> : <DexMemberRow member={item} owner={contents} />
      }
    />
  );
}

function ClassNotFound({ className, indexing }: { className: string; indexing: Indexing }) {
  const { report } = usePackage();
  if (!indexing.complete) return <EmptyState icon="hourglass" title="Looking for the class" hint={className} />;
  const reason =
    describePartial(report) ?? (indexing.index?.tree.looksObfuscated ? RENAMED_HINT : 'It may be loaded at run time.');
  return (
    <>
      <UnindexedFiles indexing={indexing} />
      <EmptyState
        icon="file-unknown"
        title="Class not found"
        hint={`No DEX file here defines ${className}. ${reason}`}
      />
    </>
  );
}

export function DexClass({ route }: ScreenProps<'DexClass'>) {
  const { className, fileId } = route.params;
  const indexing = useIndexing();
  const { index } = indexing;
  const row = useMemo(() => findClass(indexing, className, fileId), [indexing, className, fileId]);
  const record = row?.record;
  const contents = useLoaded(
    useMemo(() => (index && record !== undefined ? () => index.readClass(record) : null), [index, record]),
  );

  return (
    <PackageScreen
      title={splitName(className).simpleName}
      actions={<HeaderAction icon="copy" label="Copy class name" onPress={() => copyValue('Class name', className)} />}
    >
      {row && contents?.value ? (
        <ClassMembers row={row} contents={contents.value} />
      ) : (
        <Page>
          {!row && <ClassNotFound className={className} indexing={indexing} />}
          {contents?.fault !== undefined && (
            <EmptyState icon="file-exclamation" title="Class could not be read" hint={sentence(contents.fault)} />
          )}
        </Page>
      )}
      {index && <IndexProgress index={index} />}
    </PackageScreen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 1, padding: 10 },
  name: { fontSize: 18, lineHeight: 24, fontWeight: 'bold' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 4 },
});
