import type { ByteSource } from '../src/formats/bytes';
import type { DexClass } from '../src/formats/dex/dexClass';
import { causeOf } from '../src/formats/errors';
import { Job } from '../src/formats/job';
import { ZipArchive } from '../src/formats/zip/zipArchive';
import { Column, NONE } from '../src/inspect/dex/classTree';
import { DexIndex } from '../src/inspect/dex/dexIndex';
import { inspectPackage } from '../src/inspect/inspectPackage';
import { groupBy } from '../src/inspect/lists';
import type { DexFile } from '../src/inspect/model';
import { asRefusal } from '../src/inspect/open/packageShelf';

export const jobWithoutScreen = (): Job => new Job(() => Promise.resolve());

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

/** A package's report as plain JSON values, from the same code that the screens use. */
export async function plainReport(source: ByteSource, fileName: string, withClasses: boolean) {
  const job = jobWithoutScreen();
  try {
    const { directory, report } = await inspectPackage(source, fileName, job);
    const { declared, manifest, icon, nativeLibs, dexFiles, items, ...fields } = report;
    const deep = withClasses ? await describeDexFiles(new ZipArchive(source, directory, job), dexFiles) : [];
    return {
      ...fields,
      iconPath: icon?.path ?? null,
      nativeLibs: nativeLibs.map(({ inner, ...lib }) => ({ ...lib, apk: inner?.entry.path })),
      dexFiles: dexFiles.map(({ id, inner, entry, headers, ...file }, i) => ({
        ...file,
        apk: inner?.entry.path,
        ...deep[i],
      })),
      items: items?.map(({ entry, ...item }) => item),
    };
  } catch (error) {
    return { error: asRefusal(error).message };
  }
}
