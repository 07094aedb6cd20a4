import { CHATELET } from '@/dev/standIns/location';
import { searchAeds } from '@/src/defibrillators/search';
import { downloadTile } from '@/src/defibrillators/tiles';
import { aed, catalogOf } from '../../support/aeds';

function search(catalog, { from = CHATELET, failing = [] } = {}) {
  return searchAeds(from, async (id) => {
    if (failing.includes(id)) throw new Error('Unreachable');
    return downloadTile(catalog, id, new Date());
  });
}

const names = (result) => result.devices.map((device) => device.aed.name);

test('devices come nearest first, and only those within 1 km', async () => {
  const result = await search(catalogOf([aed('Far', 1010), aed('Edge', 990), aed('Near', -50)]));
  expect(names(result)).toEqual(['Near', 'Edge']);
});

test.each([
  [900, 1000],
  [1100, 3000],
  [5000, 10_000],
])('a device %i m away is found at a radius of %i m', async (metres, radius) => {
  expect(await search(catalogOf([aed('Town hall', metres)]))).toMatchObject({
    status: 'found',
    radius,
    partial: false,
  });
});

test('nothing within 10 km is reported as none', async () => {
  expect((await search(catalogOf([aed('Too far', 10_100)]))).status).toBe('none');
});

test('an area with an unread tile is never reported as having none', async () => {
  expect(await search(catalogOf([]), { failing: ['489_23'] })).toEqual({ status: 'unreadable' });
});

test('a list is partial when a tile in range could not be read', async () => {
  const result = await search(catalogOf([aed('Next tile', 6000)]), { failing: ['488_23'] });
  expect(result).toMatchObject({ status: 'found', partial: true });
});

test('an unread tile beyond the radius leaves the list whole', async () => {
  const from = { lat: 48.88, lon: 2.347 };
  const result = await search(catalogOf([aed('Here', 0, from)]), { from, failing: ['489_23'] });
  expect(result).toMatchObject({ status: 'found', partial: false });
});

test('a malformed record loses only itself', async () => {
  const catalog = catalogOf([aed('Sound', 100)]);
  catalog.tiles.get('488_23').items.push(null, 'text', aed('', 20), aed('Lost', 0, { lat: NaN }));
  expect(names(await search(catalog))).toEqual(['Sound']);
});

test('a malformed tile counts as unread, not as empty', async () => {
  const catalog = catalogOf([]);
  catalog.tiles.set('488_23', { items: 'none' });
  expect(await search(catalog)).toEqual({ status: 'unreadable' });
});

test('widening reads no tile twice', async () => {
  const catalog = catalogOf([]);
  await search(catalog);
  expect(catalog.requests).toEqual([...new Set(catalog.requests)]);
});
