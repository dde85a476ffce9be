import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { ManifestSummary } from './ManifestSummary';
import { ManifestXml } from './ManifestXml';
import { copyLines } from './ui/Notices';
import { Unread } from './PackageGaps';
import { PackageScreen, usePackage } from './PackageScreen';
import { HeaderAction } from './ui/Screen';

export function Manifest() {
  const { opened, report } = usePackage();
  const [view, setView] = useState('summary');
  const { unread } = report.details.packageName;
  if (unread && report.components.found.length === 0) {
    return (
      <PackageScreen title="Manifest">
        <Unread title="Manifest could not be decoded" gap={unread} />
      </PackageScreen>
    );
  }
  const xml = view === 'xml' ? opened.manifestXml() : null;
  const copy = xml && (() => copyLines(xml.truncated ? 'Truncated XML' : 'XML', xml.lines));
  return (
    <PackageScreen title="Manifest" actions={copy && <HeaderAction icon="copy" label="Copy XML" onPress={copy} />}>
      <SegmentedButtons
        value={view}
        onValueChange={setView}
        style={styles.segments}
        buttons={[
          { value: 'summary', label: 'Summary', labelStyle: styles.label },
          { value: 'xml', label: 'XML', labelStyle: styles.label },
        ]}
      />
      {view === 'summary' && <ManifestSummary />}
      {view === 'xml' && unread && <Unread title="Manifest could not be decoded" gap={unread} />}
      {xml && <ManifestXml xml={xml} />}
    </PackageScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: 12, marginTop: 8, marginBottom: 4 },
  // Paper's segments are 38 dp high.
  label: { marginVertical: 5 },
});
