import * as fc from 'fast-check';
import { searchAeds } from '@/src/defibrillators/search';
import { downloadTile, readTilesAround } from '@/src/defibrillators/tiles';
import { metresBetween } from '@/src/location/distance';
import { aed, catalogOf } from '../../support/aeds';

const SEEDED = { seed: 15, numRuns: 150 };

/** Corners where four tiles meet, in micro-degrees. */
const CORNERS = [
  ['in Paris', [48_900_000, 2_300_000]],
  ['on the Greenwich meridian', [45_000_000, 0]],
  ['west of Greenwich', [16_200_000, -61_500_000]],
  ['south of the equator', [-20_900_000, 55_500_000]],
];

/** On the border of a cell, or a hair to either side of it. */
const atBorder = fc
  .tuple(fc.integer({ min: -4, max: 4 }), fc.integer({ min: -1, max: 1 }))
  .map(([cells, hair]) => cells * 25_000 + hair);
const within = (limit) => fc.noBias(fc.integer({ min: -limit, max: limit }));
const offset = fc.oneof(atBorder, within(12_000), within(120_000));

const pointNear = ([lat, lon], offsets = offset) =>
  fc
    .tuple(offsets, offsets)
    .map(([north, east]) => ({ lat: (lat + north) / 1e6, lon: (lon + east) / 1e6 }));

function bruteForce(position, devices) {
  const distances = devices.map((device) => metresBetween(position, device)).sort((a, b) => a - b);
  const radius = [1000, 3000, 10_000].find((metres) => distances[0] <= metres);
  return distances.filter((metres) => metres <= radius);
}

async function expectBruteForceResult(position, points) {
  const catalog = catalogOf(points.map((point, index) => aed(`Device ${index}`, 0, point)));
  const { devices = [] } = await searchAeds(position, (id) =>
    downloadTile(catalog, id, new Date()),
  );
  expect(devices.map(({ metres }) => metres)).toEqual(bruteForce(position, points));
}

async function tilesAskedFor(position, radius) {
  const asked = [];
  await readTilesAround(position, radius, async (id) => {
    asked.push(id);
    const isParent = id.split('_').length === 2;
    return { id, items: [], split: isParent };
  });
  return asked;
}

describe.each(CORNERS)('%s', (_place, corner) => {
  const point = pointNear(corner);

  test('the search finds what measuring every device finds', async () => {
    await fc.assert(
      fc.asyncProperty(
        point,
        fc.array(point, { maxLength: 40, size: 'max' }),
        expectBruteForceResult,
      ),
      SEEDED,
    );
  });

  test('it does so too when a crowd of devices has split a tile', async () => {
    const crowded = fc
      .tuple(point, fc.array(point, { minLength: 30 }))
      .map(([spot, others]) => [...Array(1001).fill(spot), ...others]);
    await fc.assert(fc.asyncProperty(point, crowded, expectBruteForceResult), SEEDED);
  });

  test('two positions in one smallest cell ask for the same tiles, in the same order', async () => {
    const inCell = pointNear(corner, fc.integer({ min: 0, max: 24_999 }));
    await fc.assert(
      fc.asyncProperty(
        inCell,
        inCell,
        fc.constantFrom(1000, 3000, 10_000),
        async (a, b, radius) => {
          expect(await tilesAskedFor(a, radius)).toEqual(await tilesAskedFor(b, radius));
        },
      ),
      SEEDED,
    );
  });
});
