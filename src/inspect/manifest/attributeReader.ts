import { androidAttribute, type AndroidAttribute } from '../../formats/resources/androidAttributes';
import type { XmlElement } from '../../formats/resources/binaryXml';
import type { ResourceTable } from '../../formats/resources/resourceTable';
import {
  formatValue,
  isInteger,
  isReference,
  ValueType,
  type ResourceValue,
} from '../../formats/resources/resourceValue';
import type { Warnings } from '../warnings';

type Element = XmlElement | undefined;

export const childrenNamed = (element: Element, name: string): XmlElement[] =>
  element?.children.filter((child) => child.name === name) ?? [];

/** Reads android: attributes through the resource table. Null is absent, or a reference that leads nowhere. */
export class AttributeReader {
  constructor(
    private readonly resources: ResourceTable | null,
    private readonly warnings: Warnings,
  ) {}

  text(element: Element, name: AndroidAttribute): string | null {
    const value = this.value(element, name);
    return value && (value.text ?? formatValue(value));
  }

  /** Like `text`, but a reference that leads nowhere shows as its id. */
  textOrId(element: Element, name: AndroidAttribute): string | null {
    const attribute = androidAttribute(element, name);
    return attribute ? (this.text(element, name) ?? formatValue(attribute)) : null;
  }

  integer(element: Element, name: AndroidAttribute): number | null {
    const value = this.value(element, name);
    if (value && isInteger(value)) return value.data;
    return value?.text && /^\d{1,10}$/.test(value.text) ? Number(value.text) : null;
  }

  boolean(element: Element, name: AndroidAttribute): boolean | null {
    const value = this.value(element, name);
    if (!value) return null;
    return value.type === ValueType.string ? /^(true|1)$/i.test(value.text ?? '') : value.data !== 0;
  }

  private value(element: Element, name: AndroidAttribute): ResourceValue | null {
    const attribute = androidAttribute(element, name);
    if (!attribute || attribute.type === ValueType.null) return null;
    if (!isReference(attribute)) return attribute;
    try {
      return this.resources?.resolve(attribute) ?? null;
    } catch (error) {
      this.warnings.failed(`The resource for android:${name}`, error);
      return null;
    }
  }
}
