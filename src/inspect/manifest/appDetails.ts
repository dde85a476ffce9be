import { childrenNamed, type XmlElement } from '../../formats/resources/binaryXml';
import type { AppDetails } from '../model';
import { mapPart, withParts, type Gap } from '../part';
import { rawText, type AttributeReader } from './attributeReader';
import { qualify } from './components';

export function unreadDetails(gap: Gap): AppDetails {
  const unread = { unread: gap };
  return {
    packageName: unread,
    splitName: unread,
    label: unread,
    versionName: unread,
    versionCode: unread,
    minSdk: unread,
    targetSdk: unread,
    compileSdk: unread,
    debuggable: unread,
    applicationClass: unread,
    testOnly: unread,
    allowBackup: unread,
    extractNativeLibs: unread,
  };
}

const fullVersionCode = (code: number | null, major: number | null) =>
  major ? String(BigInt(major) * BigInt(2 ** 32) + BigInt(code ?? 0)) : (code?.toString() ?? null);

/** The last uses-sdk among these elements counts. */
export function readSdk(elements: XmlElement[], read: AttributeReader): Pick<AppDetails, 'minSdk' | 'targetSdk'> {
  const sdk = elements.filter(({ name }) => name === 'uses-sdk').pop();
  return { minSdk: read.level(sdk, 'minSdkVersion'), targetSdk: read.level(sdk, 'targetSdkVersion') };
}

export function readAppDetails(
  root: XmlElement,
  topLevel: XmlElement[],
  packageName: string,
  read: AttributeReader,
): AppDetails {
  const [application] = childrenNamed(root, 'application');
  const versionName = read.text(root, 'versionName');
  const versionId = versionName.unread && read.textOrId(root, 'versionName');
  return {
    packageName: { value: packageName },
    splitName: { value: rawText(root, 'split') },
    label: read.text(application, 'label'),
    versionName: versionId ? { value: versionId } : versionName,
    versionCode: withParts(
      [read.integer(root, 'versionCode'), read.integer(root, 'versionCodeMajor')],
      fullVersionCode,
    ),
    ...readSdk(topLevel, read),
    compileSdk: read.level(root, 'compileSdkVersion'),
    debuggable: read.boolean(application, 'debuggable'),
    applicationClass: mapPart(read.text(application, 'name'), (name) => name && qualify(name, packageName)),
    testOnly: read.boolean(application, 'testOnly'),
    allowBackup: read.boolean(application, 'allowBackup'),
    extractNativeLibs: read.boolean(application, 'extractNativeLibs'),
  };
}
