import { strFromU8 } from 'fflate';
import { readHead } from '../../formats/bytes';
import { causeOf } from '../../formats/errors';
import type { ZipArchive } from '../../formats/zip/zipArchive';
import type { ZipDirectory, ZipEntry } from '../../formats/zip/zipDirectory';
import { libraryTable } from './libraryTable';

/** A dependency that the build recorded in the package. */
export interface Artifact {
  /** Such as `androidx.core:core`. Play services and Firebase record no group: `play-services-base`. */
  id: string;
  /** Null where the file holds none, or could not be read. */
  version: string | null;
  path: string;
  /** Why the file could not be read. */
  fault: string | null;
}

// A large app records about 300, of a line or three each.
const MAX_FILES = 2000;
const MAX_BYTES = 1024;

const VERSION_FILE = /^META-INF\/([^/]+)\.version$/;
const PROPERTIES_FILE = /^[^/]+\.properties$/;
const GOOGLE_CLIENT = /^(play-services|firebase)-/;
// Some files hold a Gradle task's description by mistake.
const VERSION = /^\d[\w.+-]{0,63}$/;

/** In file order, so that a deflated inner APK takes one pass. */
export function artifactEntries(directory: ZipDirectory): ZipEntry[] {
  // The directory finds a prefix without decoding the other names.
  const atRoot = [...libraryTable().clientWords].flatMap((word) => directory.startingWith(word));
  return [
    ...directory.startingWith('META-INF/').filter(({ path }) => VERSION_FILE.test(path)),
    ...atRoot.filter(({ path }) => PROPERTIES_FILE.test(path)),
  ]
    .slice(0, MAX_FILES)
    .sort((a, b) => a.headerOffset - b.headerOffset);
}

function idOfVersionFile(name: string): string {
  // kotlinx_coroutines_core has no group.
  return name.startsWith('kotlinx_') ? `org.jetbrains.kotlinx:${name.replace(/_/g, '-')}` : name.replace('_', ':');
}

const asVersion = (text = ''): string | null => (VERSION.test(text.trim()) ? text.trim() : null);

async function readArtifact(archive: ZipArchive, entry: ZipEntry): Promise<Artifact | null> {
  const { path } = entry;
  let text = '';
  let fault: string | null = null;
  try {
    text = strFromU8(await readHead((await archive.open(entry)).data, MAX_BYTES));
  } catch (error) {
    fault = causeOf(error);
  }
  const named = VERSION_FILE.exec(path);
  if (named) return { id: idOfVersionFile(named[1]), version: asVersion(text), path, fault };

  // Any Java library may leave a .properties file at the root. Google's name themselves in it.
  const id = path.slice(0, path.lastIndexOf('.'));
  if (!GOOGLE_CLIENT.test(id) && /^client=(.*)/m.exec(text)?.[1].trim() !== id) return null;
  return { id, version: asVersion(/^version=(.*)/m.exec(text)?.[1]), path, fault };
}

export async function readArtifacts(archive: ZipArchive): Promise<Artifact[]> {
  const artifacts: Artifact[] = [];
  for (const entry of artifactEntries(archive.directory)) {
    const artifact = await readArtifact(archive, entry);
    if (artifact) artifacts.push(artifact);
  }
  return artifacts;
}
