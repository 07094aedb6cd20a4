import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Row } from '../feeds/table';

/** The parser's form: a text, or an element with its children under its own name. */
type XmlNode = Partial<Record<string, XmlNode[]>> & {
  '#text'?: string;
  ':@'?: { '@_href'?: string; '@_rel'?: string };
};

/** Reads the items of an RSS feed or the entries of an Atom feed. */
export function readXmlItems(xml: string): Row<string>[] {
  if (xml.includes('<!ENTITY')) throw new Error('The XML declares entities, which is not allowed.');
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new Error(`The XML is malformed or cut off (line ${line}): ${msg}`);
  }
  const nodes: XmlNode[] = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
  }).parse(xml);

  const channel = contentOf(contentOf(nodes, 'rss') ?? [], 'channel');
  const content = channel ?? contentOf(nodes, 'feed');
  if (!content) throw new Error('This is not a feed: the XML is neither RSS nor Atom.');
  return content
    .map(({ item, entry }) => item ?? entry)
    .filter((children) => children !== undefined)
    .map(asRow);
}

function contentOf(nodes: XmlNode[], name: string): XmlNode[] | undefined {
  return nodes.find((node) => name in node)?.[name];
}

/** Looks only at an item's own children: the price inside `g:shipping` is not the product's. */
function asRow(children: XmlNode[]): Row<string> {
  const text = (name: string): string => textOf(contentOf(children, name) ?? []).trim();
  const atomForms: Record<string, string> = {
    description: text('summary'),
    link: atomLink(children),
  };
  return (attribute) => text(`g:${attribute}`) || text(attribute) || (atomForms[attribute] ?? '');
}

/** Includes the text of child elements, for descriptions whose markup was not escaped. */
function textOf(nodes: XmlNode[]): string {
  return nodes
    .map((node) => node['#text'] ?? textOf(Object.values(node).find(Array.isArray) ?? []))
    .join('');
}

/** Atom's links to anything but the entry's own page have another `rel`. */
function atomLink(children: XmlNode[]): string {
  const links = children.filter((node) => 'link' in node).map((node) => node[':@'] ?? {});
  return links.find((link) => (link['@_rel'] ?? 'alternate') === 'alternate')?.['@_href'] ?? '';
}
