import type { Scheme } from '../../src/inspect/signing/signatures';
import { ByteWriter, noise, utf8 } from './byteWriter';
import { writeZip, type ZipFile, type ZipOptions } from './zip';

// Keys, digests and signatures here are noise of the right length, since nothing verifies them.

const join = (parts: Uint8Array[]) => new ByteWriter().raw(...parts).bytes();

function bigEndian(value: number, base: number): number[] {
  return value < base ? [value] : [...bigEndian(Math.floor(value / base), base), value % base];
}

export function der(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = join(parts);
  const digits = bigEndian(content.length, 256);
  const length = content.length < 0x80 ? digits : [0x80 | digits.length, ...digits];
  return join([Uint8Array.of(tag, ...length), content]);
}

const openEnded = (tag: number, ...parts: Uint8Array[]) =>
  join([Uint8Array.of(tag, 0x80), ...parts, new Uint8Array(2)]);
const sequence = (...parts: Uint8Array[]) => der(0x30, ...parts);
const integer = (value: number) => der(0x02, Uint8Array.from(bigEndian(value, 128)));
const bits = (bytes: Uint8Array) => der(0x03, Uint8Array.of(0), bytes);
const time = (text: string) => der(text.length > 13 ? 0x18 : 0x17, utf8(text));

function oid(dotted: string): Uint8Array {
  const [first, second, ...rest] = dotted.split('.').map(Number);
  const arcs = [first * 40 + second, ...rest].map((arc) => bigEndian(arc, 128));
  return der(0x06, Uint8Array.from(arcs.flatMap((arc) => arc.map((n, i) => (i < arc.length - 1 ? n | 0x80 : n)))));
}

const algorithm = (dotted: string) => sequence(oid(dotted), der(0x05));
const RSA = algorithm('1.2.840.113549.1.1.1');
const SHA256 = algorithm('2.16.840.1.101.3.4.2.1');
const SHA256_WITH_RSA = algorithm('1.2.840.113549.1.1.11');
const NAME_ARCS: Record<string, number | undefined> = { CN: 3, C: 6, L: 7, ST: 8, O: 10, OU: 11 };

/** In the order that keytool prints. A key may be an OID, and a value an encoded element. */
export type Name = Record<string, string | Uint8Array>;

function writeName(name: Name): Uint8Array {
  const fields = Object.entries(name).map(([key, value]) => {
    const type = oid(key in NAME_ARCS ? `2.5.4.${NAME_ARCS[key]}` : key);
    return der(0x31, sequence(type, typeof value === 'string' ? der(0x0c, utf8(value)) : value));
  });
  return sequence(...fields.reverse());
}

export interface CertificateSpec {
  subject: Name;
  issuer?: Name;
  /** Under 128. It also chooses the key. */
  serial?: number;
  /** As encoded, with a year of two digits or four. */
  validity?: [string, string];
  version1?: boolean;
}

export const DEBUG_KEY: CertificateSpec = { subject: { CN: 'Android Debug', O: 'Android', C: 'US' } };
export const RELEASE_KEY: CertificateSpec = { subject: { CN: 'Example Release', O: 'Example', C: 'NL' }, serial: 2 };

export function writeCertificate(spec: CertificateSpec): Uint8Array {
  const { subject, issuer = subject, serial = 1, validity = ['240101090000Z', '20540101090000Z'] } = spec;
  const key = sequence(der(0x02, Uint8Array.of(0, 0xc1), noise(254, serial), Uint8Array.of(1)), integer(3));
  const signedPart = sequence(
    ...(spec.version1 ? [] : [der(0xa0, integer(2))]),
    integer(serial),
    SHA256_WITH_RSA,
    writeName(issuer),
    sequence(...validity.map(time)),
    writeName(subject),
    sequence(RSA, bits(key)),
  );
  return sequence(signedPart, SHA256_WITH_RSA, bits(noise(256, serial + 1)));
}

export interface Pkcs7Options {
  /** The certificates that it holds, where those are not just its signers'. */
  held?: CertificateSpec[];
  indefiniteLengths?: boolean;
}

