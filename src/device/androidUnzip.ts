import { Directory, File, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';
import type { Unzip } from '../inspect/open/packageCache';
import { CACHE_FOLDER } from './androidCache';

/** zip4j inflates on a thread of its own, and checks the CRC. */
export const androidUnzip: Unzip = async (archiveName, entryName, watch) => {
  const folder = new Directory(Paths.cache, CACHE_FOLDER);
  const [archive, output] = [new File(folder, archiveName), new File(folder, entryName)];
  // The library takes off "file://", and decodes nothing.
  const work = unzip(decodeURIComponent(archive.uri), decodeURIComponent(folder.uri));
  let isRunning = true;
  const ended = work.catch(() => {}).then(() => (isRunning = false));
  try {
    while (isRunning) await watch(output.size ?? 0);
  } catch (error) {
    // It heeds no declared size, and cancels only between entries. Emptying its input stops it; removing that would not.
    archive.write('');
    await ended;
    throw error;
  }
  await work;
};
