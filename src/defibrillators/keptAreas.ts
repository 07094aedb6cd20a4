import * as v from 'valibot';
import type { Storage } from '@/src/services/storage';
import { boundsOf, cellAt, CHILD_SIZE, type Point } from './grid';
import type { CacheEntry } from './tileCache';

export const PLACES = ['home', 'work'] as const;
export const KEPT_RADIUS_METRES = 3000;

const AREAS_KEY = 'maillon.aed.areas';
const OLD_AFTER_MS = 14 * 24 * 60 * 60_000;

const AreaSchema = v.object({
  place: v.picklist(PLACES),
  /** The middle of the user's smallest cell: the position itself is never stored. */
  centre: v.object({ lat: v.number(), lon: v.number() }),
  tileIds: v.array(v.string()),
});
const AreasSchema = v.pipe(v.string(), v.parseJson(), v.array(AreaSchema));

export type KeptArea = v.InferOutput<typeof AreaSchema>;
export type Place = KeptArea['place'];

export async function readAreas(storage: Storage): Promise<KeptArea[]> {
  const areas = v.safeParse(AreasSchema, await storage.getItem(AREAS_KEY));
  return areas.success ? areas.output : [];
}

export function writeAreas(storage: Storage, areas: KeptArea[]): Promise<void> {
  return areas.length > 0
    ? storage.setItem(AREAS_KEY, JSON.stringify(areas))
    : storage.removeItem(AREAS_KEY);
}

export function tileIdsOf(areas: KeptArea[]): Set<string> {
  return new Set(areas.flatMap((area) => area.tileIds));
}

export function cellCentre(position: Point): Point {
  const { south, west, north, east } = boundsOf(cellAt(position, CHILD_SIZE));
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** When the area's oldest tile was fetched. Undefined when one is missing. */
export function areaFetchedAt({ tileIds }: KeptArea, stored: CacheEntry[]): string | undefined {
  const dates = stored.filter(({ id }) => tileIds.includes(id)).map((entry) => entry.fetchedAt);
  return dates.length === tileIds.length ? dates.sort()[0] : undefined;
}

export function needsRefresh(area: KeptArea, stored: CacheEntry[], now: number): boolean {
  const fetchedAt = areaFetchedAt(area, stored);
  return fetchedAt === undefined || now - Date.parse(fetchedAt) > OLD_AFTER_MS;
}
