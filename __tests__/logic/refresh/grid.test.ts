import * as fc from 'fast-check';

import {
  boundsOf,
  cellAt,
  cellsCovering,
  CHILD_SIZE,
  childrenOf,
  TILE_SIZE,
  tileId,
} from '@/src/defibrillators/grid';

test.each([
  [48.8584, 2.347, '488_23', '488_23_9'],
  [48.8, 2.3, '488_23', '488_23_0'],
  [48.799999, 2.299999, '487_22', '487_22_15'],
  [44.84, -0.01, '448_-1', '448_-1_7'],
  [-20.88, 55.45, '-209_554', '-209_554_2'],
])('%d, %d is in tile %s and child %s', (lat, lon, tile, child) => {
  expect(tileId(cellAt({ lat, lon }, TILE_SIZE))).toBe(tile);
  expect(tileId(cellAt({ lat, lon }, CHILD_SIZE))).toBe(child);
});

test('a tile west of Greenwich has the bounds around its position', () => {
  const tile = cellAt({ lat: 44.84, lon: -0.57 }, TILE_SIZE);
  expect(boundsOf(tile)).toEqual({ south: 44.8, west: -0.6, north: 44.9, east: -0.5 });
});

test('a rectangle over a corner touches four tiles', () => {
  const cells = cellsCovering({ south: 45.09, west: -0.01, north: 45.11, east: 0.01 }, TILE_SIZE);
  expect(cells.map(tileId)).toEqual(['450_-1', '450_0', '451_-1', '451_0']);
});

test("a position's smallest cell is always a child of its tile", () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (point) => {
      expect(childrenOf(cellAt(point, TILE_SIZE))).toContainEqual(cellAt(point, CHILD_SIZE));
    }),
    { seed: 1 },
  );
});
