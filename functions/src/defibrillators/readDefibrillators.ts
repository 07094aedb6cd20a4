import {
  AED_TILES_COLLECTION,
  type PublishedAed,
  type PublishedTile,
} from '@/src/defibrillators/aed';

import type { Catalog, Edition } from '../catalog';
import { MEGABYTE, openFeed } from '../feeds/openFeed';
import { MALFORMED, readTable } from '../feeds/table';
import { checkSomethingKept, idProblem, tallyOf } from '../feeds/tally';
import { memoized } from '../feeds/text';
import { GEODAE_LAYOUT, STATUS_COLUMNS, type GeodaeRow } from './columns';
import { toDevice } from './device';
import { publicText } from './freeText';
import { parseHours } from './parseHours';
import { FalsePoints, isInFrance, readPosition } from './position';
import { statusProblem } from './status';
import { buildTiles } from './tiles';

export const DEFIBRILLATORS: Catalog = {
  name: 'Defibrillators',
  collection: AED_TILES_COLLECTION,
  limits: { maxBytes: 250 * MEGABYTE, stallSeconds: 30, totalSeconds: 300 },
  steadyCounts: ['read', 'kept'],
  read: readDefibrillators,
};

/** Turns a Géo'DAE file, `.csv` or `.csv.gz`, into tile documents. */
export function readGeodaeFile(path: string, now: Date): Promise<Edition<PublishedTile>> {
  return readDefibrillators(openFeed(path, DEFIBRILLATORS.limits), now);
}

export async function readDefibrillators(
  text: AsyncIterable<string>,
  now: Date,
): Promise<Edition<PublishedTile>> {
  const devices = new Map<string, PublishedAed>();
  const dropReasons: string[] = [];
  const falsePoints = new FalsePoints();
  const hoursOf = memoized((cell) => parseHours(publicText(cell)));

  /** Keeps a row's device, or says why not. */
  function keep(row: GeodaeRow, id: string): string | undefined {
    const position = readPosition(row);
    if (position === undefined) return 'no position';
    falsePoints.note(position, row('c_com_cp'));
    if (!isInFrance(position)) return 'outside France';
    const problem = statusProblem(row) ?? idProblem(id, devices);
    if (problem) return problem;
    devices.set(id, toDevice(row, id, position, hoursOf(row('c_dispo_horaires'))));
    return undefined;
  }

  let columns: string[] = [];
  for await (const block of readTable(text, GEODAE_LAYOUT)) {
    columns = block.columns;
    const idColumn = idColumnAmong(columns);
    for (const row of block.rows) {
      const dropReason = row === MALFORMED ? MALFORMED : keep(row, row(idColumn));
      if (dropReason) dropReasons.push(dropReason);
    }
  }

  // A point is known to be false only once every row has been seen.
  for (const device of devices.values()) {
    if (!falsePoints.has(device)) continue;
    devices.delete(device.id);
    dropReasons.push('false geocoded point');
  }

  const tally = tallyOf(devices.size, dropReasons);
  checkSomethingKept(tally);
  const remarks = STATUS_COLUMNS.filter((column) => !columns.includes(column)).map(
    (column) => `The file has no ${column} column, so no row was dropped by it.`,
  );
  return { documents: buildTiles([...devices.values()], now), tally, remarks };
}

/** `gid` is a line number that changes between exports, so it is only a last resort. */
function idColumnAmong(columns: string[]): 'c_gid' | 'gid' {
  if (columns.includes('c_gid')) return 'c_gid';
  if (columns.includes('gid')) return 'gid';
  throw new Error(`This is not ${GEODAE_LAYOUT.name}: it has no column named c_gid or gid.`);
}
