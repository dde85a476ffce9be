import type { ByteSource } from '../src/formats/bytes';
import type { DexClass } from '../src/formats/dex/dexClass';
import { causeOf } from '../src/formats/errors';
import type { Job } from '../src/formats/job';
import { ZipArchive } from '../src/formats/zip/zipArchive';
import { Column, NONE } from '../src/inspect/dex/classTree';
import { DexIndex } from '../src/inspect/dex/dexIndex';
import type { Inspection } from '../src/inspect/inspectPackage';
import { groupBy } from '../src/inspect/lists';
import type { DexFile } from '../src/inspect/model';

const plainClass = ({ descriptor, superclass, interfaces, fields, methods }: DexClass) => ({
  descriptor,
  superclass,
  interfaces,
  fields: fields.map(({ name, type }) => `${name}:${type}`),
  methods: methods.map(({ name, parameters, returnType }) => `${name}(${parameters.join('')})${returnType}`),
});

/** What the DEX screens would show of each file, and every class in it. */
async function describeDexFiles(archive: ZipArchive, files: DexFile[]) {
  const index = new DexIndex(files, async (inflated) => inflated);
  await index.build(archive);
  const { tree } = index;
  const defined = [...tree.names.keys()].filter((record) => tree.cell(record, Column.classDef) !== NONE);
  const recordsOfFile = groupBy(defined, (record) => tree.cell(record, Column.file));
  const described = [];
  for (const [position, file] of files.entries()) {
    const result = index.state.getState().results.get(file.id);
    if (!result?.summary) {
      described.push({ fault: result?.fault });
      continue;
    }
    const classes = [];
    for (const record of recordsOfFile.get(position) ?? []) {
      classes.push(await index.readClass(record).then(plainClass, (error) => ({ fault: causeOf(error) })));
    }
    const { definedMethods, definedFields, markers, sections } = result.summary;
    described.push({
      definedMethodCount: definedMethods,
      definedFieldCount: definedFields,
      compiler: markers[0]?.tool ?? null,
      checksumHolds: await index.checksumHolds(file, archive.job),
      sections,
      classes,
    });
  }
  return described;
}

/** The keys that `--dex` adds to a plain report, or fills out. */
export async function plainDex<Row>({ directory, report }: Inspection, source: ByteSource, job: Job, rows: Row[]) {
  const deep = await describeDexFiles(new ZipArchive(source, directory, job), report.dexFiles.found);
  return { dexFiles: rows.map((row, i) => ({ ...row, ...deep[i] })) };
}
