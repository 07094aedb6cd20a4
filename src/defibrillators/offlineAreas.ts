/** What can be done with the areas kept offline. */
import { withTimeLimit } from '@/src/time/withTimeLimit';
import type { Point } from './grid';
import {
  cellCentre,
  KEPT_RADIUS_METRES,
  needsRefresh,
  readAreas,
  tileIdsOf,
  writeAreas,
  type KeptArea,
  type Place,
} from './keptAreas';
import { eraseTiles, listStoredTiles, storeTiles } from './tileCache';
import { downloadTile, readTilesAround, type Tile } from './tiles';
import { inTurn, TILE_QUERY, type TileSources } from './tileSources';

/** Longer than a search gets: nobody is in danger, and a city is a large download. */
const DOWNLOAD_LIMIT_MS = 30_000;

interface Download {
  area: KeptArea;
  tiles: Tile[];
}

/** Replaces the area kept for `place`. A download that fails changes nothing. */
export async function keepArea(sources: TileSources, place: Place, position: Point): Promise<void> {
  const download = await downloadArea(sources, place, cellCentre(position));
  await inTurn(sources, () => storeArea(sources, download));
}

export async function refreshOldAreas(sources: TileSources, now: number): Promise<void> {
  for (const area of await readAreas(sources.storage)) {
    if (!needsRefresh(area, await listStoredTiles(sources.storage), now)) continue;
    const download = await downloadArea(sources, area.place, area.centre);
    await inTurn(sources, async () => {
      // The user may have moved or removed the area during the download.
      const areas = await readAreas(sources.storage);
      if (areas.some((other) => isSameArea(other, area))) await storeArea(sources, download);
    });
  }
}

export function removeArea(sources: TileSources, place: Place): Promise<void> {
  return inTurn(sources, async () =>
    writeAreas(sources.storage, await areasExcept(sources, place)),
  );
}

export function eraseOfflineData(sources: TileSources): Promise<void> {
  sources.memory.removeQueries({ queryKey: [TILE_QUERY] });
  return inTurn(sources, async () => {
    await writeAreas(sources.storage, []);
    await eraseTiles(sources.storage);
  });
}

async function downloadArea(
  { catalog }: TileSources,
  place: Place,
  centre: Point,
): Promise<Download> {
  const reading = readTilesAround(centre, KEPT_RADIUS_METRES, (id) =>
    downloadTile(catalog, id, new Date()),
  );
  const { tiles, unread } = await withTimeLimit(reading, DOWNLOAD_LIMIT_MS);
  if (unread.length > 0) throw new Error('Part of the area could not be downloaded.');
  return { area: { place, centre, tileIds: tiles.map(({ id }) => id) }, tiles };
}

async function storeArea(sources: TileSources, { area, tiles }: Download): Promise<void> {
  const areas = [...(await areasExcept(sources, area.place)), area];
  await storeTiles(sources.storage, tiles, tileIdsOf(areas));
  await writeAreas(sources.storage, areas);
}

async function areasExcept({ storage }: TileSources, place: Place): Promise<KeptArea[]> {
  return (await readAreas(storage)).filter((area) => area.place !== place);
}

function isSameArea(a: KeptArea, b: KeptArea): boolean {
  return a.place === b.place && a.centre.lat === b.centre.lat && a.centre.lon === b.centre.lon;
}
