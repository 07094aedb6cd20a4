import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import type { Catalog } from '@/src/services/catalog';
import { withTimeLimit } from '@/src/time/withTimeLimit';
import { ProductSchema, type Product } from './product';

const FETCH_LIMIT_MS = 8000;

/** The shop's products, as the phone last read them. */
export interface CatalogCopy {
  /** An ISO date. */
  fetchedAt: string;
  /** True when the catalog was too large to be stored whole. */
  abridged: boolean;
  products: Product[];
}

/** A malformed product loses only itself. */
export function validProducts(documents: unknown[]): Product[] {
  return documents.filter((document) => v.is(ProductSchema, document));
}

/** Rejects when the read is refused, is slow, or gives nothing that the shop can show. */
export async function fetchCopy(catalog: Catalog, now: Date): Promise<CatalogCopy> {
  const products = validProducts(await withTimeLimit(catalog.readProducts(), FETCH_LIMIT_MS));
  // The server never publishes an empty shop.
  if (products.length === 0) throw new Error('The catalog has no readable product.');
  return { fetchedAt: now.toISOString(), abridged: false, products };
}

/** A copy serves for a day. One dated far ahead was fetched while the phone's clock was wrong. */
export function isFresh(copy: CatalogCopy, now: number): boolean {
  return Math.abs(now - Date.parse(copy.fetchedAt)) < millisecondsInDay;
}
