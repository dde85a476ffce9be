import { fromByteArray } from 'base64-js';
import { androidAttribute } from '../../formats/resources/androidAttributes';
import { childrenNamed, parseBinaryXml, type XmlElement } from '../../formats/resources/binaryXml';
import { fromCodeUnits, hex32 } from '../../formats/bytes';
import type { ResourceTable } from '../../formats/resources/resourceTable';
import { isColor, isReference, type ResourceValue } from '../../formats/resources/resourceValue';
import type { ZipArchive } from '../../formats/zip/zipArchive';

export interface PackageIcon {
  path: string;
  uri: string;
  /** An adaptive icon's foreground, which has a wide margin and needs its background. */
  adaptive: boolean;
  backgroundUri: string | null;
  backgroundColor: string | null;
}

/** An APK that may hold a piece of the icon. */
export interface ResourceHolder {
  archive: ZipArchive;
  resources: ResourceTable;
}

const IMAGE_SIGNATURES: [string, RegExp][] = [
  ['image/png', /^\x89PNG/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8/],
];
const BINARY_XML = 3;
const ANY_DENSITY = 0xfffe;
const NO_DENSITY = 0xffff;
const MEDIUM_DENSITY = 160;
// Real icons take a handful. The cap also ends a cycle of drawables.
const MAX_LOOKUPS = 48;

const DENSEST_FIRST = ['xxxhdpi', 'xxhdpi', 'xhdpi', 'hdpi', 'tvdpi', 'mdpi', 'ldpi'].map((name) => `config.${name}`);

/** The split that a bundle's best bitmaps have moved to. */
export const densestSplitName = (names: (string | null)[]): string | undefined =>
  DENSEST_FIRST.find((name) => names.includes(name));

function densityRank(density: number): number {
  if (density === ANY_DENSITY) return 0;
  return density === 0 || density === NO_DENSITY ? MEDIUM_DENSITY : density;
}

/** Shrunk builds rename their files, so the bytes decide and not the extension. */
function asBitmap(path: string, bytes: Uint8Array): PackageIcon | null {
  const head = fromCodeUnits(bytes.subarray(0, 12));
  const type = IMAGE_SIGNATURES.find(([, signature]) => signature.test(head))?.[0];
  if (!type) return null;
  const uri = `data:${type};base64,${fromByteArray(bytes)}`;
  return { path, uri, adaptive: false, backgroundUri: null, backgroundColor: null };
}

export async function readIconFile(archive: ZipArchive, path: string): Promise<PackageIcon | null> {
  const entry = archive.directory.find(path);
  return entry ? asBitmap(path, await archive.readWhole(entry, 'iconBytes')) : null;
}

/** The densest bitmap of the application's icon, also behind an adaptive icon. Null for a vector. */
export function findIcon(manifest: XmlElement, holders: ResourceHolder[]): Promise<PackageIcon | null> {
  const [application] = childrenNamed(manifest, 'application');
  let lookups = 0;

  async function fromValue(value: ResourceValue | undefined): Promise<PackageIcon | null> {
    if (!value || !isReference(value) || ++lookups > MAX_LOOKUPS) return null;
    const variants = holders
      .flatMap(({ archive, resources }) => resources.variants(value.data).map((variant) => ({ archive, ...variant })))
      .sort((a, b) => densityRank(b.density) - densityRank(a.density));
    for (const { archive, value: variant } of variants) {
      const icon = await (variant.text ? fromFile(archive, variant.text) : fromValue(variant));
      if (icon) return icon;
    }
    return null;
  }

  async function fromFile(archive: ZipArchive, path: string): Promise<PackageIcon | null> {
    const entry = archive.directory.find(path);
    if (!entry || ++lookups > MAX_LOOKUPS) return null;
    const bytes = await archive.readWhole(entry, 'iconBytes');
    return bytes[0] === BINARY_XML ? fromDrawable(parseBinaryXml(bytes).root) : asBitmap(path, bytes);
  }

  async function fromDrawable(element: XmlElement | undefined): Promise<PackageIcon | null> {
    if (!element || element.name === 'vector') return null;
    if (element.name === 'adaptive-icon') {
      const foreground = await fromDrawable(childrenNamed(element, 'foreground')[0]);
      const [background] = childrenNamed(element, 'background');
      if (!foreground) return null;
      const backgroundUri = (await fromDrawable(background))?.uri ?? null;
      return { ...foreground, adaptive: true, backgroundUri, backgroundColor: colorOf(background) };
    }
    const named = await fromValue(androidAttribute(element, 'drawable') ?? androidAttribute(element, 'src'));
    // The last child is the top layer.
    return named ?? fromDrawable(element.children[element.children.length - 1]);
  }

  function colorOf(layer: XmlElement | undefined): string | null {
    const drawable = androidAttribute(layer, 'drawable');
    const value = drawable && holders[0].resources.resolve(drawable);
    // Android puts the alpha first, and React Native last.
    return value && isColor(value) ? `#${hex32((value.data << 8) | (value.data >>> 24)).slice(2)}` : null;
  }

  return fromValue(androidAttribute(application, 'icon')).then(
    (icon) => icon ?? fromValue(androidAttribute(application, 'roundIcon')),
  );
}
