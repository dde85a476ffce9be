export type RefusalReason =
  | { code: 'invalid' | 'failed'; cause: string }
  | { code: 'tooLarge'; sizeBytes: number }
  /** `sizes` is null where the storage filled up on the way. */
  | { code: 'noRoom'; sizes: { neededBytes: number; freeBytes: number } | null }
  | { code: 'shortCopy'; copiedBytes: number; sizeBytes: number }
  | { code: 'unavailable' };

/** Why a file was not opened. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super('cause' in reason ? reason.cause : reason.code);
  }
}
