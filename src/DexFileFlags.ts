import { versionProblem } from './inspect/dex/dexFiles';
import type { DexResult } from './inspect/dex/dexIndex';
import type { DexFile, PackageReport } from './inspect/model';
import { sentence } from './inspect/text';
import type { PillSpec } from './ui/Pill';

/** Something amiss with a DEX file: a pill, and what it means. */
export interface DexFileFlag extends PillSpec {
  explanation: string;
}

export function flagsOf(file: DexFile, report: PackageReport, result: DexResult | undefined): DexFileFlag[] {
  const fault = file.fault ?? result?.fault;
  const tooNew = versionProblem(file, report.declared);
  const flags: DexFileFlag[] = [];
  if (fault && file.headers.length === 0)
    flags.push({ text: 'Unknown', tone: 'caution', explanation: `Bad header: ${fault}.` });
  else if (fault) flags.push({ text: 'Damaged', tone: 'bad', explanation: sentence(fault) });
  if (file.notLoaded) flags.push({ text: 'Not loaded', tone: 'caution', explanation: file.notLoaded });
  if (tooNew) flags.push({ text: 'Version problem', tone: 'bad', explanation: tooNew });
  return flags;
}

/** In a bundle, several APKs can each have a classes.dex. */
export const placeOf = ({ name, inner }: DexFile): string => (inner ? `${name} in ${inner.entry.path}` : name);
