import { StyleSheet, View } from 'react-native';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import type { NativeLib } from './inspect/model';
import { PAGE_BYTES } from './inspect/native/nativeLibs';
import { baseName, formatCount, formatSize, sentence } from './inspect/text';
import { Row } from './ui/Row';
import { useAppTheme } from './Theme';
import { badgeOf } from './Verdicts';

interface Check {
  /** Null where it could not be made. */
  passed: boolean | null;
  result: string;
  remedy?: string;
  /** What to type for the remedy. */
  flag?: string;
}

const describeAlignment = (bytes: number) =>
  bytes > 0 && bytes % 1024 === 0 ? `${formatCount(bytes / 1024)} KB` : `${bytes} B`;

function loadCheck({ minLoadAlign }: NativeLib): Check {
  if (minLoadAlign === null) return { passed: null, result: 'LOAD segments could not be read.' };
  const result = `LOAD segments are aligned to ${describeAlignment(minLoadAlign)}`;
  if (minLoadAlign >= PAGE_BYTES) return { passed: true, result: `${result}.` };
  return {
    passed: false,
    result: `${result}, not 16 KB.`,
    remedy: 'If it is prebuilt, get a newer version. Otherwise build with NDK r28 or later, or link with:',
    flag: '-Wl,-z,max-page-size=16384',
  };
}

function zipCheck({ zipAligned16k, stored }: NativeLib): Check {
  if (zipAligned16k === null && stored) return { passed: null, result: 'Its place in the APK could not be read.' };
  if (zipAligned16k === null) return { passed: true, result: 'Compressed, so its place in the APK does not matter.' };
  if (zipAligned16k) return { passed: true, result: 'Stored on a 16 KB boundary in the APK.' };
  return {
    passed: false,
    result: 'Stored uncompressed, but not on a 16 KB boundary in the APK.',
    remedy: 'Package with Android Gradle Plugin 8.5.1 or later, or before signing run:',
    flag: 'zipalign -P 16 4 in.apk out.apk',
  };
}

function relroCheck({ relroSafe }: NativeLib): Check {
  if (relroSafe === null) return { passed: null, result: 'RELRO could not be read.' };
  if (relroSafe) return { passed: true, result: 'RELRO shares no 16 KB page with writable data.' };
  return {
    passed: false,
    result: 'RELRO shares a 16 KB page with writable data.',
    remedy: 'Link again with a current NDK, or add:',
    flag: '-Wl,-z,common-page-size=16384',
  };
}

function CheckLine({ passed, result, remedy, flag }: Check) {
  const { tones } = useAppTheme();
  const [icon, tone] =
    passed === null
      ? (['question', 'neutral'] as const)
      : passed
        ? (['check', 'good'] as const)
        : (['close', 'bad'] as const);
  return (
    <View style={styles.check}>
      <View style={styles.mark}>
        <Icon name={icon} size={14} color={tones[tone]} />
      </View>
      <View style={styles.words}>
        <AppText variant="detail" tone={passed === false ? 'bad' : undefined}>
          {result}
        </AppText>
        {remedy && <AppText variant="detail">{remedy}</AppText>}
        {flag && (
          <AppText variant="code" selectable>
            {flag}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function NativeLibraryRow({ lib }: { lib: NativeLib }) {
  const { verdict, minLoadAlign, inner, fault } = lib;
  const alignment = `Alignment ${minLoadAlign === null ? 'unknown' : describeAlignment(minLoadAlign)}`;
  return (
    <Row
      title={baseName(lib.path)}
      tone="accent"
      value={formatSize(lib.sizeBytes)}
      details={[inner ? `${alignment} · in ${inner.entry.path}` : alignment, fault && sentence(fault)]}
      pills={[badgeOf(lib)]}
    >
      {(verdict === 'not_aligned' || verdict === 'unknown') &&
        [loadCheck, zipCheck, relroCheck].map((check, i) => <CheckLine key={i} {...check(lib)} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', gap: 6, paddingTop: 2 },
  mark: { paddingTop: 2 },
  words: { flex: 1 },
});
