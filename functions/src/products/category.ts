import type { ProductCategory } from '@/src/shop/product';

import { folded } from '../feeds/text';
import type { Item } from './merchantFeed';

/** Google's own categories, by number or by their English or French path. */
const GOOGLE_KITS = /^510\b|first aid kits$|(?:trousses|kits) de premiers (?:secours|soins)$/i;
const GOOGLE_DRESSINGS = /^509\b|bandages$|pansements$/i;

const CATEGORY_WORDS: [ProductCategory, RegExp][] = [
  // What is sold beside a defibrillator, and so has its name in the title.
  ['other', /\b(electrode|batterie|pile|armoire|boitier|housse|support|panneau|accessoire)[sx]?\b/],
  ['other', /\b(aed|defibrillator) (pads|battery|cabinet|sign)\b/],
  ['kit', /\b(trousse|mallette|valise|first.aid kit)s?\b|^kits?$/],
  ['kit', /\b(kit|sac|coffret)s? (de )?(premiers )?(secours|soins)\b/],
  ['defibrillator', /\b(defibrillateur|defibrillator|dae|aed)s?\b/],
  ['dressing', /\b(pansement|compresse|bande|bandage|sparadrap|dressing|plaster)s?\b/],
];

/** Most feeds give neither a Google category nor a product type, which leaves the title. */
export function readCategory(item: Item, title: string, typeParts: string[]): ProductCategory {
  if (GOOGLE_KITS.test(item('google_product_category'))) return 'kit';
  if (GOOGLE_DRESSINGS.test(item('google_product_category'))) return 'dressing';
  const byTitle = categoryNamedIn(title);
  const byType = typeParts.map(categoryNamedIn).findLast((category) => category !== undefined);
  // Sellers file electrodes and cabinets under "Défibrillateurs".
  if (byType === 'defibrillator' && byTitle === 'other') return 'other';
  return byType ?? byTitle ?? 'other';
}

/** The first telling word decides, and what a thing is for doesn't count. */
function categoryNamedIn(text: string): ProductCategory | undefined {
  const [thing = ''] = folded(text).split(/ (?:pour|for) /);
  const [first] = CATEGORY_WORDS.filter(([, words]) => words.test(thing)).sort(
    ([, a], [, b]) => thing.search(a) - thing.search(b),
  );
  return first?.[0];
}
