import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from './ui/AppText';
import { Bar } from './ui/Bar';
import { flagsOf } from './DexFileFlags';
import { IndexProgress, NoCode, useIndexing, type Indexing } from './DexIndexing';
import { definedMethodsIn, dexListingLines } from './DexListing';
import { DexSearchResults } from './DexSearch';
import { Figures } from './ui/Figures';
import { useBackStep } from './ui/Hooks';
import { countIn, fullestCount, REFERENCE_LIMIT } from './inspect/dex/dexFiles';
import type { DexResult } from './inspect/dex/dexIndex';
import type { DexFile } from './inspect/model';
import { countOf, formatCount, formatShare, formatSize } from './inspect/text';
import { copyLines } from './ui/Notices';
import { reportTotals } from './inspect/totals';
import { MissingRows } from './PackageGaps';
import { describeTotal } from './PartWords';
import { PackageScreen, usePackage } from './PackageScreen';
import { useStack } from './Routes';
import { Row } from './ui/Row';
import { RowList } from './ui/RowList';
import { HeaderAction } from './ui/Screen';
import { SearchField } from './ui/SearchField';
import { SectionTitle } from './ui/SectionTitle';
import { SortMenu } from './ui/SortMenu';

const SORTS = { order: 'Numeric order', size: 'Size', classes: 'Classes', methods: 'Methods' };

function measure(file: DexFile, sort: keyof typeof SORTS): number {
  if (sort === 'order') return 0;
  return sort === 'size' ? file.entry.sizeBytes : (countIn(file, sort).value ?? -1);
}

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
  const { dexFiles, classes, methodReferences, dexBytes, dexCompressedBytes } = reportTotals(report);
  const definedMethods = definedMethodsIn(report, indexing.results);
  return (
    <View>
      <Figures
        figures={[
          { label: dexFiles.value === 1 ? 'File' : 'Files', value: describeTotal(dexFiles) },
          { label: 'Classes', value: describeTotal(classes) },
          {
            label: 'Method refs',
            value: describeTotal(methodReferences),
            note: definedMethods === null ? null : `${formatCount(definedMethods)} defined`,
          },
          { label: 'Unpacked', value: describeTotal(dexBytes, formatSize) },
          {
            label: 'In package',
            value: describeTotal(dexCompressedBytes, formatSize),
            note: dexCompressedBytes.unread
              ? null
              : `${formatShare(dexCompressedBytes.value, report.apkBytes)} of the whole`,
          },
        ]}
      />
      <MissingRows listing={report.dexFiles} />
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
  const { entry, apk } = file;
  const headers = file.headers.value ?? [];
  const [classCount = null, methodCount = null] = [countIn(file, 'classes').value, countIn(file, 'methods').value];
  const flags = flagsOf(file, report, result);
  const fullest = fullestCount(headers, 'methods');
  const defined = result?.summary ? `, ${formatCount(result.summary.definedMethods)} defined` : '';
  const share = `${formatShare(fullest, REFERENCE_LIMIT)} of limit`;
  const container = headers.length > 1 ? ` · container of ${headers.length}` : '';
  return (
    <Row
      opens
      title={entry.path}
      tone="accent"
      value={formatSize(entry.sizeBytes)}
      details={[
        apk && `In ${apk.path}`,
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
    () => [...report.dexFiles.found].sort((a, b) => measure(b, sort) - measure(a, sort)),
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
