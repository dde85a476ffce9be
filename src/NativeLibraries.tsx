import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './ui/AppText';
import { Callout } from './ui/Callout';
import { Figures } from './ui/Figures';
import { groupBy } from './inspect/lists';
import type { NativeLib, PackageReport, PageSizeVerdict } from './inspect/model';
import { is64bitAbi, worstFirst } from './inspect/native/nativeLibs';
import { compareText, countOf, formatCount } from './inspect/text';
import { NativeLibraryRow } from './NativeLibraryRow';
import { describeUnchecked, NothingFound } from './PackageGaps';
import { describePartial, PackageScreen, usePackage } from './PackageScreen';
import { RowList, section } from './ui/RowList';
import { VERDICTS } from './Verdicts';

function explain(verdict: PageSizeVerdict, libs: NativeLib[]): string {
  const assessed = libs.filter((lib) => lib.verdict !== 'not_required');
  const failing = assessed.filter((lib) => lib.verdict === 'not_aligned').length;
  switch (verdict) {
    case 'ok':
      return 'Every 64-bit library passes. No check of the file can rule out code that assumes 4 KB pages.';
    case 'not_aligned':
      return `${countOf(failing, 'library', 'libraries')} of the ${formatCount(assessed.length)} checked would fail on a device with 16 KB pages.`;
    case 'unknown':
      return 'Some of the package could not be read, so it is not known whether it works with 16 KB pages.';
    case 'not_required':
      return libs.some((lib) => is64bitAbi(lib.abi))
        ? 'Only arm64-v8a and x86_64 are assessed, and there is no library for either.'
        : 'There are only 32-bit libraries, so the app will not install on 64-bit-only phones.';
  }
}

function Summary({ report }: { report: PackageReport }) {
  const { pageSizeVerdict: verdict, nativeLibs, complete } = report;
  const partial = describePartial(report);
  return (
    <View>
      {verdict && (complete || verdict === 'not_aligned') && (
        <>
          <Figures figures={[{ label: '16KB verdict', value: VERDICTS[verdict].text, tone: VERDICTS[verdict].tone }]} />
          <AppText style={styles.explanation}>{explain(verdict, nativeLibs.found)}</AppText>
        </>
      )}
      {partial && <Callout caution text={`${partial} Its other parts may hold libraries.`} />}
    </View>
  );
}

export function NativeLibraries() {
  const { report } = usePackage();
  const rows = useMemo(() => {
    const sorted = [...report.nativeLibs.found].sort(
      (a, b) => worstFirst(a, b) || compareText(a.entry.path, b.entry.path),
    );
    return [...groupBy(sorted, (lib) => lib.abi)].flatMap(([abi, libs]) => section(abi, libs));
  }, [report]);
  const hint =
    describeUnchecked(report.unchecked.nativeLibs) ??
    (report.partial ? 'There are none in this part of the app.' : 'Without native code, it works with any page size.');
  return (
    <PackageScreen title="Native Libraries">
      <RowList
        rows={rows}
        header={<Summary report={report} />}
        renderRow={(lib) => <NativeLibraryRow lib={lib} />}
        empty={
          report.pageSizeVerdict ? null : (
            <NothingFound
              listing={report.nativeLibs}
              unreadTitle="Libraries could not be read"
              icon="block"
              title="No native libraries"
              hint={hint}
            />
          )
        }
      />
    </PackageScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 16, paddingBottom: 4, textAlign: 'center' },
});
