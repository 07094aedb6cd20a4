/**
 * The tile grid, shared by the server that fills it and the app that reads it.
 * It counts in whole micro-degrees, because `Math.floor(2.3 / 0.1)` is 22.
 */
const MICRO_DEGREES = 1_000_000;

/** The side of a tile: 0.1°, about 11 by 7.6 km. */
export const TILE_SIZE = 100_000;
/** The side of each of the sixteen children of a dense tile: 0.025°, the smallest cell. */
export const CHILD_SIZE = 25_000;

const CHILDREN_PER_SIDE = TILE_SIZE / CHILD_SIZE;

export type CellSize = typeof TILE_SIZE | typeof CHILD_SIZE;

/** A position, in degrees. */
export interface Point {
  lat: number;
  lon: number;
}

/** A rectangle, in degrees. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A square of the grid, counted from the equator and Greenwich. It owns its south and west edges. */
export interface Cell {
  row: number;
  column: number;
  size: CellSize;
}

function gridIndex(degrees: number, size: CellSize): number {
  // Adding zero turns -0 into 0.
  return Math.floor(Math.round(degrees * MICRO_DEGREES) / size) + 0;
}

export function cellAt({ lat, lon }: Point, size: CellSize): Cell {
  return { row: gridIndex(lat, size), column: gridIndex(lon, size), size };
}

/** The id of a cell's document: `488_23` for a tile, `488_23_0` to `488_23_15` for its children. */
export function tileId({ row, column, size }: Cell): string {
  if (size === TILE_SIZE) return `${row}_${column}`;
  const parentRow = Math.floor(row / CHILDREN_PER_SIDE);
  const parentColumn = Math.floor(column / CHILDREN_PER_SIDE);
  const innerRow = row - parentRow * CHILDREN_PER_SIDE;
  const innerColumn = column - parentColumn * CHILDREN_PER_SIDE;
  return `${parentRow}_${parentColumn}_${innerRow * CHILDREN_PER_SIDE + innerColumn}`;
}

export function boundsOf({ row, column, size }: Cell): Bounds {
  return {
    south: (row * size) / MICRO_DEGREES,
    west: (column * size) / MICRO_DEGREES,
    north: ((row + 1) * size) / MICRO_DEGREES,
    east: ((column + 1) * size) / MICRO_DEGREES,
  };
}

/** The sixteen cells that hold the devices of a split tile, from south-west to north-east. */
export function childrenOf(tile: Cell): Cell[] {
  return Array.from({ length: CHILDREN_PER_SIDE ** 2 }, (_, index) => ({
    row: tile.row * CHILDREN_PER_SIDE + Math.floor(index / CHILDREN_PER_SIDE),
    column: tile.column * CHILDREN_PER_SIDE + (index % CHILDREN_PER_SIDE),
    size: CHILD_SIZE,
  }));
}

/** Every cell of one size that a rectangle touches, from south-west to north-east. */
export function cellsCovering({ south, west, north, east }: Bounds, size: CellSize): Cell[] {
  const first = cellAt({ lat: south, lon: west }, size);
  const last = cellAt({ lat: north, lon: east }, size);
  const cells: Cell[] = [];
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) {
      cells.push({ row, column, size });
    }
  }
  return cells;
}
