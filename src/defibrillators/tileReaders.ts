import { withTimeLimit } from '@/src/time/withTimeLimit';
import { readAreas, tileIdsOf } from './keptAreas';
import { readStoredTile, storeTiles } from './tileCache';
import { downloadTile, type Tile, type TileReader } from './tiles';
import { inTurn, TILE_QUERY, type TileSources } from './tileSources';

const NETWORK_LIMIT_MS = 8000;
const STORAGE_LIMIT_MS = 2000;
/** Someone who walks searches again and again, and downloads each tile once. */
const IN_MEMORY_MS = 10 * 60_000;

/** Reads what the phone already has. */
export function localReader({ memory, storage }: TileSources): TileReader {
  return async (id) =>
    memory.getQueryData<Tile>([TILE_QUERY, id]) ??
    withTimeLimit(readStoredTile(storage, id), STORAGE_LIMIT_MS);
}

/**
 * Reads the catalog, and the phone's copy of any tile that doesn't come. Make one for each search:
 * all of its reads share one time limit.
 */
export function networkReader(sources: TileSources): TileReader {
  const deadline = Date.now() + NETWORK_LIMIT_MS;
  const readLocal = localReader(sources);
  return (id) => {
    const timeLeft = deadline - Date.now();
    if (timeLeft <= 0) return readLocal(id);
    const download = sources.memory.fetchQuery({
      queryKey: [TILE_QUERY, id],
      queryFn: () => withTimeLimit(downloadAndStore(sources, id), timeLeft),
      staleTime: IN_MEMORY_MS,
      gcTime: IN_MEMORY_MS,
    });
    return download.catch(() => readLocal(id));
  };
}

async function downloadAndStore(sources: TileSources, id: string): Promise<Tile> {
  const { catalog, storage } = sources;
  const tile = await downloadTile(catalog, id, new Date());
  const store = async (): Promise<void> =>
    storeTiles(storage, [tile], tileIdsOf(await readAreas(storage)));
  // A search neither waits for storage nor fails with it.
  inTurn(sources, store).catch(() => undefined);
  return tile;
}
