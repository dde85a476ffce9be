import { FormatError } from '../../formats/errors';
import { childrenNamed, type XmlElement } from '../../formats/resources/binaryXml';
import type { AppDetails, Component, DeclaredPermission, Permission } from '../model';
import type { Listing } from '../part';
import { readDeclaredPermissions, readRequests } from '../permissions/requests';
import { readAppDetails } from './appDetails';
import { rawText, type AttributeReader } from './attributeReader';
import { readComponents } from './components';
import { readSplitNeeds, type SplitNeeds } from './splitNeeds';

/** What one APK's manifest says. */
export interface ManifestFacts {
  details: AppDetails;
  splitNeeds: SplitNeeds;
  permissions: Listing<Permission>;
  declaredPermissions: DeclaredPermission[];
  components: Component[];
}

export function readManifestFacts(root: XmlElement, read: AttributeReader): ManifestFacts {
  if (root.name !== 'manifest') throw new FormatError('its root element is not <manifest>');
  const packageName = rawText(root, 'package');
  if (!packageName) throw new FormatError('it names no package');
  const [application] = childrenNamed(root, 'application');
  return {
    details: readAppDetails(root, packageName, read),
    splitNeeds: readSplitNeeds(root, read),
    permissions: readRequests(root, read),
    declaredPermissions: readDeclaredPermissions(root, read),
    components: readComponents(application, packageName, read),
  };
}
