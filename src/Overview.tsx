import { Facts } from './ui/Facts';
import { Figures, type Figure } from './ui/Figures';
import { describeApiLevel, effectiveExport } from './inspect/manifest/androidVersions';
import { sumOf } from './inspect/lists';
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

const abisOf = (report: PackageReport) => [...new Set(report.nativeLibs.map((lib) => lib.abi))].sort();

function permissionNote({ permissions, components }: PackageReport): Pick<Figure, 'note' | 'noteTone'> {
  const sensitive = permissions.filter((permission) => permission.sensitive).length;
  const special =
    permissions.filter((permission) => permission.specialAccess).length +
    new Set(components.flatMap((component) => component.capability ?? [])).size;
  return {
    note: `${formatCount(sensitive)} sensitive${special > 0 ? `, ${formatCount(special)} special` : ''}`,
    noteTone: sensitive + special > 0 ? 'caution' : undefined,
  };
}

function pageSizeFigure({ complete, pageSizeVerdict, partial }: PackageReport): Omit<Figure, 'label'> {
  // One failure settles it, but a pass needs every APK.
  if (!complete && pageSizeVerdict !== 'not_aligned') return { value: '…', tone: 'neutral' };
  const partNote = partial && { note: 'Only part of an app', noteTone: 'caution' as const };
  if (!pageSizeVerdict) return { value: '–', tone: 'neutral', note: 'No native libraries', ...partNote };
  const { text, tone } = VERDICTS[pageSizeVerdict];
  return { value: pageSizeVerdict === 'ok' ? 'OK' : text, tone, ...partNote };
}

function cardsOf(report: PackageReport): Card[] {
  const { complete, components, dexFiles, nativeLibs, items } = report;
  const counted = (count: number, note: Partial<Figure>) =>
    complete ? { value: formatCount(count), ...note } : { value: count > 0 ? `${formatCount(count)}+` : '…' };
  const fromManifest = (count: number, note: Partial<Figure>) =>
    report.manifestFault && count === 0 ? { value: 'Unknown', tone: 'caution' as const } : counted(count, note);
  const exported = components.filter((component) => effectiveExport(component, report.declared).exported).length;
  const classes = sumOf(dexFiles, (file) => file.classCount ?? 0);
  const abis = abisOf(report).length;
  const cards: Card[] = [
    { route: 'Permissions', label: 'Permissions', ...fromManifest(report.permissions.length, permissionNote(report)) },
    {
      route: 'Manifest',
      label: 'Components',
      ...fromManifest(components.length, { note: `${formatCount(exported)} exported` }),
    },
    {
      route: 'DexFiles',
      label: 'DEX files',
      ...counted(dexFiles.length, { note: dexFiles.length > 0 ? countOf(classes, 'class', 'classes') : 'No code' }),
    },
    {
      route: 'NativeLibraries',
      label: 'Native libraries',
      ...counted(nativeLibs.length, { note: abis > 0 ? countOf(abis, 'ABI') : null }),
    },
    { route: 'NativeLibraries', label: '16KB', ...pageSizeFigure(report) },
    { route: 'FileBrowser', label: 'Files', value: formatCount(report.fileCount) },
  ];
  if (items) cards.push({ route: 'BundleContents', label: 'Included files', value: formatCount(items.length) });
  return cards;
}

function describeDebuggable({ debuggable, manifest, splitName }: PackageReport): string {
  if (debuggable) return 'Yes';
  if (!manifest) return 'Unknown';
  return debuggable === null && splitName !== null ? 'Not declared' : 'No';
}

export function Overview({ navigation }: ScreenProps<'Overview'>) {
  const { opened, report, packageId } = usePackage();
  const { warnings, compileSdk, manifest } = report;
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
              value: compileSdk === null ? (manifest ? 'Not declared' : 'Unknown') : describeApiLevel(compileSdk),
            },
            { label: 'Debuggable', value: describeDebuggable(report), tone: report.debuggable ? 'caution' : undefined },
            { label: 'ABIs', value: abisOf(report).join(', ') || (report.complete ? 'None' : 'Unknown'), long: true },
            { label: 'File', value: opened.name, long: true },
          ]}
        />
      </Page>
    </PackageScreen>
  );
}
