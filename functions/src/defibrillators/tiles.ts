import type { PublishedAed, PublishedTile } from '@/src/defibrillators/aed';
import { cellAt, CHILD_SIZE, TILE_SIZE, tileId, type CellSize } from '@/src/defibrillators/grid';

import type { CatalogDocument } from '../catalog';

const MAX_DEVICES_PER_TILE = 1000;

/**
 * Groups devices into tiles. Children come before the tile that points to them, so that a write
 * interrupted between the two hides no device.
 */
export function buildTiles(devices: PublishedAed[], now: Date): CatalogDocument<PublishedTile>[] {
  const updatedAt = now.toISOString();
  return groupByCell(devices, TILE_SIZE).flatMap(([id, items]) => {
    if (items.length <= MAX_DEVICES_PER_TILE) {
      return [{ id, data: { updatedAt, items, split: false } }];
    }
    const children = groupByCell(items, CHILD_SIZE).map(([childId, childItems]) => ({
      id: childId,
      data: { updatedAt, items: childItems, split: false },
    }));
    return [...children, { id, data: { updatedAt, items: [], split: true } }];
  });
}

function groupByCell(devices: PublishedAed[], size: CellSize): [string, PublishedAed[]][] {
  const groups = new Map<string, PublishedAed[]>();
  for (const device of devices) {
    const id = tileId(cellAt(device, size));
    const group = groups.get(id);
    if (group) group.push(device);
    else groups.set(id, [device]);
  }
  return [...groups];
}
