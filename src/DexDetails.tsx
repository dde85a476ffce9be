import { useEffect, useMemo } from 'react';
import { Bar } from './ui/Bar';
import { Callout } from './ui/Callout';
import { androidNeededFor, flagsOf } from './DexFileFlags';
import { IndexProgress, useIndexing } from './DexIndexing';
import { DexSectionsBar } from './DexSectionsBar';
import { EmptyState } from './ui/EmptyState';
import { Facts } from './ui/Facts';
import { Figures } from './ui/Figures';
import type { DexHeader, DexTableName } from './formats/dex/dexHeader';
import type { CompilerMarker } from './formats/dex/dexMarkers';
import { STORED } from './formats/zip/zipDirectory';
import { useLoaded } from './ui/Hooks';
import { fullestCount, REFERENCE_LIMIT, totalCount } from './inspect/dex/dexFiles';
import type { DexIndex, DexSummary } from './inspect/dex/dexIndex';
import type { DexFile } from './inspect/model';
import { formatCount, formatShare, formatSize, sentence } from './inspect/text';
import { PackageScreen, usePackage } from './PackageScreen';
import { Page } from './ui/Page';
import type { ScreenProps } from './Routes';
import { Row } from './ui/Row';
import { SectionTitle } from './ui/SectionTitle';

const describeMarker = ({ tool, version, mode, minApi }: CompilerMarker) =>
  [[tool, version].join(' ').trim(), mode, minApi !== null && `min API ${minApi}`].filter(Boolean).join(' · ');

function LimitRow({
  title,
  headers,
  table,
  defined,
}: {
  title: string;
  headers: DexHeader[];
  table: DexTableName;
  defined: string | null;
}) {
  const fullest = fullestCount(headers, table);
  const where = headers.length > 1 ? ' in the fullest DEX' : '';
  const room = fullest <= REFERENCE_LIMIT ? `, ${formatCount(REFERENCE_LIMIT - fullest)} left` : '';
  const share = `${formatShare(fullest, REFERENCE_LIMIT)} of limit${where}${room}`;
  return (
    <Row
      title={title}
      value={`${formatCount(totalCount(headers, table))} referenced`}
      details={[defined ? `${defined} · ${share}` : share]}
    >
      <Bar share={fullest / REFERENCE_LIMIT} tone="neutral" />
    </Row>
  );
}

function ChecksumRow({ index, file }: { index: DexIndex; file: DexFile }) {
  const { opened } = usePackage();
  const check = useMemo(
    () => (onLeave: (stop: () => void) => void) => {
      const job = opened.newJob();
      onLeave(() => job.cancel());
      return index.checksumHolds(file, job);
    },
    [opened, index, file],
  );
  const holds = useLoaded(check);
  if (!holds) return <Row title="Checksum" value="Checking…" />;
  if (holds.fault) return <Row title="Checksum" value="Unknown" details={[sentence(holds.fault)]} />;
  if (holds.value)
    return <Row title="Checksum" value="Holds" details={['This rules out accidental damage, and not tampering.']} />;
  return (
    <Row
      title="Checksum"
      tone="bad"
      value="Does not hold"
      details={['The file was damaged or edited after it was compiled.']}
    />
  );
}

function Build({ index, file, summary }: { index: DexIndex; file: DexFile; summary: DexSummary }) {
  const { markers, sections } = summary;
  return (
    <>
      <SectionTitle title="Where the bytes go" value={`${formatCount(file.entry.sizeBytes)} bytes`} />
      {sections ? <DexSectionsBar sections={sections} /> : <Callout caution text="Its section map is damaged." />}
      <SectionTitle title="Build" />
      <Row
        title="Built with"
        value={markers[0]?.tool ?? 'No marker'}
        details={
          markers.length > 0
            ? markers.map(describeMarker)
            : ['Older compilers leave none, and in a multidex app only one file may have it.']
        }
      />
      <ChecksumRow index={index} file={file} />
    </>
  );
}

export function DexDetails({ route, navigation }: ScreenProps<'DexDetails'>) {
  const { report, packageId } = usePackage();
  const { index, results } = useIndexing();
  const file = report.dexFiles.found.find(({ id }) => id === route.params.fileId);
  useEffect(() => file && index?.prefer(file), [index, file]);
  if (!file) {
    return (
      <PackageScreen title="DEX file">
        <EmptyState
          icon="file-unknown"
          title="Not part of this app"
          hint="Another APK of the bundle turned out to be the one that counts."
        />
      </PackageScreen>
    );
  }

  const { version, entry, apk } = file;
  const headers = file.headers.value ?? [];
  const result = results.get(file.id);
  const summary = result?.summary;
  const defined = (count: number | undefined) => (count === undefined ? null : `${formatCount(count)} defined`);
  const count = (table: DexTableName) => formatCount(totalCount(headers, table));
  return (
    <PackageScreen title={entry.path} {...(apk && { subtitle: apk.path })}>
      <Page>
        <Figures
          figures={[
            { label: 'Size', value: formatSize(file.entry.sizeBytes) },
            {
              label: 'Compressed',
              value: formatSize(entry.compressedBytes),
              note: entry.method === STORED ? 'Stored as it is' : null,
            },
            { label: 'Version', value: version ?? 'Unknown', note: version && androidNeededFor(version) },
          ]}
        />
        {flagsOf(file, report, result).map(({ text, explanation }) => (
          <Callout key={text} caution text={`${text}. ${explanation}`} />
        ))}
        {headers.length > 1 && (
          <Callout text={`A container of ${headers.length} DEX files. The counts are their totals.`} />
        )}
        {headers.length > 0 && !result?.fault && (
          <Row
            opens
            icon="apartment"
            tone="accent"
            title="Packages in this file"
            onPress={() => navigation.navigate('DexPackages', { packageId, fileId: file.id })}
          />
        )}
        {headers.length > 0 && (
          <>
            <SectionTitle title="Against the limit" value="65,536 of each" />
            <LimitRow title="Methods" headers={headers} table="methods" defined={defined(summary?.definedMethods)} />
            <LimitRow title="Fields" headers={headers} table="fields" defined={defined(summary?.definedFields)} />
            <LimitRow title="Types" headers={headers} table="types" defined={defined(totalCount(headers, 'classes'))} />
            <Facts
              facts={[
                { label: 'Classes', value: count('classes') },
                { label: 'Strings', value: count('strings') },
                { label: 'Prototypes', value: count('prototypes') },
              ]}
              columns={3}
            />
          </>
        )}
        {index && summary && <Build index={index} file={file} summary={summary} />}
      </Page>
      {index && !result && <IndexProgress index={index} />}
    </PackageScreen>
  );
}
