import type { AppDetails, Component } from '../model';

// Index 0 is API level 1.
const RELEASES = (
  '1.0 1.1 1.5 1.6 2.0 2.0.1 2.1 2.2 2.3 2.3.3 3.0 3.1 3.2 4.0 4.0.3 4.1 4.2 4.3 4.4 4.4W ' +
  '5.0 5.1 6 7.0 7.1 8.0 8.1 9 10 11 12 12L 13 14 15 16 17'
).split(' ');

/** Such as "Android 14". Null for a level that this table does not know. */
export const androidRelease = (apiLevel: number): string | null =>
  RELEASES[apiLevel - 1] ? `Android ${RELEASES[apiLevel - 1]}` : null;

export function describeApiLevel(apiLevel: number): string {
  const release = androidRelease(apiLevel);
  return release ? `${apiLevel} (${release})` : String(apiLevel);
}

/** The levels that Android works with. Null for a codename, and for a split, which takes them from its base. */
export function effectiveSdk(app: AppDetails): { min: number | null; target: number | null } {
  const assumes = app.splitName === null && app.packageName !== '';
  const min = app.minSdk ?? (assumes && !app.minSdkCodename ? 1 : null);
  return { min, target: app.targetSdk ?? (assumes && !app.targetSdkCodename ? min : null) };
}

export function describeSdk(app: AppDetails, which: 'min' | 'target'): string {
  const declared = app[`${which}Sdk`];
  const codename = app[`${which}SdkCodename`];
  if (declared !== null) return describeApiLevel(declared);
  if (codename) return `${codename} (preview)`;
  const assumed = effectiveSdk(app)[which];
  if (assumed !== null) return `${assumed} (not declared)`;
  return app.packageName ? 'Not declared' : 'Unknown';
}

/** Whether other apps can reach a component, with the reason where the manifest does not say. Null is unknown. */
export function effectiveExport(
  component: Component,
  app: AppDetails,
): { exported: boolean | null; why: string | null } {
  if (component.exported !== null) return { exported: component.exported, why: null };
  if (component.type !== 'provider') {
    return component.hasIntentFilter
      ? { exported: true, why: 'has an intent filter' }
      : { exported: false, why: 'not declared' };
  }
  const { target } = effectiveSdk(app);
  if (target !== null && target < 17) return { exported: true, why: 'target SDK below 17' };
  return { exported: target === null && !app.targetSdkCodename ? null : false, why: 'not declared' };
}
