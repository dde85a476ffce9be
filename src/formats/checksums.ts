import { buf as adler32 } from 'adler-32';
import { buf as crc32 } from 'crc-32';
import { forEachChunk, type ByteSource } from './bytes';
import type { Job } from './job';

// A few milliseconds of work on the phone.
const PIECE_BYTES = 64 * 1024;

type Update = (bytes: Uint8Array, previous?: number) => number;
type Take = (chunk: Uint8Array) => Promise<void>;

async function checksum(update: Update, source: ByteSource, job: Job, take?: Take): Promise<number> {
  let sum = update(new Uint8Array(0));
  await forEachChunk(source, job, async (chunk) => {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      sum = update(chunk.subarray(at, at + PIECE_BYTES), sum);
      if (job.due) await job.checkpoint();
    }
    await take?.(chunk);
  });
  return sum >>> 0;
}

/** `take` sees each chunk on the way, so copying and checking need one pass. */
export const crc32Of = (source: ByteSource, job: Job, take?: Take) => checksum(crc32, source, job, take);

export const adler32Of = (source: ByteSource, job: Job) => checksum(adler32, source, job);
