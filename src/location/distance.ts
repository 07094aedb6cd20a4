import type { Bounds, Point } from '@/src/defibrillators/grid';

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** The straight-line distance, by the haversine formula. */
export function metresBetween(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(northward ** 2 + narrowing * eastward ** 2));
}

export function boundsHolding(points: Point[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}

/** A rectangle that holds everything within `metres` of `bounds`. */
export function widen(bounds: Bounds, metres: number): Bounds {
  const latMargin = metres / METRES_PER_DEGREE;
  const south = bounds.south - latMargin;
  const north = bounds.north + latMargin;
  // A degree of longitude is shortest on the side nearest the pole.
  const furthestLat = Math.max(Math.abs(south), Math.abs(north));
  const lonMargin = latMargin / Math.cos(furthestLat * RADIANS_PER_DEGREE);
  return { south, north, west: bounds.west - lonMargin, east: bounds.east + lonMargin };
}

/** How far `point` is from the nearest edge of `bounds`, or zero inside them. */
export function metresToBounds(point: Point, { south, west, north, east }: Bounds): number {
  return metresBetween(point, {
    lat: Math.min(Math.max(point.lat, south), north),
    lon: Math.min(Math.max(point.lon, west), east),
  });
}
