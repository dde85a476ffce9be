import { flagsOf, placeOf } from './DexFileFlags';
import type { DexResult } from './inspect/dex/dexIndex';
import { sumOf } from './inspect/lists';
import type { DexFile, PackageReport } from './inspect/model';
import { visibleText } from './inspect/text';
import { countIn } from './inspect/dex/dexFiles';
import { reportTotals } from './inspect/totals';
import { describePart, describeTotal } from './PartWords';

type Results = ReadonlyMap<string, DexResult>;

/** Null until every file is indexed. */
export function definedMethodsIn({ dexFiles }: PackageReport, results: Results): number | null {
  const counts = dexFiles.found.map((file) => results.get(file.id)?.summary?.definedMethods ?? NaN);
  const total = sumOf(counts, Number);
  return Number.isNaN(total) || dexFiles.gaps.length > 0 ? null : total;
}

/** Columns are separated by tabs, so the listing pastes into a spreadsheet. */
export function dexListingLines(files: DexFile[], report: PackageReport, results: Results): string[] {
  const totals = reportTotals(report);
  // A spreadsheet would run a cell that begins like a formula.
  const cell = (value: string | number | null) => visibleText(String(value ?? 'Unknown')).replace(/^[=+\-@"]/, "'$&");
  return [
    ['File', 'Bytes', 'Version', 'Classes', 'Method references', 'Defined methods', 'Notes'],
    ...files.map((file) => {
      const result = results.get(file.id);
      const notes = flagsOf(file, report, result).map((flag) => flag.text);
      return [
        placeOf(file),
        file.entry.sizeBytes,
        file.version,
        describePart(countIn(file, 'classes')),
        describePart(countIn(file, 'methods')),
        result?.summary?.definedMethods ?? null,
        notes.join(', '),
      ];
    }),
    [
      'Total',
      describeTotal(totals.dexBytes, String),
      '',
      describeTotal(totals.classes, String),
      describeTotal(totals.methodReferences, String),
      definedMethodsIn(report, results),
      '',
    ],
  ].map((cells) => cells.map(cell).join('\t').trimEnd());
}
