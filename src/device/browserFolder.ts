import { Zip, ZipPassThrough } from 'fflate';
import { baseName } from '../inspect/text';
import { StorageError, type ChosenFolder, type FolderChild, type OutputFolder } from '../inspect/open/storage';

declare global {
  interface Window {
    showDirectoryPicker?(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
  }
}

/** A name that the browser refuses is a TypeError, and concerns only that one file. */
function writing<T>(operation: Promise<T>): Promise<T> {
  return operation.catch((error: Error) => {
    if (error.name === 'TypeError') throw new Error('the browser does not allow this name');
    throw new StorageError(error.name === 'QuotaExceededError' ? 'full' : 'unwritable');
  });
}

async function childrenOf(directory: FileSystemDirectoryHandle): Promise<FolderChild[]> {
  const children: FolderChild[] = [];
  for await (const child of directory.values()) {
    children.push({ name: child.name, folder: child.kind === 'directory' ? folderAt(child) : null });
  }
  return children;
}

function folderAt(directory: FileSystemDirectoryHandle): OutputFolder {
  return {
    list: () => writing(childrenOf(directory)),
    createFolder: async (name) => folderAt(await writing(directory.getDirectoryHandle(name, { create: true }))),
    async createFile(name) {
      const file = await writing(directory.getFileHandle(name, { create: true }));
      const stream = await writing(file.createWritable());
      return {
        name,
        write: (bytes) => writing(stream.write(bytes as BufferSource)),
        close: () => writing(stream.close()),
        discard: () => stream.abort().then(() => directory.removeEntry(name)),
      };
    },
  };
}

function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

async function zipped(files: Map<string, Blob[]>): Promise<Blob> {
  const parts: Blob[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    parts.push(new Blob([bytes as BlobPart]));
  });
  for (const [path, chunks] of files) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    for (const chunk of chunks) entry.push(new Uint8Array(await chunk.arrayBuffer()));
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  return new Blob(parts);
}

/** For a browser with no folder picker: one file is downloaded as it is, and several as a zip with their folders. */
function downloadFolder(): ChosenFolder {
  const files = new Map<string, Blob[]>();
  const folderUnder = (path: string): OutputFolder => ({
    list: async () => [],
    createFolder: async (name) => folderUnder(`${path}${name}/`),
    async createFile(name) {
      const chunks: Blob[] = [];
      return {
        name,
        write: async (bytes) => void chunks.push(new Blob([bytes as BlobPart])),
        close: async () => void files.set(path + name, chunks),
        discard: async () => {},
      };
    },
  });
  async function finish() {
    if (files.size > 1) return download('extracted.zip', await zipped(files));
    for (const [path, chunks] of files)
      download(baseName(path), new Blob(chunks, { type: 'application/octet-stream' }));
  }
  return { ...folderUnder(''), uri: 'download:', finish };
}

export async function pickBrowserFolder(): Promise<ChosenFolder | null> {
  if (!window.showDirectoryPicker) return downloadFolder();
  try {
    const directory = await window.showDirectoryPicker({ mode: 'readwrite' });
    return { ...folderAt(directory), uri: `folder:${directory.name}` };
  } catch (error) {
    if ((error as Error).name === 'AbortError') return null;
    throw error;
  }
}
