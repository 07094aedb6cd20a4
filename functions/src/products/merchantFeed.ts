import { checkNotEmptyOrWebPage, type Layout } from '../feeds/header';
import { readTable, type MALFORMED, type Row } from '../feeds/table';
import { readXmlItems } from './xmlItems';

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
