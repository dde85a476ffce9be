import { checkRange, viewOf } from '../bytes';
import { FormatError } from '../errors';
import { enforce } from '../limits';
import { CHUNK_HEADER_BYTES, childChunks, chunkAt, STRING_POOL, StringPool, type Chunk } from './resourceChunks';
import { ValueType, type ResourceValue } from './resourceValue';

const START_NAMESPACE = 0x0100;
const START_ELEMENT = 0x0102;
const END_ELEMENT = 0x0103;
const TEXT = 0x0104;
const RESOURCE_MAP = 0x0180;
const MIN_ATTRIBUTE_BYTES = 20;

export interface XmlAttribute extends ResourceValue {
  /** What Android goes by, since the name can be blank or false. 0 where there is none. */
  id: number;
  namespace: string | null;
  name: string;
}

export interface XmlElement {
  name: string;
  attributes: XmlAttribute[];
  children: XmlElement[];
  text: string;
}

export interface XmlDocument {
  root: XmlElement;
  /** Prefixes by namespace URI. */
  prefixes: Map<string, string>;
}

export function parseBinaryXml(bytes: Uint8Array): XmlDocument {
  const view = viewOf(bytes);
  // The outer type should be 3, but Android does not look at it.
  if (bytes.length < CHUNK_HEADER_BYTES || view.getUint16(2, true) >= 0x100) {
    throw new FormatError('it is not compiled Android XML');
  }
  const chunks = childChunks(view, chunkAt(view, 0, bytes.length));
  const poolChunk = chunks.find((chunk) => chunk.type === STRING_POOL);
  if (!poolChunk) throw new FormatError('it has no string pool');
  const pool = new StringPool(bytes, poolChunk);
  const ids = chunks.find((chunk) => chunk.type === RESOURCE_MAP);
  const stringAt = (offset: number) => pool.get(view.getUint32(offset, true));

  function readAttribute(at: number): XmlAttribute {
    const nameIndex = view.getUint32(at + 4, true);
    const type = bytes[at + 15];
    return {
      id: ids && ids.body + nameIndex * 4 + 4 <= ids.end ? view.getUint32(ids.body + nameIndex * 4, true) : 0,
      namespace: stringAt(at),
      name: pool.get(nameIndex) ?? '',
      type,
      data: view.getUint32(at + 16, true),
      text: (type === ValueType.string ? stringAt(at + 16) : null) ?? stringAt(at + 8),
    };
  }

  function readElement({ body, end }: Chunk): XmlElement {
    const first = body + view.getUint16(body + 8, true);
    const stride = view.getUint16(body + 10, true);
    const count = view.getUint16(body + 12, true);
    if (count > 0 && stride < MIN_ATTRIBUTE_BYTES) throw new FormatError('an attribute has an impossible size');
    checkRange(first, count * stride, end);
    const attributes: XmlAttribute[] = [];
    for (let i = 0; i < count; i++) attributes.push(readAttribute(first + i * stride));
    return { name: stringAt(body + 4) ?? '', attributes, children: [], text: '' };
  }

  const prefixes = new Map<string, string>();
  const open: XmlElement[] = [];
  let root: XmlElement | undefined;
  let elements = 0;
  for (const chunk of chunks) {
    const parent: XmlElement | undefined = open[open.length - 1];
    if (root && !parent) break;
    if (chunk.type === START_ELEMENT) {
      const element = readElement(chunk);
      parent?.children.push(element);
      root ??= element;
      enforce('xmlDepth', open.push(element));
      enforce('xmlElements', ++elements);
    } else if (chunk.type === END_ELEMENT) {
      open.pop();
    } else if (chunk.type === TEXT && parent) {
      parent.text += stringAt(chunk.body) ?? '';
    } else if (chunk.type === START_NAMESPACE) {
      prefixes.set(stringAt(chunk.body + 4) ?? '', stringAt(chunk.body) ?? '');
    }
  }
  if (!root) throw new FormatError('it has no elements');
  if (open.length > 0) throw new FormatError('it ends before its last element is closed');
  return { root, prefixes };
}
