import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { ManifestSummary } from './ManifestSummary';
import { ManifestXml } from './ManifestXml';
import { copyLines } from './ui/Notices';
import { PackageScreen, UndecodedManifest, usePackage } from './PackageScreen';
import { HeaderAction } from './ui/Screen';

export function Manifest() {
  const { opened, report } = usePackage();
  const [view, setView] = useState('summary');
  if (report.manifestFault && report.components.length === 0) {
    return (
      <PackageScreen title="Manifest">
        <UndecodedManifest fault={report.manifestFault} />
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
      {view === 'xml' ? <ManifestXml xml={xml} /> : <ManifestSummary />}
    </PackageScreen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: 12, marginTop: 8, marginBottom: 4 },
  // Paper's segments are 38 dp high.
  label: { marginVertical: 5 },
});
