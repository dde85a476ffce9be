import { Zip, ZipPassThrough } from 'fflate';
import { MB } from '../formats/limits';
import type { ChosenFolder, OutputFolder } from '../inspect/open/storage';
import { baseName } from '../inspect/text';

// fflate writes no ZIP64, so what does not fit the older form goes into another zip.
const ZIP_MAX = { files: 0xffff, bytes: 4000 * MB };

interface WholeFile {
  path: string;
  sizeBytes: number;
  /** A blob is slow to read back, but the browser can keep it on disk. So only a large file has them. */
  chunks: (Uint8Array | Blob)[];
}

function download(name: string, parts: (Uint8Array | Blob)[]): void {
  const href = URL.createObjectURL(new Blob(parts as BlobPart[], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

class ZipDownload {
  private readonly blobs: Blob[] = [];
  private loose: Uint8Array[] = [];
  private bytesInBlobs = 0;
  private bytes = 0;
  private files = 0;

  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.loose.push(bytes);
    this.bytes += bytes.length;
    if (this.bytes - this.bytesInBlobs < MB) return;
    this.blobs.push(new Blob(this.loose as BlobPart[]));
    this.loose = [];
    this.bytesInBlobs = this.bytes;
  });

  constructor(readonly number: number) {}

  hasRoomFor({ sizeBytes }: WholeFile): boolean {
    return this.files === 0 || (this.files < ZIP_MAX.files && this.bytes + sizeBytes < ZIP_MAX.bytes);
  }

  async add({ path, chunks }: WholeFile): Promise<void> {
    const entry = new ZipPassThrough(path);
    this.zip.add(entry);
    for (const chunk of chunks) entry.push(chunk instanceof Blob ? new Uint8Array(await chunk.arrayBuffer()) : chunk);
    entry.push(new Uint8Array(0), true);
    this.files++;
  }

  download(): void {
    this.zip.end();
    download(this.number === 1 ? 'extracted.zip' : `extracted-${this.number}.zip`, [...this.blobs, ...this.loose]);
  }
}

/** For a browser with no folder picker: one file is downloaded as it is, and several as a zip with their folders. */
export function downloadFolder(): ChosenFolder {
  let zip: ZipDownload | undefined;
  // Held back, since it may be the only one.
  let latest: WholeFile | undefined;

  async function pack(file: WholeFile): Promise<ZipDownload> {
    if (!zip?.hasRoomFor(file)) {
      zip?.download();
      zip = new ZipDownload((zip?.number ?? 0) + 1);
    }
    await zip.add(file);
    return zip;
  }

  const folderUnder = (path: string): OutputFolder => ({
    list: async () => [],
    createFolder: async (name) => folderUnder(`${path}${name}/`),
    async createFile(name) {
      const file: WholeFile = { path: path + name, sizeBytes: 0, chunks: [] };
      return {
        name,
        async write(bytes) {
          file.chunks.push(file.sizeBytes === 0 ? bytes.slice() : new Blob([bytes as BlobPart]));
          file.sizeBytes += bytes.length;
        },
        async close() {
          if (latest) await pack(latest);
          latest = file;
        },
        discard: async () => {},
      };
    },
  });

  async function finish() {
    if (latest && zip) (await pack(latest)).download();
    else if (latest) download(baseName(latest.path), latest.chunks);
  }
  return { ...folderUnder(''), uri: 'download:', name: 'Downloads', finish };
}
