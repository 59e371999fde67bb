import {
  findChild,
  getAttribute,
  getIntegerAttribute,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

// WordprocessingML stores each property as a child element with a `val` attribute.

const OFF_VALUES = ['0', 'false', 'off'];

export function getProperty(properties: XmlElement | undefined, name: string): string | undefined {
  return getAttribute(findChild(properties, name), 'val');
}

export function getIntegerProperty(
  properties: XmlElement | undefined,
  name: string,
): number | undefined {
  return getIntegerAttribute(findChild(properties, name), 'val');
}

export function isPropertyOn(properties: XmlElement | undefined, name: string): boolean {
  const property = findChild(properties, name);
  return property !== undefined && !OFF_VALUES.includes(getAttribute(property, 'val') ?? '');
}
