import { recommendedProduct } from '@/src/shop/ranking';
import { product } from '../../support/products';

const tags = ['gloves'];

test('a product answers to a key by its id', () => {
  expect(recommendedProduct([product('Gants', { id: 'gloves' })], 'gloves').name).toBe('Gants');
});

test('a product answers to a key by a tag', () => {
  expect(recommendedProduct([product('Gants', { tags })], 'gloves').name).toBe('Gants');
});

test('a tag that only contains the key does not answer to it', () => {
  expect(
    recommendedProduct([product('Électrodes', { tags: ['aed pads'] })], 'aed'),
  ).toBeUndefined();
});

test('of several products, the cheapest certified one is recommended', () => {
  const products = [
    product('uncertified', { tags, priceEuroCents: 100 }),
    product('dear', { tags, certified: true, priceEuroCents: 900 }),
    product('cheap', { tags, certified: true, priceEuroCents: 300 }),
  ];
  expect(recommendedProduct(products, 'gloves').name).toBe('cheap');
});
