import * as v from 'valibot';

import { HoursSchema } from './hours';

/** Its documents are named by `tileId`. A missing document is a cell without a device. */
export const AED_TILES_COLLECTION = 'aedTiles';

/**
 * One defibrillator. The way to it is in four fields (`address`, `floor`, `access` and
 * `restricted`) rather than one sentence, so that the app can word it in either language.
 */
export const AedSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  /** The place, or failing that its operator or its address. */
  name: v.pipe(v.string(), v.nonEmpty()),
  /** Such as "27 Rue des Lois, Toulouse". Empty when not given. */
  address: v.string(),
  /** 0 is the ground floor and -1 the first basement. Absent when not given. */
  floor: v.optional(v.pipe(v.number(), v.integer())),
  /** Where to look once there, in the operator's own French. Empty when not given. */
  access: v.string(),
  /** Whether entry is restricted. Absent when the operator didn't say. */
  restricted: v.optional(v.boolean()),
  /** Most devices give none, and `null` keeps the densest tiles small. */
  hours: v.nullable(HoursSchema, { kind: 'notGiven' }),
  /** False only for a device declared to be outdoors. */
  indoor: v.boolean(),
});

/**
 * A tile as the app reads it. Items are left for `AedSchema` to check one by one, so that a
 * malformed record loses only itself and records out of range cost nothing.
 */
export const AedTileSchema = v.object({
  /** When the server read the national file. */
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  items: v.array(v.unknown()),
  /** A split tile has no items: they are in the documents of `childrenOf` its cell. */
  split: v.optional(v.boolean(), false),
});

export type Aed = v.InferOutput<typeof AedSchema>;
export type AedTile = v.InferOutput<typeof AedTileSchema>;

/** A device and a tile as the server writes them. */
export type PublishedAed = v.InferInput<typeof AedSchema>;
export type PublishedTile = Omit<AedTile, 'items'> & { items: PublishedAed[] };
