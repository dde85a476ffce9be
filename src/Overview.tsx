import { thisPhone } from './device/thisPhone';
import { formatCount } from './inspect/text';
import { describeInstallation } from './InstallWords';
import { cardsOf } from './OverviewCards';
import { buildFacts } from './OverviewFacts';
import { OverviewHeader } from './OverviewHeader';
import { overviewLines } from './OverviewText';
import { PackageScreen, titleOf, usePackage } from './PackageScreen';
import type { ScreenProps } from './Routes';
import { signerSummary } from './SignerWords';
import { Facts } from './ui/Facts';
import { Figures } from './ui/Figures';
import { copyLines } from './ui/Notices';
import { Page } from './ui/Page';
import { Row } from './ui/Row';
import { HeaderAction } from './ui/Screen';
import { SectionTitle } from './ui/SectionTitle';

export function Overview({ navigation }: ScreenProps<'Overview'>) {
  const { opened, report, packageId } = usePackage();
  const { warnings, signing } = report;
  const installs = describeInstallation(report.installation, thisPhone());
  const cards = cardsOf(report).map((card) => ({
    ...card,
    onPress: () => navigation.navigate(card.route, { packageId }),
  }));
  return (
    <PackageScreen
      title={titleOf(report, opened)}
      subtitle={undefined}
      actions={
        <HeaderAction icon="copy" label="Copy overview" onPress={() => copyLines('Overview', overviewLines(report))} />
      }
    >
      <Page>
        <OverviewHeader />
        <Row
          opens
          title="Installs on"
          value={installs.answer}
          tone={installs.tone}
          details={[installs.notes.join(' ')]}
          onPress={() => navigation.navigate('InstallsOn', { packageId })}
        />
        <Row
          opens
          title="Signed by"
          value={signerSummary(signing)}
          onPress={() => navigation.navigate('Signers', { packageId })}
        />
        {warnings.length > 0 && (
          <Row
            opens
            tone="caution"
            title="Parse warnings"
            value={formatCount(warnings.length)}
            onPress={() => navigation.navigate('Warnings', { packageId })}
          />
        )}
        <Figures figures={cards} />
        <SectionTitle title="Build" />
        <Facts facts={[...buildFacts(report), { label: 'File', value: opened.name, long: true }]} />
      </Page>
    </PackageScreen>
  );
}
