import { View } from 'react-native';
import { AppText } from './ui/AppText';
import { Callout } from './ui/Callout';
import { Facts } from './ui/Facts';
import { describeSdk } from './AndroidWords';
import { shownDetails } from './inspect/bundle/xapkManifest';
import { describePart } from './PartWords';
import { describeConflict } from './WarningWords';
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
  const { sizeBytes } = report;
  const shown = shownDetails(report);
  const packageName = shown.packageName.value ?? '';
  const title = titleOf(report, opened);
  const partial = describePartial(report);
  return (
    <View style={styles.panel}>
      <Touchable
        accessibilityHint="Copies the package name"
        onPress={() => copyValue(packageName ? 'Package name' : 'File name', packageName || title)}
        style={styles.identity}
      >
        <OverviewIcon icon={report.icon} name={shown.label.value ?? (packageName.split('.').pop() || title)} />
        <View style={styles.names}>
          <AppText variant="title" tone="accent" numberOfLines={4} style={styles.label}>
            {title}
          </AppText>
          {packageName !== '' && packageName !== title && <AppText>{packageName}</AppText>}
          <View style={styles.pills}>
            <Pill text={report.kind.toUpperCase()} tone="accent" />
            {shown.debuggable.value && <Pill text="debuggable" tone="caution" />}
          </View>
        </View>
      </Touchable>
      {partial && <Callout caution text={partial} />}
      {report.conflicts.map((conflict) => (
        <Callout key={conflict.field} caution={conflict.isWarning} text={describeConflict(conflict)} />
      ))}
      <Facts
        facts={[
          { label: 'Version name', value: describePart(shown.versionName) },
          { label: 'Version code', value: describePart(shown.versionCode) },
          { label: 'Min SDK', value: describeSdk(shown, 'min') },
          { label: 'Target SDK', value: describeSdk(shown, 'target') },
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