export function writePkcs7(signers: CertificateSpec[], options: Pkcs7Options = {}): Uint8Array {
  const wrap = options.indefiniteLengths ? openEnded : der;
  const infos = signers.map(({ subject, issuer = subject, serial = 1 }) =>
    sequence(integer(1), sequence(writeName(issuer), integer(serial)), SHA256, RSA, der(0x04, noise(256))),
  );
  const signedData = wrap(
    0x30,
    integer(1),
    der(0x31, SHA256),
    wrap(0x30, oid('1.2.840.113549.1.7.1')),
    wrap(0xa0, ...(options.held ?? signers).map(writeCertificate)),
    der(0x31, ...infos),
  );
  return wrap(0x30, oid('1.2.840.113549.1.7.2'), wrap(0xa0, signedData));
}

export const jarSignatureFiles = (pkcs7: Uint8Array, name = 'CERT.RSA'): ZipFile[] => [
  { path: `META-INF/${name.replace(/\w+$/, 'SF')}`, data: 'Signature-Version: 1.0\r\n\r\n' },
  { path: `META-INF/${name}`, data: pkcs7 },
];

export interface Pair {
  id: number;
  value: Uint8Array;
}

export const PAIR_IDS = { v2: 0x7109871a, v3: 0xf05368c0, 'v3.1': 0x1b93ad61, padding: 0x42726577 };
const RSA_WITH_SHA256_ID = 0x0103;

const u32 = (...values: number[]) => new ByteWriter().u32(...values).bytes();
const prefixed = (...parts: Uint8Array[]) => join([u32(join(parts).length), ...parts]);

/** A signer is its certificate, or the bytes that stand in its place. */
export function schemePair(scheme: Exclude<Scheme, 'v1'>, signers: (CertificateSpec | Uint8Array)[]): Pair {
  const sdkRange = scheme === 'v2' ? u32() : u32(scheme === 'v3' ? 28 : 33, 0x7fffffff);
  const listOfOne = (length: number) => prefixed(prefixed(u32(RSA_WITH_SHA256_ID), prefixed(noise(length))));
  const written = signers.map((signer) => {
    const certificates = prefixed(prefixed('subject' in signer ? writeCertificate(signer) : signer));
    const signedData = prefixed(listOfOne(32), certificates, sdkRange, prefixed());
    return prefixed(signedData, sdkRange, listOfOne(256), prefixed(noise(294)));
  });
  return { id: PAIR_IDS[scheme], value: prefixed(...written) };
}

export function writeSigningBlock(pairs: Pair[]): Uint8Array {
  const body = new ByteWriter();
  for (const { id, value } of pairs) body.u64(value.length + 4).raw(u32(id), value);
  const size = body.length + 24;
  return new ByteWriter().u64(size).raw(body.bytes()).u64(size).raw(utf8('APK Sig Block 42')).bytes();
}

/** Puts the block before the directory of a zip that is not ZIP64. No entry moves, so each stays aligned. */
export function withSigningBlock(zip: Uint8Array, block: Uint8Array): Uint8Array {
  const bytes = Buffer.from(zip);
  const offsetField = bytes.lastIndexOf(u32(0x06054b50)) + 16;
  const directory = bytes.readUInt32LE(offsetField);
  bytes.writeUInt32LE(directory + block.length, offsetField);
  return join([bytes.subarray(0, directory), block, bytes.subarray(directory)]);
}

/** An APK of these files, such as `apkFiles` gives, with a signer for each scheme. */
export function writeSignedApk(
  files: ZipFile[],
  signers: Partial<Record<Scheme, CertificateSpec>> = { v2: RELEASE_KEY },
  options?: ZipOptions,
): Uint8Array {
  const zip = writeZip([...files, ...(signers.v1 ? jarSignatureFiles(writePkcs7([signers.v1])) : [])], options);
  const pairs = (['v2', 'v3', 'v3.1'] as const).flatMap((scheme) =>
    signers[scheme] ? [schemePair(scheme, [signers[scheme]])] : [],
  );
  return pairs.length > 0 ? withSigningBlock(zip, writeSigningBlock(pairs)) : zip;
}
