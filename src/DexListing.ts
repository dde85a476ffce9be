import { flagsOf, placeOf } from './DexFileFlags';
import type { IndexView } from './inspect/dex/indexView';
import type { DexFile, PackageReport } from './inspect/model';
import { visibleText } from './inspect/text';
import { countIn } from './inspect/dex/dexFiles';
import { reportTotals } from './inspect/totals';
import { describePart, describeTotal } from './PartWords';

/** Columns are separated by tabs, so the listing pastes into a spreadsheet. */
export function dexListingLines(files: DexFile[], report: PackageReport, indexing: IndexView): string[] {
  const totals = reportTotals(report);
  // A spreadsheet would run a cell that begins like a formula.
  const cell = (value: string | number | null) => visibleText(String(value ?? 'Unknown')).replace(/^[=+\-@"]/, "'$&");
  return [
    ['File', 'Bytes', 'Version', 'Classes', 'Method references', 'Defined methods', 'Notes'],
    ...files.map((file) => {
      const notes = flagsOf(file, report, indexing).map((flag) => flag.text);
      return [
        placeOf(file),
        file.entry.sizeBytes,
        file.version,
        describePart(countIn(file, 'classes')),
        describePart(countIn(file, 'methods')),
        indexing.summaryOf(file).value?.definedMethods ?? null,
        notes.join(', '),
      ];
    }),
    [
      'Total',
      describeTotal(totals.dexBytes, String),
      '',
      describeTotal(totals.classes, String),
      describeTotal(totals.methodReferences, String),
      indexing.definedMethods.value ?? null,
      '',
    ],
  ].map((cells) => cells.map(cell).join('\t').trimEnd());
}
