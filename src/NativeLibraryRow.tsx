import { StyleSheet, View } from 'react-native';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import type { NativeLib } from './inspect/model';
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

function loadCheck({ elf, tests }: NativeLib): Check {
  if (elf.unread || tests.segments.unread) return { passed: null, result: 'LOAD segments could not be read.' };
  const result = `LOAD segments are aligned to ${describeAlignment(elf.value.minLoadAlign)}`;
  if (tests.segments.value) return { passed: true, result: `${result}.` };
  return {
    passed: false,
    result: `${result}, not 16 KB.`,
    remedy: 'If it is prebuilt, get a newer version. Otherwise build with NDK r28 or later, or link with:',
    flag: '-Wl,-z,max-page-size=16384',
  };
}

function zipCheck({ storedAt, tests }: NativeLib): Check {
  if (storedAt.unread) return { passed: null, result: 'Its place in the APK could not be read.' };
  if (storedAt.value === null) return { passed: true, result: 'Compressed, so its place in the APK does not matter.' };
  if (tests.place.value) return { passed: true, result: 'Stored on a 16 KB boundary in the APK.' };
  return {
    passed: false,
    result: 'Stored uncompressed, but not on a 16 KB boundary in the APK.',
    remedy: 'Package with Android Gradle Plugin 8.5.1 or later, or before signing run:',
    flag: 'zipalign -P 16 4 in.apk out.apk',
  };
}

function relroCheck({ tests }: NativeLib): Check {
  if (tests.relro.unread) return { passed: null, result: 'RELRO could not be read.' };
  if (tests.relro.value) return { passed: true, result: 'RELRO shares no 16 KB page with writable data.' };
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
  const { verdict, elf, apk, entry, tests } = lib;
  const alignment = `Alignment ${elf.unread ? 'unknown' : describeAlignment(elf.value.minLoadAlign)}`;
  return (
    <Row
      title={baseName(entry.path)}
      tone="accent"
      value={formatSize(entry.sizeBytes)}
      details={[
        apk ? `${alignment} · in ${apk.path}` : alignment,
        tests.segments.unread && sentence(tests.segments.unread.cause),
      ]}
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
