import * as v from 'valibot';

export const PRODUCTS_COLLECTION = 'products';

export const PRODUCT_CATEGORIES = ['kit', 'defibrillator', 'dressing', 'other'] as const;

/** A pattern rather than `v.url()`, since React Native's `URL` accepts any text. */
export const HttpsUrlSchema = v.pipe(v.string(), v.regex(/^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/));

export const ProductSchema = v.object({
  /** The seller's own id. */
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty()),
  category: v.picklist(PRODUCT_CATEGORIES),
  /** Plain text, possibly empty. */
  description: v.string(),
  priceEuroCents: v.pipe(v.number(), v.integer(), v.minValue(1)),
  /** Empty when the seller gave no `https:` photo. */
  imageUrl: v.union([HttpsUrlSchema, v.literal('')]),
  pageUrl: HttpsUrlSchema,
  /** True only where the seller's `custom_label_0` says `certified`. */
  certified: v.boolean(),
  /** The parts of the product type, the brand, and each product key of `custom_label_1`. */
  tags: v.array(v.string()),
});

export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];
export type Product = v.InferOutput<typeof ProductSchema>;
