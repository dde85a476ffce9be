import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from './ui/AppText';
import { Bar } from './ui/Bar';
import { flagsOf } from './DexFileFlags';
import { IndexProgress, NoCode, useIndexing, type Indexing } from './DexIndexing';
import { dexListingLines, dexTotals } from './DexListing';
import { DexSearchResults } from './DexSearch';
import { Figures } from './ui/Figures';
import { useBackStep } from './ui/Hooks';
import { fullestCount, REFERENCE_LIMIT } from './inspect/dex/dexFiles';
import type { DexResult } from './inspect/dex/dexIndex';
import type { DexFile } from './inspect/model';
import { countOf, formatCount, formatShare, formatSize } from './inspect/text';
import { copyLines } from './ui/Notices';
import { PackageScreen, usePackage } from './PackageScreen';
import { useStack } from './Routes';
import { Row } from './ui/Row';
import { RowList } from './ui/RowList';
import { HeaderAction } from './ui/Screen';
import { SearchField } from './ui/SearchField';
import { SectionTitle } from './ui/SectionTitle';
import { SortMenu } from './ui/SortMenu';

const SORTS = { order: 'Numeric order', sizeBytes: 'Size', classCount: 'Classes', methodCount: 'Methods' };
const LIMIT_HINT =
  'Bars show method references, calls into Android included, against the limit of 65,536. ' +
  'The limit is per file, and full files are normal in a multidex app.';

function describeBuild({ index, results }: Indexing): string | null {
  const markers = [...results.values()].flatMap((result) => result.summary?.markers ?? []);
  const marker =
    markers.find(({ tool }) => tool === 'R8') ?? markers.find(({ mode }) => mode === 'debug') ?? markers[0];
  const built =
    marker &&
    `${marker.tool === 'R8' ? 'Shrunk' : 'Built'} with ${marker.tool}${marker.mode ? ` in ${marker.mode} mode` : ''}.`;
  return [built, index?.tree.looksObfuscated && 'Names look obfuscated.'].filter(Boolean).join(' ') || null;
}

function Totals({ indexing }: { indexing: Indexing }) {
  const navigation = useStack();
  const { report, packageId } = usePackage();
  const { classes, references, definedMethods, sizeBytes, compressedBytes } = dexTotals(
    report.dexFiles,
    indexing.results,
  );
  return (
    <View>
      <Figures
        figures={[
          { label: report.dexFiles.length === 1 ? 'File' : 'Files', value: formatCount(report.dexFiles.length) },
          { label: 'Classes', value: formatCount(classes) },
          {
            label: 'Method refs',
            value: formatCount(references),
            note: `${definedMethods === null ? '…' : formatCount(definedMethods)} defined`,
          },
          { label: 'Unpacked', value: formatSize(sizeBytes) },
          {
            label: 'In package',
            value: formatSize(compressedBytes),
            note: `${formatShare(compressedBytes, report.apkBytes)} of the whole`,
          },
        ]}
      />
      <Row
        opens
        icon="apartment"
        tone="accent"
        title="Packages"
        details={[
          'Which libraries are in here, and what takes the space.',
          indexing.complete && describeBuild(indexing),
        ]}
        onPress={() => navigation.navigate('DexPackages', { packageId })}
      />
      <SectionTitle title="Files" hint={LIMIT_HINT} />
    </View>
  );
}

function DexFileRow({ file, result }: { file: DexFile; result: DexResult | undefined }) {
  const navigation = useStack();
  const { report, packageId } = usePackage();
  const { headers, classCount, methodCount, inner } = file;
  const flags = flagsOf(file, report, result);
  const fullest = fullestCount(headers, 'methods');
  const defined = result?.summary ? `, ${formatCount(result.summary.definedMethods)} defined` : '';
  const share = `${formatShare(fullest, REFERENCE_LIMIT)} of limit`;
  const container = headers.length > 1 ? ` · container of ${headers.length}` : '';
  return (
    <Row
      opens
      title={file.name}
      tone="accent"
      value={formatSize(file.sizeBytes)}
      details={[
        inner && `In ${inner.entry.path}`,
        classCount === null
          ? 'Classes and methods: Unknown'
          : `Version ${file.version}${container} · ${countOf(classCount, 'class', 'classes')}`,
        methodCount !== null && `${countOf(methodCount, 'method ref')}${defined} · ${share}`,
      ]}
      pills={flags}
      onPress={() => navigation.navigate('DexDetails', { packageId, fileId: file.id })}
    >
      {flags.map(({ text, explanation }) => (
        <AppText key={text} variant="detail">
          {explanation}
        </AppText>
      ))}
      {methodCount !== null && <Bar share={fullest / REFERENCE_LIMIT} tone="neutral" />}
    </Row>
  );
}

export function DexFiles() {
  const { report } = usePackage();
  const indexing = useIndexing();
  const [sort, setSort] = useState<keyof typeof SORTS>('order');
  const [query, setQuery] = useState('');
  const files = useMemo(
    () => (sort === 'order' ? report.dexFiles : [...report.dexFiles].sort((a, b) => (b[sort] ?? -1) - (a[sort] ?? -1))),
    [report.dexFiles, sort],
  );
  useBackStep(query ? () => setQuery('') : null);

  if (files.length === 0) {
    return (
      <PackageScreen title="DEX Files">
        <NoCode />
      </PackageScreen>
    );
  }
  const isSearching = query.trim() !== '';
  const actions = !isSearching && (
    <>
      <SortMenu labels={SORTS} value={sort} onChange={setSort} />
      <HeaderAction
        icon="copy"
        label="Copy listing"
        onPress={() => copyLines('Listing', dexListingLines(files, report, indexing.results))}
      />
    </>
  );
  return (
    <PackageScreen title="DEX Files" actions={actions}>
      <SearchField label="Search classes" value={query} onChange={setQuery} />
      {isSearching ? (
        <DexSearchResults query={query} />
      ) : (
        <RowList
          rows={files}
          header={<Totals indexing={indexing} />}
          renderRow={(file) => <DexFileRow file={file} result={indexing.results.get(file.id)} />}
        />
      )}
      {indexing.index && <IndexProgress index={indexing.index} />}
    </PackageScreen>
  );
}
