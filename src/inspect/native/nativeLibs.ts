import { PT_GNU_RELRO, PT_LOAD, readElfHeaders, type ElfSegment } from '../../formats/elf';
import { enforce } from '../../formats/limits';
import type { ZipArchive } from '../../formats/zip/zipArchive';
import { STORED, type ZipDirectory, type ZipEntry } from '../../formats/zip/zipDirectory';
import type { InnerApk, NativeLib, PageSizeVerdict } from '../model';
import type { Warnings } from '../warnings';

export const PAGE_BYTES = 16384;
const ASSESSED_ABIS = ['arm64-v8a', 'x86_64'];
const WORST_FIRST: PageSizeVerdict[] = ['not_aligned', 'unknown', 'ok', 'not_required'];

export function libraryEntries(directory: ZipDirectory): ZipEntry[] {
  const entries = directory.startingWith('lib/').filter(({ path }) => /^lib\/[^/]+\/[^/]+\.so$/.test(path));
  enforce('libraries', entries.length);
  return entries;
}

/** Android makes every page that RELRO touches read-only, so none of them may also hold writable data. */
function isRelroSafe(segments: ElfSegment[]): boolean {
  const relro = segments.find(({ type, start, end }) => type === PT_GNU_RELRO && end > start);
  if (!relro) return true;
  const pagesStart = Math.floor(relro.start / PAGE_BYTES) * PAGE_BYTES;
  const pagesEnd = Math.ceil(relro.end / PAGE_BYTES) * PAGE_BYTES;
  const isWritable = (from: number, to: number) =>
    segments.some(({ type, writable, start, end }) => {
      return type === PT_LOAD && writable && Math.max(start, from) < Math.min(end, to);
    });
  return !isWritable(pagesStart, relro.start) && !isWritable(relro.end, pagesEnd);
}

export async function readNativeLib(
  archive: ZipArchive,
  entry: ZipEntry,
  inner: InnerApk | null,
  warnings: Warnings,
): Promise<NativeLib> {
  const abi = entry.path.split('/')[1];
  const lib: NativeLib = {
    path: entry.path,
    inner,
    abi,
    sizeBytes: entry.sizeBytes,
    is64bit: abi.includes('64'),
    minLoadAlign: null,
    stored: entry.method === STORED,
    zipAligned16k: null,
    relroSafe: null,
    verdict: 'unknown',
    fault: null,
  };
  try {
    const { data, dataOffset, stored } = await archive.open(entry);
    lib.stored = stored;
    if (stored) lib.zipAligned16k = dataOffset % PAGE_BYTES === 0;
    const { is64bit, segments } = await readElfHeaders(data);
    lib.is64bit = is64bit;
    lib.minLoadAlign = segments.reduce(
      (min, { type, align }) => (type === PT_LOAD ? Math.min(min, align) : min),
      Infinity,
    );
    lib.relroSafe = isRelroSafe(segments);
    lib.verdict = lib.minLoadAlign >= PAGE_BYTES && lib.relroSafe && lib.zipAligned16k !== false ? 'ok' : 'not_aligned';
  } catch (error) {
    lib.fault = warnings.failed(entry.path, error);
  }
  if (!ASSESSED_ABIS.includes(abi)) lib.verdict = 'not_required';
  return lib;
}

/** The worst row. `someUnread` says that there may be libraries which are not among the rows. */
export function overallVerdict(libs: NativeLib[], someUnread: boolean): PageSizeVerdict | null {
  const verdicts = new Set(libs.map((lib) => lib.verdict));
  if (someUnread) verdicts.add('unknown');
  return WORST_FIRST.find((verdict) => verdicts.has(verdict)) ?? null;
}

export const worstFirst = (a: NativeLib, b: NativeLib): number =>
  WORST_FIRST.indexOf(a.verdict) - WORST_FIRST.indexOf(b.verdict);
