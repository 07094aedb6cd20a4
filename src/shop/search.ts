import { matchesEvery, searchableText, searchWords } from '@/src/search/words';
import type { Product, ProductCategory } from './product';
import { inShopOrder } from './ranking';

const SUGGESTION_COUNT = 4;

export type CategoryFilter = ProductCategory | 'all';

export interface SearchResult {
  matches: Product[];
  /** How many more products match in the other categories. */
  matchesElsewhere: number;
  /** Empty unless nothing matches. */
  suggestions: Product[];
}

export type ProductSearch = (query: string, category: CategoryFilter) => SearchResult;

/** Returns a search over names and tags. The slow part is done here, once for each catalog. */
export function createProductSearch(catalog: Product[]): ProductSearch {
  const products = inShopOrder(catalog);
  const entries = products.map((product) => ({
    product,
    text: searchableText([product.name, ...product.tags]),
  }));

  return (query, category) => {
    const words = searchWords(query);
    const found = entries
      .filter(({ text }) => matchesEvery(words, text))
      .map(({ product }) => product);
    const matches = found.filter((product) => category === 'all' || product.category === category);
    return {
      matches,
      matchesElsewhere: found.length - matches.length,
      suggestions: matches.length === 0 ? suggest(products, category) : [],
    };
  };
}

/** Products of the active category, or else certified kits, topped up from the rest. */
function suggest(products: Product[], category: CategoryFilter): Product[] {
  const preferred = products.filter((product) =>
    category === 'all'
      ? product.category === 'kit' && product.certified
      : product.category === category,
  );
  return [...new Set([...preferred, ...products])].slice(0, SUGGESTION_COUNT);
}
