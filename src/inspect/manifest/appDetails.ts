import type { AndroidAttribute } from '../../formats/resources/androidAttributes';
import { nameAttributeValue } from '../../formats/resources/attributeValueNames';
import type { XmlElement } from '../../formats/resources/binaryXml';
import { hex32 } from '../../formats/bytes';
import { FormatError } from '../../formats/errors';
import { enforce } from '../../formats/limits';
import { childrenNamed, type AttributeReader } from './attributeReader';
import { readComponents } from './components';
import type { AppDetails } from '../model';
import { classifyPermission, mergePermissions } from '../permissions/permissions';

const REQUEST_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23', 'uses-permission-sdk-m'];
const PLAY_REQUIRES_SPLITS = 'com.android.vending.splits.required';

export const NO_DETAILS: AppDetails = {
  packageName: '',
  label: null,
  versionName: null,
  versionCode: null,
  versionCodeText: null,
  minSdk: null,
  minSdkCodename: null,
  targetSdk: null,
  targetSdkCodename: null,
  compileSdk: null,
  debuggable: null,
  splitName: null,
  requiresSplits: false,
  requiredSplitTypes: [],
  splitTypes: [],
  permissions: [],
  declaredPermissions: [],
  components: [],
};

/** `package` and `split` are the two attributes with no id. */
function plainAttribute(element: XmlElement, name: string): string | null {
  const text = element.attributes.find((attribute) => attribute.name === name && !attribute.namespace)?.text;
  enforce('nameLength', text?.length ?? 0);
  return text || null;
}

export function readAppDetails(root: XmlElement, read: AttributeReader): AppDetails {
  if (root.name !== 'manifest') throw new FormatError('its root element is not <manifest>');
  const packageName = plainAttribute(root, 'package');
  if (!packageName) throw new FormatError('it names no package');
  const [application] = childrenNamed(root, 'application');
  const sdk = childrenNamed(root, 'uses-sdk').pop();
  const codename = (name: AndroidAttribute) => (read.integer(sdk, name) === null ? read.text(sdk, name) : null);
  const commaList = (name: AndroidAttribute) => (read.text(root, name) ?? '').split(',').filter(Boolean);

  const code = read.integer(root, 'versionCode');
  const major = read.integer(root, 'versionCodeMajor');
  const versionCodeText = major ? String(BigInt(major) * BigInt(2 ** 32) + BigInt(code ?? 0)) : code?.toString();
  const requiredSplitTypes = commaList('requiredSplitTypes');

  return {
    packageName,
    label: read.text(application, 'label'),
    versionName: read.textOrId(root, 'versionName'),
    versionCode: versionCodeText ? Number(versionCodeText) : null,
    versionCodeText: versionCodeText ?? null,
    minSdk: read.integer(sdk, 'minSdkVersion'),
    minSdkCodename: codename('minSdkVersion'),
    targetSdk: read.integer(sdk, 'targetSdkVersion'),
    targetSdkCodename: codename('targetSdkVersion'),
    compileSdk: read.integer(root, 'compileSdkVersion'),
    debuggable: read.boolean(application, 'debuggable'),
    splitName: plainAttribute(root, 'split'),
    requiresSplits:
      requiredSplitTypes.length > 0 ||
      [root, application].some((element) => read.boolean(element, 'isSplitRequired')) ||
      childrenNamed(application, 'meta-data').some(
        (element) => read.text(element, 'name') === PLAY_REQUIRES_SPLITS && read.boolean(element, 'value'),
      ),
    requiredSplitTypes,
    splitTypes: commaList('splitTypes'),
    permissions: mergePermissions(
      root.children.flatMap((element) => {
        const name = REQUEST_ELEMENTS.includes(element.name) && read.textOrId(element, 'name');
        return name ? [classifyPermission(name, read.integer(element, 'maxSdkVersion'))] : [];
      }),
    ),
    declaredPermissions: childrenNamed(root, 'permission').map((element) => {
      const level = read.integer(element, 'protectionLevel') ?? 0;
      return {
        name: read.textOrId(element, 'name') ?? '',
        protectionLevel: nameAttributeValue('protectionLevel', level) ?? hex32(level),
      };
    }),
    components: readComponents(application, packageName, read),
  };
}
