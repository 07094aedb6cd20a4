import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { createFirestoreCatalog } from '@/src/services/catalog';
import { fetchCopy } from '@/src/shop/catalogCopy';
import { PRODUCT_CATEGORIES } from '@/src/shop/product';
import { PRODUCT_KEYS } from '@/src/shop/productKeys';
import { recommendedProduct } from '@/src/shop/ranking';
import { createProductSearch } from '@/src/shop/search';
import { runRefresh } from '../logic/refresh/command';

const EMULATOR = process.env.FIRESTORE_EMULATOR_HOST;
if (!EMULATOR) throw new Error('These tests need the emulator: npm run test:server');

const DOCUMENTS = new URL(
  `http://${EMULATOR}/emulator/v1/projects/demo-maillon/databases/(default)/documents`,
);
const clearFirestore = () => fetch(DOCUMENTS, { method: 'DELETE' });

let products;

beforeAll(async () => {
  await clearFirestore();
  runRefresh(['--products', 'dev/feeds/products.tsv']);
  const catalog = createFirestoreCatalog({
    firebase: { projectId: 'demo-maillon' },
    emulator: { host: DOCUMENTS.hostname, port: Number(DOCUMENTS.port) },
  });
  ({ products } = await fetchCopy(catalog, new Date()));
});
afterAll(clearFirestore);

test('the app reads every product of the sample feed', () => {
  expect(products).toHaveLength(24);
});

test('a product reaches the app with every field', () => {
  expect(products).toContainEqual({
    id: 'nitrile-gloves',
    name: 'Gants en nitrile, 10 paires',
    category: 'other',
    description: 'Des gants à usage unique, sans latex ni poudre, emballés par paire.',
    priceEuroCents: 350,
    imageUrl: 'https://comptoir-secours.example/photos/nitrile-gloves.webp',
    pageUrl: 'https://comptoir-secours.example/produits/nitrile-gloves',
    certified: true,
    tags: ['Matériel', 'gloves', 'protection'],
  });
});

test.each(PRODUCT_CATEGORIES)('the sample has at least four products in "%s"', (category) => {
  expect(createProductSearch(products)('', category).matches.length).toBeGreaterThanOrEqual(4);
});

test('the sample has four certified kits to suggest', () => {
  const { suggestions } = createProductSearch(products)('zzz', 'all');
  expect(suggestions).toMatchObject(Array(4).fill({ category: 'kit', certified: true }));
});

test('the sample has a product for every key that a guide step can use', () => {
  expect(PRODUCT_KEYS.filter((key) => !recommendedProduct(products, key))).toEqual([]);
});

test('each sample product has its own picture', () => {
  const files = products.map(({ imageUrl }) => `dev/shop/photos/${basename(imageUrl)}`);
  expect(new Set(files.filter(existsSync)).size).toBe(24);
});
