export interface XmlElement {
  /** The local name. Namespace prefixes differ between the programs that write a format. */
  name: string;
  attributes: Record<string, string>;
  children: XmlNode[];
  parent: XmlElement | null;
}

type XmlNode = XmlElement | string;

type OptionalElement = XmlElement | undefined;

export function getPrefixedAttribute(
  element: OptionalElement,
  localName: string,
): string | undefined {
  const suffix = `:${localName}`;
  for (const name in element?.attributes) {
    if (name.endsWith(suffix)) return element.attributes[name];
  }
  return undefined;
}

export function getAttribute(element: OptionalElement, localName: string): string | undefined {
  return element?.attributes[localName] ?? getPrefixedAttribute(element, localName);
}

/** Returns undefined unless the attribute is a non-negative integer. */
export function getIntegerAttribute(
  element: OptionalElement,
  localName: string,
): number | undefined {
  const value = Number.parseInt(getAttribute(element, localName) ?? '', 10);
  return value >= 0 ? value : undefined;
}

export function isAttributeTrue(element: OptionalElement, localName: string): boolean {
  const value = getAttribute(element, localName);
  return value === '1' || value === 'true';
}

/** Lists the child elements, or only those named `name`. */
export function listChildren(element: OptionalElement, name?: string): XmlElement[] {
  return (element?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && (!name || child.name === name),
  );
}

export function findChild(element: OptionalElement, name: string): OptionalElement {
  return element?.children.find(
    (child): child is XmlElement => typeof child !== 'string' && child.name === name,
  );
}

/** Lists the outermost descendants named `name`, in document order. */
export function listDescendants(element: OptionalElement, name: string): XmlElement[] {
  return listChildren(element).flatMap((child) =>
    child.name === name ? [child] : listDescendants(child, name),
  );
}

export function findAncestor(element: XmlElement, name: string): OptionalElement {
  if (!element.parent) return undefined;
  return element.parent.name === name ? element.parent : findAncestor(element.parent, name);
}

export function getTextContent(node: XmlNode | undefined): string {
  return typeof node === 'string' ? node : (node?.children.map(getTextContent).join('') ?? '');
}
