import { text as readAll } from 'node:stream/consumers';
import * as v from 'valibot';

import { HttpsUrlSchema, PRODUCTS_COLLECTION, type Product } from '@/src/shop/product';

import type { Catalog, Edition } from '../catalog';
import { MEGABYTE } from '../feeds/openFeed';
import { MALFORMED } from '../feeds/table';
import { checkSomethingKept, idProblem, tallyOf } from '../feeds/tally';
import { readCategory } from './category';
import { readItems, type Item } from './merchantFeed';
import { plainLine, plainText } from './plainText';
import { currentPrice } from './price';

/** Google's own limits. */
const MAX_LENGTH = { title: 150, description: 5000, label: 750, link: 2000 };
/** Each phone reads the whole shop. */
const MAX_ITEMS = 10_000;

export const PRODUCTS: Catalog = {
  name: 'Products',
  collection: PRODUCTS_COLLECTION,
  limits: { maxBytes: 20 * MEGABYTE, stallSeconds: 30, totalSeconds: 60 },
  // Not the rows kept: much of a shop can sell out in a day.
  steadyCounts: ['read'],
  read: readProducts,
};

export async function readProducts(
  text: AsyncIterable<string>,
  now: Date,
): Promise<Edition<Product>> {
  const items = await readItems(await readAll(text));
  if (items.length > MAX_ITEMS) {
    throw new Error(`The feed has ${items.length} items, over the limit of ${MAX_ITEMS}.`);
  }

  const products = new Map<string, Product>();
  const dropReasons: string[] = [];
  for (const item of items) {
    const outcome =
      item === MALFORMED ? MALFORMED : (idProblem(item('id'), products) ?? toProduct(item, now));
    if (typeof outcome === 'string') dropReasons.push(outcome);
    else products.set(outcome.id, outcome);
  }

  const kept = [...products.values()];
  const tally = tallyOf(kept.length, dropReasons);
  checkSomethingKept(tally);
  const certifiedKits = kept.filter(({ category, certified }) => category === 'kit' && certified);
  return {
    documents: kept.map((product) => ({ id: documentId(product.id), data: product })),
    tally,
    remarks: [`Certified kits: ${certifiedKits.length}.`],
  };
}

/** Gives an item's product, or the reason why it has none. */
function toProduct(item: Item, now: Date): Product | string {
  const name = plainLine(item('title'), MAX_LENGTH.title);
  const priceEuroCents = currentPrice(item, now);
  const pageUrl = httpsLink(item('link'));
  if (name === '') return 'no title';
  if (priceEuroCents === undefined) return 'no clear price in euros';
  if (pageUrl === '') return 'no https link';
  if (!/^(in.?stock|pre.?order|back.?order|)$/i.test(item('availability'))) return 'not in stock';

  const typeParts = plainLine(item('product_type'), MAX_LENGTH.label).split(/ ?> ?/);
  return {
    id: item('id'),
    name,
    category: readCategory(item, name, typeParts),
    description: plainText(item('description'), MAX_LENGTH.description),
    priceEuroCents,
    imageUrl: httpsLink(item('image_link')),
    pageUrl,
    certified: item('custom_label_0').toLowerCase() === 'certified',
    tags: [...new Set([...typeParts, ...labelsOf(item)])].filter((tag) => tag !== ''),
  };
}

function labelsOf(item: Item): string[] {
  const label: Item = (attribute) => plainLine(item(attribute), MAX_LENGTH.label);
  const productKeys = label('custom_label_1').toLowerCase().split(/ ?, ?/);
  const searchWords = [label('custom_label_2'), label('custom_label_3'), label('custom_label_4')];
  return [label('brand'), ...productKeys, ...searchWords];
}

/** Gives '' for anything but an `https:` address. */
function httpsLink(text: string): string {
  if (text.length > MAX_LENGTH.link || !URL.canParse(text)) return '';
  const { href } = new URL(text);
  return v.is(HttpsUrlSchema, href) ? href : '';
}

/** Firestore refuses an id that holds `/`, and the ids `.`, `..` and `__like_this__`. */
function documentId(sellerId: string): string {
  return encodeURIComponent(sellerId).replace(/^\./, '%2E').replace(/^_/, '%5F');
}
