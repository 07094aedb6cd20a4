import { merchant, productFrom, readShop } from './feeds';

test('an item becomes a product', async () => {
  expect(await productFrom({ product_type: 'Secours > Trousses', brand: 'Exemple' })).toEqual({
    id: 'P1',
    name: 'Trousse de secours',
    category: 'kit',
    description: 'Pour la maison, la voiture',
    priceEuroCents: 2490,
    imageUrl: 'https://shop.example/trousse.jpg',
    pageUrl: 'https://shop.example/trousse',
    certified: false,
    tags: ['Secours', 'Trousses', 'Exemple'],
  });
});

test.each([
  [{ id: '' }, 'no usable id'],
  [{ id: 'P1' }, 'repeated id'],
  [{ title: '<br>' }, 'no title'],
  [{ price: '24.00 USD' }, 'no clear price in euros'],
  [{ price: '24.00' }, 'no clear price in euros'],
  [{ price: '0.00 EUR' }, 'no clear price in euros'],
  [{ price: '-5 EUR' }, 'no clear price in euros'],
  [{ price: '1.290 EUR' }, 'no clear price in euros'],
  [{ link: 'http://shop.example/trousse' }, 'no https link'],
  [{ link: 'javascript:alert(1)' }, 'no https link'],
  [{ link: 'https://shop.example@other.example/' }, 'no https link'],
  [{ availability: 'Out of stock' }, 'not in stock'],
])('an item with %j is dropped as "%s"', async (change, reason) => {
  const { tally } = await readShop(merchant([{}, change]));
  expect(tally).toEqual({ read: 2, kept: 1, dropped: { [reason]: 1 } });
});

test.each([
  ['12.9 EUR', 1290],
  ['19.99 eur', 1999],
  ['169,00 EUR', 16900],
  ['80 EUR', 8000],
  ['€6.99', 699],
  ['1\u202f299,00 €', 129900],
  ['1,299.00 EUR', 129900],
  ['1.299,00 EUR', 129900],
])('"%s" is %i cents', async (price, cents) => {
  expect((await productFrom({ price })).priceEuroCents).toBe(cents);
});

test.each([
  ['19.90 EUR', '', 1990],
  ['19.90 EUR', '2027-03-10T05:00+0200/2027-03-20T23:59+0200', 1990],
  ['19.90 EUR', '2027-03-01/2027-03-10', 1990],
  ['19.90 EUR', '2027-03-01/2027-03-09', 2490],
  ['19.90 EUR', '2027-04-01/2027-04-09', 2490],
  ['19.90 EUR', 'bientôt', 2490],
  ['29.90 EUR', '', 2490],
  ['EUR', '', 2490],
])('on 10 March, a sale at "%s" dated "%s" gives %i cents', async (sale_price, dates, cents) => {
  const product = await productFrom({ sale_price, sale_price_effective_date: dates });
  expect(product.priceEuroCents).toBe(cents);
});

test.each([
  [{ title: 'Famille', google_product_category: '510' }, 'kit'],
  [{ title: 'Assortiment', google_product_category: '509' }, 'dressing'],
  [{ title: 'Cardio 3000', product_type: 'Secours > Défibrillateurs' }, 'defibrillator'],
  [{ title: 'DÉFIBRILLATEUR avec électrodes' }, 'defibrillator'],
  [{ title: 'Électrodes pour défibrillateur', product_type: 'Défibrillateurs' }, 'other'],
  [{ title: 'Rasoir pour défibrillateur' }, 'other'],
  [{ title: 'Pansements pour trousse de secours' }, 'dressing'],
  [{ title: 'Kit de premiers secours avec pansements' }, 'kit'],
  [{ title: 'Couverture de survie' }, 'other'],
])('%j is in the category "%s"', async (change, category) => {
  expect((await productFrom(change)).category).toBe(category);
});

test.each([
  [{ custom_label_0: 'Certified' }, true],
  [{ custom_label_0: 'not certified' }, false],
  [{ title: 'Trousse certifiée', description: 'certified', certification: 'CE' }, false],
])('%j gives certified %s', async (change, certified) => {
  expect((await productFrom(change)).certified).toBe(certified);
});

test('a run counts the kits that are certified', async () => {
  const certified = { custom_label_0: 'certified' };
  const { remarks } = await readShop(merchant([certified, { ...certified, title: 'Garrot' }, {}]));
  expect(remarks).toEqual(['Certified kits: 1.']);
});

test('each product key becomes its own tag', async () => {
  const product = await productFrom({ custom_label_1: 'gloves, Face-Shield' });
  expect(product.tags).toEqual(['gloves', 'face-shield']);
});

test('a description loses its markup and keeps its paragraphs', async () => {
  const description = '<h2>Gaze &#8211; 4&Prime;</h2><script>x()</script><p>Plaies < 5 cm</p>';
  expect((await productFrom({ description })).description).toBe('Gaze – 4″\nPlaies < 5 cm');
});

test('a photo that is not https is left out', async () => {
  expect((await productFrom({ image_link: 'http://shop.example/a.jpg' })).imageUrl).toBe('');
});

test.each([
  ['007', '007'],
  ['KIT/1', 'KIT%2F1'],
  ['..', '%2E.'],
  ['__kit__', '%5F_kit__'],
])('the product "%s" is stored as the document "%s"', async (id, documentId) => {
  const { documents } = await readShop(merchant([{ id }]));
  expect(documents).toMatchObject([{ id: documentId, data: { id } }]);
});
