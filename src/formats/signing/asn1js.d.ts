declare module '@lapo/asn1js' {
  /** Every method throws where the bytes end too soon. A string stands for its character codes. */
  export class Stream {
    constructor(bytes: Uint8Array | string, pos: number);
    pos: number;
    /** The next byte. */
    get(): number;
    hexDump(start: number, end: number, type: 'raw'): string;
    /** The dotted form, and then a line for each thing that the library knows of it. */
    parseOID(start: number, end: number, maxLength: number): string;
    parseStringBMP(start: number, end: number, maxLength: number): { str: string };
    parseTime(start: number, end: number, shortYear: boolean): string;
  }

  export class ASN1 {
    /** Null is BER's indefinite length. */
    static decodeLength(stream: Stream): number | null;
  }
}
