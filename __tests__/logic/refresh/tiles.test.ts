import { storedSize } from '@/functions/src/documentSize';

import { geodae, readTiles, times } from './feeds';

async function tilesOf(changes) {
  const { documents } = await readTiles(geodae(changes));
  return documents.map(({ id, data }) => ({ id, devices: data.items.length, split: data.split }));
}

test('each device goes to the tile of its position', async () => {
  expect(await tilesOf([{}, {}, { c_lat_coor1: '44.84', c_long_coor1: '-0.57' }])).toEqual([
    { id: '488_23', devices: 2, split: false },
    { id: '448_-6', devices: 1, split: false },
  ]);
});

test('a tile of 1,000 devices stays whole', async () => {
  expect(await tilesOf(times(1000))).toEqual([{ id: '488_23', devices: 1000, split: false }]);
});

test('a denser tile is split, its children coming before it', async () => {
  expect(await tilesOf([...times(1000), { c_lat_coor1: '48.8', c_long_coor1: '2.3' }])).toEqual([
    { id: '488_23_9', devices: 1000, split: false },
    { id: '488_23_0', devices: 1, split: false },
    { id: '488_23', devices: 0, split: true },
  ]);
});

test('a tile carries the time of the run', async () => {
  const { documents } = await readTiles(geodae([{}]));
  expect(documents[0].data.updatedAt).toBe('2027-03-10T03:30:00.000Z');
});

test('a document is measured in bytes, with its field names and 32 for each map', () => {
  expect(storedSize({ items: [{ name: 'é', lat: 1, indoor: true }] })).toBe(98);
});
