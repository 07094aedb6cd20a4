/** The tiles in storage. A change reads and then rewrites the index: make one at a time. */
import * as v from 'valibot';
import type { Storage } from '@/src/services/storage';
import type { Tile } from './tiles';

/** Android gives the app 6 MB in all, and progress must always find room. */
export const MAX_CACHE_BYTES = 4_000_000;
/** Counted with each tile, for its key and its mentions in the index and the kept areas. */
const OVERHEAD_BYTES = 200;

const INDEX_KEY = 'maillon.aed.index';
const TILE_PREFIX = 'maillon.aed.tile.';

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

const StoredTileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    fetchedAt: TimestampSchema,
    updatedAt: v.optional(TimestampSchema),
    split: v.boolean(),
    // Unlike `v.array`, this doesn't walk through the items.
    items: v.custom<unknown[]>(Array.isArray),
  }),
);

const EntrySchema = v.object({ id: v.string(), fetchedAt: TimestampSchema, bytes: v.number() });
const IndexSchema = v.pipe(v.string(), v.parseJson(), v.array(EntrySchema));

export type CacheEntry = v.InferOutput<typeof EntrySchema>;

/** Rejects when the tile is missing or damaged. */
export async function readStoredTile(storage: Storage, id: string): Promise<Tile> {
  return {
    id,
    stored: true,
    ...v.parse(StoredTileSchema, await storage.getItem(TILE_PREFIX + id)),
  };
}

export async function listStoredTiles(storage: Storage): Promise<CacheEntry[]> {
  const index = v.safeParse(IndexSchema, await storage.getItem(INDEX_KEY));
  const present = new Set(await storedIds(storage));
  return index.success ? index.output.filter(({ id }) => present.has(id)) : [];
}

/** Makes room before it writes, as a full storage would refuse the write. */
export async function storeTiles(
  storage: Storage,
  tiles: Tile[],
  keptIds: Set<string>,
): Promise<void> {
  const entries = new Map((await listStoredTiles(storage)).map((entry) => [entry.id, entry]));
  const texts = new Map<string, string>();
  for (const { id, fetchedAt, updatedAt, split, items } of tiles) {
    const text = JSON.stringify({ fetchedAt, updatedAt, split, items });
    const bytes = new TextEncoder().encode(text).length + OVERHEAD_BYTES;
    texts.set(id, text);
    entries.set(id, { id, fetchedAt, bytes });
  }

  const staying = entriesThatFit([...entries.values()], keptIds);
  const stayingIds = new Set(staying.map(({ id }) => id));
  for (const id of await storedIds(storage)) {
    if (!stayingIds.has(id)) await storage.removeItem(TILE_PREFIX + id);
  }
  for (const [id, text] of texts) {
    if (stayingIds.has(id)) await storage.setItem(TILE_PREFIX + id, text);
  }
  await storage.setItem(INDEX_KEY, JSON.stringify(staying));
}

export async function eraseTiles(storage: Storage): Promise<void> {
  for (const id of await storedIds(storage)) await storage.removeItem(TILE_PREFIX + id);
  await storage.removeItem(INDEX_KEY);
}

/** Room goes to the kept areas first, then to the newest tiles. */
function entriesThatFit(entries: CacheEntry[], keptIds: Set<string>): CacheEntry[] {
  const newestFirst = [...entries].sort(
    (a, b) => Date.parse(b.fetchedAt) - Date.parse(a.fetchedAt),
  );
  const kept = newestFirst.filter(({ id }) => keptIds.has(id));
  const others = newestFirst.filter(({ id }) => !keptIds.has(id));
  const fitting: CacheEntry[] = [];
  let room = MAX_CACHE_BYTES;
  for (const entry of [...kept, ...others]) {
    if (entry.bytes > room) continue;
    room -= entry.bytes;
    fitting.push(entry);
  }
  return fitting;
}

async function storedIds(storage: Storage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(TILE_PREFIX))
    .map((key) => key.slice(TILE_PREFIX.length));
}
