import * as v from 'valibot';
import { widen } from '@/src/location/distance';
import type { Catalog } from '@/src/services/catalog';
import { AedTileSchema } from './aed';
import {
  boundsOf,
  cellAt,
  cellsCovering,
  CHILD_SIZE,
  childrenOf,
  TILE_SIZE,
  tileId,
  type Cell,
  type Point,
} from './grid';

/** The phone's copy of a published tile. */
export interface Tile {
  id: string;
  items: unknown[];
  split: boolean;
  /** Absent for a cell without a device, which has no document. */
  updatedAt?: string;
  fetchedAt: string;
  /** True when it was read from storage rather than from the catalog. */
  stored?: boolean;
}

/** Rejects when the tile can't be read. */
export type TileReader = (id: string) => Promise<Tile>;

export async function downloadTile(catalog: Catalog, id: string, now: Date): Promise<Tile> {
  const document = await catalog.readTile(id);
  const content =
    document === undefined ? { items: [], split: false } : v.parse(AedTileSchema, document);
  return { id, fetchedAt: now.toISOString(), ...content };
}

/**
 * Reads every tile within `metres` of the smallest cell that holds `point`. Starting from the whole
 * cell keeps the choice of neighbours from telling the server where in it the user stands.
 */
export async function readTilesAround(
  point: Point,
  metres: number,
  read: TileReader,
): Promise<{ tiles: Tile[]; unread: Cell[] }> {
  const reach = widen(boundsOf(cellAt(point, CHILD_SIZE)), metres);
  const childIds = new Set(cellsCovering(reach, CHILD_SIZE).map(tileId));
  const tiles: Tile[] = [];
  const unread: Cell[] = [];

  async function visit(cell: Cell): Promise<void> {
    try {
      const tile = await read(tileId(cell));
      tiles.push(tile);
      const children = tile.split ? childrenOf(cell) : [];
      await Promise.all(children.filter((child) => childIds.has(tileId(child))).map(visit));
    } catch {
      unread.push(cell);
    }
  }

  await Promise.all(cellsCovering(reach, TILE_SIZE).map(visit));
  return { tiles, unread };
}
