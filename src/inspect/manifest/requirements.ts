import { childrenNamed, type XmlElement } from '../../formats/resources/binaryXml';
import type { AttributeReader } from './attributeReader';

/** Something that a package says it cannot do without. */
export interface Requirement {
  /** Stores hide the package from a device that lacks a feature, and Android refuses it for a library. */
  kind: 'feature' | 'library' | 'openGl';
  /** For OpenGL ES, its version. */
  name: string;
}

export function readRequirements(
  topLevel: XmlElement[],
  application: XmlElement | undefined,
  read: AttributeReader,
): Requirement[] {
  const required = (elements: XmlElement[]) =>
    elements.filter((each) => read.boolean(each, 'required').value !== false);
  const features = required(topLevel.filter(({ name }) => name === 'uses-feature')).flatMap(
    (element): Requirement[] => {
      const name = read.textOrId(element, 'name');
      const version = name ? null : read.integer(element, 'glEsVersion').value;
      if (version) return [{ kind: 'openGl', name: `${version >>> 16}.${version & 0xffff}` }];
      return name ? [{ kind: 'feature', name }] : [];
    },
  );
  const libraries = required(['uses-library', 'uses-native-library'].flatMap((tag) => childrenNamed(application, tag)));
  return features.concat(libraries.map((element) => ({ kind: 'library', name: read.textOrId(element, 'name') ?? '' })));
}
