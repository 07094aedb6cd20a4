import * as v from 'valibot';
import { boundsHolding, metresBetween, metresToBounds, widen } from '@/src/location/distance';
import { AedSchema, type Aed } from './aed';
import { boundsOf, type Point } from './grid';
import { readTilesAround, type Tile, type TileReader } from './tiles';

export const RADII_METRES = [1000, 3000, 10_000] as const;

export interface NearbyAed {
  aed: Aed;
  metres: number;
}

interface Dates {
  /** When the server made the oldest tile that was read. */
  updatedAt?: string;
  /** When the oldest stored copy that served was fetched. Absent when all is fresh. */
  storedAt?: string;
}

export interface Found extends Dates {
  status: 'found';
  /** Nearest first. */
  devices: NearbyAed[];
  radius: number;
  /** Part of the circle couldn't be read, so a nearer device may be missing. */
  partial: boolean;
}

export type SearchResult = Found | ({ status: 'none' } & Dates) | { status: 'unreadable' };

/** The devices within the smallest radius that holds any. */
export async function searchAeds(position: Point, reader: TileReader): Promise<SearchResult> {
  const read = readingOnce(reader);
  let nothing: SearchResult = { status: 'unreadable' };
  for (const radius of RADII_METRES) {
    const { tiles, unread } = await readTilesAround(position, radius, read);
    const devices = devicesWithin(radius, position, tiles);
    const partial = unread.some((cell) => metresToBounds(position, boundsOf(cell)) <= radius);
    if (devices.length > 0) return { status: 'found', devices, radius, partial, ...datesOf(tiles) };
    nothing = partial ? { status: 'unreadable' } : { status: 'none', ...datesOf(tiles) };
  }
  return nothing;
}

/** Each radius covers the tiles of the one before. */
function readingOnce(reader: TileReader): TileReader {
  const reads = new Map<string, Promise<Tile>>();
  return (id) => {
    const read = reads.get(id) ?? reader(id);
    reads.set(id, read);
    return read;
  };
}

/** Validating a record costs far more than placing it, so only those in range are validated. */
function devicesWithin(radius: number, position: Point, tiles: Tile[]): NearbyAed[] {
  const { south, west, north, east } = widen(boundsHolding([position]), radius);
  const devices: NearbyAed[] = [];
  for (const { items } of tiles) {
    for (const item of items) {
      if (!isPoint(item)) continue;
      if (item.lat < south || item.lat > north || item.lon < west || item.lon > east) continue;
      const metres = metresBetween(position, item);
      if (metres > radius) continue;
      const record = v.safeParse(AedSchema, item);
      if (record.success) devices.push({ aed: record.output, metres });
    }
  }
  return devices.sort((a, b) => a.metres - b.metres);
}

function isPoint(item: unknown): item is Point {
  const point = item as Partial<Point> | null;
  return typeof point?.lat === 'number' && typeof point.lon === 'number';
}

function datesOf(tiles: Tile[]): Dates {
  return {
    updatedAt: tiles.flatMap((tile) => tile.updatedAt ?? []).sort()[0],
    storedAt: tiles.flatMap((tile) => (tile.stored ? tile.fetchedAt : [])).sort()[0],
  };
}
