import type { DexHeader } from '../formats/dex/dexHeader';
import type { ZipEntry } from '../formats/zip/zipDirectory';
import type { BuildRecords } from './buildRecords';
import type { Claims, Conflict } from './bundle/xapkManifest';
import type { PackageIcon } from './icon/icon';
import type { Installation } from './install/installation';
import type { Cleartext } from './manifest/cleartext';
import type { SplitNeeds } from './manifest/splitNeeds';
import type { Listing, Part } from './part';
import type { Signing } from './signing/signers';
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
  applicationClass: Declared<string>;
  testOnly: Declared<boolean>;
  allowBackup: Declared<boolean>;
  extractNativeLibs: Declared<boolean>;
}

export type PermissionGroup = 'network' | 'storage' | 'camera' | 'location' | 'contacts' | 'phone' | 'other';

export interface Permission {
  name: string;
  group: PermissionGroup;
  sensitive: boolean;
  specialAccess: boolean;
  maxSdkVersion: Declared<number>;
}

/** One that Android gives an app unasked. */
export interface AddedPermission extends Permission {
  /** The permission that brings it, if any does. */
  because: string | null;
  /** Set where only an app with a lower target gets it. */
  belowTarget: number | null;
}

export interface DeclaredPermission {
  name: string;
  /** As XML has it, such as "signature|privileged". */
  protectionLevel: Part<string>;
}

export type ComponentType = 'activity' | 'service' | 'receiver' | 'provider';

/** Powers that an app gains through a component, with no permission request to show for it. */
export type Capability = 'accessibility' | 'notifications' | 'keyboard' | 'vpn' | 'deviceAdmin';

/** A link is any of its schemes with any of its hosts and paths. */
export type IntentFilter = Record<'actions' | 'categories' | 'schemes' | 'hosts' | 'paths' | 'types', string[]>;

export interface DeclaredComponent {
  type: ComponentType;
  name: string;
  aliasOf: string | null;
  splitName: string | null;
  exported: Declared<boolean>;
  enabled: Declared<boolean>;
  permission: Declared<string>;
  provider: { authorities: string[]; readPermission: Declared<string>; writePermission: Declared<string> } | null;
  filters: IntentFilter[];
  capability: Capability | null;
}

export interface Guard {
  permission: string;
  /** A provider can guard the two apart. */
  covers: 'all' | 'reading' | 'writing';
  /** Of normal level, so it stops no app that asks for it. */
  weak: boolean;
}

export type Reach = 'launcher' | 'open' | 'guarded' | 'private' | 'disabled';

/** A component, with what Android makes of it. */
export interface Component extends DeclaredComponent {
  isExported: Part<boolean>;
  guards: Part<Guard[]>;
  reach: Part<Reach>;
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

export interface BuildFacts extends BuildRecords {
  cleartext: Declared<Cleartext>;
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
  conflicts: Conflict[];
  icon: PackageIcon | null;
  splitNeeds: Part<SplitNeeds>;
  /** Set when this is only part of an app. */
  partial: 'split' | 'needsSplits' | null;
  signing: Signing;
  installation: Installation;
  build: BuildFacts;
  permissions: Listing<Permission>;
  addedPermissions: Listing<AddedPermission>;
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
