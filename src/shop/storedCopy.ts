import * as v from 'valibot';
import type { Storage } from '@/src/services/storage';
import { withTimeLimit } from '@/src/time/withTimeLimit';
import { validProducts, type CatalogCopy } from './catalogCopy';
import type { Product } from './product';
import { PRODUCT_KEYS } from './productKeys';
import { recommendedProduct } from './ranking';

export const PRODUCTS_KEY = 'maillon.products';

/** Android gives the app 6 MB of storage in all, and defibrillators come first. */
const MAX_PRODUCT_BYTES = 1_400_000;
const READ_LIMIT_MS = 3000;

const StoredSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
    abridged: v.boolean(),
    products: v.pipe(v.array(v.unknown()), v.transform(validProducts), v.nonEmpty()),
  }),
);

/** Null when there is no copy, or none that can be read: the shop then fetches another. */
export async function readStoredCopy(storage: Storage): Promise<CatalogCopy | null> {
  try {
    return v.parse(StoredSchema, await withTimeLimit(storage.getItem(PRODUCTS_KEY), READ_LIMIT_MS));
  } catch {
    return null;
  }
}

export async function storeCopy(storage: Storage, copy: CatalogCopy): Promise<void> {
  const fits = jsonBytes(copy.products) <= MAX_PRODUCT_BYTES;
  const stored = fits ? copy : { ...copy, abridged: true, products: abridge(copy.products) };
  try {
    await storage.setItem(PRODUCTS_KEY, JSON.stringify(stored));
  } catch {
    // The shop carries on from memory, and fetches again at the next launch.
  }
}

/** As many products as fit without their descriptions, starting with those that guides point to. */
function abridge(products: Product[]): Product[] {
  const recommended = PRODUCT_KEYS.flatMap((key) => recommendedProduct(products, key) ?? []);
  const kept: Product[] = [];
  let bytes = 0;
  for (const product of new Set([...recommended, ...products])) {
    const short = { ...product, description: '' };
    bytes += jsonBytes(short);
    if (bytes > MAX_PRODUCT_BYTES) break;
    kept.push(short);
  }
  return kept;
}

function jsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
