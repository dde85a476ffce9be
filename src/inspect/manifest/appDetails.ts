import { childrenNamed, type XmlElement } from '../../formats/resources/binaryXml';
import type { AppDetails, Declared } from '../model';
import { mapPart, type Gap } from '../part';
import { rawText, type AttributeReader } from './attributeReader';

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
  };
}

function fullVersionCode(code: Declared<number>, major: Declared<number>): Declared<string> {
  if (major.unread) return major;
  return mapPart(code, (minor) =>
    major.value ? String(BigInt(major.value) * BigInt(2 ** 32) + BigInt(minor ?? 0)) : (minor?.toString() ?? null),
  );
}

export function readAppDetails(root: XmlElement, packageName: string, read: AttributeReader): AppDetails {
  const [application] = childrenNamed(root, 'application');
  const sdk = childrenNamed(root, 'uses-sdk').pop();
  const versionName = read.text(root, 'versionName');
  const versionId = versionName.unread && read.textOrId(root, 'versionName');
  return {
    packageName: { value: packageName },
    splitName: { value: rawText(root, 'split') },
    label: read.text(application, 'label'),
    versionName: versionId ? { value: versionId } : versionName,
    versionCode: fullVersionCode(read.integer(root, 'versionCode'), read.integer(root, 'versionCodeMajor')),
    minSdk: read.level(sdk, 'minSdkVersion'),
    targetSdk: read.level(sdk, 'targetSdkVersion'),
    compileSdk: read.level(root, 'compileSdkVersion'),
    debuggable: read.boolean(application, 'debuggable'),
  };
}
