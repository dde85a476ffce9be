import { ASN1, Stream } from '@lapo/asn1js';
import { fromCodeUnits } from '../bytes';
import { FormatError } from '../errors';
import { enforce } from '../limits';

// prettier-ignore
export const TAG = {
  integer: 0x02, oid: 0x06, utf8String: 0x0c, utcTime: 0x17, generalizedTime: 0x18, bmpString: 0x1e, sequence: 0x30,
  set: 0x31, firstOptional: 0xa0,
};

// Numeric, printable, Teletex, IA5, visible and general strings. Java reads Teletex as Latin-1 too.
const ONE_BYTE_STRINGS = [0x12, 0x13, 0x14, 0x16, 0x1a, 0x1b];
const END_OF_CONTENTS = 0;
const MAX_OID_BYTES = 64;
const UTF8 = new TextDecoder('utf-8', { ignoreBOM: true });

export const malformed = (): FormatError => new FormatError('its certificate data is damaged');

/** What the elements of one structure share. */
interface Encoding {
  bytes: Uint8Array;
  stream: Stream;
  elementsRead: number;
}

function readHeader(encoding: Encoding): { tag: number; length: number | null } {
  enforce('asn1Elements', ++encoding.elementsRead);
  try {
    return { tag: encoding.stream.get(), length: ASN1.decodeLength(encoding.stream) };
  } catch {
    throw malformed();
  }
}

/**
 * An element of BER or DER, whose children are found only when they are asked for. `ASN1.decode` builds the whole tree
 * and tries every key and signature as one more, in time that a crafted number makes quadratic.
 */
export class Asn1Element {
  readonly tag: number;
  private readonly contentStart: number;
  private readonly contentEnd: number;
  private readonly end: number;

  static of(bytes: Uint8Array): Asn1Element {
    if (bytes.length === 0) throw malformed();
    return new Asn1Element({ bytes, stream: new Stream(bytes, 0), elementsRead: 0 }, 0, bytes.length);
  }

  private constructor(
    private readonly encoding: Encoding,
    private readonly start: number,
    parentEnd: number,
  ) {
    const { stream } = encoding;
    stream.pos = start;
    const { tag, length } = readHeader(encoding);
    this.tag = tag;
    this.contentStart = stream.pos;
    this.contentEnd = stream.pos += length ?? 0;
    // An indefinite length lasts until its own end mark.
    for (let open = length === null ? 1 : 0; open > 0;) {
      this.contentEnd = stream.pos;
      const inner = readHeader(encoding);
      if (inner.length === null) open++;
      else if (inner.tag === END_OF_CONTENTS) open--;
      else stream.pos += inner.length;
    }
    this.end = stream.pos;
    if (this.end > parentEnd) throw malformed();
  }

  /** With its header, as it stands in the file. */
  get bytes(): Uint8Array {
    return this.encoding.bytes.subarray(this.start, this.end);
  }

  get content(): Uint8Array {
    return this.encoding.bytes.subarray(this.contentStart, this.contentEnd);
  }

  /** Throws unless it has this tag and at least this many children. */
  children(tag: number, atLeast = 0): Asn1Element[] {
    if (this.tag !== tag) throw malformed();
    const children: Asn1Element[] = [];
    for (let at = this.contentStart; at < this.contentEnd; at = children[children.length - 1].end) {
      children.push(new Asn1Element(this.encoding, at, this.contentEnd));
    }
    if (children.length < atLeast) throw malformed();
    return children;
  }

  /** Such as "2.5.4.3". */
  oid(): string {
    if (this.tag !== TAG.oid || this.content.length > MAX_OID_BYTES) throw malformed();
    return this.encoding.stream.parseOID(this.contentStart, this.contentEnd, Infinity).split('\n')[0];
  }

  /** What is no string is "#" and its bytes in hex, as in RFC 4514. */
  text(): string {
    const { tag, content } = this;
    const { stream } = this.encoding;
    if (tag === TAG.utf8String) return UTF8.decode(content);
    if (ONE_BYTE_STRINGS.includes(tag)) return fromCodeUnits(content);
    return tag === TAG.bmpString && content.length % 2 === 0
      ? stream.parseStringBMP(this.contentStart, this.contentEnd, Infinity).str
      : `#${stream.hexDump(this.start, this.end, 'raw')}`;
  }

  /** Such as "2008-02-29 01:33:46 UTC", or null if it is no time. */
  time(): string | null {
    if (this.tag !== TAG.utcTime && this.tag !== TAG.generalizedTime) return null;
    const digits = fromCodeUnits(this.content);
    // In a certificate, two-digit years run from 1950. The library's run from 1970.
    const full = this.tag === TAG.utcTime ? (digits < '50' ? '20' : '19') + digits : digits;
    try {
      return new Stream(full, 0).parseTime(0, full.length, false);
    } catch {
      return null;
    }
  }
}
