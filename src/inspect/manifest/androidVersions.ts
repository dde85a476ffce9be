import type { AppDetails, Component, Declared, SdkLevel } from '../model';
import { mapPart } from '../part';

/** The levels that Android works with. Null for a split that declares none, since it takes them from its base. */
export function effectiveSdk({
  splitName,
  minSdk,
  targetSdk,
}: AppDetails): Record<'min' | 'target', Declared<SdkLevel>> {
  const min = mapPart(minSdk, (level) => level ?? (splitName.value ? null : 1));
  return { min, target: targetSdk.value === null && !splitName.value ? min : targetSdk };
}

/** A preview is newer than any release. */
export const isBelow = (level: SdkLevel, release: number): boolean => typeof level === 'number' && level < release;

/** Whether other apps can reach a component. Null where only the missing base could tell. */
export function effectiveExport({ type, exported, hasIntentFilter }: Component, app: AppDetails): Declared<boolean> {
  if (exported.value !== null) return exported;
  if (type !== 'provider') return { value: hasIntentFilter };
  return mapPart(effectiveSdk(app).target, (target) => (target === null ? null : isBelow(target, 17)));
}
