import { View } from 'react-native';
import { AppText } from './ui/AppText';
import { Callout } from './ui/Callout';
import { Facts } from './ui/Facts';
import { describeSdk } from './inspect/manifest/androidVersions';
import { formatExactSize } from './inspect/text';
import { copyValue } from './ui/Notices';
import { OverviewIcon } from './OverviewIcon';
import { describePartial, titleOf, usePackage } from './PackageScreen';
import { Pill } from './ui/Pill';
import { themedStyles } from './Theme';
import { Touchable } from './ui/Touchable';

export function OverviewHeader() {
  const styles = useStyles();
  const { opened, report } = usePackage();
  const { packageName, sizeBytes } = report;
  const title = titleOf(report, opened);
  const partial = describePartial(report);
  const absent = report.manifest || report.splitName ? 'Not declared' : 'Unknown';
  return (
    <View style={styles.panel}>
      <Touchable
        accessibilityHint="Copies the package name"
        onPress={() => copyValue(packageName ? 'Package name' : 'File name', packageName || title)}
        style={styles.identity}
      >
        <OverviewIcon icon={report.icon} name={report.label ?? (packageName.split('.').pop() || title)} />
        <View style={styles.names}>
          <AppText variant="title" tone="accent" numberOfLines={4} style={styles.label}>
            {title}
          </AppText>
          {packageName !== '' && packageName !== title && <AppText>{packageName}</AppText>}
          <View style={styles.pills}>
            <Pill text={report.kind.toUpperCase()} tone="accent" />
            {report.debuggable && <Pill text="debuggable" tone="caution" />}
          </View>
        </View>
      </Touchable>
      {partial && <Callout caution text={partial} />}
      {report.conflicts.map(({ text, isWarning }) => (
        <Callout key={text} caution={isWarning} text={text} />
      ))}
      <Facts
        facts={[
          { label: 'Version name', value: report.versionName ?? absent },
          { label: 'Version code', value: report.versionCodeText ?? absent },
          { label: 'Min SDK', value: describeSdk(report, 'min') },
          { label: 'Target SDK', value: describeSdk(report, 'target') },
          { label: 'Size', value: formatExactSize(sizeBytes), long: true },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { margin: 2, paddingBottom: 6, borderRadius: 2, backgroundColor: colors.elevation.level1 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  names: { flex: 1, gap: 1 },
  label: { fontSize: 18, lineHeight: 24, fontWeight: 'bold' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 3 },
}));
