import { createStore } from 'zustand/vanilla';
import { FormatError, messageOf } from '../../formats/errors';
import type { ZipArchive } from '../../formats/zip/zipArchive';
import type { ZipEntry } from '../../formats/zip/zipDirectory';
import { sumOf } from '../lists';
import type { OpenPackage } from '../open/openPackage';
import { isUnsafePath, OutputPlace } from './outputPaths';
import { isStorageProblem, StorageError, type ChosenFolder } from '../open/storage';
import { countOf, formatCount } from '../text';

// Creating a file takes time too, so the bar moves through small ones.
const BYTES_PER_FILE = 64 * 1024;

export interface ExtractionJob {
  state: 'idle' | 'running' | 'done' | 'cancelled' | 'failed';
  targetUri: string;
  /** Files written whole and checked. */
  done: number;
  total: number;
  progress: number;
  /** Cancel was pressed, and the current file is being finished. */
  stopping: boolean;
  /** Why the whole job failed. */
  failure: string | null;
  errors: string[];
  written: string[];
  /** The file that was being written when the job failed. */
  incomplete: string | null;
  renamed: { from: string; to: string }[];
}

const idleJob = (): ExtractionJob => ({
  state: 'idle',
  targetUri: '',
  done: 0,
  total: 0,
  progress: 0,
  stopping: false,
  failure: null,
  errors: [],
  written: [],
  incomplete: null,
  renamed: [],
});

type Outcome = Pick<ExtractionJob, 'errors' | 'written' | 'incomplete' | 'renamed'>;

/** Runs one extraction at a time. */
export class Extractor {
  readonly job = createStore<ExtractionJob>(idleJob);

  get isRunning(): boolean {
    return this.job.getState().state === 'running';
  }

  /** Keeps the package open until it is done. */
  async run(source: OpenPackage, entries: ZipEntry[], folder: ChosenFolder): Promise<ExtractionJob> {
    if (this.isRunning) throw new Error('Another extraction is running');
    this.job.setState({ ...idleJob(), state: 'running', targetUri: folder.uri, total: entries.length });
    const outcome: Outcome = { errors: [], written: [], incomplete: null, renamed: [] };
    const job = source.newJob((progress) => this.job.setState({ progress, done: outcome.written.length }));
    const archive = source.archive(job);
    let state: ExtractionJob['state'] = 'done';
    let failure: string | null = null;
    source.retain();
    try {
      job.plan(sumOf(entries, (entry) => entry.sizeBytes + BYTES_PER_FILE));
      const root = await OutputPlace.open(folder);
      for (const entry of entries) {
        job.step(entry.sizeBytes + BYTES_PER_FILE);
        if (job.due) await job.checkpoint();
        if (this.job.getState().stopping) {
          state = 'cancelled';
          break;
        }
        await extractEntry(archive, entry, root, outcome);
      }
      await folder.finish?.();
    } catch (error) {
      state = 'failed';
      failure = isStorageProblem(error, 'full') ? 'Not enough storage' : 'Cannot write to that folder';
    } finally {
      source.release();
    }
    this.job.setState({ ...outcome, state, failure, done: outcome.written.length, progress: 1, stopping: false });
    return this.job.getState();
  }

  /** Stops after the current file. */
  cancel(): void {
    if (this.isRunning) this.job.setState({ stopping: true });
  }
}

/** A problem with the folder is thrown, and ends the job. A problem with the entry is noted. */
async function extractEntry(archive: ZipArchive, entry: ZipEntry, root: OutputPlace, outcome: Outcome): Promise<void> {
  try {
    if (isUnsafePath(entry.path)) throw new FormatError('skipped, because its path leads outside the folder');
    const { file, path } = await root.createFile(entry.path);
    outcome.incomplete = path;
    try {
      await archive.copy(entry, (chunk) => file.write(chunk));
    } catch (error) {
      // A damaged entry must not stay behind looking like a good file.
      await (error instanceof StorageError ? file.close() : file.discard()).catch(() => {});
      throw error;
    }
    await file.close();
    outcome.written.push(path);
    if (path !== entry.path) outcome.renamed.push({ from: entry.path, to: path });
  } catch (error) {
    if (error instanceof StorageError) throw error;
    outcome.errors.push(`${entry.path}: ${messageOf(error)}.`);
  }
  outcome.incomplete = null;
}

/** The one line that a finished job is announced with. */
export function summarizeExtraction({ state, failure, done, errors, renamed }: ExtractionJob): string {
  const parts = [`${countOf(done, 'file')} extracted`];
  if (renamed.length > 0) parts.push(`${formatCount(renamed.length)} renamed`);
  if (errors.length > 0) parts.push(`${formatCount(errors.length)} failed`);
  const counts = parts.join(', ');
  if (failure) return done + errors.length > 0 ? `${failure}. ${counts}` : failure;
  return state === 'cancelled' ? `Cancelled. ${counts}` : counts;
}
