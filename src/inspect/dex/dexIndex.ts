import { createStore } from 'zustand/vanilla';
import { readWhole, sourceOf, windowOn, type ByteSource } from '../../formats/bytes';
import { adler32Of } from '../../formats/checksums';
import { readDexClass, type DexClass } from '../../formats/dex/dexClass';
import type { DexHeader } from '../../formats/dex/dexHeader';
import { readCompilerMarkers, type CompilerMarker } from '../../formats/dex/dexMarkers';
import { measureSections, type DexSection } from '../../formats/dex/dexSections';
import { DexTables } from '../../formats/dex/dexTables';
import { readDexTypes, type DexTypes } from '../../formats/dex/dexTypes';
import { Cancelled, causeOf, FormatError } from '../../formats/errors';
import type { Job } from '../../formats/job';
import { enforce } from '../../formats/limits';
import { PagedBytes } from '../../formats/dex/pagedBytes';
import type { ZipReader } from '../../formats/zip/zipArchive';
import type { ZipEntry } from '../../formats/zip/zipDirectory';
import { ClassTree, Column } from './classTree';
import { totalCount } from './dexFiles';
import { sumOf } from '../lists';
import type { DexFile } from '../model';

/** Keeps an inflated file outside memory, and gives it back as a source. */
export type Spill = (source: ByteSource, job: Job) => Promise<ByteSource>;

export interface DexSummary {
  definedMethods: number;
  definedFields: number;
  markers: CompilerMarker[];
  /** Null where the section map is damaged. */
  sections: Record<DexSection, number> | null;
}

export type DexResult = { summary: DexSummary; fault?: undefined } | { summary?: undefined; fault: string };

export interface IndexState {
  /** By the file's id. A new map each time a file is done. */
  results: ReadonlyMap<string, DexResult>;
  progress: number;
}

// The checksum covers everything after the signature and itself.
const CHECKSUM_START = 12;

/** The classes of a package's DEX files, read one file at a time. */
export class DexIndex {
  readonly tree = new ClassTree();
  readonly state = createStore<IndexState>(() => ({ results: new Map(), progress: 0 }));
  private readonly waiting: DexFile[];
  private readonly sources = new Map<DexFile, ByteSource | Error>();
  private nameCharacters = 0;
  private lastRead: { file: DexFile; pages: PagedBytes } | undefined;
  private lastInner: { apk: ZipEntry; archive: ZipReader } | undefined;

  constructor(
    readonly files: DexFile[],
    private readonly spill: Spill,
  ) {
    this.waiting = [...files];
  }

  /** Resolves when every file is done, or the archive's job is cancelled. */
  async build(archive: ZipReader): Promise<void> {
    const { job } = archive;
    job.plan(sumOf(this.files, (file) => file.entry.sizeBytes));
    try {
      for (let file; (file = this.waiting.shift());) {
        job.step(file.entry.sizeBytes);
        const result = await this.indexFile(archive, file).then(
          (summary): DexResult => ({ summary }),
          (error): DexResult => ({ fault: causeOf(error) }),
        );
        this.state.setState({ results: new Map(this.state.getState().results).set(file.id, result) });
      }
    } catch (error) {
      if (!(error instanceof Cancelled)) throw error;
    } finally {
      this.lastInner = undefined;
    }
  }

  /** Makes this the next file to be read, if it is still waiting. */
  prefer(file: DexFile): void {
    const position = this.waiting.indexOf(file);
    if (position > 0) this.waiting.unshift(...this.waiting.splice(position, 1));
  }

  async readClass(record: number): Promise<DexClass> {
    const { tree } = this;
    const file = this.files[tree.cell(record, Column.file)];
    if (this.lastRead?.file !== file) this.lastRead = { file, pages: new PagedBytes(this.sourceFor(file)) };
    return readDexClass(
      this.lastRead.pages,
      headersOf(file)[tree.cell(record, Column.part)],
      tree.cell(record, Column.classDef),
    );
  }

  /** For a file that has been indexed. */
  async checksumHolds(file: DexFile, job: Job): Promise<boolean> {
    for (const { start, end, checksum } of headersOf(file)) {
      const covered = windowOn(this.sourceFor(file), start + CHECKSUM_START, end - start - CHECKSUM_START);
      if ((await adler32Of(covered, job)) !== checksum) return false;
    }
    return true;
  }

  private sourceFor(file: DexFile): ByteSource {
    const source = this.sources.get(file) ?? new Error('the file has not been read');
    if (source instanceof Error) throw source;
    return source;
  }

  private async holderOf(outer: ZipReader, { apk }: DexFile): Promise<ZipReader> {
    if (!apk) return outer;
    // Keeping it open lets a deflated APK go on from its last DEX.
    if (this.lastInner?.apk !== apk) {
      this.lastInner = { apk, archive: await outer.inner(apk) };
    }
    return this.lastInner.archive;
  }

  private async indexFile(outer: ZipReader, file: DexFile): Promise<DexSummary> {
    const headers = headersOf(file);
    const { job } = outer;
    const { data } = await (await this.holderOf(outer, file)).open(file.entry);
    const bytes = await readWhole(data, 'dexBytes', job);
    // Without room to spill, the tree and the search still work; only a class's page says why it cannot.
    const unspilled = (error: unknown) => new FormatError(causeOf(error));
    this.sources.set(file, data.sequential ? await this.spill(sourceOf(bytes), job).catch(unspilled) : data);

    const container = headers.map((header) => new DexTables(bytes, header));
    const parts: DexTypes[] = [];
    enforce('indexedTypes', totalCount(headers, 'types'));
    let { nameCharacters } = this;
    for (const dex of container) {
      const types = await readDexTypes(dex, job);
      enforce('indexedCharacters', (nameCharacters += types.nameCharacters));
      parts.push(types);
    }
    this.nameCharacters = nameCharacters;
    const summary = {
      definedMethods: sumOf(parts, (part) => part.definedMethods),
      definedFields: sumOf(parts, (part) => part.definedFields),
      markers: orNull(() => readCompilerMarkers(container[0])) ?? [],
      sections: orNull(() => measureSections(container)),
    };
    for (const [part, types] of parts.entries()) await this.tree.add(types, this.files.indexOf(file), part, job);
    return summary;
  }
}

function headersOf({ headers }: DexFile): DexHeader[] {
  if (headers.unread) throw new FormatError(headers.unread.cause);
  return headers.value;
}

/** For the extras of a file, whose damage should not hide its classes. */
function orNull<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof FormatError) return null;
    throw error;
  }
}
