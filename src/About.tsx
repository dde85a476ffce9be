import app from '../app.json';
import { Page } from './ui/Page';
import { Row } from './ui/Row';
import { Screen } from './ui/Screen';
import { SectionTitle } from './ui/SectionTitle';

export function About() {
  return (
    <Screen title="About">
      <Page>
        <SectionTitle title={app.expo.name} value={`Version ${app.expo.version}`} />
        <Row
          icon="mobile"
          title="All processing is local"
          details={['Packages are read on this device, and it works offline.']}
        />
        <Row icon="lock" title="No files are uploaded" details={['There is no server, no account and no analytics.']} />
        <Row
          icon="safety"
          title="Use only files that you own or may access"
          details={['The app never downloads, changes, installs or cracks a package.']}
        />
      </Page>
    </Screen>
  );
}
