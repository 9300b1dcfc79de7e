import type { TNode } from 'txml/txml';

export type XmlElement = TNode;
export type XmlNode = XmlElement | string;

/** Compares local names, so `gpx:trkpt` and `trkpt` are the same element. */
export function isElementNamed(node: XmlNode, localName: string): node is XmlElement {
  if (typeof node === 'string') return false;
  const { tagName } = node;
  return tagName === localName || tagName.slice(tagName.indexOf(':') + 1) === localName;
}

export function findChildren(parent: XmlElement, localName: string): XmlElement[] {
  return parent.children.filter((child) => isElementNamed(child, localName));
}

/** Returns the trimmed text of the first child named `localName`; null if absent or empty. */
export function getChildText(parent: XmlElement, localName: string): string | null {
  for (const child of parent.children) {
    if (isElementNamed(child, localName)) return getText(child).trim() || null;
  }
  return null;
}

function getText(node: XmlNode): string {
  if (typeof node === 'string') return node;
  let text = '';
  for (const child of node.children) text += getText(child);
  return text;
}
