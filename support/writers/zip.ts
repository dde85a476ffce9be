import { crc32 } from 'node:zlib';
import { deflateSync } from 'fflate';
import { ByteWriter, utf8 } from './byteWriter';

export interface ZipFile {
  path: string;
  data: Uint8Array | string;
  stored?: boolean;
  /** Pads the local header so that the data begins at a multiple of this. */
  align?: number;
  /** Already deflated bytes, for speed or for a stream that is wrong on purpose. */
  deflated?: Uint8Array;
  /** What the headers say, where it is not the truth. */
  claims?: { size?: number; crc?: number; method?: number; flags?: number };
}

export interface ZipOptions {
  zip64?: boolean;
  dataDescriptors?: boolean;
  comment?: Uint8Array;
}

const OVERFLOW = 0xffffffff;
const FIRST_OF_2024 = 0x5821;

/** The archive in pieces, so that a large one need not be held. */
export function* zipPieces(files: Iterable<ZipFile>, options: ZipOptions = {}): Generator<Uint8Array> {
  const { zip64, dataDescriptors, comment = new Uint8Array(0) } = options;
  const directory = new ByteWriter();
  let offset = 0;
  let count = 0;
  for (const { path, stored, align = 1, claims = {}, ...file } of files) {
    const data = typeof file.data === 'string' ? utf8(file.data) : file.data;
    const body = stored ? data : (file.deflated ?? deflateSync(data));
    const name = utf8(path);
    const { size = data.length, crc = crc32(data), method = stored ? 0 : 8, flags = 0 } = claims;
    const common = [20, flags | (dataDescriptors ? 8 : 0), method, 0, FIRST_OF_2024];
    const padding = (align - ((offset + 30 + name.length) % align)) % align;
    const sizes = [crc, body.length, size];
    const local = new ByteWriter().u32(0x04034b50).u16(...common);
    local.u32(...(dataDescriptors ? [0, 0, 0] : sizes));
    local.u16(name.length, padding).raw(name).zeros(padding);
    const descriptor = dataDescriptors ? new ByteWriter().u32(0x08074b50, ...sizes) : new ByteWriter();

    directory.u32(0x02014b50).u16(20, ...common);
    directory.u32(...(zip64 ? [crc, OVERFLOW, OVERFLOW] : sizes));
    directory
      .u16(name.length, zip64 ? 28 : 0, 0, 0, 0)
      .u32(0, zip64 ? OVERFLOW : offset)
      .raw(name);
    if (zip64) directory.u16(1, 24).u64(size, body.length, offset);

    yield* [local.bytes(), body, descriptor.bytes()];
    offset += local.length + body.length + descriptor.length;
    count++;
  }
  const size = directory.length;
  if (zip64) {
    directory.u32(0x06064b50).u64(44).u16(45, 45).u32(0, 0).u64(count, count, size, offset);
    directory
      .u32(0x07064b50, 0)
      .u64(offset + size)
      .u32(1);
  }
  directory.u32(0x06054b50).u16(0, 0, count, count);
  directory.u32(...(zip64 ? [OVERFLOW, OVERFLOW] : [size, offset]));
  yield directory.u16(comment.length).raw(comment).bytes();
}

export const writeZip = (files: ZipFile[], options?: ZipOptions): Uint8Array =>
  new Uint8Array(Buffer.concat([...zipPieces(files, options)]));
