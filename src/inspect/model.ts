import type { DexHeader } from '../formats/dex/dexHeader';
import type { ZipEntry } from '../formats/zip/zipDirectory';
import type { Claims, Conflict } from './bundle/xapkManifest';
import type { PackageIcon } from './icon/icon';
import type { SplitNeeds } from './manifest/splitNeeds';
import type { Listing, Part } from './part';
import type { Warning } from './warnings';

export type PackageKind = 'apk' | 'xapk' | 'apks';

/** A value of the manifest. Null is "not declared"; a reference that leads nowhere is unread. */
export type Declared<T> = Part<T | null>;

/** A level, or the codename of a preview. */
export type SdkLevel = number | string;

export interface AppDetails {
  packageName: Part<string>;
  splitName: Declared<string>;
  label: Declared<string>;
  versionName: Declared<string>;
  /** In digits, since a major version can take it past 2^53. */
  versionCode: Declared<string>;
  minSdk: Declared<SdkLevel>;
  targetSdk: Declared<SdkLevel>;
  compileSdk: Declared<SdkLevel>;
  debuggable: Declared<boolean>;
}

export type PermissionGroup = 'network' | 'storage' | 'camera' | 'location' | 'contacts' | 'phone' | 'other';

export interface Permission {
  name: string;
  group: PermissionGroup;
  sensitive: boolean;
  specialAccess: boolean;
  maxSdkVersion: Declared<number>;
}

export interface DeclaredPermission {
  name: string;
  /** As XML has it, such as "signature|privileged". */
  protectionLevel: Part<string>;
}

export type ComponentType = 'activity' | 'service' | 'receiver' | 'provider';

/** Powers that an app gains through a component, with no permission request to show for it. */
export type Capability = 'accessibility' | 'notifications' | 'keyboard' | 'vpn' | 'deviceAdmin';

export interface Component {
  type: ComponentType;
  name: string;
  /** Differs from the name for an activity alias. */
  className: string;
  exported: Declared<boolean>;
  hasIntentFilter: boolean;
  capability: Capability | null;
}

/** An entry, and the APK of a bundle that it is in. */
export interface Place {
  entry: ZipEntry;
  apk: ZipEntry | null;
}

export type PageSizeVerdict = 'ok' | 'not_aligned' | 'not_required' | 'unknown';
export type PageSizeTest = 'segments' | 'place' | 'relro';

export interface NativeLib extends Place {
  abi: string;
  /** Where it begins in its APK. Null for a compressed library. */
  storedAt: Part<number | null>;
  elf: Part<{ is64bit: boolean; minLoadAlign: number }>;
  /** Whether it passes each. */
  tests: Record<PageSizeTest, Part<boolean>>;
  verdict: PageSizeVerdict;
}

export type NotLoaded = { why: 'gap'; missing: string } | { why: 'sameName' | 'ignoredName' };

export interface DexFile extends Place {
  /** Unique in its package. */
  id: string;
  /** Several for a container. Unread where a header is bad, or its tables do not fit the file. */
  headers: Part<DexHeader[]>;
  /** Null where not even that could be read. */
  version: string | null;
  notLoaded: NotLoaded | null;
}

export interface BundleItem {
  entry: ZipEntry;
  role: 'base' | 'split' | 'obb' | 'other';
  splitName: string | null;
  /** Why an APK is `other`. */
  aside: { why: 'waiting' | 'unreadable' | 'alternative' } | { why: 'foreign'; packageName: string } | null;
}

/** Facts and nothing else: no parser, handle or finished sentence. */
export interface PackageReport {
  kind: PackageKind;
  sizeBytes: number;
  /** The APK's size, or the total of a bundle's base and splits. */
  apkBytes: number;
  fileCount: number;
  /** What the APK itself declares, which is what Android goes by. */
  details: AppDetails;
  claims: Claims;
  /** What history keeps. The name is empty while it is unknown. */
  packageName: string;
  versionName: string | null;
  conflicts: Conflict[];
  icon: PackageIcon | null;
  splitNeeds: Part<SplitNeeds>;
  /** Set when this is only part of an app. */
  partial: 'split' | 'needsSplits' | null;
  permissions: Listing<Permission>;
  declaredPermissions: Listing<DeclaredPermission>;
  components: Listing<Component>;
  nativeLibs: Listing<NativeLib>;
  /** Null with no libraries. */
  pageSizeVerdict: PageSizeVerdict | null;
  dexFiles: Listing<DexFile>;
  /** Paths of code that lies where Android does not load it from, which the app itself still can. */
  unchecked: { dexFiles: string[]; nativeLibs: string[] };
  items: BundleItem[] | null;
  warnings: Warning[];
  /** False while a bundle is still being read. */
  complete: boolean;
}
