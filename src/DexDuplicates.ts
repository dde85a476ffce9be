import { placeOf } from './DexFileFlags';
import type { ClassRow } from './inspect/dex/classRows';
import type { PillSpec } from './ui/Pill';

/** Marks a class that several files define, and says which one counts. */
export function describeDuplicate({ duplicate, file }: ClassRow): { pill: PillSpec; explanation: string } | null {
  if (!duplicate) return null;
  const { used } = duplicate;
  let explanation = 'Android loads none of the files that define it.';
  if (used) explanation = used === file ? 'Android uses this one.' : `Android uses the one in ${placeOf(used)}.`;
  return { pill: { text: 'duplicate', tone: 'caution' }, explanation };
}
