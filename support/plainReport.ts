import type { ByteSource } from '../src/formats/bytes';
import { Job } from '../src/formats/job';
import { ZipArchive } from '../src/formats/zip/zipArchive';
import { inspectPackage } from '../src/inspect/inspectPackage';
import { asRefusal } from '../src/inspect/open/packageShelf';
import { describeRefusal } from '../src/RefusalWords';
import { describeDexFiles } from './plainDex';

export const plainRefusal = (error: unknown) => ({ error: describeRefusal(asRefusal(error)).join('. ') });

export const jobWithoutScreen = (): Job => new Job(() => Promise.resolve());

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
    return plainRefusal(error);
  }
}
