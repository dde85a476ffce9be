import { useMemo } from 'react';
import { effectiveExport } from './inspect/manifest/androidVersions';
import type { Component, ComponentType, DeclaredPermission, PackageReport } from './inspect/model';
import { NothingFound } from './PackageGaps';
import { usePackage } from './PackageScreen';
import { describePart } from './PartWords';
import type { PillSpec } from './ui/Pill';
import { QualifiedName } from './ui/QualifiedName';
import { useStack } from './Routes';
import { Row } from './ui/Row';
import { RowList, section } from './ui/RowList';

const TYPE_TITLES: Record<ComponentType, string> = {
  activity: 'Activities',
  service: 'Services',
  receiver: 'Receivers',
  provider: 'Providers',
};

function exportPill(component: Component, report: PackageReport): PillSpec {
  const { value: exported, unread } = effectiveExport(component, report.details);
  if (unread || exported === null) return { text: 'export unknown', tone: 'caution' };
  return { text: exported ? 'exported' : 'not exported', tone: exported ? 'caution' : 'neutral' };
}

export function ManifestSummary() {
  const navigation = useStack();
  const { report, packageId } = usePackage();
  const rows = useMemo(
    () => [
      ...Object.entries(TYPE_TITLES).flatMap(([type, title]) =>
        section<Component | DeclaredPermission>(
          title,
          report.components.found.filter((component) => component.type === type),
        ),
      ),
      ...section('Declared permissions', report.declaredPermissions.found),
    ],
    [report],
  );

  function renderRow(row: Component | DeclaredPermission) {
    const title = <QualifiedName name={row.name} />;
    if ('protectionLevel' in row)
      return <Row title={title} pills={[{ text: describePart(row.protectionLevel), tone: 'neutral' }]} />;
    const { className } = row;
    return (
      <Row
        opens
        title={title}
        details={[className !== row.name && `Alias of ${className}`]}
        pills={[exportPill(row, report)]}
        accessibilityHint="Opens its class"
        onPress={() => navigation.navigate('DexClass', { packageId, className })}
      />
    );
  }

  return (
    <RowList
      rows={rows}
      renderRow={renderRow}
      empty={
        <NothingFound
          listing={report.components}
          unreadTitle="Manifest could not be decoded"
          icon="appstore"
          title="No components"
          hint="It declares no activity, service, receiver or provider."
        />
      }
    />
  );
}
