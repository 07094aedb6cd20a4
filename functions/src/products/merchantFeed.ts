import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { checkNotEmptyOrWebPage, type Layout } from '../feeds/header';
import { readTable, type MALFORMED, type Row } from '../feeds/table';

type Attribute =
  | 'id'
  | 'title'
  | 'description'
  | 'link'
  | 'image_link'
  | 'price'
  | 'sale_price'
  | 'sale_price_effective_date'
  | 'availability'
  | 'brand'
  | 'product_type'
  | 'google_product_category'
  | `custom_label_${0 | 1 | 2 | 3 | 4}`;

export type Item = Row<Attribute>;

/** An element's children by name, its text under `#text` and its attributes under `@_name`. */
type XmlElement = { '#text'?: string; '@_href'?: string; '@_rel'?: string } & {
  [name in Attribute | 'summary' | 'rss' | 'channel' | 'item' | 'feed' | 'entry']?: XmlElement[];
};

const LAYOUT: Layout<Attribute> = {
  name: 'a Google Merchant feed',
  required: ['id', 'title', 'link', 'price'],
};

/** Reads the items of a Google Merchant feed: separated text, RSS or Atom. */
export async function readItems(text: string): Promise<(Item | typeof MALFORMED)[]> {
  checkNotEmptyOrWebPage(text);
  if (text.trimStart().startsWith('<')) return readXmlItems(text.trimStart());
  const blocks = [];
  for await (const { rows } of readTable([text], LAYOUT)) blocks.push(rows);
  return blocks.flat();
}

function readXmlItems(xml: string): Item[] {
  if (xml.includes('<!ENTITY')) throw new Error('The XML declares entities, which is not allowed.');
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new Error(`The XML is malformed or cut off (line ${line}): ${msg}`);
  }
  const { rss, feed }: XmlElement = new XMLParser({
    removeNSPrefix: true,
    ignoreAttributes: false,
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
    alwaysCreateTextNode: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(xml);

  if (rss) return (rss[0]?.channel?.[0]?.item ?? []).map(asItem);
  if (feed) return (feed[0]?.entry ?? []).map(asItem);
  throw new Error(`This is not ${LAYOUT.name}: the XML is neither RSS nor Atom.`);
}

/** Looks only at an item's own children: the price inside `g:shipping` is not the product's. */
function asItem(element: XmlElement): Item {
  const children = { description: element.summary, ...element };
  return (attribute) => children[attribute]?.map(textOf).find((text) => text !== '') ?? '';
}

function textOf(element: XmlElement): string {
  // Atom gives the product's page as `<link href="…">`, and other links with another `rel`.
  const { '#text': text = '', '@_href': href = '', '@_rel': rel = 'alternate' } = element;
  return text.trim() || (rel === 'alternate' ? href : '');
}
