/** Why a file was not opened: a fixed title, and a sentence that names the cause. */
export class Refusal extends Error {
  constructor(
    readonly title: RefusalTitle,
    readonly reason: string,
  ) {
    super(`${title}. ${reason}`);
  }
}

export type RefusalTitle =
  | 'Not a valid package'
  | 'File too large'
  | 'Not enough storage'
  | 'File no longer available'
  | 'Could not open the file';
