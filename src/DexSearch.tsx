import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Callout } from './ui/Callout';
import { describeDuplicate } from './DexDuplicates';
import { placeOf } from './DexFileFlags';
import { IndexProgress, RENAMED_HINT, UnindexedFiles, useIndexing, type Indexing } from './DexIndexing';
import { EmptyState } from './ui/EmptyState';
import { qualifiedName, UNNAMED_PACKAGE, type ClassRow } from './inspect/dex/classRows';
import { searchClasses } from './inspect/dex/classSearch';
import { PackageScreen, usePackage } from './PackageScreen';
import { Page } from './ui/Page';
import { useStack } from './Routes';
import { Row } from './ui/Row';
import { RowList } from './ui/RowList';
import { SearchField } from './ui/SearchField';

const FORMS_HINT = 'Type a simple or dotted name, or paste a descriptor or a line of a stack trace.';

function NoHits({ indexing: { index, complete } }: { indexing: Indexing }) {
  if (!complete)
    return <EmptyState icon="hourglass" title="No match so far" hint="Some files have not been indexed yet." />;
  const hint = index?.tree.looksObfuscated
    ? RENAMED_HINT
    : 'Only classes defined in this package are searched, and not Android’s own.';
  return <EmptyState icon="search" title="No matching class" hint={hint} />;
}

export function DexSearchResults({ query }: { query: string }) {
  const navigation = useStack();
  const { packageId } = usePackage();
  const indexing = useIndexing();
  // Typing stays ahead of the list.
  const searched = useDeferredValue(query);
  const hits = useMemo(() => {
    const { index, ownPath } = indexing;
    return index ? searchClasses(index.tree, index.files, searched, ownPath) : [];
  }, [indexing, searched]);

  function renderHit(hit: ClassRow) {
    const duplicate = describeDuplicate(hit);
    return (
      <Row
        opens
        title={hit.name}
        tone="accent"
        details={[hit.packagePath || UNNAMED_PACKAGE, placeOf(hit.file), duplicate?.explanation]}
        pills={[duplicate?.pill]}
        onPress={() =>
          navigation.navigate('DexClass', { packageId, className: qualifiedName(hit), fileId: hit.file.id })
        }
      />
    );
  }

  // The keyboard hides the progress at the foot of the screen.
  const header = (
    <View>
      {!indexing.complete && <Callout text="Indexing is not done, so more may match." />}
      <UnindexedFiles indexing={indexing} />
    </View>
  );
  return (
    <RowList
      startOverOn={searched}
      rows={hits}
      renderRow={renderHit}
      header={header}
      empty={<NoHits indexing={indexing} />}
    />
  );
}

export function DexSearch() {
  const { index } = useIndexing();
  const [query, setQuery] = useState('');
  return (
    <PackageScreen title="Search">
      <SearchField autoFocus label="Search classes" value={query} onChange={setQuery} />
      {query.trim() ? (
        <DexSearchResults query={query} />
      ) : (
        <Page>
          <EmptyState icon="search" title="Find a class" hint={FORMS_HINT} />
        </Page>
      )}
      {index && <IndexProgress index={index} />}
    </PackageScreen>
  );
}
