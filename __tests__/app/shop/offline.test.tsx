import { screen } from '@testing-library/react-native';
import { openTab, relaunch, tap, wait } from '../../support/app';
import { product } from '../../support/products';
import {
  openShop,
  phoneWithShop,
  pullToRefresh,
  setOnline,
  shownProducts,
} from '../../support/shop';

const UNREACHABLE = 'The shop can’t be reached. Products and prices from 6 January 2027.';
const HOURS_AGO_25 = '2027-01-06T12:30:00.000Z';
const HOURS_AGO_23 = '2027-01-06T14:30:00.000Z';

/** The phone has stored "Old", and the server now has "New". */
function phoneWithCopy({ fetchedAt = HOURS_AGO_25, abridged = false, health = 'working' } = {}) {
  const phone = phoneWithShop([product('New')]);
  const copy = { fetchedAt, abridged, products: [product('Old')] };
  phone.storage.items.set('maillon.products', JSON.stringify(copy));
  phone.catalog.health = health;
  return phone;
}

test('offline, the catalog of the last visit shows under a banner', async () => {
  const phone = await openShop();
  await setOnline(phone, false);
  await relaunch(phone);
  await openTab('Shop');
  expect(screen.getByText('Offline. Products and prices from 7 January 2027.')).toBeOnTheScreen();
  expect(shownProducts()).toHaveLength(8);
});

test('the stored catalog shows without waiting for the server', async () => {
  await openShop(phoneWithCopy({ health: 'hanging' }));
  expect(shownProducts()).toEqual(['Old']);
});

test('the banner shows once the server has taken 8 s', async () => {
  await openShop(phoneWithCopy({ health: 'hanging' }));
  await wait(7500);
  expect(screen.queryByText(UNREACHABLE)).not.toBeOnTheScreen();
  await wait(600);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

test('the banner shows when the read is refused', async () => {
  await openShop(phoneWithCopy({ health: 'failing' }));
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

test('a retry that works removes the banner', async () => {
  const phone = await openShop(phoneWithCopy({ health: 'failing' }));
  phone.catalog.health = 'working';
  await tap('Retry');
  expect(screen.queryByText(/can’t be reached/)).not.toBeOnTheScreen();
});

test('a refused read is not repeated while the shop stays open', async () => {
  const phone = await openShop(phoneWithCopy({ health: 'failing' }));
  await wait(180_000);
  expect(phone.catalog.requests).toEqual(['products']);
});

test.each([
  ['is refused', { health: 'failing' }],
  ['comes back empty', { products: [] }],
  ['has only malformed products', { products: [{ name: 'New' }] }],
])('a read that %s leaves the stored copy as it was', async (_, server) => {
  const phone = phoneWithCopy();
  const before = phone.storage.items.get('maillon.products');
  Object.assign(phone.catalog, server);
  await openShop(phone);
  expect(phone.storage.items.get('maillon.products')).toBe(before);
});

test('a malformed product loses only itself', async () => {
  const insecure = product('Gants', { pageUrl: 'http://seller.example/' });
  await openShop(phoneWithShop([insecure, product('Garrot')]));
  expect(shownProducts()).toEqual(['Garrot']);
});

test('a copy under a day old is not fetched again', async () => {
  const phone = await openShop(phoneWithCopy({ fetchedAt: HOURS_AGO_23 }));
  expect(phone.catalog.requests).toEqual([]);
});

test.each([
  ['over a day old', HOURS_AGO_25],
  ['dated next year by a wrong clock', '2028-01-07T12:00:00.000Z'],
])('a copy %s is replaced', async (_, fetchedAt) => {
  await openShop(phoneWithCopy({ fetchedAt }));
  expect(shownProducts()).toEqual(['New']);
});

test('moving around the app fetches the catalog once', async () => {
  const phone = await openShop();
  await tap(/Garrot/);
  await tap('Back');
  await openTab('Guides');
  await tap(/Severe bleeding/);
  expect(phone.catalog.requests).toEqual(['products']);
});

test('pulling to refresh replaces a recent copy', async () => {
  await openShop(phoneWithCopy({ fetchedAt: HOURS_AGO_23 }));
  await pullToRefresh();
  expect(shownProducts()).toEqual(['New']);
});

test('a pull that failed offline is made good when the network returns', async () => {
  const phone = await openShop(phoneWithCopy({ fetchedAt: HOURS_AGO_23, health: 'failing' }));
  await setOnline(phone, false);
  await pullToRefresh();
  phone.catalog.health = 'working';
  await setOnline(phone, true);
  expect(shownProducts()).toEqual(['New']);
});

test('an abridged copy offers to load the whole catalog', async () => {
  await openShop(phoneWithCopy({ fetchedAt: HOURS_AGO_23, abridged: true }));
  await tap('Load it all');
  expect(shownProducts()).toEqual(['New']);
});

test('a product that leaves the catalog while it is open says so', async () => {
  const phone = phoneWithCopy();
  phone.network.setOnline(false);
  phone.catalog.health = 'failing';
  await openShop(phone);
  await tap(/Old/);
  phone.catalog.health = 'working';
  await setOnline(phone, true);
  expect(screen.getByText('This product is no longer offered')).toBeOnTheScreen();
});

test('offline with no copy, the shop fills when the network returns', async () => {
  const phone = phoneWithShop();
  phone.network.setOnline(false);
  await openShop(phone);
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  await setOnline(phone, true);
  expect(shownProducts()).toHaveLength(8);
});

test('refused with no copy, Retry loads the shop', async () => {
  const phone = phoneWithShop();
  phone.catalog.health = 'failing';
  await openShop(phone);
  phone.catalog.health = 'working';
  await tap('Retry');
  expect(shownProducts()).toHaveLength(8);
});

test('a copy that can’t be stored is still shown', async () => {
  const phone = await openShop(phoneWithCopy({ fetchedAt: HOURS_AGO_23 }));
  phone.storage.health = 'failing';
  await pullToRefresh();
  expect(shownProducts()).toEqual(['New']);
});
