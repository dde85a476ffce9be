import { flagsOf, placeOf } from './DexFileFlags';
import type { DexResult } from './inspect/dex/dexIndex';
import { sumOf } from './inspect/lists';
import type { DexFile, PackageReport } from './inspect/model';
import { visibleText } from './inspect/text';

type Results = ReadonlyMap<string, DexResult>;

export function dexTotals(files: DexFile[], results: Results) {
  const summaries = files.filter((file) => !file.fault).map((file) => results.get(file.id));
  return {
    classes: sumOf(files, (file) => file.classCount ?? 0),
    references: sumOf(files, (file) => file.methodCount ?? 0),
    /** Null until every readable file is indexed. */
    definedMethods: summaries.every(Boolean)
      ? sumOf(summaries, (result) => result?.summary?.definedMethods ?? 0)
      : null,
    sizeBytes: sumOf(files, (file) => file.sizeBytes),
    compressedBytes: sumOf(files, (file) => file.entry.compressedBytes),
  };
}

/** Columns are separated by tabs, so the listing pastes into a spreadsheet. */
export function dexListingLines(files: DexFile[], report: PackageReport, results: Results): string[] {
  const totals = dexTotals(files, results);
  // A spreadsheet would run a cell that begins like a formula.
  const cell = (value: string | number | null) => visibleText(String(value ?? 'Unknown')).replace(/^[=+\-@"]/, "'$&");
  return [
    ['File', 'Bytes', 'Version', 'Classes', 'Method references', 'Defined methods', 'Notes'],
    ...files.map((file) => {
      const result = results.get(file.id);
      const notes = flagsOf(file, report, result).map((flag) => flag.text);
      const { sizeBytes, version, classCount, methodCount } = file;
      return [
        placeOf(file),
        sizeBytes,
        version,
        classCount,
        methodCount,
        result?.summary?.definedMethods ?? null,
        notes.join(', '),
      ];
    }),
    ['Total', totals.sizeBytes, '', totals.classes, totals.references, totals.definedMethods, ''],
  ].map((cells) => cells.map(cell).join('\t').trimEnd());
}
