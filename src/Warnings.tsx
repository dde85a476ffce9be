import { Callout } from './Callout';
import { PackageScreen, usePackage } from './PackageScreen';
import { Row } from './Row';
import { RowList } from './RowList';

export function Warnings() {
  return (
    <PackageScreen title="Parse warnings">
      <RowList
        rows={usePackage().report.warnings}
        header={<Callout text="The rest of the package was read as usual." />}
        renderRow={(warning) => <Row icon="warning" title={warning} />}
      />
    </PackageScreen>
  );
}
