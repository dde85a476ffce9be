import { Directory } from 'expo-file-system';
import type { ChosenFolder, FolderChild, OutputFolder } from '../inspect/open/storage';
import { writerTo, writing } from './androidWriter';

// With any other type, Android may add an extension to the name.
const ANY_BYTES = 'application/octet-stream';
const PHONE_STORAGE = 'content://com.android.externalstorage.documents/';

/** Only the phone's own storage has names in its URIs. Other providers use ids. */
function nameIn(uri: string): string | null {
  return uri.startsWith(PHONE_STORAGE) ? (decodeURIComponent(uri).split(/[/:]/).filter(Boolean).pop() ?? null) : null;
}

function childrenOf(directory: Directory): FolderChild[] {
  // `info()` has the names anywhere, but walks the whole tree and does not say which are folders.
  if (!directory.uri.startsWith(PHONE_STORAGE))
    return (directory.info().files ?? []).map((name) => ({ name, folder: null }));
  return directory.list().map((child) => ({
    name: nameIn(child.uri) ?? '',
    folder: child instanceof Directory ? folderAt(child) : null,
  }));
}

function folderAt(directory: Directory): OutputFolder {
  return {
    list: async () => writing(() => childrenOf(directory)),
    createFolder: async (name) => folderAt(writing(() => directory.createDirectory(name))),
    async createFile(name) {
      const file = writing(() => directory.createFile(name, ANY_BYTES));
      return { ...writerTo(file, 'unwritable'), name: nameIn(file.uri) ?? name, discard: async () => file.delete() };
    },
  };
}

export async function pickAndroidFolder(): Promise<ChosenFolder | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { ...folderAt(directory), uri: directory.uri };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
