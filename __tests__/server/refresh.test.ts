import { getFirestore, WriteBatch } from 'firebase-admin/firestore';

import { refreshCatalog } from '@/functions/src';

import { runRefresh } from '../logic/refresh/command';
import { geodae, merchant, times } from '../logic/refresh/feeds';
import { setUpFeedServer } from '../logic/refresh/feedServer';

jest.mock('firebase-functions/logger');

const FIRESTORE_EMULATOR_HOST = process.env.FIRESTORE_EMULATOR_HOST;
if (!FIRESTORE_EMULATOR_HOST) throw new Error('These tests need the emulator: npm run test:server');

const LYON = { c_lat_coor1: '45.76', c_long_coor1: '4.84' };
const firestore = getFirestore();
const serve = setUpFeedServer();

beforeEach(clearFirestore);
afterAll(async () => {
  await clearFirestore();
  await firestore.terminate();
});

function clearFirestore() {
  const documents = 'projects/demo-maillon/databases/(default)/documents';
  return fetch(`http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/${documents}`, { method: 'DELETE' });
}

/** Triggers the scheduled function, with its two feeds served on loopback. */
function trigger({ aeds = geodae([{}]), products = merchant([{}]) } = {}) {
  process.env.AED_FEED_URL = serve((response) => response.end(aeds));
  process.env.PRODUCT_FEED_URL = serve((response) => response.end(products));
  return refreshCatalog.run({ scheduleTime: new Date().toISOString() });
}

async function published(collection) {
  const { docs } = await firestore.collection(collection).get();
  return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
}

const idsIn = async (collection) => Object.keys(await published(collection));

test('the scheduled function publishes both collections', async () => {
  await trigger({ aeds: geodae([{ c_dispo_horaires: 'Sa 09:00-12:00' }]) });
  expect(await published('aedTiles')).toMatchObject({
    '488_23': { items: [{ id: '1', hours: { periods: [{ days: [6], from: 540, to: 720 }] } }] },
  });
  expect(await published('products')).toMatchObject({ P1: { priceEuroCents: 2490 } });
});

test('a tile whose devices left the feed disappears', async () => {
  await trigger({ aeds: geodae([{}]) });
  await trigger({ aeds: geodae([LYON]) });
  expect(await idsIn('aedTiles')).toEqual(['457_48']);
});

test('the children of a tile that is no longer split disappear', async () => {
  await trigger({ aeds: geodae(times(1001)) });
  await trigger({ aeds: geodae(times(1000)) });
  expect(await idsIn('aedTiles')).toEqual(['488_23']);
});

test('products that left the feed or sold out disappear', async () => {
  await trigger({ products: merchant(times(3)) });
  await trigger({ products: merchant([{}, { availability: 'out_of_stock' }, { id: 'P9' }]) });
  expect(await idsIn('products')).toEqual(['P1', 'P9']);
});

test('a failed feed fails the run, but the other is published', async () => {
  await expect(trigger({ aeds: '' })).rejects.toThrow('Defibrillators failed: The feed is empty.');
  expect(await idsIn('products')).toEqual(['P1']);
});

test.each([
  ['HTML page', '<html>Maintenance</html>'],
  ['cut off', geodae(times(10, () => LYON)).slice(0, -40)],
  ['Rows read fell by over 20%, from 10 to 7', geodae(times(7))],
  ['Rows kept fell by over 20%, from 10 to 1', geodae([{}, ...times(9, () => ({ c_gid: '' }))])],
  ['1 MiB', geodae([LYON, ...times(1100, () => ({ c_acc_complt: 'Au fond. '.repeat(100) }))])],
])('a feed refused with "%s" leaves the tiles as they were', async (cause, aeds) => {
  await trigger({ aeds: geodae(times(10)) });
  const before = await published('aedTiles');
  await expect(trigger({ aeds })).rejects.toThrow(cause);
  expect(await published('aedTiles')).toEqual(before);
});

test('a fall of exactly 20% is published', async () => {
  await trigger({ products: merchant(times(5)) });
  await trigger({ products: merchant(times(4)) });
  expect(await idsIn('products')).toEqual(['P1', 'P2', 'P3', 'P4']);
});

test('a refused fall is refused again the next day', async () => {
  await trigger({ products: merchant(times(5)) });
  await expect(trigger({ products: merchant(times(2)) })).rejects.toThrow('from 5 to 2');
  await expect(trigger({ products: merchant(times(2)) })).rejects.toThrow('from 5 to 2');
});

test('the command publishes a sharp fall with --accept-drop', async () => {
  await trigger({ aeds: geodae(times(500)) });
  runRefresh(['--aeds', 'dev/feeds/defibrillators.csv', '--accept-drop']);
  expect((await published('aedTiles'))['488_23'].items).toHaveLength(50);
});

test('an interrupted write is mended by the next run', async () => {
  await trigger({ products: merchant([{ id: 'old' }]) });
  const products = merchant(times(450));
  const { commit } = WriteBatch.prototype;
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(trigger({ aeds: '', products })).rejects.toThrow('Products failed: Connection lost');

  await trigger({ products });

  expect(await idsIn('products')).toHaveLength(450);
});
