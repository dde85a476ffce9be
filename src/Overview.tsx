import { Facts } from './ui/Facts';
import { Figures, type Figure } from './ui/Figures';
import { describeApiLevel } from './AndroidWords';
import { mapPart } from './inspect/part';
import { abisOf, reportTotals } from './inspect/totals';
import { describePart, describeTotal, totalWithNoun } from './PartWords';
import type { PackageReport } from './inspect/model';
import { countOf, formatCount } from './inspect/text';
import { OverviewHeader } from './OverviewHeader';
import { PackageScreen, titleOf, usePackage } from './PackageScreen';
import { Page } from './ui/Page';
import type { ScreenProps } from './Routes';
import { Row } from './ui/Row';
import { SectionTitle } from './ui/SectionTitle';
import { VERDICTS } from './Verdicts';

type CardRoute = 'Permissions' | 'Manifest' | 'DexFiles' | 'NativeLibraries' | 'FileBrowser' | 'BundleContents';
type Card = Figure & { route: CardRoute };

function pageSizeFigure({ complete, pageSizeVerdict, partial }: PackageReport): Omit<Figure, 'label'> {
  // One failure settles it, but a pass needs every APK.
  if (!complete && pageSizeVerdict !== 'not_aligned') return { value: '…', tone: 'neutral' };
  const partNote = partial && { note: 'Only part of an app', noteTone: 'caution' as const };
  if (!pageSizeVerdict) return { value: '–', tone: 'neutral', note: 'No native libraries', ...partNote };
  const { text, tone } = VERDICTS[pageSizeVerdict];
  return { value: pageSizeVerdict === 'ok' ? 'OK' : text, tone, ...partNote };
}

function cardsOf(report: PackageReport): Card[] {
  const { items } = report;
  const totals = reportTotals(report);
  const abis = abisOf(report).length;
  const special = totals.special.value !== 0 && totalWithNoun(totals.special, 'special', 'special');
  const cards: Card[] = [
    {
      route: 'Permissions',
      label: 'Permissions',
      value: describeTotal(totals.permissions),
      note: [totalWithNoun(totals.sensitive, 'sensitive', 'sensitive'), special].filter(Boolean).join(', '),
      noteTone: totals.sensitive.value !== 0 || special ? 'caution' : undefined,
    },
    {
      route: 'Manifest',
      label: 'Components',
      value: describeTotal(totals.components),
      note: totalWithNoun(totals.exported, 'exported', 'exported'),
    },
    {
      route: 'DexFiles',
      label: 'DEX files',
      value: describeTotal(totals.dexFiles),
      note:
        totals.dexFiles.value === 0 && report.unchecked.dexFiles.length === 0
          ? 'No code'
          : totalWithNoun(totals.classes, 'class', 'classes'),
    },
    {
      route: 'NativeLibraries',
      label: 'Native libraries',
      value: describeTotal(totals.nativeLibs),
      note: abis > 0 ? countOf(abis, 'ABI') : null,
    },
    { route: 'NativeLibraries', label: '16KB', ...pageSizeFigure(report) },
    { route: 'FileBrowser', label: 'Files', value: formatCount(report.fileCount) },
  ];
  if (items) cards.push({ route: 'BundleContents', label: 'Included files', value: formatCount(items.length) });
  return cards;
}

export function Overview({ navigation }: ScreenProps<'Overview'>) {
  const { opened, report, packageId } = usePackage();
  const { warnings, details } = report;
  const cards = cardsOf(report).map((card) => ({
    ...card,
    onPress: () => navigation.navigate(card.route, { packageId }),
  }));
  return (
    <PackageScreen title={titleOf(report, opened)} subtitle={undefined}>
      <Page>
        <OverviewHeader />
        {warnings.length > 0 && (
          <Row
            opens
            icon="warning"
            tone="caution"
            title="Parse warnings"
            value={formatCount(warnings.length)}
            onPress={() => navigation.navigate('Warnings', { packageId })}
          />
        )}
        <SectionTitle title="Contents" />
        <Figures figures={cards} />
        <SectionTitle title="Build" />
        <Facts
          facts={[
            {
              label: 'Compile SDK',
              value: describePart(details.compileSdk, describeApiLevel),
            },
            {
              label: 'Debuggable',
              value: describePart(mapPart(details.debuggable, (on) => (on ? 'Yes' : 'No'))),
              tone: details.debuggable.value ? 'caution' : undefined,
            },
            {
              label: 'ABIs',
              value: abisOf(report).join(', ') || (report.nativeLibs.gaps.length > 0 ? 'Unknown' : 'None'),
              long: true,
            },
            { label: 'File', value: opened.name, long: true },
          ]}
        />
      </Page>
    </PackageScreen>
  );
}
