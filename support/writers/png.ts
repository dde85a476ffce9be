import { crc32 } from 'node:zlib';
import { zlibSync } from 'fflate';
import { utf8 } from './byteWriter';

const bigEndian = (value: number) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

function pngChunk(type: string, ...data: Uint8Array[]): Uint8Array {
  const body = Buffer.concat([utf8(type), ...data]);
  return Buffer.concat([bigEndian(body.length - 4), body, bigEndian(crc32(body))]);
}

/** A square picture. `colorAt` gets coordinates from 0 to 1 and returns 0xRRGGBBAA. */
export function writePng(size: number, colorAt: (x: number, y: number) => number = () => 0x336699ff): Uint8Array {
  const rowBytes = 1 + size * 4;
  const rows = new Uint8Array(size * rowBytes);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++)
      rows.set(bigEndian(colorAt((x + 0.5) / size, (y + 0.5) / size)), y * rowBytes + 1 + x * 4);
  }
  return new Uint8Array(
    Buffer.concat([
      Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10),
      pngChunk('IHDR', bigEndian(size), bigEndian(size), Uint8Array.of(8, 6, 0, 0, 0)),
      pngChunk('IDAT', zlibSync(rows)),
      pngChunk('IEND'),
    ]),
  );
}
