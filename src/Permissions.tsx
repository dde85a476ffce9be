import { useMemo, useState } from 'react';
import { Callout } from './ui/Callout';
import { EmptyState } from './ui/EmptyState';
import { describeApiLevel } from './AndroidWords';
import { groupBy } from './inspect/lists';
import type { Capability, Component, PackageReport, Permission, PermissionGroup } from './inspect/model';
import { describePermission } from './inspect/permissions/permissions';
import { compareText, nameSome } from './inspect/text';
import { describePartial, PackageScreen, usePackage } from './PackageScreen';
import { MissingRows, NothingFound } from './PackageGaps';
import { QualifiedName } from './ui/QualifiedName';
import { Row } from './ui/Row';
import { RowList, section } from './ui/RowList';
import { SearchField } from './ui/SearchField';

const GROUP_TITLES: Record<PermissionGroup, string> = {
  network: 'Network',
  storage: 'Storage',
  camera: 'Camera',
  location: 'Location',
  contacts: 'Contacts',
  phone: 'Phone',
  other: 'Other',
};

const CAPABILITIES: Record<Capability, { title: string; effect: string }> = {
  accessibility: { title: 'Accessibility service', effect: 'can read the screen and tap for you, in every app' },
  notifications: { title: 'Notification listener', effect: 'can read all notifications, sign-in codes included' },
  keyboard: { title: 'Keyboard', effect: 'sees everything that you type, passwords included' },
  vpn: { title: 'VPN', effect: 'carries all of your network traffic' },
  deviceAdmin: { title: 'Device admin', effect: 'may lock or wipe the phone, and is harder to uninstall' },
};

interface CapabilityRow {
  title: string;
  effect: string;
  components: Component[];
}

const weight = ({ sensitive, specialAccess }: Permission) => 2 * Number(sensitive) + Number(specialAccess);

function rowsOf({ permissions, components }: PackageReport, query: string) {
  // "fine location" finds ACCESS_FINE_LOCATION.
  const plain = (text: string) =>
    text
      .trim()
      .toLowerCase()
      .replace(/[\s_]+/g, ' ');
  const matches = (name: string) => plain(name).includes(plain(query));
  const capabilities = [...groupBy(components.found, (component) => component.capability)].flatMap(
    ([capability, members]) =>
      capability && matches(CAPABILITIES[capability].title)
        ? [{ ...CAPABILITIES[capability], components: members }]
        : [],
  );
  const sorted = permissions.found
    .filter(({ name }) => matches(name))
    .sort((a, b) => weight(b) - weight(a) || compareText(a.name, b.name));
  return [
    ...section<CapabilityRow | Permission>('Powers beyond its permissions', capabilities),
    ...Object.entries(GROUP_TITLES).flatMap(([group, title]) =>
      section(
        title,
        sorted.filter((permission) => permission.group === group),
      ),
    ),
  ];
}

export function Permissions() {
  const { report } = usePackage();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => rowsOf(report, query), [report, query]);
  const partial = describePartial(report);

  function renderRow(row: CapabilityRow | Permission) {
    if ('effect' in row) {
      const names = nameSome(row.components.map((component) => component.name));
      return (
        <Row
          icon="warning"
          tone="caution"
          title={row.title}
          details={[`Once you turn it on, it ${row.effect}.`, names]}
        />
      );
    }
    const { name, sensitive, specialAccess, maxSdkVersion } = row;
    return (
      <Row
        title={<QualifiedName name={name} />}
        details={[
          describePermission(name, report.declaredPermissions.found),
          typeof maxSdkVersion.value === 'number' && `Only up to SDK ${describeApiLevel(maxSdkVersion.value)}`,
        ]}
        pills={[
          sensitive && { text: 'sensitive', tone: 'bad' },
          specialAccess && { text: 'special access', tone: 'caution' },
        ]}
      />
    );
  }

  function emptyState() {
    if (query) return <EmptyState icon="search" title="No matches" hint="No permission has that in its name." />;
    return (
      <NothingFound
        listing={report.permissions}
        unreadTitle="Manifest could not be decoded"
        icon="safety"
        title="No permissions"
        hint="This package requests none."
      />
    );
  }

  return (
    <PackageScreen title="Permissions">
      {(query !== '' || rows.length > 0) && (
        <SearchField label="Search permissions" value={query} onChange={setQuery} />
      )}
      <RowList
        startOverOn={query}
        rows={rows}
        renderRow={renderRow}
        header={
          <>
            {partial && <Callout caution text={partial} />}
            <MissingRows listing={report.permissions} />
          </>
        }
        empty={emptyState()}
      />
    </PackageScreen>
  );
}
