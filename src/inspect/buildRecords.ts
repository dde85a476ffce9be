import { strFromU8 } from 'fflate';
import type { ZipArchive } from '../formats/zip/zipArchive';
import type { Part } from './part';
import type { Warnings } from './warnings';

/** Where the Android Gradle plugin records each, and how it is written there. */
const RECORDS = {
  gradlePlugin: [
    'META-INF/com/android/build/gradle/app-metadata.properties',
    /^androidGradlePluginVersion=([\w.+-]{1,64})/m,
  ],
  kotlin: ['kotlin-tooling-metadata.json', /"buildPluginVersion"\s*:\s*"([\w.+-]{1,64})"/],
  commit: ['META-INF/version-control-info.textproto', /\brevision: "(\w{1,64})"/],
} as const;

/** Null is "not recorded". */
export type BuildRecords = Record<keyof typeof RECORDS, Part<string | null>>;

export const BUILD_RECORD_PATHS = Object.values(RECORDS).map(([path]) => path);

export async function readBuildRecords(archive: ZipArchive, warnings: Warnings): Promise<BuildRecords> {
  async function read(name: keyof BuildRecords): Promise<Part<string | null>> {
    const [path, pattern] = RECORDS[name];
    const entry = archive.directory.find(path);
    if (!entry) return { value: null };
    return warnings.attempt(
      path,
      async () => pattern.exec(strFromU8(await archive.readWhole(entry, 'recordBytes')))?.[1] ?? null,
    );
  }
  return { gradlePlugin: await read('gradlePlugin'), kotlin: await read('kotlin'), commit: await read('commit') };
}
