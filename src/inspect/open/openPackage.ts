import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ByteSource } from '../../formats/bytes';
import { Job, type Pause } from '../../formats/job';
import { ZipArchive } from '../../formats/zip/zipArchive';
import type { ZipDirectory } from '../../formats/zip/zipDirectory';
import { DexIndex } from '../dex/dexIndex';
import { buildFileTree, type FileTree } from '../files/fileTree';
import { inspectPackage, type Inspection } from '../inspectPackage';
import type { Artifact } from '../libraries/artifacts';
import { renderManifestXml, type ManifestXml } from '../manifest/manifestXml';
import type { PackageReport } from '../model';
import type { PackageCache } from './packageCache';

export interface PackageParts {
  name: string;
  source: ByteSource;
  cache: PackageCache;
  pause: Pause;
  onClosed: () => void;
}

/** The one owner of a package's handle, cache files, index and jobs. It closes when its last holder lets go. */
export class OpenPackage {
  readonly id: string;
  readonly name: string;
  readonly directory: ZipDirectory;
  readonly report: StoreApi<PackageReport>;
  /** How far the reading of a slow bundle is. */
  readonly progress = createStore(() => 0);
  private readonly jobs = new Set<Job>();
  private holders = 1;
  private index: DexIndex | undefined;
  private tree: Promise<FileTree> | undefined;
  private inspection: Inspection;
  private recorded: Promise<Artifact[]> | undefined;
  private xml: ManifestXml | undefined;

  /** Resolves as soon as there is something to show, with one holder. The rest is filled in under `job`. */
  static open(parts: PackageParts, job: Job): Promise<OpenPackage> {
    return new Promise((resolve, reject) => {
      let opened: OpenPackage | undefined;
      const publish = (inspection: Inspection) => {
        if (opened) return opened.update(inspection);
        const made = (opened = new OpenPackage(parts, inspection));
        made.jobs.add(job);
        job.onProgress = (fraction) => made.progress.setState(fraction);
        resolve(made);
      };
      // Each APK's failure is a gap in the report, so once there is one only a cancellation is left to catch.
      inspectPackage(parts.source, parts.name, job, publish).then(publish, reject);
    });
  }

  private constructor(
    private readonly parts: PackageParts,
    inspection: Inspection,
  ) {
    this.id = parts.cache.id;
    this.name = parts.name;
    this.directory = inspection.directory;
    this.inspection = inspection;
    this.report = createStore(() => inspection.report);
  }

  retain(): void {
    this.holders++;
  }

  release(): void {
    if (--this.holders !== 0) return;
    for (const job of this.jobs) job.cancel();
    this.parts.cache.close();
    this.parts.onClosed();
  }

  /** A job that stops when the package closes. */
  newJob(onProgress?: (fraction: number) => void): Job {
    const job = new Job(this.parts.pause, onProgress);
    if (this.holders > 0) this.jobs.add(job);
    else job.cancel();
    return job;
  }

  archive(job: Job): ZipArchive {
    return new ZipArchive(this.parts.source, this.directory, job);
  }

  /** Asking for it starts no work. While a bundle is still being read, it has only gaps. */
  dexIndex(): DexIndex {
    const report = this.report.getState();
    if (!this.index || (!this.index.report.complete && this.index.report !== report)) {
      this.index = new DexIndex(report, this.parts.cache, async () => {
        // The screen that asked is drawn first.
        await this.parts.pause();
        return this.archive(this.newJob());
      });
    }
    return this.index;
  }

  fileTree(): Promise<FileTree> {
    return (this.tree ??= buildFileTree(this.directory, this.newJob()));
  }

  manifestXml(): ManifestXml | null {
    const { manifest } = this.inspection;
    return manifest && (this.xml ??= renderManifestXml(manifest));
  }

  /** Of the APKs that are read so far. */
  artifacts(): Promise<Artifact[]> {
    return (this.recorded ??= this.inspection.artifacts());
  }

  private update(inspection: Inspection): void {
    // Until a bundle is read, another APK may turn out to be its base.
    if (inspection.manifest !== this.inspection.manifest) this.xml = undefined;
    this.recorded = undefined;
    this.inspection = inspection;
    this.report.setState(inspection.report, true);
  }
}
