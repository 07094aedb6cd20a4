/** What guide steps point to. A product answers to a key through its id or one of its tags. */
export const PRODUCT_KEYS = [
  'safety-vest',
  'face-shield',
  'aed',
  'gloves',
  'pressure-dressing',
  'tourniquet',
  'foil-blanket',
  'sterile-dressing',
  'plasters',
  'tick-remover',
  'cold-pack',
] as const;

export type ProductKey = (typeof PRODUCT_KEYS)[number];
