import { createStorageStandIn } from '@/dev/standIns/storage';
import { eraseTiles, readStoredTile, storeTiles } from '@/src/defibrillators/tileCache';

let storage;
beforeEach(() => {
  storage = createStorageStandIn();
});

/** Stores tiles of 1.2 MB a day apart, so that three fit. Each "é" takes two bytes. */
async function storeInOrder(ids, keptIds = []) {
  for (const [index, id] of ids.entries()) {
    const fetchedAt = new Date(2027, 0, index + 1).toISOString();
    await storeTiles(
      storage,
      [{ id, fetchedAt, split: false, items: ['é'.repeat(600_000)] }],
      new Set(keptIds),
    );
  }
}

const storedIds = () =>
  [...storage.items.keys()].flatMap((key) => key.split('maillon.aed.tile.')[1] ?? []).sort();

test('past 4 MB, the oldest tiles go', async () => {
  await storeInOrder(['a', 'b', 'c', 'd', 'e']);
  expect(storedIds()).toEqual(['c', 'd', 'e']);
});

test('a kept tile outlasts newer ones', async () => {
  await storeInOrder(['a', 'b', 'c', 'd', 'e'], ['a']);
  expect(storedIds()).toEqual(['a', 'd', 'e']);
});

test('even kept tiles go rather than pass 4 MB', async () => {
  await storeInOrder(['a', 'b', 'c', 'd'], ['a', 'b', 'c', 'd']);
  expect(storedIds()).toEqual(['b', 'c', 'd']);
});

test('a tile stored again counts once', async () => {
  await storeInOrder(['a', 'b', 'c', 'c']);
  expect(storedIds()).toEqual(['a', 'b', 'c']);
});

test('tiles that a damaged index no longer counts are dropped', async () => {
  await storeInOrder(['a', 'b', 'c']);
  storage.items.set('maillon.aed.index', '[{"id":');
  await storeInOrder(['d']);
  expect(storedIds()).toEqual(['d']);
});

test('a damaged tile is unreadable, not empty', async () => {
  storage.items.set('maillon.aed.tile.a', '{"items":[');
  await expect(readStoredTile(storage, 'a')).rejects.toThrow('Invalid JSON');
});

test('erasing leaves what is not the cache', async () => {
  storage.items.set('maillon.progress', '{}');
  await storeInOrder(['a']);
  await eraseTiles(storage);
  expect([...storage.items.keys()]).toEqual(['maillon.progress']);
});
