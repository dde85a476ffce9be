import { enforce } from '../../formats/limits';
import { ZipArchive } from '../../formats/zip/zipArchive';
import { STORED, type ZipEntry } from '../../formats/zip/zipDirectory';
import { readApkCode, readApkIcon, readApkManifest, readResources, warnOfIrregularZip } from '../apk';
import { NO_DETAILS } from '../manifest/appDetails';
import { assignRoles, listItems, partialState, type BundlePart, type BundleRoles } from './bundleRoles';
import { readIconFile, type ResourceHolder } from '../icon/icon';
import { isApkEntry, isObbEntry, XAPK_MANIFEST_PATH } from '../kind';
import { groupBy, sumOf } from '../lists';
import type { AppDetails, PackageIcon, PackageKind, PackageReport } from '../model';
import { overallVerdict } from '../native/nativeLibs';
import { mergePermissions } from '../permissions/permissions';
import { baseName, nameSome } from '../text';
import { Warnings } from '../warnings';
import { findConflicts, NO_CLAIMS, parseXapkManifest, type XapkClaims } from './xapkManifest';

type Shell = Pick<PackageReport, 'kind' | 'sizeBytes' | 'fileCount'>;

interface Bundle {
  shell: Shell;
  claims: XapkClaims;
  icon: PackageIcon | null;
  parts: BundlePart[];
  obbs: ZipEntry[];
  warnings: Warnings;
}

// Names only set the order of reading, so that the base's fields show first.
const looksLikeSplit = ({ path }: ZipEntry) => /^(split_|config\.|base-(?!master))/.test(baseName(path));

/** Reads every inner APK in place. `publish` gets what is known before each slow stretch. */
export async function inspectBundle(
  archive: ZipArchive,
  shell: Shell,
  warnings: Warnings,
  publish: (report: PackageReport) => void,
): Promise<PackageReport> {
  const { job } = archive;
  const entries = await archive.directory.allEntries(job);
  const apks = entries.filter(isApkEntry).sort((a, b) => Number(looksLikeSplit(a)) - Number(looksLikeSplit(b)));
  enforce('innerApks', apks.length);
  const claims = await readClaims(archive, shell.kind, warnings);
  const { iconPath } = claims;
  const icon = iconPath ? await warnings.attempt(iconPath, () => readIconFile(archive, iconPath)) : null;
  const bundle: Bundle = {
    shell,
    claims,
    icon,
    warnings,
    parts: apks.map(waitingPart),
    obbs: entries.filter(isObbEntry),
  };

  // A deflated APK takes one pass to reach its directory, and another for its contents.
  const cost = (entry: ZipEntry) => (entry.method === STORED ? 1 : 2 * entry.sizeBytes);
  job.plan(sumOf(apks, cost));
  for (const part of bundle.parts) {
    job.step(cost(part.entry));
    await readPart(archive, part, () => {
      if (part.entry.method !== STORED) publish(composeReport(bundle, false));
    });
    // Resource tables are large, and only the base's is used again. An APK that has lost that role never regains it.
    const { base } = rolesOf(bundle);
    for (const other of bundle.parts) if (other !== base) other.manifest = null;
  }
  const roles = rolesOf(bundle);
  bundle.icon ??=
    roles.base?.icon ?? (await warnings.attempt('The icon', () => readIconFromSplits(archive, roles, warnings)));
  return composeReport(bundle, true);
}

const rolesOf = ({ parts, claims }: Bundle) => assignRoles(parts, claims.fields.packageName);

const waitingPart = (entry: ZipEntry): BundlePart => ({
  entry,
  state: 'waiting',
  inner: null,
  details: NO_DETAILS,
  manifest: null,
  manifestFault: null,
  icon: null,
  dexFiles: [],
  nativeLibs: [],
  libsUnread: false,
  warnings: new Warnings(),
});

async function readClaims(archive: ZipArchive, kind: PackageKind, warnings: Warnings): Promise<XapkClaims> {
  const entry = kind === 'xapk' && archive.directory.find(XAPK_MANIFEST_PATH);
  if (!entry) return NO_CLAIMS;
  const skip = (key: string) => warnings.add(`${XAPK_MANIFEST_PATH} has an unusable "${key}", which was passed over.`);
  const read = async () => parseXapkManifest(await archive.readWhole(entry, 'jsonBytes'), skip);
  return (await warnings.attempt(XAPK_MANIFEST_PATH, read)) ?? NO_CLAIMS;
}

