import type { ZipEntry } from '../../formats/zip/zipDirectory';
import type { ApkCode, ApkManifest } from '../apk';
import { groupBy } from '../lists';
import type { AppDetails, BundleItem, InnerApk, PackageIcon, PackageReport } from '../model';
import { compareText } from '../text';
import type { Warnings } from '../warnings';

/** One APK of a bundle, filled in as it is read. */
export interface BundlePart extends ApkManifest, ApkCode {
  entry: ZipEntry;
  state: 'waiting' | 'read' | 'unreadable';
  inner: InnerApk | null;
  icon: PackageIcon | null;
  warnings: Warnings;
}

export interface BundleRoles {
  base: BundlePart | undefined;
  splits: BundlePart[];
  /** APKs of a package other than the base's. */
  foreign: BundlePart[];
}

/** Of the APKs with one split name, or with none, the one for the newest Android counts. */
export function assignRoles(parts: BundlePart[], claimedPackage: string | undefined): BundleRoles {
  const ranked = parts
    .filter((part) => part.state === 'read')
    .sort((a, b) => (b.details.minSdk ?? 0) - (a.details.minSdk ?? 0) || compareText(a.entry.path, b.entry.path));
  const bases = ranked.filter((part) => part.details.splitName === null);
  const base: BundlePart | undefined = bases.find((part) => part.details.packageName === claimedPackage) ?? bases[0];
  const isOwn = (part: BundlePart) => part.details.packageName === (base ?? ranked[0]).details.packageName;
  const ownSplits = ranked.filter((part) => isOwn(part) && part.details.splitName !== null);
  return {
    base,
    splits: [...groupBy(ownSplits, (part) => part.details.splitName).values()]
      .map(([best]) => best)
      .sort((a, b) => compareText(a.entry.path, b.entry.path)),
    foreign: ranked.filter((part) => !isOwn(part)),
  };
}

export function listItems(parts: BundlePart[], obbs: ZipEntry[], { base, splits, foreign }: BundleRoles): BundleItem[] {
  const item = (entry: ZipEntry, role: BundleItem['role'], splitName: string | null, note: string | null = null) => ({
    path: entry.path,
    entry,
    role,
    splitName,
    sizeBytes: entry.sizeBytes,
    note,
    waiting: false,
  });
  const counted = new Set(base ? [base, ...splits] : splits);
  const noteOn = (part: BundlePart) => {
    if (part.state === 'waiting') return 'Not read yet.';
    if (part.state === 'unreadable') return 'Could not be read.';
    if (foreign.includes(part)) return `Belongs to ${part.details.packageName}. In no total.`;
    return 'An alternative for other devices. In no total.';
  };
  return [
    ...[...counted].map((part) => item(part.entry, part === base ? 'base' : 'split', part.details.splitName)),
    ...obbs.map((entry) => item(entry, 'obb', null)),
    ...parts
      .filter((part) => !counted.has(part))
      .map((part) => ({
        ...item(part.entry, 'other', part.details.splitName, noteOn(part)),
        waiting: part.state === 'waiting',
      })),
  ];
}

/** Whether an APK, with the splits at hand, is only part of an app. */
export function partialState(app: AppDetails, splits: AppDetails[]): PackageReport['partial'] {
  if (app.splitName !== null) return 'split';
  if (splits.length === 0) return app.requiresSplits ? 'needsSplits' : null;
  const provided = [app, ...splits].flatMap((split) => split.splitTypes);
  return provided.length > 0 && app.requiredSplitTypes.some((type) => !provided.includes(type)) ? 'needsSplits' : null;
}
