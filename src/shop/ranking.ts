import { PRODUCT_CATEGORIES, type Product } from './product';
import type { ProductKey } from './productKeys';

function byCategory(a: Product, b: Product): number {
  return PRODUCT_CATEGORIES.indexOf(a.category) - PRODUCT_CATEGORIES.indexOf(b.category);
}

function certifiedThenCheapest(a: Product, b: Product): number {
  return Number(b.certified) - Number(a.certified) || a.priceEuroCents - b.priceEuroCents;
}

export function inShopOrder(products: Product[]): Product[] {
  return [...products].sort((a, b) => byCategory(a, b) || certifiedThenCheapest(a, b));
}

/** The product that a guide step's key leads to, if the seller has one. */
export function recommendedProduct(products: Product[], key: ProductKey): Product | undefined {
  const candidates = products.filter(({ id, tags }) => id === key || tags.includes(key));
  return candidates.sort(certifiedThenCheapest)[0];
}
