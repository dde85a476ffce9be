import type { XmlDocument } from '../formats/resources/binaryXml';
import type { DexHeader } from '../formats/dex/dexHeader';
import type { ResourceTable } from '../formats/resources/resourceTable';
import type { ZipDirectory, ZipEntry } from '../formats/zip/zipDirectory';

export type PackageKind = 'apk' | 'xapk' | 'apks';

export type PermissionGroup = 'network' | 'storage' | 'camera' | 'location' | 'contacts' | 'phone' | 'other';

export interface Permission {
  name: string;
  group: PermissionGroup;
  sensitive: boolean;
  specialAccess: boolean;
  maxSdkVersion: number | null;
}

export interface DeclaredPermission {
  name: string;
  protectionLevel: string;
}

export type ComponentType = 'activity' | 'service' | 'receiver' | 'provider';

/** Powers that an app gains through a component, with no permission request to show for it. */
export type Capability = 'accessibility' | 'notifications' | 'keyboard' | 'vpn' | 'deviceAdmin';

export interface Component {
  type: ComponentType;
  name: string;
  /** Differs from the name for an activity alias. */
  className: string;
  exported: boolean | null;
  hasIntentFilter: boolean;
  capability: Capability | null;
}

/** What a manifest declares. Null is "not declared": defaults are applied only where they are shown. */
export interface AppDetails {
  packageName: string;
  label: string | null;
  versionName: string | null;
  versionCode: number | null;
  /** Exact, also where a major version takes the code past 2^53. */
  versionCodeText: string | null;
  minSdk: number | null;
  minSdkCodename: string | null;
  targetSdk: number | null;
  targetSdkCodename: string | null;
  compileSdk: number | null;
  debuggable: boolean | null;
  splitName: string | null;
  requiresSplits: boolean;
  requiredSplitTypes: string[];
  splitTypes: string[];
  permissions: Permission[];
  declaredPermissions: DeclaredPermission[];
  components: Component[];
}

export interface DecodedManifest {
  document: XmlDocument;
  resources: ResourceTable | null;
}

export interface PackageIcon {
  path: string;
  uri: string;
  /** An adaptive icon's foreground, which has a wide margin and needs its background. */
  adaptive: boolean;
  backgroundUri: string | null;
  backgroundColor: string | null;
}

/** An APK inside a bundle. */
export interface InnerApk {
  entry: ZipEntry;
  directory: ZipDirectory;
}

export type PageSizeVerdict = 'ok' | 'not_aligned' | 'not_required' | 'unknown';

export interface NativeLib {
  path: string;
  inner: InnerApk | null;
  abi: string;
  sizeBytes: number;
  is64bit: boolean;
  minLoadAlign: number | null;
  stored: boolean;
  /** Null for a compressed library, which Android unpacks. */
  zipAligned16k: boolean | null;
  relroSafe: boolean | null;
  verdict: PageSizeVerdict;
  fault: string | null;
}

export interface DexFile {
  /** Unique in its package. */
  id: string;
  name: string;
  inner: InnerApk | null;
  entry: ZipEntry;
  sizeBytes: number;
  /** Empty for a bad header, several for a container. */
  headers: DexHeader[];
  version: string | null;
  classCount: number | null;
  methodCount: number | null;
  fieldCount: number | null;
  stringCount: number | null;
  /** Why the header is bad, or why its tables cannot be followed. */
  fault: string | null;
  /** Why Android does not load it. */
  notLoaded: string | null;
}

export interface BundleItem {
  path: string;
  entry: ZipEntry;
  role: 'base' | 'split' | 'obb' | 'other';
  splitName: string | null;
  sizeBytes: number;
  /** Why an APK is `other`. */
  note: string | null;
  /** An APK whose role is not known yet. */
  waiting: boolean;
}

/** A field on which an XAPK's manifest.json and its base APK disagree. */
export interface Conflict {
  text: string;
  isWarning: boolean;
}

export interface PackageReport extends AppDetails {
  /** What the APK itself declares, whatever an XAPK claims. This is what Android goes by. */
  declared: AppDetails;
  kind: PackageKind;
  sizeBytes: number;
  /** The APK's size, or the total of a bundle's base and splits. */
  apkBytes: number;
  fileCount: number;
  manifest: DecodedManifest | null;
  manifestFault: string | null;
  icon: PackageIcon | null;
  /** Set when this is only part of an app. */
  partial: 'split' | 'needsSplits' | null;
  nativeLibs: NativeLib[];
  pageSizeVerdict: PageSizeVerdict | null;
  dexFiles: DexFile[];
  items: BundleItem[] | null;
  conflicts: Conflict[];
  warnings: string[];
  /** False while a bundle is still being read. */
  complete: boolean;
}
