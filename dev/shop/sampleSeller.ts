import { photos } from './photos';

/** The site named in `dev/feeds/products.tsv`. It doesn't exist, and is never contacted. */
export const SAMPLE_SITE = 'https://comptoir-secours.example';

/** The drawing for the address of a sample product's photo or page. Any other address is kept. */
export function samplePhotoSource(url: string): string | number {
  const productId = url.slice(url.lastIndexOf('/') + 1).replace('.webp', '');
  return (url.startsWith(SAMPLE_SITE) && photos[productId]) || url;
}
