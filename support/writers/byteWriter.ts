/** A growing little-endian buffer. */
export class ByteWriter {
  length = 0;
  private buffer = Buffer.alloc(256);

  u8(...values: number[]): this {
    return this.each(values, 1, (value, at) => this.buffer.writeUInt8(value & 0xff, at));
  }

  u16(...values: number[]): this {
    return this.each(values, 2, (value, at) => this.buffer.writeUInt16LE(value & 0xffff, at));
  }

  u32(...values: number[]): this {
    return this.each(values, 4, (value, at) => this.buffer.writeUInt32LE(value >>> 0, at));
  }

  u64(...values: number[]): this {
    return this.each(values, 8, (value, at) => this.buffer.writeBigUInt64LE(BigInt(value), at));
  }

  uleb(...values: number[]): this {
    for (let value of values) {
      for (; value > 0x7f; value >>>= 7) this.u8(value | 0x80);
      this.u8(value);
    }
    return this;
  }

  raw(...parts: Uint8Array[]): this {
    for (const part of parts) {
      const at = this.grow(part.length);
      this.buffer.set(part, at);
    }
    return this;
  }

  zeros(count: number): this {
    this.grow(count);
    return this;
  }

  align(to: number): this {
    return this.zeros((to - (this.length % to)) % to);
  }

  bytes(): Uint8Array {
    return new Uint8Array(this.buffer.subarray(0, this.length));
  }

  private each(values: number[], width: number, write: (value: number, at: number) => void): this {
    for (const value of values) write(value, this.grow(width));
    return this;
  }

  private grow(count: number): number {
    const at = this.length;
    this.length += count;
    if (this.length > this.buffer.length) this.buffer = Buffer.concat([this.buffer], this.length * 2);
    return at;
  }
}

export const utf8 = (text: string): Uint8Array => new Uint8Array(Buffer.from(text));

export function modifiedUtf8(text: string): Uint8Array {
  if (/^[ -~]*$/.test(text)) return utf8(text);
  return Uint8Array.from(
    text.split('').flatMap((character) => {
      const unit = character.charCodeAt(0);
      if (unit > 0 && unit < 0x80) return [unit];
      const last = 0x80 | (unit & 0x3f);
      return unit < 0x800 ? [0xc0 | (unit >> 6), last] : [0xe0 | (unit >> 12), 0x80 | ((unit >> 6) & 0x3f), last];
    }),
  );
}

/** The same numbers in [0, 1) for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** With all 256 values it does not compress; with fewer it does. */
export function noise(length: number, seed = 1, values = 256): Uint8Array {
  const random = seededRandom(seed);
  const bytes = new Uint8Array(length);
  for (let i = 0; i < length; i++) bytes[i] = random() * values;
  return bytes;
}
