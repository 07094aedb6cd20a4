import { PRODUCT_CATEGORIES, type ProductCategory } from '@/src/shop/product';

import { folded } from '../feeds/text';
import type { Item } from './merchantFeed';

/** Google's own categories, by number or by their English or French path. */
const GOOGLE_KITS = /^510\b|first aid kits$|(?:trousses|kits) de premiers (?:secours|soins)$/i;
const GOOGLE_DRESSINGS = /^509\b|bandages$|pansements$/i;

/** Each group is named after its category. `other` holds what is sold beside a defibrillator. */
const CATEGORY_WORDS = new RegExp(
  [
    /(?<other>electrodes?|batter(?:ie|y|ies)|piles?|armoires?|boitiers?|cabinets?|housses?|supports?|panneaux?|signaletiques?|accessoires?|accessor(?:y|ies)|(?:aed|defibrillator) (?:pads|battery|cabinet))/,
    /(?<kit>trousses?|mallettes?|valises?|(?:kits?|sacs?|coffrets?) (?:de )?(?:premiers )?(?:secours|soins)|first.aid kits?|^kits?$)/,
    /(?<defibrillator>defibrillat(?:eur|or)s?|dae|aeds?)/,
    /(?<dressing>pansements?|compresses?|bandes?|bandages?|sparadraps?|dressings?|plasters?)/,
  ]
    .map(({ source }) => `\\b${source}\\b`)
    .join('|'),
);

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
  const groups = CATEGORY_WORDS.exec(thing)?.groups;
  return PRODUCT_CATEGORIES.find((category) => groups?.[category] !== undefined);
}
