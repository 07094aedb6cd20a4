import { createStorageStandIn } from '@/dev/standIns/storage';
import { readStoredCopy, storeCopy } from '@/src/shop/storedCopy';
import { namesOf, product, PRODUCTS } from '../../support/products';

const fetchedAt = '2027-01-07T13:30:00.000Z';

const many = (length, fields) => Array.from({ length }, (_, index) => product(`P${index}`, fields));

async function storageWith(products) {
  const storage = createStorageStandIn();
  await storeCopy(storage, { fetchedAt, abridged: false, products });
  return storage;
}

function readText(text) {
  const storage = createStorageStandIn();
  storage.items.set('maillon.products', text);
  return readStoredCopy(storage);
}

test('a copy is read back as it was stored', async () => {
  const copy = await readStoredCopy(await storageWith(PRODUCTS));
  expect(copy).toEqual({ fetchedAt, abridged: false, products: PRODUCTS });
});

test.each(['', '{"fetchedAt":', 'null', '[]'])(
  'the damaged copy "%s" reads as none',
  async (text) => {
    expect(await readText(text)).toBeNull();
  },
);

test('a damaged product in the stored copy loses only itself', async () => {
  const products = [null, product('Garrot'), product('Gants', { priceEuroCents: '3' })];
  const copy = await readText(JSON.stringify({ fetchedAt, abridged: false, products }));
  expect(namesOf(copy.products)).toEqual(['Garrot']);
});

test('a catalog that is too large loses its descriptions before any product', async () => {
  const copy = await readStoredCopy(
    await storageWith(many(2000, { description: 'é'.repeat(400) })),
  );
  expect(copy).toEqual({ fetchedAt, abridged: true, products: many(2000, { description: '' }) });
});

test('a catalog of 10,000 products is stored in under 1.5 MB', async () => {
  const storage = await storageWith(many(10_000, { tags: ['€'.repeat(100)] }));
  expect(Buffer.byteLength(storage.items.get('maillon.products'))).toBeLessThan(1_500_000);
});

test('an abridged copy keeps the products that guides point to', async () => {
  const products = [...many(10_000), product('Gants', { tags: ['gloves'] })];
  const copy = await readStoredCopy(await storageWith(products));
  expect(namesOf(copy.products)).toContain('Gants');
});