async function readPart(bundle: ZipArchive, part: BundlePart, beforeSlowStep: () => void): Promise<void> {
  const { entry, warnings } = part;
  beforeSlowStep();
  const archive = await warnings.attempt('The APK', () =>
    bundle.inner(entry).then(({ source, job }) => ZipArchive.read(source, job)),
  );
  if (archive) Object.assign(part, await readApkManifest(archive, warnings));
  part.state = part.manifest ? 'read' : 'unreadable';
  if (!archive || !part.manifest) return;
  warnOfIrregularZip(archive.directory, warnings);
  part.inner = { entry, directory: archive.directory };
  beforeSlowStep();
  if (part.details.splitName === null) part.icon = await readApkIcon(archive, part.manifest, warnings);
  Object.assign(part, await readApkCode(archive, part.inner, warnings));
}

async function readIconFromSplits(bundle: ZipArchive, { base, splits }: BundleRoles, warnings: Warnings) {
  const holders: ResourceHolder[] = [];
  for (const { inner, details } of splits) {
    if (!inner || !details.splitName?.endsWith('dpi')) continue;
    const archive = new ZipArchive((await bundle.inner(inner.entry)).source, inner.directory, bundle.job);
    const resources = await readResources(archive, warnings);
    if (resources) holders.push({ archive, resources });
  }
  if (!base?.inner || holders.length === 0) return null;
  return readApkIcon(
    new ZipArchive((await bundle.inner(base.entry)).source, base.inner.directory, bundle.job),
    base.manifest,
    warnings,
    holders,
  );
}

const onceEach = <T>(items: T[], keyOf: (item: T) => string) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

function composeReport(bundle: Bundle, complete: boolean): PackageReport {
  const { shell, claims, parts, obbs } = bundle;
  const roles = rolesOf(bundle);
  const { base, splits, foreign } = roles;
  const counted = base ? [base, ...splits] : splits;
  const lead: AppDetails = counted[0]?.details ?? NO_DETAILS;
  const nativeLibs = counted.flatMap((part) => part.nativeLibs);
  const conflicts = base ? findConflicts(claims, base.details) : [];
  const named = (listed: BundlePart[]) =>
    nameSome(listed.map(({ entry, details }) => `${entry.path} (${details.packageName})`));
  const reported = [...counted, ...parts.filter((part) => part.state === 'unreadable')];

  return {
    ...lead,
    ...claims.fields,
    ...shell,
    declared: lead,
    apkBytes: sumOf(counted, (part) => part.entry.sizeBytes),
    permissions: mergePermissions(counted.flatMap((part) => part.details.permissions)),
    declaredPermissions: onceEach(
      counted.flatMap((part) => part.details.declaredPermissions),
      ({ name }) => name,
    ),
    components: onceEach(
      counted.flatMap((part) => part.details.components),
      ({ type, name }) => `${type} ${name}`,
    ),
    manifest: base?.manifest ?? null,
    manifestFault: base || !complete ? null : 'the bundle has no readable base APK',
    icon: bundle.icon ?? base?.icon ?? null,
    partial: complete
      ? partialState(
          lead,
          splits.map((part) => part.details),
        )
      : null,
    nativeLibs,
    // An APK that could not be read may hold a library that fails.
    pageSizeVerdict: overallVerdict(
      nativeLibs,
      reported.some((part) => part.state === 'unreadable' || part.libsUnread),
    ),
    dexFiles: counted.flatMap((part) => part.dexFiles),
    items: listItems(parts, obbs, roles),
    conflicts,
    warnings: [
      ...bundle.warnings.list,
      ...conflicts.filter((conflict) => conflict.isWarning).map((conflict) => conflict.text),
      ...(complete && !base
        ? [`The bundle has no base APK${splits.length > 0 ? `, only ${named(splits)}` : ''}.`]
        : []),
      ...(foreign.length > 0
        ? [`The bundle holds APKs of another package than ${lead.packageName}: ${named(foreign)}.`]
        : []),
      ...reported.flatMap((part) => part.warnings.list.map((warning) => `${part.entry.path}: ${warning}`)),
    ],
    complete,
  };
}
