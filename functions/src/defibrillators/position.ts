import type { Bounds, Point } from '@/src/defibrillators/grid';

import type { GeodaeRow } from './columns';

const FRANCE: (Bounds & { name: string })[] = [
  { name: 'Mainland and Corsica', south: 41.3, north: 51.15, west: -5.2, east: 9.6 },
  { name: 'Réunion', south: -21.4, north: -20.85, west: 55.2, east: 55.85 },
  { name: 'Guyane', south: 2.1, north: 5.8, west: -54.65, east: -51.6 },
  { name: 'Guadeloupe', south: 15.8, north: 16.55, west: -61.85, east: -60.95 },
  { name: 'Mayotte', south: -13.05, north: -12.6, west: 45, east: 45.35 },
  { name: 'Martinique', south: 14.35, north: 14.9, west: -61.25, east: -60.8 },
  { name: 'Saint-Pierre-et-Miquelon', south: 46.7, north: 47.15, west: -56.45, east: -56.1 },
  { name: 'Saint-Martin, Saint-Barthélemy', south: 17.85, north: 18.15, west: -63.2, east: -62.75 },
  { name: 'New Caledonia', south: -23, north: -19.5, west: 163.5, east: 168.2 },
  { name: 'French Polynesia', south: -28, north: -7.8, west: -154.8, east: -134.4 },
  { name: 'Wallis and Futuna', south: -14.4, north: -13.15, west: -178.25, east: -176.1 },
];

const POSTCODES_ON_A_FALSE_POINT = 5;

export function readPosition(row: GeodaeRow): Point | undefined {
  const lat = readDegrees(row('c_lat_coor1'));
  const lon = readDegrees(row('c_long_coor1'));
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Keeps six decimals, the grid's own precision: about 10 cm. */
function readDegrees(cell: string): number | undefined {
  const degrees = Number(cell.replace(',', '.').replace('−', '-'));
  return cell !== '' && Number.isFinite(degrees) ? Math.round(degrees * 1e6) / 1e6 : undefined;
}

export function isInFrance({ lat, lon }: Point): boolean {
  return FRANCE.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
}

/**
 * Finds the points where a geocoder put the addresses that it couldn't place: no real spot has
 * five postcodes.
 */
export class FalsePoints {
  private readonly postcodesByPoint = new Map<number, string[]>();

  note(point: Point, postcode: string): void {
    if (postcode === '') return;
    const key = keyOf(point);
    const postcodes = this.postcodesByPoint.get(key);
    if (postcodes === undefined) {
      this.postcodesByPoint.set(key, [postcode]);
    } else if (postcodes.length < POSTCODES_ON_A_FALSE_POINT && !postcodes.includes(postcode)) {
      postcodes.push(postcode);
    }
  }

  has(point: Point): boolean {
    return this.postcodesByPoint.get(keyOf(point))?.length === POSTCODES_ON_A_FALSE_POINT;
  }
}

/** A number is much quicker to look up than a text. Only points 100° apart could share one. */
function keyOf({ lat, lon }: Point): number {
  return Math.round(lat * 1e6) * 1e8 + Math.round(lon * 1e6);
}
