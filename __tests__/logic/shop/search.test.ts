import { createProductSearch } from '@/src/shop/search';
import { namesOf, product, PRODUCTS } from '../../support/products';

const search = createProductSearch(PRODUCTS);

test.each([
  ['defibrillateur', 'Défibrillateur Cœur'],
  ['PANSEMENTS', 'Pansement d’urgence'],
  ['secours trousse', 'Trousse de secours Maison'],
])('"%s" finds %s', (query, name) => {
  expect(namesOf(search(query, 'all').matches)).toEqual([name]);
});

test('a tag finds its product', () => {
  expect(namesOf(search('hemorragie', 'all').matches)).toEqual(['Garrot']);
});

test('a description is not searched', () => {
  expect(search('famille', 'all').matches).toEqual([]);
});

test('a lone bracket leaves every product', () => {
  expect(search('(', 'all').matches).toHaveLength(8);
});

test('matches outside the active category are counted, not shown', () => {
  expect(search('trousse', 'dressing')).toMatchObject({ matches: [], matchesElsewhere: 3 });
});

test('products come by category, then certified first, then by price', () => {
  const shuffled = [
    product('fourth', { certified: true, priceEuroCents: 1 }),
    product('third', { category: 'kit', priceEuroCents: 2 }),
    product('second', { category: 'kit', certified: true, priceEuroCents: 4 }),
    product('first', { category: 'kit', certified: true, priceEuroCents: 3 }),
  ];
  const { matches } = createProductSearch(shuffled)('', 'all');
  expect(namesOf(matches)).toEqual(['first', 'second', 'third', 'fourth']);
});

test('with no category, a search that finds nothing suggests four certified kits', () => {
  expect(namesOf(search('zzz', 'all').suggestions)).toEqual([
    'Trousse de secours Maison',
    'Trousse Voiture',
    'Trousse Randonnée',
    'Mallette',
  ]);
});

test('suggestions start with the active category, and are topped up to four', () => {
  expect(namesOf(search('zzz', 'dressing').suggestions)).toEqual([
    'Pansement d’urgence',
    'Trousse de secours Maison',
    'Trousse Voiture',
    'Trousse Randonnée',
  ]);
});

test('a catalog of one product suggests it once', () => {
  const { suggestions } = createProductSearch([product('Garrot')])('zzz', 'other');
  expect(namesOf(suggestions)).toEqual(['Garrot']);
});
