import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './ui/AppText';
import { summarizeExtraction, type ExtractionJob } from './inspect/files/extraction';
import { Row } from './ui/Row';
import { RowList, section } from './ui/RowList';

/** Whether there is more to say than the toast can. */
export const needsDetails = ({ state, errors, renamed }: ExtractionJob): boolean =>
  state === 'failed' || errors.length > 0 || renamed.length > 0;

function detailRows({ state, errors, renamed, written, incomplete }: ExtractionJob) {
  return [
    ...section('Left incomplete', incomplete ? [incomplete] : []),
    ...section('Failed', errors),
    ...section(
      'Saved under another name',
      renamed.map(({ from, to }) => `${from} → ${to}`),
    ),
    ...section('Written before it stopped', state === 'failed' ? written : []),
  ];
}

export function ExtractResult({ job }: { job: ExtractionJob }) {
  const rows = useMemo(() => detailRows(job), [job]);
  const height = useWindowDimensions().height * 0.4;
  return (
    <>
      <AppText variant="title" tone={job.failure ? 'bad' : undefined} style={styles.summary}>
        {summarizeExtraction(job)}
      </AppText>
      {rows.length > 0 && (
        <View style={{ height }}>
          <RowList oneColumn rows={rows} renderRow={(text) => <Row title={text} />} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 12, paddingVertical: 4 },
});
